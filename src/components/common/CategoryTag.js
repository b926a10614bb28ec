import { StyleSheet, View } from 'react-native';
import { UNCATEGORISED } from '../../services/model';
import { RADII, tintOf } from '../../theme';
import Dot from './Dot';
import Text from './Text';

export default function CategoryTag({ category }) {
  const { name, color } = category ?? UNCATEGORISED;
  return (
    <View style={[styles.tag, { backgroundColor: tintOf(color) }]}>
      <Dot color={color} />
      <Text variant="tag" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.round,
  },
});
