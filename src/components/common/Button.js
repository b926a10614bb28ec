import { ActivityIndicator } from 'react-native';
import { RADII, TOUCH, themedStyles, useColors } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  caution: 'danger',
  onHero: 'ink',
};

export default function Button({ label, icon, kind = 'primary', small, busy, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      style={[styles.button, styles[kind], small && styles.small, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={small ? 'control' : 'strong'}
        color={color}
        centered
        maxFontSizeMultiplier={small ? 1.3 : 1.6}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 54,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: TOUCH, minWidth: 74, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  caution: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.danger },
  onHero: { backgroundColor: colors.onDark },
}));
