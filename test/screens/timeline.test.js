import { fireEvent, screen, within } from 'expo-router/testing-library';
import * as cardDescription from '../../src/components/common/describeCard';
import {
  button,
  happen,
  launch,
  listed,
  openNewMoment,
  pickInDialog,
  picturesIn,
  tap,
  titles,
  type,
} from '../support/app';
import { REINE } from '../support/fakePlaceService';
import { given, givenMany, photo, recording, video } from '../support/library';

const scrollTo = (y) =>
  happen(() =>
    fireEvent.scroll(screen.getByTestId('timeline'), {
      nativeEvent: { contentOffset: { x: 0, y } },
    }),
  );

test('a card is read out as one item', async () => {
  await given({
    title: 'Aurora',
    at: '2024-11-14T22:40',
    category: 'Travel',
    place: REINE,
    media: [photo(), video(), recording()],
  });
  await launch();
  expect(listed('moment-card')[0]).toMatch(
    /^Aurora, Thursday,? 14 November 2024, 22:40, Travel, Reine, 1 photo, 1 video, 1 recording$/,
  );
});

test('a moment from another zone keeps its own year and wall clock', async () => {
  await given({ at: '2024-12-31T23:30', offset: -480 });
  await launch();
  expect(listed('year-header')).toEqual(['2024, 1 moment']);
  expect(screen.getByText(/31 Dec · 23:30/)).toBeOnTheScreen();
});

test('a future moment says Planned', async () => {
  await given({ at: '2199-01-01T10:00' }, {});
  await launch();
  expect(screen.getAllByText('Planned')).toHaveLength(1);
});

test('a collapsed year shows three of its photos', async () => {
  await given(
    { media: [photo('a'), photo('b'), photo('c')] },
    { at: '2025-01-01T10:00', media: [video(), photo('d')] },
  );
  await launch();
  await tap('2025, 2 moments');
  expect(picturesIn(button('2025, 2 moments'))).toEqual(['a at 1080', 'd at 1080', 'b at 1080']);
});

test('a second tap opens a collapsed year again', async () => {
  await given({ title: 'Back' });
  await launch();
  await tap('2025, 1 moment');
  await tap('2025, 1 moment');
  expect(titles()).toEqual(['Back']);
});

test('saving into a collapsed year opens it', async () => {
  const { timeline } = await given({ title: 'June' });
  await timeline.setCollapsed(2025, true);
  await openNewMoment('March');
  await pickInDialog(/^Date/, '2025-03-04');
  await tap('Save');
  expect(titles()).toEqual(['June', 'March']);
});

test('a moment saved deep in the history is brought into view', async () => {
  await givenMany(1000);
  await openNewMoment('Long ago');
  await pickInDialog(/^Date/, '1990-06-15');
  await tap('Save');
  expect(titles()).toContain('Long ago');
});

test('a timeline that was emptied after opening midway shows a new moment', async () => {
  const { moments, ids } = await given({ at: '2199-01-01T10:00' });
  await openNewMoment('Second');
  await tap('Save');
  await moments.remove(ids[0]);
  for (const name of ['Second', 'Delete', 'Delete moment', 'New moment']) await tap(name);
  await type('Title', 'Fresh start');
  await tap('Save');
  expect(titles()).toEqual(['Fresh start']);
});

test('scrolling reaches the oldest year, and pins its header', async () => {
  await givenMany(100);
  await launch();
  for (let y = 1000; y <= 9000; y += 2000) await scrollTo(y);
  expect(within(screen.getByTestId('pinned-year')).getByText('2022')).toBeOnTheScreen();
});

describe('no unchanged card renders again', () => {
  let renders;

  beforeEach(async () => {
    // Every render of a card describes it.
    renders = jest.spyOn(cardDescription, 'describeCard').mockClear();
    await given(
      { at: '2025-01-01T10:00', media: [photo()] },
      { at: '2024-01-01T10:00' },
      { at: '2023-01-01T10:00' },
    );
    await launch();
  });

  test('when a year collapses', async () => {
    await tap('2024, 1 moment');
    expect(renders).toHaveBeenCalledTimes(3);
  });

  test('while typing in the editor', async () => {
    await tap('New moment');
    await type('Title', 'Typing');
    expect(renders).toHaveBeenCalledTimes(3);
  });
});
