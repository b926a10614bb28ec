import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/queries';
import { useDates } from '../../hooks/useDates';
import { UNCATEGORISED } from '../../services/model';
import { present } from '../../store/overlays';
import { GUTTER } from '../../theme';
import Chip from '../common/Chip';
import Strip from '../common/Strip';
import DateRangeSheet from './DateRangeSheet';
import MultiChoiceSheet from './MultiChoiceSheet';

const MEDIA_KINDS = [
  { id: 'photo', name: 'Photo', icon: 'image-outline' },
  { id: 'video', name: 'Video', icon: 'videocam-outline' },
  { id: 'audio', name: 'Audio', icon: 'mic-outline' },
];

function describeRange({ fromDay, toDay }, dates) {
  if (fromDay && fromDay === toDay) return dates.calendarDay(fromDay);
  if (fromDay && toDay) return `${dates.calendarDay(fromDay)} – ${dates.calendarDay(toDay)}`;
  if (fromDay) return `From ${dates.calendarDay(fromDay)}`;
  return toDay && `Until ${dates.calendarDay(toDay)}`;
}

export default function FilterBar({ filters, onChange }) {
  const dates = useDates();
  const { data: categories = [] } = useCategories();
  const range = describeRange(filters, dates);

  function multiChoiceChip(field, title, options) {
    const chosen = options.filter((option) => filters[field].includes(option.id));
    const more = chosen.length > 1 ? ` +${chosen.length - 1}` : '';
    return (
      <Chip
        opensSheet
        label={`${chosen[0]?.name ?? title}${more}`}
        selected={chosen.length > 0}
        onPress={() =>
          present(MultiChoiceSheet, {
            title,
            options,
            initial: filters[field],
            onChange: (ids) => onChange({ [field]: ids }),
          })
        }
      />
    );
  }

  return (
    <View style={styles.bar}>
      <Strip>
        {multiChoiceChip('categoryIds', 'Categories', [...categories, UNCATEGORISED])}
        <Chip
          opensSheet
          label={range || 'Dates'}
          selected={Boolean(range)}
          onPress={() => present(DateRangeSheet, { initial: filters, onChange })}
        />
        {multiChoiceChip('mediaKinds', 'Media', MEDIA_KINDS)}
        <Chip
          role="checkbox"
          aria-checked={filters.hasLocation}
          selected={filters.hasLocation}
          label="Has location"
          onPress={() => onChange({ hasLocation: !filters.hasLocation })}
        />
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER },
});
