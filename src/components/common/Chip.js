import { ActivityIndicator, View } from 'react-native';
import { RADII, themedStyles, useColors } from '../../theme';
import Dot from './Dot';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export default function Chip({ label, dot, icon, busy, opensSheet, selected, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Tappable aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {dot && <Dot color={dot} />}
        {busy && <ActivityIndicator size={16} color={colors.accent} aria-hidden />}
        {icon && !busy && <Icon name={icon} size={16} color="accent" />}
        <Text variant="control" color={color} numberOfLines={1} maxFontSizeMultiplier={1.6}>
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { paddingVertical: 2, maxWidth: 288 },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
