import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { LIST_END_SPACE } from '../../theme';
import IconDisc from './IconDisc';
import Rings from './Rings';
import Text from './Text';

const SHORT_SCREEN = 660;

/** A message that fills the screen under the rings or an `icon`, with what to do as children. */
export default function EmptyState({ icon, color, title, body, children }) {
  const scale = useWindowDimensions().height < SHORT_SCREEN ? 0.5 : 1;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { gap: 26 * scale }]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.picture}>
        {icon ? (
          <IconDisc icon={icon} color={color} size={88 * scale} />
        ) : (
          <Rings size={160 * scale} />
        )}
      </View>
      <View style={styles.words} aria-live="polite">
        <Text variant="heading" role="heading" centered>
          {title}
        </Text>
        {Boolean(body) && (
          <Text color="muted" centered style={styles.body}>
            {body}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 32,
    paddingTop: 16,
    paddingBottom: LIST_END_SPACE,
  },
  picture: { alignItems: 'center' },
  words: { gap: 10 },
  body: { fontSize: 15, lineHeight: 22 },
  actions: { gap: 10 },
});
