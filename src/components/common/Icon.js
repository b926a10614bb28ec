import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../theme';

export const isIconName = (name) => typeof Ionicons.glyphMap[name] === 'number';

/** `color` names a colour of the theme, or is a category's own. */
export default function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
