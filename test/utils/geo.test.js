import { addressBeyondName, cameraFraming } from '../../src/utils/geo';

const VIEW = { width: 390, height: 700 };
const alongEquator = (...lons) => lons.map((lon) => ({ lat: 0, lon }));

test.each([
  ['between two places', [10, 20], 15],
  ['across the date line', [178, -172], -177],
  ['on most of them when no zoom shows all', [-120, 0, 5, 10, 170], -55],
])('the map opens centred %s', (_, lons, centre) => {
  expect(cameraFraming(alongEquator(...lons), VIEW).lon).toBeCloseTo(centre);
});

test('one place is framed as a neighbourhood', () => {
  expect(cameraFraming(alongEquator(10), VIEW).zoom).toBeCloseTo(13, 0);
});

test('a place at the pole still gives a camera', () => {
  const camera = cameraFraming([{ lat: 90, lon: 0 }], VIEW);
  expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});

test.each([
  ['Reine, Nordland, Norway', 'Nordland, Norway'],
  ['Reine', ''],
  ['Reinebringen, Norway', 'Reinebringen, Norway'],
])('under the name Reine, "%s" shows as "%s"', (formattedAddress, shown) => {
  expect(addressBeyondName({ name: 'Reine', formattedAddress })).toBe(shown);
});
