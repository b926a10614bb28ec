import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themedStyles } from '../../theme';

export default function BottomBar({ style, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, 12) }, style]}>{children}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    gap: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
