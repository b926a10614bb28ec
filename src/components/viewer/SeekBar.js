import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSize } from '../../hooks/useSize';
import { RADII, TOUCH, themedStyles } from '../../theme';
import { formatDuration } from '../../utils/quantities';

const SCREEN_READER_STEP = 0.1;
const KNOB = 14;

const withinTrack = (share) => Math.max(0, Math.min(1, share));

// On Gesture Handler like the pager around it, which would take a native slider's drags.
export default function SeekBar({ positionMs, durationMs, onSeek }) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const [draggedShare, setDraggedShare] = useState(null);
  const share = draggedShare ?? (durationMs > 0 ? withinTrack(positionMs / durationMs) : 0);
  const seekTo = (wanted) => onSeek(withinTrack(wanted) * durationMs);

  const seekOnRelease = ({ x }, completed) => completed && seekTo(x / size.width);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ x }) => setDraggedShare(withinTrack(x / size.width)))
    .onEnd(seekOnRelease)
    .onFinalize(() => setDraggedShare(null));
  const tap = Gesture.Tap().runOnJS(true).onEnd(seekOnRelease);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(share * 100)}
        aria-valuetext={formatDuration(positionMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(share + (nativeEvent.actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP)
        }
        style={styles.target}
        onLayout={onLayout}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${share * 100}%` }]} />
        </View>
        <View style={[styles.knob, { left: `${share * 100}%` }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flex: 1, height: TOUCH, justifyContent: 'center' },
  track: { borderRadius: RADII.round, backgroundColor: colors.track },
  played: { height: 4, borderRadius: RADII.round, backgroundColor: colors.onDark },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: RADII.round,
    backgroundColor: colors.onDark,
  },
}));
