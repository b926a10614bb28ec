import { queryWords } from '../utils/text';

export const EVERYTHING = 'TRUE';

// instr, unlike LIKE, gives no character a meaning.
const HAS_WORD = `(
  instr(m.searchText, ?)
  OR m.placeId IN (SELECT id FROM places WHERE instr(searchText, ?))
  OR m.categoryId IN (SELECT id FROM categories WHERE instr(searchText, ?))
)`;

/**
 * The SQL condition on `moments AS m` that Timeline, Grid, Map and Search share. A moment must pass
 * every part, and any one entry of a list. A null category id means Uncategorised.
 */
export function matching({
  text = '',
  categoryIds = [],
  year,
  fromDay,
  toDay,
  mediaKinds = [],
  hasLocation,
}) {
  const conditions = [];
  const params = [];
  function demand(condition, values = []) {
    conditions.push(condition);
    params.push(...values);
  }

  if (categoryIds.length > 0) {
    demand(`(${categoryIds.map(() => 'm.categoryId IS ?').join(' OR ')})`, categoryIds);
  }
  if (year !== undefined) demand('m.localYear = ?', [year]);
  // The year is implied by the day, but it is what the index holds.
  if (fromDay) demand('m.localYear >= ? AND m.localDay >= ?', [parseInt(fromDay, 10), fromDay]);
  if (toDay) demand('m.localYear <= ? AND m.localDay <= ?', [parseInt(toDay, 10), toDay]);
  if (hasLocation) demand('m.placeId IS NOT NULL');
  for (const word of queryWords(text)) demand(HAS_WORD, [word, word, word]);
  if (mediaKinds.length > 0) {
    const slots = mediaKinds.map(() => '?');
    demand(`EXISTS (SELECT 1 FROM media WHERE momentId = m.id AND kind IN (${slots}))`, mediaKinds);
  }

  return { where: conditions.join(' AND ') || EVERYTHING, params };
}

/** The condition on places or categories that their name holds all `words`, its parameters. */
export const nameHasAll = (words) =>
  words.map(() => 'instr(searchText, ?)').join(' AND ') || EVERYTHING;

/** Years run newest first. `sortDirection` holds within each. */
export function inOrder(sortDirection) {
  const way = sortDirection === 'asc' ? 'ASC' : 'DESC';
  return `m.localYear DESC, m.occurredAt ${way}, m.createdAt ${way}, m.id ${way}`;
}
