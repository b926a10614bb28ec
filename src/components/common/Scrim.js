import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../../theme';

export default function Scrim({ shown, dismiss }) {
  const colors = useColors();
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  // The second tap of a double tap lands here, and must not close what the first one opened.
  const dismissOnceShown = () => shown.get() === 1 && dismiss();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}>
      <Pressable
        role="button"
        aria-label="Close"
        style={StyleSheet.absoluteFill}
        onPress={dismissOnceShown}
      />
    </Animated.View>
  );
}
