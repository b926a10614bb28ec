import { useImperativeHandle, useState } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { themedStyles } from '../../theme';
import YearHeader, { YEAR_ROW_HEIGHT } from './YearHeader';

/**
 * A copy of the header of the year being scrolled. FlashList's sticky headers need the header among
 * the list's rows, and a list that opened deep in a year does not hold it.
 */
export default function PinnedYear({ ref, headers, onToggle }) {
  const styles = useStyles();
  const [year, setYear] = useState(null);
  const pushedUp = useSharedValue(0);

  useImperativeHandle(ref, () => ({
    year: () => year,
    follow(list) {
      const rows = list.props.data;
      const offset = list.getAbsoluteLastScrollOffset();
      const index = list.getFirstVisibleIndex();
      const nextHeaderTop = rows[index + 1]?.header ? list.getLayout(index + 1).y : Infinity;
      pushedUp.set(Math.min(0, nextHeaderTop - offset - YEAR_ROW_HEIGHT));
      setYear(offset > 0 ? rows[index]?.year : null);
    },
  }));

  const push = useAnimatedStyle(() => ({ transform: [{ translateY: pushedUp.get() }] }));
  const header = headers.find((each) => each.year === year);
  if (!header || header.collapsed) return null;
  return (
    <Animated.View testID="pinned-year" style={[styles.pinned, push]}>
      <YearHeader header={header} onToggle={onToggle} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
}));
