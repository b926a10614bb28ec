import { useRef } from 'react';
import { useCategories } from '../../hooks/queries';
import { UNCATEGORISED } from '../../services/model';
import { editCategory } from '../categories/CategorySheet';
import Chip from '../common/Chip';
import Field from '../common/Field';
import { choose } from '../common/MenuSheet';
import Strip from '../common/Strip';

const MOST_TO_SCAN = 6;
const NARROWEST_STRIP = 304;

export default function CategoryField({ categoryId, onChange }) {
  const { data: categories = [], error } = useCategories();
  const stripRef = useRef(null);

  async function createCategory() {
    const id = await editCategory({ others: categories });
    if (id) onChange(id);
  }

  async function chooseFromList() {
    const options = [...categories, UNCATEGORISED].map(({ id, name, icon, color }) => ({
      value: id,
      title: name,
      icon,
      color,
    }));
    const id = await choose({ title: 'Category', options, current: categoryId });
    if (id !== undefined) onChange(id);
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
        {categories.length > MOST_TO_SCAN && (
          <Chip opensSheet label="List" aria-label="List all categories" onPress={chooseFromList} />
        )}
        {categories.map(({ id, name, color }) => {
          const selected = id === categoryId;
          return (
            <Chip
              // Laid out anew when chosen, which brings it into view.
              key={`${id} ${selected}`}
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
