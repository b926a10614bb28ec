import { StyleSheet, View } from 'react-native';
import { GUTTER, RADII, tintOf } from '../../theme';
import Chip from '../common/Chip';
import IconDisc from '../common/IconDisc';
import Text from '../common/Text';

export default function CategoryBanner({ category, onClear }) {
  return (
    <View style={[styles.banner, { backgroundColor: tintOf(category.color) }]}>
      <IconDisc icon={category.icon} color={category.color} size={40} solid />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {category.name}
      </Text>
      <Chip label="Show all" icon="close" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GUTTER,
    marginBottom: 10,
    paddingHorizontal: 6,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.round,
  },
  name: { flex: 1 },
});
