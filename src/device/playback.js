import { useEvent } from 'expo';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { VideoView, useVideoPlayer } from 'expo-video';
import { StyleSheet } from 'react-native';
import { setAudioSession } from './audioSession';

// Both hooks give the same controls, and release their player when the component unmounts.

const UPDATE_MS = 200;

export function useAudioPlayback(uri) {
  const player = useAudioPlayer({ uri }, { updateInterval: UPDATE_MS });
  const status = useAudioPlayerStatus(player);
  return {
    playing: status.playing && !status.didJustFinish,
    positionMs: status.currentTime * 1000,
    measuredMs: status.duration * 1000,
    failed: Boolean(status.error),
    async play() {
      await setAudioSession({ allowsRecording: false });
      player.play();
    },
    pause: () => player.pause(),
    seek: (positionMs) => player.seekTo(positionMs / 1000),
  };
}

export function useVideoPlayback(uri) {
  const player = useVideoPlayer({ uri }, (created) => {
    created.timeUpdateEventInterval = UPDATE_MS / 1000;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { currentTime } = useEvent(player, 'timeUpdate', { currentTime: 0 });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return {
    playing: isPlaying,
    positionMs: currentTime * 1000,
    measuredMs: player.duration * 1000,
    failed: status === 'error',
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (positionMs) => seekExactly(player, positionMs / 1000),
    picture: (
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        // The default surface on Android cannot slide or lie under other views.
        surfaceType="textureView"
        allowsVideoFrameAnalysis={false}
        style={styles.picture}
      />
    ),
  };
}

// `seekBy` lands on a nearby key frame. Assigning the time does not.
function seekExactly(player, seconds) {
  player.currentTime = seconds;
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
