import { View } from 'react-native';
import { RADII, themedStyles } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A small dark pill on a photo. */
export default function Badge({ icon, label, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={13} color="onDark" />}
      {label && (
        <Text variant="tag" color="onDark" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minHeight: 24,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.shade,
    pointerEvents: 'none',
  },
}));
