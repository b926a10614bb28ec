import { insertMissing, upsert } from '../../db/rows';
import { logProblem } from '../../utils/errors';
import { sumOf } from '../../utils/lists';
import { categoryRow } from '../categories';
import { unmarkLoose } from '../looseFiles';
import { deleteMoments, momentRow } from '../moments';
import { PLACE_COLUMNS, deleteUnusedPlaces, placeRow, storeName } from '../places';
import { writeSettings } from '../settings';
import { forgetChanges, noteChanged } from './changes';
import { mediaPath } from './format';
import { inspectBackup } from './inspect';
import { planMerge } from './plan';
import { trackProgress } from './progress';
import { withSpaceFor } from './space';
import { zipEntries } from './zip';

const EMPTY_PHONE = { categories: [], places: [], moments: [], media: [] };
// Rows with their indexes, once in the write-ahead log and once in the database.
const DATABASE_BYTES_PER_JSON_BYTE = 4;

const idsOf = (rows) => rows.map((row) => row.id);

async function writePlan(sql, plan, pathOf) {
  await upsert(sql, 'categories', plan.categories.map(categoryRow));
  await insertMissing(sql, 'places', plan.places.map(placeRow));
  await upsert(sql, 'moments', plan.moments.map(momentRow));
  await upsert(
    sql,
    'media',
    plan.newMedia.map((item) => ({ ...item, fileUri: pathOf(item) })),
  );
  for (const { id, position } of plan.positions) {
    await sql.run('UPDATE media SET position = ? WHERE id = ?', [position, id]);
  }
  for (const item of plan.lostMedia) {
    await sql.run('UPDATE media SET fileUri = ?, bytes = ? WHERE id = ?', [
      pathOf(item),
      item.bytes,
      item.id,
    ]);
  }
  for (const place of plan.namedPlaces) await storeName(sql, place);
  await deleteUnusedPlaces(sql, plan.formerPlaceIds);
}

export function createRestore({ db, device, looseFiles }) {
  const { documents, openSource } = device.files;

  // Files that are not needed are unpacked too, to nowhere: that is what checks their checksums.
  async function unpackMedia({ source, root, data, describe }, pathOf, watch) {
    const waiting = new Map(data.media.map((item) => [root + item.fileUri, item]));
    const advance = trackProgress(
      sumOf(data.media, (item) => item.bytes),
      watch,
    );

    for await (const entry of zipEntries(source)) {
      const item = waiting.get(entry.name);
      if (!item) continue;
      waiting.delete(entry.name);
      const unpackTo = (append) =>
        entry.unpack((chunk) => {
          append(chunk);
          return advance(chunk.length);
        }, describe(item));
      const path = pathOf(item);
      await (path ? documents.write(path, unpackTo) : unpackTo(() => {}));
    }
    await advance(0);
  }

  /** Stages the plan's files under fresh names. The commit of `switchOver` is the switch. */
  function carryOut(backup, plan, watch, switchOver) {
    const needed = [...plan.newMedia, ...plan.lostMedia];
    const paths = new Map(needed.map((item) => [item.id, mediaPath(device.newId(), item)]));
    const pathOf = (item) => paths.get(item.id);
    const bytes =
      sumOf(needed, (item) => item.bytes) + backup.dataBytes * DATABASE_BYTES_PER_JSON_BYTE;

    return looseFiles.stage([...paths.values()], () =>
      withSpaceFor(bytes, device.files, async () => {
        await unpackMedia(backup, pathOf, watch);
        return db.change(async (sql) => {
          await unmarkLoose(sql, [...paths.values()]);
          return switchOver(sql, pathOf);
        });
      }),
    );
  }

  const readPhone = async (sql) => ({
    categories: await sql.all('SELECT id, name, sortIndex FROM categories'),
    places: await sql.all(`SELECT ${PLACE_COLUMNS} FROM places`),
    moments: await sql.all('SELECT id, title, placeId, updatedAt FROM moments'),
    media: (await sql.all('SELECT id, momentId, position, fileUri FROM media')).map((item) => ({
      ...item,
      isMissing: documents.size(item.fileUri) === null,
    })),
  });

  return {
    /** Checks the file at `uri` and gives the backup that `replace` and `merge` take. */
    async inspect(uri) {
      const backup = await inspectBackup(await openSource(uri), device.appVersion);
      const { count } = await db.first('SELECT count(*) AS count FROM moments');
      return { ...backup, momentsOnPhone: count };
    },

    /** Deletes any copy that was made of the picked file. It may be as large as the library. */
    releaseFile() {
      try {
        device.files.releasePicked();
      } catch (error) {
        logProblem('Could not delete the copy of a backup. The next start tries again.', error);
      }
    },

    async replace(backup, watch = {}) {
      const plan = planMerge(backup.data, EMPTY_PHONE);
      const erased = await carryOut(backup, plan, watch, async (sql, pathOf) => {
        const paths = await deleteMoments(sql, idsOf(await sql.all('SELECT id FROM moments')));
        await sql.run('DELETE FROM categories');
        await writePlan(sql, plan, pathOf);
        await writeSettings(sql, { ...backup.data.settings, lastBackupAt: backup.createdAt });
        await forgetChanges(sql);
        return paths;
      });
      await looseFiles.discard(erased);
      return plan.summary;
    },

    async merge(backup, watch = {}) {
      const plan = planMerge(backup.data, await db.read(readPhone));
      await carryOut(backup, plan, watch, async (sql, pathOf) => {
        await writePlan(sql, plan, pathOf);
        await noteChanged(sql, 'moment', idsOf(plan.moments));
        await noteChanged(sql, 'category', idsOf(plan.categories));
      });
      return plan.summary;
    },
  };
}
