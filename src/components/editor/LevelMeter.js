import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

const BARS = 40;
const HEIGHT = 56;
const BAR_WIDTH = 4;

/** The latest levels, from 0 to 1, as bars. A bar is added each time `atMs` moves on. */
export default function LevelMeter({ level, atMs }) {
  const styles = useStyles();
  const [history, setHistory] = useState({ atMs, levels: Array(BARS).fill(0) });
  if (atMs !== history.atMs) setHistory({ atMs, levels: [...history.levels.slice(1), level] });

  return (
    <View
      accessible
      role="meter"
      aria-label="Sound level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={styles.meter}
    >
      {history.levels.map((each, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(BAR_WIDTH, each * HEIGHT), opacity: 0.3 + (0.7 * index) / BARS },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: {
    height: HEIGHT,
    marginHorizontal: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.accent },
}));
