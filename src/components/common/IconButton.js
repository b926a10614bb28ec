import { RADII, TOUCH, cardSurface, themedStyles } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';

const ICON_COLORS = {
  card: 'text',
  plain: 'muted',
  accent: 'accent',
  onPhoto: 'onDark',
  caution: 'danger',
};

export default function IconButton({ label, icon, kind = 'card', size = TOUCH, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, styles[kind], { width: size, height: size }, style]}
      {...props}
    >
      <Icon name={icon} size={kind === 'accent' ? 26 : 21} color={ICON_COLORS[kind]} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
  card: cardSurface(colors),
  onPhoto: { backgroundColor: colors.shade },
  caution: { borderWidth: 1, borderColor: colors.danger },
}));
