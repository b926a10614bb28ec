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

/**
 * The narrowest band of longitudes, at most `widest` degrees, that holds the most points. Across
 * the date line, `east` is over 180.
 */
function busiestBand(points, widest) {
  const lons = Float64Array.from(points, (point) => point.lon).sort();
  // Past the last point, the count goes on round the globe.
  const lonAt = (index) => lons[index % lons.length] + (index < lons.length ? 0 : 360);
  let best = { count: 0 };
  for (let first = 0, last = 0; first < lons.length; first += 1) {
    while (last + 1 < first + lons.length && lonAt(last + 1) - lons[first] <= widest) last += 1;
    const band = { west: lons[first], east: lonAt(last), count: last - first + 1 };
    const isNarrower = band.east - band.west < best.east - best.west;
    if (band.count > best.count || (band.count === best.count && isNarrower)) best = band;
  }
  return best;
}

function boundsAround(points, widest) {
  const { west, east } = busiestBand(points, widest);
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
const FRAME_SHARE = 0.78;

/** The centre and zoom that show all of `points` in a view, or as many as any zoom can. */
export function cameraFraming(points, { width, height }) {
  // A map zooms out only until the world fills its height.
  const leastZoom = Math.max(0, Math.log2(height / worldSize(0)));
  const widest = (360 * width * FRAME_SHARE) / worldSize(leastZoom);
  const { west, east, south, north } = boundsAround(points, widest);
  const topLeft = project({ lat: north, lon: west });
  const bottomRight = project({ lat: south, lon: east });
  const scale = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    ...unproject({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }),
    zoom: Math.max(leastZoom, Math.log2((scale * FRAME_SHARE) / worldSize(0))),
  };
}
