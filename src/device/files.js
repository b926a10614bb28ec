import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { logProblem } from '../utils/errors';

const SEEKABLE_COPY = 'picked-backup.zip';

function deleteIfThere(file) {
  if (file.exists) file.delete();
}

/** Files under `root`, by relative path: iOS moves the root when it updates the app. */
function folder(root) {
  function fileReadyFor(path) {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    uri: (path) => Paths.join(root, path),

    /** Null if there is no such file. */
    size(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },

    folderSize(path) {
      const directory = new Directory(root, path);
      return (directory.exists && directory.size) || 0;
    },

    remove: (path) => deleteIfThere(new File(root, path)),

    /** Pickers and recorders leave their own copy in the cache. Moving that needs no more space. */
    async takeIn(uri, path) {
      const source = new File(uri);
      if (uri.startsWith(Paths.cache.uri)) await source.move(fileReadyFor(path));
      else await source.copy(fileReadyFor(path));
    },

    /** Makes a new file of the chunks that `fill` appends. */
    async write(path, fill) {
      const file = fileReadyFor(path);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        await fill((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
    },
  };
}

// Opened anew each time, because a handle on a content:// address may close between reads.
function readChunk(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function canSeek(file) {
  if (!file.uri.startsWith('content:')) return true;
  try {
    return file.size > 0 && readChunk(file, file.size - 1, 1).length === 1;
  } catch (error) {
    logProblem('The file’s provider cannot seek, so the file is copied first.', error);
    return false;
  }
}

const releaseSources = () => deleteIfThere(new File(Paths.cache, SEEKABLE_COPY));

async function seekableCopyOf(file) {
  const copy = new File(Paths.cache, SEEKABLE_COPY);
  await file.copy(copy, { overwrite: true });
  return copy;
}

export const files = {
  documents: folder(Paths.document.uri),
  cache: folder(Paths.cache.uri),
  freeSpace: () => Paths.availableDiskSpace,

  /** A file to read from any offset. One from a cloud drive is copied, until `releaseSources`. */
  async openSource(uri) {
    const original = new File(uri);
    const file = canSeek(original) ? original : await seekableCopyOf(original);
    return { size: file.size, read: (offset, length) => readChunk(file, offset, length) };
  },
  releaseSources,
};
