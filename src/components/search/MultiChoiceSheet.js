import { useState } from 'react';
import { toggled } from '../../utils/lists';
import ChoiceRow from '../common/ChoiceRow';
import Group from '../common/Group';
import FilterSheet from './FilterSheet';

export default function MultiChoiceSheet({ title, options, initial, onChange, close }) {
  const [chosenIds, setChosenIds] = useState(initial);

  function change(ids) {
    setChosenIds(ids);
    onChange(ids);
  }

  return (
    <FilterSheet title={title} onClear={() => change([])} onDone={close}>
      <Group>
        {options.map(({ id, name, icon, color }) => (
          <ChoiceRow
            key={String(id)}
            role="checkbox"
            icon={icon}
            color={color}
            title={name}
            checked={chosenIds.includes(id)}
            onPress={() => change(toggled(chosenIds, id))}
          />
        ))}
      </Group>
    </FilterSheet>
  );
}
