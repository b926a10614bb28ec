import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../../theme';

/** `variant` names an entry of the type scale, and `color` a colour of the theme. */
export default function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPE[variant],
        { color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
