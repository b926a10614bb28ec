import dayjs from 'dayjs';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import AppFrame from '../../src/components/frame/AppFrame';
import { createDevice } from '../../src/device';
import { createMaps } from '../../src/device/mapbox';
import { useBrowsing } from '../../src/store/browsing';
import { useOverlays } from '../../src/store/overlays';
import { useToast } from '../../src/store/toast';
import { phone } from '../phone';
import { createFakePlaceService } from './fakePlaceService';

export const HIDDEN_TOO = { includeHiddenElements: true };

export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const measured = new WeakSet();

// The test renderer lays nothing out, so the views that wait for their size are told it.
function layOut() {
  for (const view of screen.queryAllByTestId(/^(map|media-viewer)$/, HIDDEN_TOO)) {
    if (measured.has(view)) continue;
    measured.add(view);
    act(() => view.props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }));
  }
}

/** Lets queries, effects and short animations run their course. */
export async function settle() {
  for (let round = 0; round < 8; round += 1) {
    await pass(80);
    layOut();
  }
}

export async function happen(event) {
  await act(async () => {
    event();
  });
  await settle();
}

/** Starts the real routes on the real adapters. Gives the fake PlaceService that they use. */
export async function launch({ url = '/', token = 'pk.test', realPlaceService = false } = {}) {
  const placeService = createFakePlaceService();
  const device = { ...createDevice(), maps: createMaps(token) };
  if (!realPlaceService) device.createPlaceService = () => placeService;
  [useBrowsing, useOverlays, useToast].forEach((store) => store.setState(store.getInitialState()));

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppFrame device={device}>{children}</AppFrame>,
  });
  await settle();
  return placeService;
}

export async function restart() {
  screen.unmount();
  phone.fault = null;
  return launch();
}

export const button = (name) => screen.getByRole('button', { name });

export const press = (target, spot = {}) => fireEvent.press(target, { nativeEvent: spot });

export async function tap(name, role = 'button') {
  const target = screen.getByRole(role, { name });
  await happen(() => press(target));
}

export async function doubleTap(name) {
  const target = button(name);
  await happen(() => {
    press(target);
    press(target);
  });
}

export const type = (label, text) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

export async function pick(...assets) {
  phone.nextPicked = assets;
  await tap('Add photo/video');
}

/** Opens a field's picker, and answers it with a local date and time. */
export async function pickInDialog(field, localTime) {
  await tap(field);
  const picker =
    Platform.OS === 'ios' ? screen.getByTestId('ios-date-picker').props : phone.dateDialog;
  await happen(() => picker.onValueChange({}, dayjs(localTime).toDate()));
  if (Platform.OS === 'ios') await tap('Done');
}

export async function startRecording(durationMillis) {
  await tap('Record audio');
  await tap('Record');
  await happen(() => Object.assign(phone.recorder, { durationMillis }));
}

export async function openNewMoment(title, options) {
  const placeService = await launch(options);
  await tap('New moment');
  if (title) await type('Title', title);
  return placeService;
}

export async function chooseBackup(bytes, provider) {
  phone.nextDocument = { bytes, provider };
  await tap('Settings', 'tab');
  await tap('Restore');
  await tap('Choose a file');
}

export const swipeToNext = () =>
  happen(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: 0 }, { translationX: -200 }]),
  );

export const pressAndroidBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return happen(() => listening.forEach(([, listener]) => listener(state)));
}

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
const rowIndexOf = (element) => (element ? (element.props.index ?? rowIndexOf(element.parent)) : 0);

/** The spoken names of the list items with a test id, from top to bottom. */
export const listed = (testId) =>
  screen
    .queryAllByTestId(testId)
    .sort((a, b) => rowIndexOf(a) - rowIndexOf(b))
    .map((element) => element.props.accessibilityLabel);

export const titles = (testId = 'moment-card') =>
  listed(testId).map((label) => label.split(',')[0]);

/** What the thumbnails within an element show. */
export const picturesIn = (element) =>
  element
    .findAll((node) => typeof node.type === 'string' && node.props.testID === 'thumbnail')
    .map((image) => phone.files.get(image.props.source[0].uri)?.toString());
