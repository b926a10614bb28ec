import { screen } from 'expo-router/testing-library';
import { phone } from '../phone';
import { setOnline } from '../phone/system';
import {
  HIDDEN_TOO,
  button,
  happen,
  launch,
  pass,
  picturesIn,
  settle,
  tap,
  titles,
} from '../support/app';
import { LISBON, REINE } from '../support/fakePlaceService';
import { given, photo, video } from '../support/library';

const NEAR_REINE = { ...REINE, lat: 67.94 };

const mapbox = () => screen.getByTestId('mapbox', HIDDEN_TOO).props;

async function openMap(...moments) {
  await given(...moments);
  await launch({ url: '/map' });
  await settle();
}

test('telemetry is off before the first map', async () => {
  await openMap({ place: REINE });
  expect(phone.mapboxCalls).toEqual(['token pk.test', 'telemetry false', 'show map']);
});

test('a marker shows the first photo, even when a video is the cover', async () => {
  await openMap({ title: 'Aurora', place: REINE, media: [video(), photo('sky')] });
  expect(picturesIn(button('Aurora'))).toEqual(['sky at 1080']);
});

test('a tap on a cluster zooms in until it splits', async () => {
  await openMap(
    { title: 'Jetty', place: REINE },
    { title: 'Peak', place: NEAR_REINE },
    { place: LISBON },
  );
  await tap('2 moments here');
  await happen(mapbox().onMapIdle);
  expect(screen.getAllByRole('button', { name: /^(Jetty|Peak)$/ })).toHaveLength(2);
});

test('a tap on a cluster that cannot split lists it, newest first', async () => {
  await openMap(
    { title: 'Older', at: '2020-01-01T10:00', place: REINE },
    { title: 'Newer', place: REINE },
  );
  await tap('2 moments here');
  expect(titles('moment-row')).toEqual(['Newer', 'Older']);
});

test('the preview closes when its moment loses its place', async () => {
  await openMap({ title: 'Aurora', place: REINE }, { place: LISBON });
  for (const name of ['Aurora', /^Aurora, Sunday/, 'Edit', 'Clear', 'Save', 'Back']) {
    await tap(name);
  }
  expect(titles('moment-row')).toEqual([]);
});

test('fewer than 100 markers are mounted, however many the map reports', async () => {
  const spread = Array.from({ length: 120 }, (_, index) => ({
    place: { ...LISBON, lon: index / 4 },
  }));
  await openMap({ place: REINE }, { place: NEAR_REINE }, ...spread);
  await tap('2 moments here');
  await happen(mapbox().onMapIdle);
  expect(screen.getAllByTestId('marker')).toHaveLength(90);
});

describe('without tiles', () => {
  test('a style that never loads gives the grey base, the banner and the markers', async () => {
    await openMap({ title: 'Aurora', place: REINE });
    await pass(6000);
    await happen(mapbox().onDidFinishLoadingStyle);

    expect([mapbox().styleURL, JSON.parse(mapbox().styleJSON).sources]).toEqual([undefined, {}]);
    expect(screen.getByText(/^The map did not load/)).toBeOnTheScreen();
    expect(button('Aurora')).toBeOnTheScreen();
  });

  test('offline, a cached style stays, under the banner', async () => {
    phone.online = false;
    await openMap({ place: REINE });
    await happen(mapbox().onDidFinishLoadingStyle);
    await pass(10_000);
    expect(mapbox().styleURL).toMatch(/^mapbox:/);
    expect(screen.getByText('You’re offline. Your moments are still in place.')).toBeOnTheScreen();
  });

  test('coming online tries the tiles again', async () => {
    phone.online = false;
    await openMap({ place: REINE });
    await pass(10_000);
    await happen(() => setOnline(true));
    expect(mapbox().styleURL).toMatch(/^mapbox:/);
  });
});

describe('without a token', () => {
  beforeEach(async () => {
    await given({ title: 'Aurora', place: REINE }, { title: 'Nowhere' });
    await launch({ url: '/map', token: '' });
  });

  test('the map says what is missing and lists the located moments', () => {
    expect(screen.getByText(/no Mapbox token/)).toBeOnTheScreen();
    expect(titles('moment-row')).toEqual(['Aurora']);
  });

  test('Mapbox is never called, on the detail either', async () => {
    await tap('Aurora');
    expect(screen.getByText('Nordland, Norway')).toBeOnTheScreen();
    expect(phone.mapboxCalls).toEqual([]);
  });
});

describe('saving the area in view', () => {
  beforeEach(async () => {
    await openMap({ place: REINE });
    const properties = { zoom: 9.4, bounds: { ne: [14, 68.5], sw: [12, 67.5] } };
    await happen(() => mapbox().onCameraChanged({ properties, gestures: {} }));
    await tap('Offline maps');
    await tap('Save the area in view');
  });

  test('asks Mapbox for that area', () => {
    expect(phone.mapPacks).toMatchObject([
      {
        bounds: [
          [14, 68.5],
          [12, 67.5],
        ],
        minZoom: 9,
        maxZoom: 12,
      },
    ]);
  });

  test('shows its progress', async () => {
    await happen(() => phone.mapPacks[0].report(40));
    expect(screen.getByLabelText('Saving the area')).toHaveAccessibilityValue({ now: 40 });
  });

  test('lists it by a place within, to be removed', async () => {
    await happen(() => phone.mapPacks[0].report(100));
    await tap('Remove Around Reine');
    expect(phone.mapPacks).toEqual([]);
  });

  test('that fails says why and keeps no part', async () => {
    await happen(() => phone.mapPacks[0].fail('Tile limit exceeded'));
    expect(screen.getByText(/Tile limit exceeded/)).toBeOnTheScreen();
    expect(phone.mapPacks).toEqual([]);
  });

  test('can be cancelled', async () => {
    await tap('Cancel');
    expect(phone.mapPacks).toEqual([]);
  });
});
