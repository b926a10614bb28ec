import { Refusal } from '../utils/errors';
import { fold, queryWords } from '../utils/text';
import { nameHasAll } from './filter';
import { PLACE_COLUMNS } from './places';
import { readSettings, writeSettings } from './settings';

const MAX_SUGGESTIONS = 12;
const SERVER_ADDRESS = /^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/i;

const identity = (place) => `${place.name}\n${place.formattedAddress}`;

export const readPlaceServer = async ({ db, device }) =>
  (await readSettings(db)).placeServer ?? device.defaultPlaceServer;

export function createPlaceSearch({ db, device, placeService }) {
  const earlierResults = new Map();

  return {
    /** Saved places and earlier results that match. Nothing leaves the phone. */
    async suggest(text) {
      const words = queryWords(text);
      const saved = await db.all(
        `SELECT ${PLACE_COLUMNS} FROM places
         WHERE ${nameHasAll(words)}
         ORDER BY rowid DESC LIMIT 200`,
        words,
      );
      const earlier = [...earlierResults.values()].filter((place) =>
        words.every((word) => fold(identity(place)).includes(word)),
      );
      const distinct = new Map([...saved, ...earlier].map((place) => [identity(place), place]));
      return [...distinct.values()].slice(0, MAX_SUGGESTIONS);
    },

    /** Asks the place server. Throws Offline if it cannot be reached. */
    async search(text) {
      const results = await placeService.search(text.trim());
      const places = results.map((result) => ({ ...result, id: device.newId(), source: 'search' }));
      places.forEach((place) => earlierResults.set(identity(place), place));
      return places;
    },

    server: () => readPlaceServer({ db, device }),

    /** A blank address goes back to the one that the app was built with. */
    async setServer(typed) {
      const address = typed.trim().replace(/\/+$/, '');
      if (address && !SERVER_ADDRESS.test(address)) {
        throw new Refusal('Enter an address such as https://nominatim.example.org');
      }
      const placeServer = address && address !== device.defaultPlaceServer ? address : null;
      await db.change((sql) => writeSettings(sql, { placeServer }));
    },
  };
}
