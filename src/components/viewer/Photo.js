import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Original from './Original';

/** A photo that fills its frame. A tap or a pinch takes it to the full screen, where it zooms. */
export default function Photo({ item, onEnlarge }) {
  const enlarge = Gesture.Race(
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(onEnlarge),
    Gesture.Pinch().runOnJS(true).onStart(onEnlarge),
  );
  return (
    <GestureDetector gesture={enlarge}>
      <View collapsable={false} style={styles.fill}>
        <Original item={item} contentFit="cover" style={styles.fill} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
