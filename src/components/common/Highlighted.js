import { Text } from 'react-native';
import { themedStyles } from '../../theme';
import { splitByMatch } from '../../utils/highlight';

/** Goes inside a Text, and marks where the folded `words` occur. */
export default function Highlighted({ text, words }) {
  const styles = useStyles();
  if (words.length === 0) return text;
  return splitByMatch(text, words).map((run, index) =>
    run.matches ? (
      <Text key={index} testID="match" style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const useStyles = themedStyles((colors) => ({
  match: { color: colors.accent, backgroundColor: colors.accentTint },
}));
