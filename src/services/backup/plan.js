import { byId, groupBy } from '../../utils/lists';
import { caselessKey } from '../../utils/text';
import { MAX_MEDIA } from '../model';
import { isUnnamed } from '../places';

const stripsOf = (media) =>
  groupBy(
    [...media].sort((a, b) => a.position - b.position),
    (item) => item.momentId,
  );

/** The categories that the phone lacks, and the id that each of the backup's has on the phone. */
function matchCategories(incoming, own) {
  const ownById = byId(own);
  const byName = new Map(own.map((category) => [caselessKey(category.name), category]));
  const afterOwn = own.reduce((next, category) => Math.max(next, category.sortIndex + 1), 0);

  const categories = [];
  const idOnPhone = new Map();
  for (const category of incoming) {
    const name = caselessKey(category.name);
    const match = ownById.get(category.id) ?? byName.get(name);
    idOnPhone.set(category.id, (match ?? category).id);
    if (match) continue;
    byName.set(name, category);
    categories.push({ ...category, sortIndex: afterOwn + category.sortIndex });
  }
  return { categories, idOnPhone };
}

/**
 * Decides what merging a backup's `data` into the `phone`'s rows writes. Replacing is merging into
 * nothing. `newMedia` need a row and a file, `lostMedia` only a file, and `positions` neither.
 */
export function planMerge(data, phone) {
  const { categories, idOnPhone } = matchCategories(data.categories, phone.categories);
  const ownMoments = byId(phone.moments);
  const ownMedia = byId(phone.media);
  const ownStrips = stripsOf(phone.media);
  const incomingStrips = stripsOf(data.media);

  const moments = [];
  const newMedia = [];
  const positions = [];
  const overfull = [];

  for (const moment of data.moments) {
    const own = ownMoments.get(moment.id);
    if (own && own.updatedAt >= moment.updatedAt) continue;

    // An item that the phone holds under another moment stays there.
    const incoming = (incomingStrips.get(moment.id) ?? []).filter(
      (item) => (ownMedia.get(item.id) ?? item).momentId === moment.id,
    );
    const strip = [...byId([...incoming, ...(ownStrips.get(moment.id) ?? [])]).values()];
    if (strip.length > MAX_MEDIA) {
      overfull.push(own.title);
      continue;
    }

    moments.push({ ...moment, categoryId: idOnPhone.get(moment.categoryId) ?? null });
    strip.forEach((item, position) => {
      if (ownMedia.has(item.id)) positions.push({ id: item.id, position });
      else newMedia.push({ ...item, position });
    });
  }

  const placeIds = new Set(moments.map((moment) => moment.placeId));
  const unnamedOnPhone = byId(phone.places.filter(isUnnamed));
  const replaced = moments.map((moment) => ownMoments.get(moment.id)).filter(Boolean);
  const lostMedia = data.media.filter((item) => ownMedia.get(item.id)?.isMissing);
  return {
    categories,
    places: data.places.filter((place) => placeIds.has(place.id)),
    namedPlaces: data.places.filter((place) => unnamedOnPhone.has(place.id)),
    formerPlaceIds: replaced.map((moment) => moment.placeId),
    moments,
    newMedia,
    lostMedia,
    positions,
    summary: {
      added: moments.length - replaced.length,
      updated: replaced.length,
      kept: data.moments.length - moments.length,
      recovered: lostMedia.length,
      overfull,
    },
  };
}
