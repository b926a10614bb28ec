import { Mutex } from 'async-mutex';
import { logProblem } from '../utils/errors';
import { unmarkLoose } from './looseFiles';

export function createThumbnails({ db, device, looseFiles }) {
  const { documents } = device.files;
  // A decoded photo can take 200 MB, so one is worked on at a time.
  const oneAtATime = new Mutex();

  // An original that the phone cannot decode is still worth keeping, so this gives null.
  async function render({ kind, fileUri }) {
    const thumbUri = `thumbnails/${device.newId()}.jpg`;
    try {
      await looseFiles.stage([thumbUri], async () => {
        const rendered = await device.thumbnails[kind](documents.uri(fileUri));
        await documents.takeIn(rendered, thumbUri);
      });
      return { thumbUri, thumbBytes: documents.size(thumbUri) };
    } catch (error) {
      logProblem(`Could not make a thumbnail of ${fileUri}.`, error);
      return null;
    }
  }

  async function repair(id) {
    const item = await db.first('SELECT kind, fileUri, thumbUri FROM media WHERE id = ?', [id]);
    if (item?.thumbUri && documents.size(item.thumbUri) !== null) return item.thumbUri;
    if (!item || documents.size(item.fileUri) === null) return null;

    const thumbnail = await render(item);
    if (!thumbnail) return null;
    const { thumbUri, thumbBytes } = thumbnail;
    await db.write(async (sql) => {
      const { changes } = await sql.run(
        'UPDATE media SET thumbUri = ?, thumbBytes = ? WHERE id = ? AND fileUri = ?',
        [thumbUri, thumbBytes, id, item.fileUri],
      );
      if (changes > 0) await unmarkLoose(sql, [thumbUri]);
    });
    // Still loose if the item was deleted meanwhile.
    await looseFiles.discard([thumbUri]);
    return thumbUri;
  }

  return {
    /** The fields of a loose thumbnail for an item that is not saved yet, or null. */
    create: (item) => oneAtATime.runExclusive(() => render(item)),

    /** A saved item's thumbnail, made now if it is missing. Skipped if nobody waits any more. */
    ensure: (id, signal) => oneAtATime.runExclusive(() => (signal?.aborted ? null : repair(id))),
  };
}
