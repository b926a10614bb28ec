import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { DOCUMENTS, phone } from '../phone';
import { nowPlaying } from '../phone/sound';
import {
  HIDDEN_TOO,
  button,
  happen,
  launch,
  listed,
  moveAppTo,
  openNewMoment,
  pick,
  picturesIn,
  restart,
  startRecording,
  tap,
} from '../support/app';
import {
  contentOf,
  deferred,
  given,
  mediaOf,
  photo,
  pickedPhoto,
  pickedVideo,
  rowsOf,
  storedFiles,
} from '../support/library';

test('each item shows its progress while it is copied', async () => {
  await openNewMoment();
  phone.slowCopy = deferred();
  await pick(pickedPhoto(), pickedVideo());
  expect(screen.getAllByRole('progressbar', { name: /^Adding/ })).toHaveLength(2);
});

test('a failed copy removes the item and shows a toast', async () => {
  await openNewMoment();
  await pick(pickedPhoto('lost', { uri: 'file:///gone' }), pickedPhoto());
  expect(screen.getByText(/^Could not add lost.jpg/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
});

test('at 30 items nothing more can be added', async () => {
  await openNewMoment();
  await pick(...Array.from({ length: 30 }, () => pickedPhoto()));
  expect(button('Add photo/video')).toBeDisabled();
});

test('the camera adds a video', async () => {
  await openNewMoment();
  phone.nextPicked = [pickedVideo('clip', 24_400.6)];
  await tap('Take photo/video');
  await tap('Record a video');
  expect(screen.getByText('0:24')).toBeOnTheScreen();
});

test('another item can become the cover', async () => {
  await openNewMoment('Covered');
  await pick(pickedPhoto('first'), pickedPhoto('second'));
  await tap('Options for photo 2');
  await tap('Make it the cover');
  await tap('Save');
  expect(picturesIn(button('Covered'))).toEqual(['second at 1080']);
});

test('a removal can be undone', async () => {
  const services = await given({ media: [photo('first'), photo('second')] });
  await launch({ url: `/editor?id=${services.ids[0]}` });
  await pick(pickedPhoto('third'));
  await tap('Remove photo 1');
  await tap('Removed the photo. Undo');
  await tap('Save');
  expect(await mediaOf(services, services.ids[0])).toEqual(['first', 'second', 'third']);
});

test('an item can be played before it is saved', async () => {
  await openNewMoment();
  await pick(pickedVideo('take one'));
  await tap('Options for video 1, the cover');
  await tap('Play video');
  expect(nowPlaying()).toEqual(['take one']);
});

test('after a kill, the draft says what had not been copied yet', async () => {
  await openNewMoment('Interrupted');
  phone.slowCopy = deferred();
  await pick(pickedPhoto(), pickedPhoto());
  await restart();
  expect(screen.getByText(/2 items had not been copied yet/)).toBeOnTheScreen();
});

test('an item added and removed again leaves no file after Cancel', async () => {
  await openNewMoment();
  await pick(pickedPhoto());
  await tap('Remove photo 1');
  await tap('Cancel');
  expect(storedFiles()).toEqual([]);
});

test('a photo’s own date is applied only on a tap', async () => {
  await openNewMoment('Dated');
  await pick(
    pickedPhoto('photo', {
      exif: { DateTimeOriginal: '2024:01:01 09:15:00', OffsetTimeOriginal: '+13:00' },
    }),
  );
  expect(button(/^Date/)).not.toHaveAccessibleName(/2024/);

  await tap('Photo taken 1 Jan 2024, 09:15. Use');
  await tap('Save');
  expect(listed('moment-card')[0]).toContain('1 January 2024, 09:15');
});

test('a thumbnail that has gone missing is made again when shown', async () => {
  await given({ title: 'Mended', media: [photo('original')] });
  phone.files.delete(DOCUMENTS + (await rowsOf('media'))[0].thumbUri);
  await launch();
  await happen(() =>
    fireEvent(screen.getByTestId('thumbnail', HIDDEN_TOO), 'error', { nativeEvent: {} }),
  );
  expect(picturesIn(button('Mended'))).toEqual(['original at 1080']);
});

test.each([
  ['camera', ['Take photo/video', 'Take a photo'], /needs the camera/],
  ['microphone', ['Record audio'], /needs the microphone/],
  ['location', ['Use current location'], /needs your location/],
])(
  'a refused %s gets the reason and a way to system settings',
  async (permission, taps, reason) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    phone.denied = [permission];
    await openNewMoment();
    for (const name of taps) await tap(name);
    expect(screen.getByText(reason)).toBeOnTheScreen();

    await tap('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

describe('the recorder', () => {
  beforeEach(async () => {
    await openNewMoment();
    await startRecording(42_000);
  });

  test('shows the time and the level', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('0:42');
    expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 75 });
  });

  test('keeps the screen awake', () => {
    expect(phone.keptAwake).toBe(true);
  });

  test('resumes after a pause', async () => {
    await tap('Pause');
    await tap('Resume');
    expect(phone.recorder.isRecording).toBe(true);
  });

  test('stays paused when the system resumes it', async () => {
    await tap('Pause');
    await happen(() => phone.recorder.record());
    expect(phone.recorder.isRecording).toBe(false);
  });

  test.each([
    ['it is stopped', () => tap('Stop'), 42_000],
    ['the app is hidden', () => moveAppTo('background'), 42_000],
    ['the system ends it', () => happen(() => phone.recorder.stop()), 42_000],
    [
      'it reaches 60 minutes',
      () => happen(() => (phone.recorder.durationMillis = 3_600_000)),
      3_600_000,
    ],
  ])('keeps what it has when %s', async (_, end, durationMs) => {
    await end();
    const [item] = JSON.parse((await rowsOf('draft'))[0].content).media;
    expect([item.durationMs, contentOf(item.fileUri)]).toEqual([
      durationMs,
      `${durationMs} ms of sound`,
    ]);
  });

  test('says so when the phone could not finish the file', async () => {
    phone.recorder.error = 'stop failed';
    await tap('Stop');
    expect(screen.getByText('Could not keep the recording. stop failed')).toBeOnTheScreen();
  });
});
