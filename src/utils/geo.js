export const coordinateName = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** A place's address, without repeating its name. */
export function addressBeyondName({ name, formattedAddress }) {
  const repeatsName = `${formattedAddress},`.startsWith(`${name},`);
  return repeatsName ? formattedAddress.slice(name.length + 1).trim() : formattedAddress;
}

// Keeps a single spot from being framed at house level.
const MARGIN_DEGREES = 0.01;
// Web Mercator ends here.
const MAX_LATITUDE = 85;

const onMap = (lat) => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));

/** The narrowest box around `points`. Across the date line, `east` is over 180. */
export function boundsAround(points) {
  const lons = Float64Array.from(points, (point) => point.lon).sort();
  let west = lons[0];
  let east = lons[lons.length - 1];
  for (let index = 1; index < lons.length; index += 1) {
    if (lons[index - 1] + 360 - lons[index] < east - west) {
      west = lons[index];
      east = lons[index - 1] + 360;
    }
  }
  const south = points.reduce((least, point) => Math.min(least, point.lat), 90);
  const north = points.reduce((most, point) => Math.max(most, point.lat), -90);
  return {
    west: west - MARGIN_DEGREES,
    east: east + MARGIN_DEGREES,
    south: onMap(south) - MARGIN_DEGREES,
    north: onMap(north) + MARGIN_DEGREES,
  };
}

// Web Mercator, as fractions of a world that is 512 points wide at zoom 0.
export const worldSize = (zoom) => 512 * 2 ** zoom;

export const project = ({ lat, lon }) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin((onMap(lat) * Math.PI) / 180)) / (2 * Math.PI),
});

export const unproject = ({ x, y }) => ({
  lon: (x - Math.floor(x) - 0.5) * 360,
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
});

// The share of the view that the points may fill, which leaves room for markers and buttons.
const FRAME_SHARE = 0.7;

/** The centre and zoom that show all of `points` in a view of the given size. */
export function cameraFraming(points, { width, height }) {
  const { west, east, south, north } = boundsAround(points);
  const topLeft = project({ lat: north, lon: west });
  const bottomRight = project({ lat: south, lon: east });
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    ...unproject({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }),
    zoom: Math.max(0, Math.log2((scale * FRAME_SHARE) / worldSize(0))),
  };
}
