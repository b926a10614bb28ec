import { screen } from 'expo-router/testing-library';
import { failAt, phone } from '../phone';
import { netInfo } from '../phone/system';
import { launch, tap, titles } from '../support/app';
import { REINE } from '../support/fakePlaceService';
import { given, photo, savedLibrary } from '../support/library';

test('start-up and the timeline make no request, load no map and ask no permission', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in tests'));
  await given({ title: 'Aurora', place: REINE, media: [photo()] });
  await launch({ realPlaceService: true });

  expect(titles()).toEqual(['Aurora']);
  expect([fetch.mock.calls, phone.mapboxCalls, phone.asked]).toEqual([[], [], []]);
});

test('NetInfo probes no server', () => {
  expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
});

test('a database from a newer version is explained and left alone', async () => {
  await given({});
  await phone.database.execAsync('PRAGMA user_version = 99');
  const before = await savedLibrary();
  await launch();

  expect(screen.getByText(/saved by a newer version of Heartwood/)).toBeOnTheScreen();
  expect(await savedLibrary()).toEqual(before);
});

test('a database that will not open says why, and can be tried again', async () => {
  await given({ title: 'Still here' });
  failAt(1, 'error');
  await launch();
  expect(screen.getByText(/I\/O error/)).toBeOnTheScreen();

  await tap('Try again');
  expect(titles()).toEqual(['Still here']);
});

test.each([
  ['/moment/deleted', /^This moment is no longer here$/],
  ['/editor?id=deleted', /^Could not open the editor. This moment is no longer here/],
  ['/viewer?moment=deleted&media=deleted', /^No moments yet$/],
  ['/nowhere', /^There is nothing here$/],
])('a link to %s ends at %s', async (url, text) => {
  await launch({ url });
  expect(screen.getByText(text)).toBeOnTheScreen();
});
