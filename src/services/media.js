import { Refusal, logProblem } from '../utils/errors';
import { sumOf } from '../utils/lists';
import { MINUTE_MS, nowIso } from '../utils/time';
import { MAX_VIDEO_MS } from './model';

// Where the extension is not simply the MIME subtype. iOS picks a file's decoder by it.
const EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'video/3gpp': '3gp',
  'video/x-matroska': 'mkv',
  'audio/mp4': 'm4a',
};

// A camera that is told to stop at the limit runs a few frames past it.
const VIDEO_GRACE_MS = 1000;

const extensionFor = (mimeType) =>
  EXTENSIONS[mimeType] ?? /[a-z0-9]{1,8}$/i.exec(mimeType)?.[0] ?? 'bin';

export function createMedia({ db, device, looseFiles }) {
  const { documents } = device.files;

  return {
    uriOf: documents.uri,
    isMissing: (item) => documents.size(item.fileUri) === null,
    share: (item) => device.share(documents.uri(item.fileUri), item.mimeType),

    /** Brings a picked or recorded file into app storage, where it is loose until saved. */
    async importOriginal(id, { uri, kind, mimeType, width, height, durationMs }) {
      if (kind === 'video' && durationMs >= MAX_VIDEO_MS + VIDEO_GRACE_MS) {
        throw new Refusal(`A video can be up to ${MAX_VIDEO_MS / MINUTE_MS} minutes long.`);
      }
      const fileUri = `media/${id}.${extensionFor(mimeType)}`;
      return looseFiles.stage([fileUri], async () => {
        await documents.takeIn(uri, fileUri);
        const bytes = documents.size(fileUri);
        if (!bytes) throw new Refusal('The file is empty.');
        return {
          id,
          kind,
          fileUri,
          thumbUri: null,
          thumbBytes: 0,
          mimeType,
          width,
          height,
          durationMs,
          bytes,
          createdAt: nowIso(),
        };
      });
    },

    /** Deletes the picker's own copy of a file, if that is still there. */
    release({ uri }) {
      try {
        device.files.removeTemporary(uri);
      } catch (error) {
        logProblem('Could not delete a temporary file, so the system will.', error);
      }
    },

    /** Bytes used, by what uses them, and in all. */
    async storageUsed() {
      const parts = await db.all(`
        SELECT kind AS part, sum(bytes) AS bytes FROM media GROUP BY kind
        UNION ALL SELECT 'thumbnails', total(thumbBytes) FROM media
        UNION ALL SELECT 'text', page_count * page_size FROM pragma_page_count, pragma_page_size`);
      return {
        ...Object.fromEntries(parts.map(({ part, bytes }) => [part, bytes])),
        total: sumOf(parts, (part) => part.bytes),
      };
    },
  };
}
