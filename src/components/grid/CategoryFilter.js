import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/queries';
import { UNCATEGORISED } from '../../services/model';
import { GUTTER } from '../../theme';
import Chip from '../common/Chip';
import Strip from '../common/Strip';

const ALL = { id: undefined, name: 'All' };

export default function CategoryFilter({ chosen, onChoose }) {
  const { data: categories = [] } = useCategories();
  if (categories.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Category" style={styles.bar}>
      <Strip>
        {[ALL, ...categories, UNCATEGORISED].map(({ id, name, color }) => (
          <Chip
            key={String(id)}
            role="radio"
            aria-checked={id === chosen?.id}
            selected={id === chosen?.id}
            label={name}
            dot={color}
            onPress={() => onChoose(id)}
          />
        ))}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
