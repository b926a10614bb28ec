import { Reader, ZipReader, ZipWriter, configure } from '@zip.js/zip.js/lib/zip-core-native.js';
import { Refusal } from '../../utils/errors';
import { checkEntryCount, damaged, notABackup } from './format';

// A "source" is `{ size, read(offset, length) }`. No more than a few chunks are ever in memory.

configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: 1 << 20 });

const ZIP_SIGNATURE = 'PK';

class SourceReader extends Reader {
  constructor(source) {
    super();
    this.source = source;
    this.size = source.size;
  }

  async readUint8Array(offset, length) {
    const available = Math.min(length, this.size - offset);
    return available > 0 ? this.source.read(offset, available) : new Uint8Array();
  }
}

export const bytesSource = (bytes) => ({
  size: bytes.length,
  read: (offset, length) => bytes.slice(offset, offset + length),
});

/** Streams `entries` of `{ name, open() }` to `write` as an uncompressed zip. */
export async function writeZip(entries, write) {
  const zip = new ZipWriter(new WritableStream({ write }), { level: 0, extendedTimestamp: false });
  for (const { name, open } of entries) await zip.add(name, new SourceReader(await open()));
  await zip.close();
}

async function unpack(entry, write, description) {
  // A failure to write is the phone's, and must not be blamed on the backup.
  let writeError;
  const sink = new WritableStream({
    async write(chunk) {
      try {
        await write(chunk);
      } catch (error) {
        writeError = error;
        throw error;
      }
    },
  });
  try {
    await entry.getData(sink, { checkSignature: true, preventClose: true });
  } catch (error) {
    throw writeError ?? damaged(`${description} is not as it was written.`, error);
  }
  // zip.js reports success when only the last write fails.
  if (writeError) throw writeError;
}

/** Yields each file in a zip as `{ name, size, unpack(write, description) }`. */
export async function* zipEntries(source) {
  const reader = new SourceReader(source);
  const start = await reader.readUint8Array(0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...start) !== ZIP_SIGNATURE) throw notABackup();

  let entryCount = 0;
  const onprogress = (_, total) => {
    entryCount = total;
  };
  try {
    for await (const entry of new ZipReader(reader).getEntriesGenerator({ onprogress })) {
      checkEntryCount(entryCount);
      if (entry.encrypted) {
        throw new Refusal('The file has a password', { detail: 'Zip it again without one.' });
      }
      if (entry.directory) continue;
      yield {
        name: entry.filename.replace(/\\/g, '/'),
        size: entry.uncompressedSize,
        unpack: (write, description) => unpack(entry, write, description),
      };
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw damaged('It may have been cut short while being copied.', error);
  }
}
