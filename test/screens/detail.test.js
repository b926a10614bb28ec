import { fireEvent, screen } from 'expo-router/testing-library';
import { DOCUMENTS, phone } from '../phone';
import { nowPlaying } from '../phone/sound';
import { HIDDEN_TOO, doubleTap, happen, launch, swipeToNext, tap, titles } from '../support/app';
import { REINE } from '../support/fakePlaceService';
import { given, photo, recording, rowsOf, storedFiles, video } from '../support/library';

async function openDetail(fields) {
  await given({ title: 'Shown', ...fields });
  await launch();
  await tap('Shown');
}

test('the detail shows the date, category, note and place', async () => {
  await openDetail({
    at: '2024-11-14T22:40',
    note: 'Cold hands',
    category: 'Travel',
    place: REINE,
  });
  for (const text of [
    /14 November 2024 · 22:40/,
    'Travel',
    'Cold hands',
    'Reine',
    'Nordland, Norway',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the mini map takes no touches', async () => {
  await openDetail({ place: REINE });
  expect(screen.getByTestId('mini-map', HIDDEN_TOO)).toHaveStyle({ pointerEvents: 'none' });
});

test('only one thing plays at a time', async () => {
  await openDetail({ media: [video('film'), recording('song')] });
  await tap('Play video');
  await swipeToNext();
  await tap('Play recording');
  expect(nowPlaying()).toEqual(['song']);
});

test.each(['Back', 'Edit'])('playing stops when the screen is left by %s', async (way) => {
  await openDetail({ media: [recording()] });
  await tap('Play recording');
  await tap(way);
  expect(nowPlaying()).toEqual([]);
});

test('a recording can seek', async () => {
  await openDetail({ media: [recording()] });
  await happen(() =>
    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
  expect(screen.getByText('0:04 / 0:48')).toBeOnTheScreen();
});

test('a video that the picker could not measure takes the player’s length', async () => {
  await openDetail({ media: [video('film', null)] });
  expect(screen.getByText('0:00 / 0:30')).toBeOnTheScreen();
});

test('the item in view is the one shared, and once on a double tap', async () => {
  await openDetail({ media: [photo(), video('film')] });
  await tap('1 of 2. Show the next');
  await doubleTap('Share this video');
  expect(phone.shared).toMatchObject([{ bytes: Buffer.from('film'), mimeType: 'video/mp4' }]);
});

test('a missing original shows a placeholder', async () => {
  const { ids } = await given({ media: [video()] });
  phone.files.delete(DOCUMENTS + (await rowsOf('media'))[0].fileUri);
  await launch({ url: `/moment/${ids[0]}` });
  expect(screen.getByText('This video is missing from this phone')).toBeOnTheScreen();
});

describe('Delete', () => {
  beforeEach(async () => {
    await openDetail({ media: [photo(), recording()] });
    await tap('Delete');
  });

  test('keeps the moment unless confirmed', async () => {
    await tap('Cancel');
    expect(await rowsOf('moments')).toHaveLength(1);
  });

  test('removes the moment and its files', async () => {
    await doubleTap('Delete moment');
    expect([titles(), storedFiles()]).toEqual([[], []]);
  });

  test('is felt', async () => {
    await tap('Delete moment');
    expect(phone.haptics).toEqual(['warning']);
  });
});
