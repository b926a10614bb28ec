import { EVERYTHING, inOrder, matching } from './filter';

const TILES_PER_PAGE = 60;

// Continues after a tile: further along its own moment, then on to older ones.
const AFTER_TILE = `(m.localYear, m.occurredAt, m.createdAt, m.id) <= (?, ?, ?, ?)
  AND (m.id <> ? OR position > ?)`;

export function createGrid({ db }) {
  return {
    /** The photos and videos that follow the tile `after`, newest first, and where to go on. */
    async page(filter, after) {
      const { where, params } = matching(filter);
      const cursor = after
        ? [
            after.year,
            after.occurredAt,
            after.createdAt,
            after.momentId,
            after.momentId,
            after.position,
          ]
        : [];
      // CROSS JOIN starts from the moments' index, which is in order already.
      const tiles = await db.all(
        `SELECT media.id, kind, fileUri, thumbUri, mimeType, width, height, durationMs, position,
                momentId, title, m.localYear AS year, m.occurredAt, m.tzOffsetMin, m.createdAt
         FROM moments AS m CROSS JOIN media ON momentId = m.id
         WHERE ${where} AND kind <> 'audio' AND ${after ? AFTER_TILE : 'TRUE'}
         ORDER BY ${inOrder('desc')}, position LIMIT ?`,
        [...params, ...cursor, TILES_PER_PAGE],
      );
      return { tiles, next: tiles.length === TILES_PER_PAGE ? tiles.at(-1) : null };
    },

    counts(filter) {
      const { where, params } = matching(filter);
      // Unfiltered, the index on kind answers by itself, many times faster.
      const source =
        where === EVERYTHING ? 'media' : 'moments AS m CROSS JOIN media ON momentId = m.id';
      const countOf = (kind) =>
        `(SELECT count(*) FROM ${source} WHERE ${where} AND kind = '${kind}')`;
      return db.first(`SELECT ${countOf('photo')} AS photos, ${countOf('video')} AS videos`, [
        ...params,
        ...params,
      ]);
    },
  };
}
