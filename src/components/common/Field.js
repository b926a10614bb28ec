import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme';
import Text from './Text';

export const fieldBox = (colors) => ({
  minHeight: 52,
  paddingHorizontal: 16,
  borderRadius: RADII.field,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
});

/** A form control with its label above and its error below. */
export default function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="meta" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {Boolean(error) && (
        <Text variant="meta" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
});
