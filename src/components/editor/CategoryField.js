import { useRef } from 'react';
import { useCategories } from '../../hooks/queries';
import { editCategory } from '../categories/CategorySheet';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Strip from '../common/Strip';

const NARROWEST_STRIP = 304;

export default function CategoryField({ categoryId, onChange }) {
  const { data: categories = [], error } = useCategories();
  const stripRef = useRef(null);

  async function createCategory() {
    const id = await editCategory({ others: categories });
    if (id) onChange(id);
  }

  const scrollIntoView = ({ nativeEvent }) =>
    stripRef.current.scrollTo({
      x: Math.max(0, nativeEvent.layout.x + nativeEvent.layout.width - NARROWEST_STRIP),
      animated: false,
    });

  return (
    <Field label="Category" error={error?.message}>
      <Strip ref={stripRef}>
        <Chip label="New" aria-label="New category" icon="add" onPress={createCategory} />
        {categories.map(({ id, name, color }) => {
          const selected = id === categoryId;
          return (
            <Chip
              key={id}
              role="checkbox"
              aria-checked={selected}
              label={name}
              dot={color}
              selected={selected}
              onLayout={(event) => selected && scrollIntoView(event)}
              onPress={() => onChange(selected ? null : id)}
            />
          );
        })}
      </Strip>
    </Field>
  );
}
