import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme';
import Text from './Text';

/** The large title of a tab, with its actions as children. */
export default function ScreenTitle({ title, subtitle, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="screenTitle" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="meta" color="muted" maxFontSizeMultiplier={1.6}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: 8 },
});
