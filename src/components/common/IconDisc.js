import { StyleSheet, View } from 'react-native';
import { DEFAULT_ICON } from '../../services/model';
import { RADII, tintOf, useColors } from '../../theme';
import Icon, { isIconName } from './Icon';

/** An icon on a disc of the accent or of a category's `color`: washed, or `solid`. */
export default function IconDisc({ icon, color, size = 42, solid }) {
  const colors = useColors();
  const wash = color ? tintOf(color) : colors.accentTint;
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: solid ? color : wash }]}
    >
      <Icon
        // A restored category may name an icon that this version lacks.
        name={isIconName(icon) ? icon : DEFAULT_ICON}
        size={size / 2}
        color={solid ? 'onDark' : (color ?? 'accent')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
