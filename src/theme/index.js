import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from './tokens';

export * from './tokens';

export const useIsDark = () => useColorScheme() === 'dark';
export const useColors = () => (useIsDark() ? DARK : LIGHT);

/** Makes a hook that gives a style sheet in the system's theme. */
export function themedStyles(build) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}

export const cardSurface = (colors) => ({
  backgroundColor: colors.card,
  borderColor: colors.divider,
  borderWidth: 1,
});
