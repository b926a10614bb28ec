import { coordinateName, project, unproject } from '../utils/geo';
import { inOrder, matching } from './filter';
import { readSettings } from './settings';

export function createMap({ db }) {
  return {
    /** Every located moment as `{ id, lat, lon }`. A marker reads its own picture once in view. */
    async points() {
      const { where, params } = matching({ hasLocation: true });
      // As one JSON value, which crosses into JavaScript far faster than a row for each.
      const { points } = await db.first(
        `SELECT json_group_array(json_object('id', m.id, 'lat', lat, 'lon', lon)) AS points
         FROM moments AS m JOIN places ON places.id = m.placeId WHERE ${where}`,
        params,
      );
      return JSON.parse(points);
    },

    /** A name for a saved area, from the keeper's own place nearest its middle. */
    async nameArea({ west, east, south, north }) {
      const middle = unproject(project({ lat: (south + north) / 2, lon: (west + east) / 2 }));
      const nearest = await db.first(
        `SELECT name FROM places WHERE abs(lat - ?1) <= ?3 AND abs(lon - ?2) <= ?4
         ORDER BY abs(lat - ?1) + abs(lon - ?2) LIMIT 1`,
        [middle.lat, middle.lon, (north - south) / 2, (east - west) / 2],
      );
      return `Around ${nearest?.name ?? coordinateName(middle)}`;
    },

    /** The given moments' ids, in the timeline's order. */
    async inTimelineOrder(ids) {
      const { sortDirection } = await readSettings(db);
      const rows = await db.all(
        `SELECT m.id FROM json_each(?) AS wanted CROSS JOIN moments AS m ON m.id = wanted.value
         ORDER BY ${inOrder(sortDirection)}`,
        [JSON.stringify(ids)],
      );
      return rows.map((row) => row.id);
    },
  };
}
