import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '../../theme';

const SLOP = 12;
const FLING_SECONDS = 0.2;
const TURNING_SHARE = 0.3;
const EDGE_GIVE = 0.15;

/** Swipes between any number of pages, of which only the one in view and its neighbours exist. */
export default function Pager({ width, count, index, enabled, onIndexChange, keyOf, renderPage }) {
  // Pages are laid out from where the pager opened, to keep their offsets small.
  const [origin] = useState(index);
  const position = useSharedValue(index);
  useEffect(() => {
    position.set(withTiming(index, MOTION));
  }, [position, index]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .enabled(enabled && count > 1)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      position.set(clamp(index - translationX / width, -EDGE_GIVE, count - 1 + EDGE_GIVE));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = (translationX + velocityX * FLING_SECONDS) / width;
      const step = completed && Math.abs(reach) > TURNING_SHARE ? -Math.sign(reach) : 0;
      const next = clamp(index + step, 0, count - 1);
      position.set(withTiming(next, MOTION));
      scheduleOnRN(onIndexChange, next);
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (origin - position.get()) * width }],
  }));
  const nearby = [index - 1, index, index + 1].filter((each) => each >= 0 && each < count);

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.window}>
        {nearby.map((each) => (
          <Animated.View
            key={keyOf(each)}
            aria-hidden={each !== index}
            style={[styles.page, { width, left: (each - origin) * width }, slide]}
          >
            {renderPage(each)}
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
