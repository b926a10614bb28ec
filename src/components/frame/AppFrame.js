import Ionicons from '@expo/vector-icons/Ionicons';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles } from '../../theme';
import LibraryProvider from './LibraryProvider';

const FONT_FILES = {
  WorkSans_400Regular,
  WorkSans_600SemiBold,
  WorkSans_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** All that must be ready before a route is drawn. The splash screen covers the wait. */
export default function AppFrame({ device, children }) {
  const styles = useStyles();
  // Without its fonts the app is plainer, but it works.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {(fontsLoaded || fontError) && <LibraryProvider device={device}>{children}</LibraryProvider>}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
