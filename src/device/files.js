import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { logProblem } from '../utils/errors';

const pickedCopy = () => new File(Paths.cache, 'picked-backup.zip');

const isTemporary = (uri) => uri.startsWith(Paths.cache.uri);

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

    remove: (path) => deleteIfThere(new File(root, path)),

    /** Pickers and recorders leave their own copy in the cache. Moving that needs no more space. */
    async takeIn(uri, path) {
      const source = new File(uri);
      if (isTemporary(uri)) await source.move(fileReadyFor(path));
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
  try {
    return file.size > 0 && readChunk(file, file.size - 1, 1).length === 1;
  } catch (error) {
    logProblem('The file’s provider cannot seek, so the file is copied first.', error);
    return false;
  }
}

/**
 * An address at which a picked document can be read from any offset. Whatever copy that takes is
 * the one that `releasePicked` deletes. The keeper's own file is never touched.
 */
export async function holdPicked(uri) {
  const file = new File(uri);
  // iOS hands over a copy of its own, which would otherwise stay in the temporary folder.
  if (Platform.OS === 'ios') await file.move(pickedCopy(), { overwrite: true });
  else if (canSeek(file)) return uri;
  else await file.copy(pickedCopy(), { overwrite: true });
  return pickedCopy().uri;
}

export const files = {
  documents: folder(Paths.document.uri),
  cache: folder(Paths.cache.uri),
  freeSpace: () => Paths.availableDiskSpace,

  releasePicked: () => deleteIfThere(pickedCopy()),

  removeTemporary(uri) {
    if (isTemporary(uri)) deleteIfThere(new File(uri));
  },

  openSource(uri) {
    const file = new File(uri);
    return { size: file.size, read: (offset, length) => readChunk(file, offset, length) };
  },
};
