import { setAudioModeAsync } from 'expo-audio';

// Every field is given each time, because those that are left out reset. The defaults would let
// the silent switch mute playback, and let another app's music play into a recording.
export const setAudioSession = ({ allowsRecording }) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
