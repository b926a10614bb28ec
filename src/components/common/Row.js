import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Tappable from './Tappable';
import Text from './Text';

const CHEVRON = <Icon name="chevron-forward" size={18} color="muted" />;

/** A row of a Group. `mark` ends what is tapped; `action` is a control of its own beside it. */
export default function Row({
  icon,
  color,
  title,
  detail,
  action,
  mark = !action && CHEVRON,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} color={color} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {Boolean(detail) && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          aria-label={[title, detail].filter(Boolean).join(', ')}
          style={styles.main}
          onPress={onPress}
          {...props}
        >
          {content}
          {mark}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: { flex: 1 },
  action: { marginRight: 8, marginLeft: -8 },
});
