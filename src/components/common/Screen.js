import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';

/** A page that keeps clear of the status bar, and of the keyboard if it has fields. */
export default function Screen({ hasFields = false, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasFields}
      style={[styles.screen, { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
