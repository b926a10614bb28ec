import { requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

const REQUESTS = {
  camera: requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  location: requestForegroundPermissionsAsync,
};

export const permissions = {
  request: async (name) => (await REQUESTS[name]()).granted,
  /** 'granted', 'denied' or 'undetermined'. Asks nothing. */
  locationStatus: async () => (await getForegroundPermissionsAsync()).status,
  openSettings,
};
