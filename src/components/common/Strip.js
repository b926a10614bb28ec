import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

/** A row that scrolls sideways, out through its parent's gutters. */
export default function Strip(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER, gap: 8 },
});
