import { EventEmitter } from 'node:events';
import { useEffect, useState } from 'react';
import { cacheFile, permission, phone } from '.';

function usePolled(read) {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), 100);
    return () => clearInterval(timer);
  }, []);
  return read();
}

function createRecorder(report) {
  phone.recorder = {
    isRecording: false,
    durationMillis: 0,
    async prepareToRecordAsync() {
      if (this.uri) throw new Error('Already prepared');
      this.uri = cacheFile('');
    },
    record() {
      if (!phone.audioMode.allowsRecording) throw new Error('Recording is not allowed');
      this.isRecording = true;
    },
    pause() {
      this.isRecording = false;
    },
    async stop() {
      if (this.durationMillis > 0) {
        phone.files.set(this.uri, Buffer.from(`${this.durationMillis} ms of sound`));
      }
      Object.assign(this, { isRecording: false, durationMillis: 0 });
      setTimeout(
        () => report({ isFinished: true, hasError: Boolean(this.error), error: this.error }),
        0,
      );
    },
    getStatus() {
      return { isRecording: this.isRecording, durationMillis: this.durationMillis, metering: -15 };
    },
  };
  return phone.recorder;
}

function createPlayer({ uri }) {
  const events = new EventEmitter();
  const player = {
    content: phone.files.get(uri).toString(),
    playing: false,
    currentTime: 0,
    duration: 30,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seekTo: async (seconds) => Object.assign(player, { currentTime: seconds }),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  }
  return player;
}

function usePlayer(source) {
  const [player] = useState(() => createPlayer(source));
  useEffect(() => {
    phone.players.add(player);
    return () => phone.players.delete(player);
  }, [player]);
  return player;
}

export const audio = {
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  requestRecordingPermissionsAsync: permission('microphone'),
  setAudioModeAsync: async (audioMode) => Object.assign(phone, { audioMode }),
  useAudioRecorder: (_, report) => useState(() => createRecorder(report))[0],
  useAudioRecorderState: (recorder) => usePolled(() => recorder.getStatus()),
  useAudioPlayer: usePlayer,
  useAudioPlayerStatus: (player) => usePolled(() => ({ ...player })),
};

export const video = { useVideoPlayer: usePlayer, VideoView: () => null };

export const nowPlaying = () =>
  [...phone.players].filter((player) => player.playing).map((player) => player.content);
