import { JSON_LIST } from '../db/rows';
import { logProblem } from '../utils/errors';
import { chunk } from '../utils/lists';

// A file is loose while no row points to it. It is listed before it is written, or in the
// transaction that drops its row, and only listed files are ever deleted.

const DELETES_PER_BATCH = 200;

const DELETABLE = `
  SELECT path FROM looseFiles WHERE path NOT IN (
    SELECT field.atom FROM draft, json_tree(draft.content, '$.media') AS field
    WHERE field.key IN ('fileUri', 'thumbUri') AND field.atom IS NOT NULL
  )`;

export const pathsOf = (media) =>
  media.flatMap((item) => [item.fileUri, item.thumbUri]).filter(Boolean);

export const markLoose = (sql, paths) =>
  sql.run('INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);

/** For files that a row has adopted, or that are gone. */
export const unmarkLoose = (sql, paths) =>
  sql.run(`DELETE FROM looseFiles WHERE path IN ${JSON_LIST}`, [JSON.stringify(paths)]);

export function createLooseFiles({ db, device }) {
  // Tidying never fails the work before it: what is left stays listed for the next start.
  async function deleteListed(query, params) {
    try {
      const paths = (await db.all(query, params)).map((row) => row.path);
      for (const batch of chunk(paths, DELETES_PER_BATCH)) {
        await Promise.all(batch.map((path) => device.files.documents.remove(path)));
        await db.write((sql) => unmarkLoose(sql, batch));
      }
    } catch (error) {
      logProblem('Could not delete loose files.', error);
    }
  }

  /** Deletes those of `paths` that are loose and that the draft does not hold. */
  const discard = (paths) =>
    deleteListed(`${DELETABLE} AND path IN ${JSON_LIST}`, [JSON.stringify(paths)]);

  return {
    discard,
    discardAll: () => deleteListed(DELETABLE),

    /** Lists `paths`, then runs the `work` that writes them. If it fails, they are deleted. */
    async stage(paths, work) {
      await db.write((sql) => markLoose(sql, paths));
      try {
        return await work();
      } catch (error) {
        await discard(paths);
        throw error;
      }
    },
  };
}
