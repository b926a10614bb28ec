import { View } from 'react-native';
import { useDates } from '../../hooks/useDates';
import { themedStyles } from '../../theme';
import Text from '../common/Text';

/** The day and month beside a card, on the line that runs through the year. */
export default function DateRail({ when }) {
  const styles = useStyles();
  const dates = useDates();
  return (
    <View style={styles.rail}>
      <View style={[styles.line, styles.stub]} />
      <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.day}>
        {dates.dayOfMonth(when)}
      </Text>
      <Text variant="overline" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {dates.month(when)}
      </Text>
      <View style={[styles.line, styles.onward]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { width: 52, alignItems: 'center' },
  line: { width: 2, backgroundColor: colors.outline, opacity: 0.7 },
  stub: { height: 10, marginBottom: 4 },
  onward: { flex: 1, marginTop: 6 },
  day: { fontSize: 20, lineHeight: 23 },
}));
