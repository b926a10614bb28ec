import { Refusal } from '../../utils/errors';
import { byId } from '../../utils/lists';
import { MEDIA_NOUNS } from '../model';
import { DATA_ENTRY, MANIFEST_ENTRY, checkDataSize, damaged, notABackup } from './format';
import { trackProgress } from './progress';
import { validData, validManifest } from './validate';
import { zipEntries } from './zip';

async function readJson(entry, name) {
  checkDataSize(entry.size);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const advance = trackProgress(entry.size, {});
  let text = '';
  try {
    await entry.unpack((chunk) => {
      text += decoder.decode(chunk, { stream: true });
      return advance(chunk.length);
    }, name);
    return JSON.parse(text);
  } catch (error) {
    throw error instanceof Refusal ? error : damaged(`${name} is not JSON in UTF-8.`, error);
  }
}

// Entries are heavy, so only the JSON ones are kept. Of the rest, the size is enough.
async function listEntries(source) {
  const sizes = new Map();
  const jsonEntries = new Map();
  for await (const entry of zipEntries(source)) {
    sizes.set(entry.name, entry.size);
    if (entry.name.endsWith('.json')) jsonEntries.set(entry.name, entry);
  }
  return { sizes, jsonEntries };
}

// A backup that was unpacked and zipped again sits inside a folder.
function findRoot(names) {
  const [outermost] = names
    .filter((name) => name.split('/').pop() === MANIFEST_ENTRY)
    .sort((a, b) => a.length - b.length);
  if (!outermost) throw notABackup();
  return outermost.slice(0, -MANIFEST_ENTRY.length);
}

/** Reads and checks a backup's rows, and that every file is there. Unpacks no media. */
export async function inspectBackup(source, appVersion) {
  const { sizes, jsonEntries } = await listEntries(source);
  const root = findRoot([...jsonEntries.keys()]);
  const rawManifest = await readJson(jsonEntries.get(root + MANIFEST_ENTRY), MANIFEST_ENTRY);
  const manifest = validManifest(rawManifest, appVersion);

  const dataEntry = jsonEntries.get(root + DATA_ENTRY);
  if (!dataEntry) throw damaged(`${DATA_ENTRY} is missing.`);
  const data = validData(await readJson(dataEntry, DATA_ENTRY), manifest);

  const moments = byId(data.moments);
  const describe = (item) => `A ${MEDIA_NOUNS[item.kind]} of “${moments.get(item.momentId).title}”`;
  for (const item of data.media) {
    item.bytes = sizes.get(root + item.fileUri);
    if (item.bytes === undefined) {
      throw new Refusal('The backup is incomplete', { detail: `${describe(item)} is missing.` });
    }
  }
  return { source, root, createdAt: manifest.createdAt, data, dataBytes: dataEntry.size, describe };
}
