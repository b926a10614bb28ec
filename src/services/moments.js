import { JSON_LIST, insertMissing, upsert } from '../db/rows';
import { Refusal } from '../utils/errors';
import { byId } from '../utils/lists';
import { fold } from '../utils/text';
import { nowAfter, nowIso } from '../utils/time';
import { noteChanged } from './backup/changes';
import { readCards } from './cards';
import { columnsOf, deleteDraft } from './drafts';
import { unmarkLoose, markLoose, pathsOf } from './looseFiles';
import { MAX_MEDIA, momentText } from './model';
import { PLACE_COLUMNS, deleteUnusedPlaces, placeRow } from './places';

export const MOMENT_COLUMNS =
  'id, title, note, occurredAt, tzOffsetMin, categoryId, placeId, createdAt, updatedAt';

export const momentRow = (moment) => ({
  ...moment,
  searchText: fold(`${moment.title}\n${moment.note}`),
});

const readMedia = (sql, momentId) =>
  sql.all('SELECT * FROM media WHERE momentId = ? ORDER BY position', [momentId]);

async function readMoment(sql, id) {
  const moment = await sql.first(`SELECT ${MOMENT_COLUMNS} FROM moments WHERE id = ?`, [id]);
  if (!moment) return null;
  return {
    ...moment,
    category: await sql.first('SELECT id, name, color, icon FROM categories WHERE id = ?', [
      moment.categoryId,
    ]),
    place: await sql.first(`SELECT ${PLACE_COLUMNS} FROM places WHERE id = ?`, [moment.placeId]),
    media: await readMedia(sql, id),
  };
}

/** Drops media rows and lists their files as loose. Gives those files' paths. */
async function deleteMedia(sql, column, ids) {
  const dropped = await sql.all(
    `DELETE FROM media WHERE ${column} IN ${JSON_LIST} RETURNING fileUri, thumbUri`,
    [JSON.stringify(ids)],
  );
  const paths = pathsOf(dropped);
  await markLoose(sql, paths);
  return paths;
}

/** Drops moments with their media and unshared places. Gives the paths to discard once committed. */
export async function deleteMoments(sql, ids) {
  const paths = await deleteMedia(sql, 'momentId', ids);
  const dropped = await sql.all(`DELETE FROM moments WHERE id IN ${JSON_LIST} RETURNING placeId`, [
    JSON.stringify(ids),
  ]);
  await deleteUnusedPlaces(
    sql,
    dropped.map((moment) => moment.placeId),
  );
  await noteChanged(sql, 'moment', ids);
  return paths;
}

async function writeMoment(sql, draft) {
  const { id, place, startedFrom } = draft;
  const before = await sql.first(`SELECT ${MOMENT_COLUMNS} FROM moments WHERE id = ?`, [id]);
  const category = await sql.first('SELECT id FROM categories WHERE id = ?', [draft.categoryId]);
  const entered = columnsOf({
    ...draft,
    ...momentText.parse(draft),
    categoryId: category?.id ?? null,
  });
  // A merge may have updated the moment while its draft waited. What was not edited stays so.
  const edits = Object.entries(entered).filter(([column, value]) => value !== startedFrom[column]);
  const moment = before
    ? { ...before, ...Object.fromEntries(edits), updatedAt: nowAfter(before.updatedAt) }
    : { ...entered, id, createdAt: nowIso(), updatedAt: nowIso() };

  if (place?.id === moment.placeId) await insertMissing(sql, 'places', [placeRow(place)]);
  await upsert(sql, 'moments', [momentRow(moment)]);
  if (before) await deleteUnusedPlaces(sql, [before.placeId]);
  await noteChanged(sql, 'moment', [id]);
}

async function writeMedia(sql, draft) {
  const stored = byId(await readMedia(sql, draft.id));
  const drafted = byId(draft.media);
  // Since the draft was made, a stored item may have gained a thumbnail, or a merge added one.
  const strip = [
    ...draft.media.map(({ takenAt, takenNear, ...item }) => stored.get(item.id) ?? item),
    ...[...stored.values()].filter((item) => !drafted.has(item.id)),
  ];
  if (strip.length > MAX_MEDIA) {
    throw new Refusal(
      `With the items that a restore added, it has ${strip.length - MAX_MEDIA} more than the ${MAX_MEDIA} that fit.`,
    );
  }
  await upsert(
    sql,
    'media',
    strip.map((item, position) => ({ ...item, momentId: draft.id, position })),
  );
  await unmarkLoose(sql, pathsOf(strip));
}

export function createMoments({ db, looseFiles }) {
  return {
    /** A moment with its category, place and media, or null. */
    get: (id) => db.read((sql) => readMoment(sql, id)),

    async card(id) {
      const [card] = await readCards(db, { where: 'm.id = ?', params: [id] }, { limit: 1 });
      return card ?? null;
    },

    /** Creates or updates the draft's moment. A draft has its id from the start, so twice is once. */
    async save(draft) {
      const dropped = await db.change(async (sql) => {
        const paths = await deleteMedia(sql, 'id', draft.removedMediaIds);
        await writeMoment(sql, draft);
        await writeMedia(sql, draft);
        await deleteDraft(sql);
        return paths;
      });
      await looseFiles.discard(dropped);
    },

    async remove(id) {
      await looseFiles.discard(await db.change((sql) => deleteMoments(sql, [id])));
    },
  };
}
