import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { DARK, LIGHT, useIsDark } from '../../theme';
import OverlayHost from '../common/OverlayHost';
import Toast from '../common/Toast';
import { useDraftOfferAtStart } from '../editor/draftOffer';

const onPage = (theme, colors) => ({
  ...theme,
  colors: { ...theme.colors, background: colors.page },
});
const THEMES = { light: onPage(DefaultTheme, LIGHT), dark: onPage(DarkTheme, DARK) };

export default function RootStack() {
  useDraftOfferAtStart();
  return (
    <ThemeProvider value={useIsDark() ? THEMES.dark : THEMES.light}>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="viewer" options={{ animation: 'fade' }} />
        </Stack>
      </OverlayHost>
      <Toast />
    </ThemeProvider>
  );
}
