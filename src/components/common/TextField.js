import { TextInput } from 'react-native';
import { FONTS, themedStyles, useColors } from '../../theme';
import Field, { fieldBox } from './Field';

export default function TextField({ label, error, multiline, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, multiline && styles.multiline, error && styles.invalid]}
        {...props}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: { ...fieldBox(colors), fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.danger },
}));
