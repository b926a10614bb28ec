import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { CATEGORY_COLORS, CATEGORY_ICONS, DEFAULT_ICON } from '../../services/model';
import { present } from '../../store/overlays';
import { describeCause } from '../../utils/errors';
import Button from '../common/Button';
import ButtonPair from '../common/ButtonPair';
import { confirm } from '../common/Dialog';
import IconDisc from '../common/IconDisc';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import Palette from './Palette';
import Swatch from './Swatch';

/** Edits `category`, or makes one in a colour that the `others` lack. Resolves with its id. */
export const editCategory = ({ category, others }) => present(CategorySheet, { category, others });

function unusedColor(categories) {
  const colors = Object.keys(CATEGORY_COLORS);
  return colors.find((color) => categories.every((other) => other.color !== color)) ?? colors[0];
}

function CategorySheet({ category, others, close }) {
  const { categories, device } = useServices();
  // With its id from the start, a double tap on Save makes one category.
  const [form, setForm] = useState(
    () =>
      category ?? { id: device.newId(), name: '', color: unusedColor(others), icon: DEFAULT_ICON },
  );
  const [error, setError] = useState(null);

  function change(fields) {
    setForm({ ...form, ...fields });
    setError(null);
  }

  async function save() {
    try {
      close(await categories.save(form));
      device.haptics.saved();
    } catch (failure) {
      setError(describeCause(failure));
    }
  }

  async function dismiss() {
    const isUntouched = form.name === (category?.name ?? '');
    const question = {
      title: 'Discard this name?',
      body: 'The category has not been saved.',
      action: 'Discard',
      dismissLabel: 'Keep editing',
    };
    if (isUntouched || (await confirm(question))) close();
  }

  const buttons = (
    <ButtonPair>
      <Button kind="secondary" label="Cancel" onPress={dismiss} />
      <Button label={category ? 'Save' : 'Create'} onPress={save} />
    </ButtonPair>
  );

  return (
    <Sheet title={category ? 'Edit category' : 'New category'} footer={buttons} onDismiss={dismiss}>
      <TextField
        label="Name"
        placeholder="Travel, Garden, Ada…"
        autoFocus={!category}
        enterKeyHint="done"
        value={form.name}
        onChangeText={(name) => change({ name })}
        error={error}
      />
      <Palette
        label="Colour"
        options={CATEGORY_COLORS}
        columns={5}
        value={form.color}
        onChange={(color) => change({ color })}
        renderOption={(color, chosen) => <Swatch color={color} chosen={chosen} />}
      />
      <Palette
        label="Icon"
        options={CATEGORY_ICONS}
        columns={6}
        value={form.icon}
        onChange={(icon) => change({ icon })}
        renderOption={(icon, chosen) => (
          <IconDisc icon={icon} color={form.color} size={40} solid={chosen} />
        )}
      />
    </Sheet>
  );
}
