import { View } from 'react-native';
import { RADII, SHADOW, themedStyles, useColors } from '../../theme';
import IconDisc from '../common/IconDisc';
import Thumbnail from '../common/Thumbnail';

const RIM = 3;

/** A round photo, or else the category's colour and icon. */
export default function Pin({ photo, category, size, selected }) {
  const styles = useStyles();
  const colors = useColors();
  const inner = size - 2 * RIM;
  return (
    <View style={[styles.rim, selected && styles.selected]}>
      {photo ? (
        <Thumbnail
          item={photo}
          style={{ width: inner, height: inner, borderRadius: RADII.round }}
        />
      ) : (
        <IconDisc
          solid
          size={inner}
          icon={category?.icon ?? 'location'}
          color={category?.color ?? colors.heroEnd}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rim: {
    padding: RIM,
    borderRadius: RADII.round,
    backgroundColor: colors.onDark,
    boxShadow: SHADOW,
  },
  selected: { backgroundColor: colors.accent },
}));
