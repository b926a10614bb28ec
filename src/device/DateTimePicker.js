import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { FIRST_DAY, LAST_DAY } from '../utils/time';

// Values are wall-clock text: YYYY-MM-DD for the mode "date", HH:mm for "time". The pickers want a
// local Date, so each is put where no clock change can move it: at noon, or in mid-January.
const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const toDate = (mode, value) =>
  dayjs(mode === 'date' ? `${value}T12:00` : `2021-01-15T${value}`).toDate();

function nativeProps(mode, value, onValue) {
  return {
    mode,
    value: toDate(mode, value),
    onValueChange: (_, date) => onValue(dayjs(date).format(FORMATS[mode])),
    ...(mode === 'date' && {
      minimumDate: toDate(mode, FIRST_DAY),
      maximumDate: toDate(mode, LAST_DAY),
    }),
  };
}

function AndroidDialog({ mode, value, onDone, onDismiss, onError }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...nativeProps(mode, value, onDone), onDismiss, onError }),
  );
  useEffect(() => {
    open();
  }, []);
  return null;
}

function IosPicker({ mode, value, onChange, accentColor, inSheet }) {
  return inSheet(
    <NativePicker
      {...nativeProps(mode, value, onChange)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={accentColor}
    />,
  );
}

/** Android brings its own dialog. On iOS the picker goes in the sheet that `inSheet` draws. */
export default Platform.select({ android: AndroidDialog, ios: IosPicker });
