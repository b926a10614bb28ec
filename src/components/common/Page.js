import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme';

/** The scrolling body of a screen. */
export default function Page(props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, gap: 12 },
});
