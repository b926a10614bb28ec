import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const RISE_AFTER_COLLAPSE = 120;
const DROP_AFTER_OPENING = -28;

/**
 * Eases a row into place when a year above it has been toggled. Layout animations would not do:
 * they also fire each time a cell is recycled.
 */
export default function SettlingRow({ year, isHeader, lastToggle, settled, children }) {
  const style = useAnimatedStyle(() => {
    const toggle = lastToggle.get();
    const isBelow = toggle !== null && (year < toggle.year || (year === toggle.year && !isHeader));
    const remaining = isBelow ? 1 - settled.get() : 0;
    const distance = toggle?.collapsed ? RISE_AFTER_COLLAPSE : DROP_AFTER_OPENING;
    return { opacity: 1 - remaining, transform: [{ translateY: remaining * distance }] };
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}
