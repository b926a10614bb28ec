import { PLACES } from './places';
import { seededRandom } from './random';
import { CREATED_AT, PHOTO, sampleCategories } from './rows';
import { SCENE_NAMES } from './scenes';

const LAST_YEAR = 2026;
const MOST_YEARS = 50;
const FEWEST_IN_A_YEAR = 20;
const MOMENTS_PER_PLACE = 4;
const YEAR_MS = 364 * 86_400_000;

const EVENTS = 'A walk,Breakfast,A picnic,Rehearsal,A long run,The market,Sunset,A birthday'.split(
  ',',
);
const SETTINGS = 'by the river,in the rain,with Ada,at the café,on the hill,after school'.split(
  ',',
);
const NOTE_WORDS =
  'we stayed until the light went and then took the slow way home past the old bridge talking of summer'.split(
    ' ',
  );

/**
 * `count` moments, the same each time: 20 a year, or more once they fill 50 years. One of each
 * two has a photo, and one in `placeEvery` a place.
 */
export function generateLibrary(count, { placeEvery = 3 } = {}) {
  const random = seededRandom(1);
  const oneOf = (options) => options[Math.floor(random() * options.length)];
  const newId = () =>
    'xx-x-x-x-xxx'.replace(/x/g, () => (0x10000 + random() * 0x10000).toString(16).slice(1, 5));
  const perYear = Math.max(FEWEST_IN_A_YEAR, Math.ceil(count / MOST_YEARS));
  const library = { categories: sampleCategories(newId), places: [], moments: [], media: [] };

  function placeId(index) {
    if (index % (placeEvery * MOMENTS_PER_PLACE) === 0) {
      const near = oneOf(Object.values(PLACES));
      const [lat, lon] = [near.lat + random() - 0.5, near.lon + random() - 0.5];
      library.places.push({ ...near, id: newId(), lat, lon, source: 'search' });
    }
    return library.places.at(-1).id;
  }

  let pictured;
  for (let index = 0; index < count; index += 1) {
    const yearEnd = Date.UTC(LAST_YEAR - Math.floor(index / perYear), 11, 31, 12);
    const id = newId();
    library.moments.push({
      id,
      title: `${oneOf(EVENTS)} ${oneOf(SETTINGS)}`,
      note: Array.from({ length: Math.floor(random() * 40) }, () => oneOf(NOTE_WORDS)).join(' '),
      occurredAt: new Date(yearEnd - ((index % perYear) * YEAR_MS) / perYear).toISOString(),
      tzOffsetMin: 0,
      categoryId: oneOf([...library.categories, { id: null }]).id,
      placeId: index % placeEvery === 0 ? placeId(index) : null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    });
    if (index % 2 === 0) pictured = index + Math.round(random());
    if (index === pictured) {
      const fileUri = `shared/${oneOf(SCENE_NAMES)}/${index}.jpg`;
      library.media.push({
        ...PHOTO,
        id: newId(),
        momentId: id,
        fileUri,
        thumbUri: fileUri,
        bytes: 80_000,
        position: 0,
        createdAt: CREATED_AT,
      });
    }
  }
  return library;
}
