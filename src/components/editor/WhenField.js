import { StyleSheet, View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { dayOf, rescheduled, timeOf } from '../../utils/time';
import { pickDay, pickTime } from '../common/DateTimeSheet';
import Field from '../common/Field';
import PickerField from '../common/PickerField';
import Offer from './Offer';

export default function WhenField({ when, offer, onChange }) {
  const dates = useDates();
  const changeDay = async () => onChange(rescheduled(when, { day: await pickDay(dayOf(when)) }));
  const changeTime = async () =>
    onChange(rescheduled(when, { time: await pickTime(timeOf(when)) }));
  return (
    <Field label="When">
      <View style={styles.row}>
        <PickerField
          label="Date"
          icon="calendar-outline"
          value={dates.day(when)}
          style={styles.day}
          onPress={changeDay}
        />
        <PickerField
          label="Time"
          icon="time-outline"
          value={dates.time(when)}
          style={styles.time}
          onPress={changeTime}
        />
      </View>
      {offer && (
        <Offer
          label={`Photo taken ${dates.shortDay(offer)}, ${dates.time(offer)}`}
          onUse={() => onChange(offer)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  day: { flexGrow: 100, flexShrink: 1 },
  time: { flexGrow: 1 },
});
