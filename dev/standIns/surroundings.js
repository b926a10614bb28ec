import { Offline } from '../../src/utils/errors';
import { fold, queryWords } from '../../src/utils/text';
import { nowIso } from '../../src/utils/time';
import { delay } from '../../src/utils/waiting';
import { options } from '../options';
import { PLACES } from '../sample/places';

const ANSWER_MS = 400;
const known = Object.values(PLACES);

export const network = {
  isOnline: async () => !options.offline && navigator.onLine,
  watch(listener) {
    const report = () => network.isOnline().then(listener);
    const watching = new AbortController();
    ['online', 'offline'].forEach((event) => addEventListener(event, report, watching));
    report();
    return () => watching.abort();
  },
};

export const permissions = {
  request: async (name) => !options.denied.includes(name),
  locationStatus: async () => (options.denied.includes('location') ? 'denied' : 'granted'),
  openSettings: async () => alert('A phone opens its system settings here.'),
};

// The browser's own geolocation would ask an outside server.
export const location = {
  isSwitchedOn: async () => true,
  position: () => delay(ANSWER_MS).then(() => ({ lat: 55.95361, lon: -3.11417 })),
};

export const placeService = {
  async search(text) {
    if (!(await network.isOnline())) throw new Offline();
    await delay(ANSWER_MS);
    return known.filter((place) =>
      queryWords(text).every((word) => fold(place.formattedAddress).includes(word)),
    );
  },
  async reverse(lat, lon) {
    await delay(ANSWER_MS);
    return known.find((place) => Math.hypot(place.lat - lat, place.lon - lon) < 0.02) ?? null;
  },
};

let areas = [];
export const savedAreas = {
  list: async () => areas,
  async remove(id) {
    areas = areas.filter((area) => area.id !== id);
  },
  async save({ label }, { onProgress, signal }) {
    for (let step = 1; step <= 10; step += 1) {
      await delay(100);
      signal.throwIfAborted();
      onProgress(step / 10);
    }
    areas = [...areas, { id: nowIso(), label }];
  },
};
