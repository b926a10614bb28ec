import { logProblem } from '../../utils/errors';
import { byId, sumOf } from '../../utils/lists';
import { nowIso, today } from '../../utils/time';
import { MOMENT_COLUMNS } from '../moments';
import { PLACE_COLUMNS } from '../places';
import { readSettings, writeSettings } from '../settings';
import { countChanges, forgetChanges } from './changes';
import {
  DATA_ENTRY,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  checkDataSize,
  checkEntryCount,
  mediaPath,
} from './format';
import { trackProgress } from './progress';
import { withSpaceFor } from './space';
import { bytesSource, writeZip } from './zip';

const ZIP_BYTES_PER_ENTRY = 300;

const toJsonBytes = (value) => new TextEncoder().encode(JSON.stringify(value));

async function readLibrary(sql) {
  const { sortDirection, collapsedYears } = await readSettings(sql);
  return {
    categories: await sql.all('SELECT id, name, color, icon, sortIndex, createdAt FROM categories'),
    places: await sql.all(`SELECT ${PLACE_COLUMNS} FROM places`),
    moments: await sql.all(`SELECT ${MOMENT_COLUMNS} FROM moments`),
    media: await sql.all('SELECT * FROM media'),
    settings: { sortDirection, collapsedYears },
  };
}

export function createBackups({ db, device }) {
  const { documents, cache, openSource } = device.files;

  async function gatherEntries() {
    const library = await db.read(readLibrary);
    library.media.forEach((item) => {
      item.bytes = documents.size(item.fileUri);
    });
    const present = library.media.filter((item) => item.bytes !== null);
    const moments = byId(library.moments);
    const missing = library.media
      .filter((item) => item.bytes === null)
      .map((item) => ({ kind: item.kind, title: moments.get(item.momentId).title }));

    const media = present.map(({ thumbBytes, ...item }) => ({
      ...item,
      fileUri: mediaPath(item.id, item),
      thumbUri: null,
    }));
    const data = toJsonBytes({ ...library, media });
    const manifest = toJsonBytes({
      formatVersion: FORMAT_VERSION,
      createdAt: nowIso(),
      appVersion: device.appVersion,
      counts: {
        moments: library.moments.length,
        categories: library.categories.length,
        media: media.length,
        places: library.places.length,
      },
    });
    const entries = [
      { name: MANIFEST_ENTRY, size: manifest.length, open: () => bytesSource(manifest) },
      { name: DATA_ENTRY, size: data.length, open: () => bytesSource(data) },
      ...present.map((item) => ({
        name: mediaPath(item.id, item),
        size: item.bytes,
        open: () => openSource(documents.uri(item.fileUri)),
      })),
    ];
    // Better no backup than one that Restore would refuse.
    checkDataSize(data.length);
    checkEntryCount(entries.length);
    return { entries, missing };
  }

  function writeFile(path, entries, watch) {
    const contentBytes = sumOf(entries, (entry) => entry.size);
    const zipBytes = contentBytes + entries.length * ZIP_BYTES_PER_ENTRY;
    const advance = trackProgress(zipBytes, watch);
    return withSpaceFor(zipBytes, device.files, () =>
      cache.write(path, (append) =>
        writeZip(entries, (chunk) => {
          append(chunk);
          return advance(chunk.length);
        }),
      ),
    );
  }

  async function removeFile() {
    const { backupFile } = await readSettings(db);
    if (!backupFile) return;
    await cache.remove(backupFile.path);
    await db.change((sql) => writeSettings(sql, { backupFile: null }));
  }

  async function discardUnfinished() {
    try {
      const { backupFile } = await readSettings(db);
      if (backupFile && !backupFile.finishedAt) await removeFile();
    } catch (error) {
      logProblem('Could not delete a partial backup. The next start tries again.', error);
    }
  }

  return {
    removeFile,
    discardUnfinished,

    /** Builds the file in the cache. Gives the originals that were missing, as `{ kind, title }`. */
    async create(watch = {}) {
      const { entries, missing } = await gatherEntries();
      await removeFile();
      const path = `heartwood-${today()}.zip`;
      await db.write((sql) => writeSettings(sql, { backupFile: { path, finishedAt: null } }));
      try {
        await writeFile(path, entries, watch);
        const finishedAt = nowIso();
        await db.change(async (sql) => {
          await writeSettings(sql, { backupFile: { path, finishedAt }, lastBackupAt: finishedAt });
          await forgetChanges(sql);
        });
      } finally {
        await discardUnfinished();
      }
      return { missing };
    },

    async share() {
      const { backupFile } = await readSettings(db);
      await device.share(cache.uri(backupFile.path), 'application/zip');
    },

    async status() {
      const { lastBackupAt, backupFile } = await readSettings(db);
      // The system may have emptied the cache.
      const bytes = backupFile?.finishedAt ? cache.size(backupFile.path) : null;
      const predatesRestore = backupFile?.finishedAt !== lastBackupAt;
      return {
        lastBackupAt,
        hasMoments: (await db.first('SELECT 1 FROM moments LIMIT 1')) !== null,
        changed: await countChanges(db),
        file: bytes === null ? null : { name: backupFile.path, bytes, predatesRestore },
      };
    },
  };
}
