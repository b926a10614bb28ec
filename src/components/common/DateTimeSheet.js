import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { present } from '../../store/overlays';
import { showError } from '../../store/toast';
import { useColors } from '../../theme';
import Button from './Button';
import Sheet from './Sheet';

/** Each opens the phone's own picker, and resolves with YYYY-MM-DD or HH:mm unless dismissed. */
export const pickDay = (initial) => present(DateTimeSheet, { mode: 'date', initial });
export const pickTime = (initial) => present(DateTimeSheet, { mode: 'time', initial });

function DateTimeSheet({ mode, initial, close }) {
  const { DateTimePicker } = useDevice();
  const colors = useColors();
  const [value, setValue] = useState(initial);

  function handleError(error) {
    showError(`Could not open the picker. ${error.message}`);
    close();
  }

  return (
    <DateTimePicker
      mode={mode}
      value={value}
      accentColor={colors.accent}
      onChange={setValue}
      onDone={close}
      onDismiss={() => close()}
      onError={handleError}
      inSheet={(picker) => (
        <Sheet
          title={`Choose a ${mode}`}
          footer={<Button label="Done" onPress={() => close(value)} />}
        >
          <View style={styles.picker}>{picker}</View>
        </Sheet>
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
