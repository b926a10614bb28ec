import { JSON_LIST } from '../db/rows';
import { Offline, Refusal } from '../utils/errors';
import { coordinateName } from '../utils/geo';
import { fold } from '../utils/text';
import { withDeadline } from '../utils/waiting';

const GPS_TIMEOUT_MS = 15_000;

export const PLACE_COLUMNS = 'id, name, formattedAddress, lat, lon, source, country';

export const placeRow = (place) => ({ ...place, searchText: fold(place.name) });

/** Deletes those of the places that no moment uses any more. */
export const deleteUnusedPlaces = (sql, ids) =>
  sql.run(
    `DELETE FROM places WHERE id IN ${JSON_LIST}
     AND NOT EXISTS (SELECT 1 FROM moments WHERE placeId = places.id)`,
    [JSON.stringify(ids)],
  );

export const isUnnamed = (place) => place?.source === 'gps' && place.name === coordinateName(place);

/** The only change that a place ever sees: from its coordinates to a name. */
export function storeName(sql, named) {
  const { id, name, searchText, formattedAddress, country } = placeRow(named);
  return sql.run(
    `UPDATE places SET name = ?, searchText = ?, formattedAddress = ?, country = ?
     WHERE id = ? AND name = ?`,
    [name, searchText, formattedAddress, country, id, coordinateName(named)],
  );
}

const notLocated = (reason, cause) =>
  new Refusal('Could not find where you are', {
    detail: `${reason} You can search for the place instead.`,
    cause,
  });

export function createPlaces({ db, device, placeService }) {
  const atPosition = ({ lat, lon }) => ({
    id: device.newId(),
    name: coordinateName({ lat, lon }),
    formattedAddress: '',
    lat,
    lon,
    source: 'gps',
    country: null,
  });

  async function lookUp({ lat, lon }) {
    if (!(await device.network.isOnline())) return null;
    try {
      return await placeService.reverse(lat, lon);
    } catch (error) {
      // The place keeps its coordinates for a name, and the next edit asks again.
      if (error instanceof Offline) return null;
      throw error;
    }
  }

  return {
    atPosition,

    /** A place where the phone is, not yet named. */
    async here() {
      if (!(await device.location.isSwitchedOn())) {
        throw new Refusal('Location is switched off', {
          detail: 'Switch it on in the phone’s settings and try again, or search for the place.',
        });
      }
      const position = await withDeadline(device.location.position(), GPS_TIMEOUT_MS).catch(
        (error) => {
          throw notLocated('The phone has no position to give just now.', error);
        },
      );
      if (!position) {
        throw notLocated(`There was no GPS fix within ${GPS_TIMEOUT_MS / 1000} seconds.`);
      }
      return atPosition(position);
    },

    /** `onNamed` hears first, so that a Save at any point either carries the name or precedes it. */
    async nameIfUnnamed(place, onNamed) {
      const found = isUnnamed(place) && (await lookUp(place));
      if (!found) return;
      const { name, formattedAddress, country } = found;
      const named = { ...place, name, formattedAddress, country };
      onNamed(named);
      await db.change((sql) => storeName(sql, named));
    },
  };
}
