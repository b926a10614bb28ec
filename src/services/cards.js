import { inOrder } from './filter';

const countOf = (kind) => `(SELECT count(*) FROM media WHERE momentId = m.id AND kind = '${kind}')`;

const firstOf = (kinds) => `json((
  SELECT json_object('id', id, 'kind', kind, 'fileUri', fileUri, 'thumbUri', thumbUri)
  FROM media WHERE momentId = m.id AND kind IN (${kinds}) ORDER BY position LIMIT 1
))`;

// One JSON value a card: it nests, and crosses into JavaScript faster than twenty columns.
const CARD = `json_object(
  'id', m.id, 'title', m.title, 'note', m.note, 'year', m.localYear,
  'occurredAt', m.occurredAt, 'tzOffsetMin', m.tzOffsetMin,
  'placeName', (SELECT name FROM places WHERE id = m.placeId),
  'category', json((
    SELECT json_object('name', name, 'color', color, 'icon', icon)
    FROM categories WHERE id = m.categoryId
  )),
  'cover', ${firstOf("'photo', 'video'")},
  'firstPhoto', ${firstOf("'photo'")},
  'photos', ${countOf('photo')}, 'videos', ${countOf('video')}, 'recordings', ${countOf('audio')},
  'recordedMs', (SELECT sum(durationMs) FROM media WHERE momentId = m.id AND kind = 'audio')
)`;

/** What lists show of the moments that meet a condition, in the timeline's order. */
export async function readCards(sql, { where, params }, { sortDirection, limit, offset = 0 }) {
  const order = inOrder(sortDirection);
  // The moments are chosen first, so that no card is built for one that is then sorted out.
  const rows = await sql.all(
    `SELECT ${CARD} AS card
     FROM (SELECT m.rowid AS chosen FROM moments AS m WHERE ${where} ORDER BY ${order} LIMIT ? OFFSET ?)
     CROSS JOIN moments AS m ON m.rowid = chosen
     ORDER BY ${order}`,
    [...params, limit, offset],
  );
  return rows.map((row) => JSON.parse(row.card));
}
