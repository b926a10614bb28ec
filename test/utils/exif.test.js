import { exifPosition, exifWhen } from '../../src/utils/exif';

test.each([
  ['its own offset', '+13:00', { occurredAt: '2024-06-30T20:15:07.000Z', tzOffsetMin: 780 }],
  ['a negative offset', '-03:30', { occurredAt: '2024-07-01T12:45:07.000Z', tzOffsetMin: -210 }],
  [
    'the phone’s offset on that date',
    undefined,
    { occurredAt: '2024-07-01T07:15:07.000Z', tzOffsetMin: 120 },
  ],
])('a photo’s time takes %s', (_, OffsetTimeOriginal, when) => {
  expect(exifWhen({ DateTimeOriginal: '2024:07:01 09:15:07', OffsetTimeOriginal })).toEqual(when);
});

test.each([undefined, '', '0000:00:00 00:00:00', '2024:13:45 10:00:00', 'yesterday'])(
  '%p is no time',
  (DateTimeOriginal) => {
    expect(exifWhen({ DateTimeOriginal })).toBeNull();
  },
);

test.each([
  ['unsigned, as on iOS', 43.7, 109.5],
  ['signed, as on Android', -43.7, -109.5],
])('a position may be %s', (_, GPSLatitude, GPSLongitude) => {
  const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
  expect(exifPosition(exif)).toEqual({ lat: -43.7, lon: -109.5 });
});

test.each([{}, { GPSLatitude: 0, GPSLongitude: 0 }, { GPSLatitude: 91, GPSLongitude: 1 }])(
  '%j is no position',
  (exif) => {
    expect(exifPosition(exif)).toBeNull();
  },
);
