import { useState } from 'react';
import { useDates } from '../../hooks/useDates';
import { today } from '../../utils/time';
import { pickDay } from '../common/DateTimeSheet';
import Field from '../common/Field';
import PickerField from '../common/PickerField';
import FilterSheet from './FilterSheet';

const ENDS = { fromDay: 'From', toDay: 'To' };

const earliestFirst = ({ fromDay, toDay }) =>
  fromDay && toDay && fromDay > toDay ? { fromDay: toDay, toDay: fromDay } : { fromDay, toDay };

export default function DateRangeSheet({ initial, onChange, close }) {
  const dates = useDates();
  const [range, setRange] = useState(earliestFirst(initial));

  function change(next) {
    setRange(next);
    onChange(next);
  }

  async function pick(end) {
    const day = await pickDay(range[end] ?? range.fromDay ?? range.toDay ?? today());
    if (day) change(earliestFirst({ ...range, [end]: day }));
  }

  return (
    <FilterSheet
      title="Dates"
      onClear={() => change({ fromDay: null, toDay: null })}
      onDone={close}
    >
      {Object.entries(ENDS).map(([end, label]) => (
        <Field key={end} label={label}>
          <PickerField
            label={label}
            icon="calendar-outline"
            value={range[end] ? dates.calendarDay(range[end]) : 'Any day'}
            onPress={() => pick(end)}
          />
        </Field>
      ))}
    </FilterSheet>
  );
}
