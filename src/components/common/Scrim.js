import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useColors } from '../../theme';
import Tappable from './Tappable';

/** Screen readers skip it, since every sheet and dialog has a button that closes it. */
export default function Scrim({ shown, dismiss }) {
  const colors = useColors();
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}
    >
      <Tappable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismiss} />
    </Animated.View>
  );
}
