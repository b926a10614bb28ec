import { ScrollView, StyleSheet, View } from 'react-native';
import { LIST_END_SPACE } from '../../theme';
import IconDisc from './IconDisc';
import Rings from './Rings';
import Text from './Text';

/** A message that fills the screen under the rings or an `icon`, with what to do as children. */
export default function EmptyState({ icon, color, title, body, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.picture}>
        {icon ? <IconDisc icon={icon} color={color} size={88} /> : <Rings size={160} />}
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
    padding: 32,
    paddingBottom: LIST_END_SPACE,
    gap: 26,
  },
  picture: { alignItems: 'center' },
  words: { gap: 10 },
  body: { fontSize: 15, lineHeight: 22 },
  actions: { gap: 10 },
});
