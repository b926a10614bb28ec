import { TextInput, View } from 'react-native';
import { FONTS, RADII, TOUCH, cardSurface, themedStyles, useColors } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';

// Each word becomes a condition, and SQLite limits how many a query may have.
const MAX_QUERY_LENGTH = 200;

export const searchPill = (colors) => ({
  ...cardSurface(colors),
  flex: 1,
  minHeight: TOUCH + 2,
  paddingLeft: 16,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  borderRadius: RADII.round,
});

export default function SearchBox({ label, value, onChangeText, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          label="Clear the text"
          icon="close-circle"
          kind="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: searchPill(colors),
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
