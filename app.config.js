const { version } = require('./package.json');

const APP_ID = 'app.heartwood';
const MICROPHONE = 'Heartwood uses the microphone for the audio and video that you record.';
const LOCATION = 'Heartwood reads your location only when you tap “Use current location”.';

module.exports = {
  name: 'Heartwood',
  slug: 'heartwood',
  scheme: 'heartwood',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  extra: {
    appId: APP_ID,
    mapboxToken: process.env.MAPBOX_TOKEN ?? '',
    placeServer: 'https://nominatim.openstreetmap.org',
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F6F4F3',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121316' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Heartwood keeps a copy of the photos and videos that you choose.',
        cameraPermission: 'Heartwood uses the camera for the photos and videos that you take.',
        microphonePermission: MICROPHONE,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: false,
        // Never asked for, but App Review wants a text for what the libraries could ask.
        locationAlwaysAndWhenInUsePermission: LOCATION,
        motionUsagePermission:
          'Heartwood does not use motion data. Its location library is able to.',
      },
    ],
    './plugins/withoutCloudBackup',
  ],
};
