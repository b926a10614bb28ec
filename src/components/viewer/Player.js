import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useServices';
import { MEDIA_NOUNS } from '../../services/model';
import { attempt } from '../../store/toast';
import { GUTTER, RADII, TOUCH, themedStyles } from '../../theme';
import { formatDuration } from '../../utils/quantities';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import SeekBar from './SeekBar';
import Unavailable from './Unavailable';

// A player's last report falls a little short of the length that the recorder measured.
const END_MARGIN_MS = 400;

/** Plays a video or a recording for as long as it is mounted. */
export default function Player({ item }) {
  const styles = useStyles();
  const { media, device } = useServices();
  const usePlayback = item.kind === 'video' ? device.useVideoPlayback : device.useAudioPlayback;
  const { playing, positionMs, measuredMs, failed, play, pause, seek, picture } = usePlayback(
    media.uriOf(item.fileUri),
  );
  const durationMs = item.durationMs ?? (measuredMs || 0);
  const noun = MEDIA_NOUNS[item.kind];

  async function playOn() {
    if (positionMs >= durationMs - END_MARGIN_MS) await seek(0);
    await play();
  }

  const toggle = () => attempt(`play the ${noun}`, playing ? pause : playOn);

  if (failed) return <Unavailable item={item} problem="cannot be played on this phone" />;
  return (
    <>
      {picture}
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).maxDistance(10).onStart(toggle)}>
        <View collapsable={false} style={styles.surface} />
      </GestureDetector>
      <View style={styles.controls}>
        <Tappable
          aria-label={`${playing ? 'Pause' : 'Play'} ${noun}`}
          style={styles.toggle}
          onPress={toggle}
        >
          <Icon name={playing ? 'pause' : 'play'} color="ink" />
        </Tappable>
        <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={seek} />
        <Text variant="tag" color="onDark" maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatDuration(positionMs)} / {formatDuration(durationMs)}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { position: 'absolute', top: 0, left: 0, right: 0, bottom: TOUCH + 2 * GUTTER },
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: GUTTER,
    padding: 5,
    paddingRight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    borderRadius: RADII.round,
    backgroundColor: colors.shade,
  },
  toggle: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.onDark,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
