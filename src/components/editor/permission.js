import { ask } from '../common/Dialog';

const REASONS = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    body: 'Heartwood needs the camera to take a photo or video for this moment. You can still add ones that you already have.',
  },
  microphone: {
    icon: 'mic-outline',
    title: 'Microphone access is off',
    body: 'Heartwood needs the microphone to record audio for this moment. Recordings stay on this phone.',
  },
  location: {
    icon: 'location-outline',
    title: 'Location access is off',
    body: 'Heartwood needs your location to note where this moment happened. You can still search for the place.',
  },
};

/** Asks for a permission. On a refusal, gives the reason and the way to system settings. */
export async function isPermitted({ permissions }, name) {
  if (await permissions.request(name)) return true;
  const wantsSettings = await ask({
    ...REASONS[name],
    answers: [{ label: 'Open settings', value: true }],
    dismissLabel: 'Not now',
  });
  if (wantsSettings) await permissions.openSettings();
  return false;
}
