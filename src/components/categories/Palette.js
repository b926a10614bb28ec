import { StyleSheet, View } from 'react-native';
import Field from '../common/Field';
import Tappable from '../common/Tappable';

/** One choice from a grid. `options` maps each value to its spoken name. */
export default function Palette({ label, options, columns, value, onChange, renderOption }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.entries(options).map(([option, name]) => (
          <Tappable
            key={option}
            role="radio"
            aria-label={name}
            aria-checked={option === value}
            style={[styles.option, { width: `${99.9 / columns}%` }]}
            onPress={() => onChange(option)}
          >
            {renderOption(option, option === value)}
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { height: 48, alignItems: 'center', justifyContent: 'center' },
});
