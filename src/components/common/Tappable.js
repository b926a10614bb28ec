import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { createDoubleTapGuard } from '../../utils/doubleTap';

const isStraySecondTap = createDoubleTapGuard();

/** Anything that can be tapped. It dims while pressed. */
export default function Tappable({ style, disabled, onPress, ...props }) {
  const target = useId();

  function handlePress({ nativeEvent: { pageX: x, pageY: y } }) {
    if (!isStraySecondTap({ target, x, y, at: Date.now() })) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.45 },
});
