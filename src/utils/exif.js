import { FIRST_DAY, LAST_DAY, whenFromWallClock } from './time';

// The ranges are checked here, because Hermes parses even a thirteenth month.
const DATE_TIME =
  /^(\d{4}):(0[1-9]|1[0-2]):(0[1-9]|[12]\d|3[01]) ((?:[01]\d|2[0-3])(?::[0-5]\d){2})/;
const OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;

function offsetMinutes(text) {
  const [, sign, hours, minutes] = OFFSET.exec(text) ?? [];
  if (!sign) return undefined;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** When the photo was taken, or null. A camera whose clock was never set writes zeros. */
export function exifWhen(exif) {
  const [, year, month, day, time] = DATE_TIME.exec(exif.DateTimeOriginal) ?? [];
  if (!year) return null;
  const date = `${year}-${month}-${day}`;
  if (date < FIRST_DAY || date > LAST_DAY) return null;
  return whenFromWallClock(`${date}T${time}`, offsetMinutes(exif.OffsetTimeOriginal));
}

// Android signs its coordinates. iOS leaves the sign to the reference letter.
const signed = (degrees, reference) =>
  reference === 'S' || reference === 'W' ? -Math.abs(degrees) : Number(degrees);

/** Where the photo was taken, or null. Android reports a position that it withheld as 0, 0. */
export function exifPosition(exif) {
  const lat = signed(exif.GPSLatitude, exif.GPSLatitudeRef);
  const lon = signed(exif.GPSLongitude, exif.GPSLongitudeRef);
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return onEarth && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}
