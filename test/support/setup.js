import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { cleanup } from '@testing-library/react-native';
import { resetPhone } from '../phone';
import { loadEngine } from '../phone/sqlite';
import { expectNoWarnings, watchConsole } from './console';

jest.mock(
  '@react-native-community/datetimepicker',
  () => jest.requireActual('../phone/pickers').dateTimePicker,
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('../phone/system').netInfo);
jest.mock('@rnmapbox/maps', () => jest.requireActual('../phone/mapbox').mapbox);
jest.mock('expo-audio', () => jest.requireActual('../phone/sound').audio);
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config') }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => jest.requireActual('../phone/pickers').documentPicker);
jest.mock('expo-file-system', () => jest.requireActual('../phone/fileSystem'));
jest.mock('expo-haptics', () => jest.requireActual('../phone/system').haptics);
jest.mock('expo-image-manipulator', () => jest.requireActual('../phone/images').imageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('../phone/pickers').imagePicker);
jest.mock('expo-keep-awake', () => jest.requireActual('../phone/system').keepAwake);
jest.mock('expo-localization', () => jest.requireActual('../phone/system').localization);
jest.mock('expo-location', () => jest.requireActual('../phone/system').location);
jest.mock('expo-sharing', () => jest.requireActual('../phone/system').sharing);
jest.mock('expo-sqlite', () => jest.requireActual('../phone/sqlite'));
jest.mock('expo-video', () => jest.requireActual('../phone/sound').video);
jest.mock('expo-video-thumbnails', () => jest.requireActual('../phone/images').videoThumbnails);
// expo-router's test library swaps in this mock, which lacks what the sortable list needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

beforeAll(loadEngine);

beforeEach(() => {
  resetPhone();
  watchConsole();
});

afterEach(() => {
  // Unmounting starts timers, and real ones would keep Jest from exiting.
  cleanup();
  jest.useRealTimers();
  expectNoWarnings();
});
