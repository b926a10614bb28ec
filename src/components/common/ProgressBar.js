import { View } from 'react-native';
import { RADII, themedStyles } from '../../theme';

export default function ProgressBar({ label, progress }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.round, backgroundColor: colors.outline },
  fill: { height: 6, minWidth: 6, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
