import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import JSZip from 'jszip';
import { phone } from '../../phone';
import { backupFixture, id, photoFixture, restoreFrom } from '../../support/backups';
import {
  given,
  mediaOf,
  photo,
  rowsOf,
  savedLibrary,
  start,
  storedFiles,
  strayFiles,
} from '../../support/library';

const withData = (data) => () => backupFixture({ data });
const withFiles = (files) => () => backupFixture({ files });
const withFields = (list, fields) => withData((data) => Object.assign(data[list][0], fields));
const withDataText = (change) =>
  withFiles((files) => (files['data.json'] = change(files['data.json'])));
const withBytes =
  (change, make = backupFixture) =>
  async () => {
    const bytes = await make();
    change(bytes);
    return bytes;
  };

async function asZip64() {
  const original = await JSZip.loadAsync(await backupFixture());
  const zip = new ZipWriter(new Uint8ArrayWriter(), { zip64: true, level: 0 });
  for (const entry of original.file(/./)) {
    await zip.add(entry.name, new Uint8ArrayReader(await entry.async('uint8array')));
  }
  return Buffer.from(await zip.close());
}

// In the central directory, an entry's unpacked size stands 22 bytes before its name.
const claimingSize = (name, size) =>
  withBytes((bytes) => bytes.writeUInt32LE(size, bytes.lastIndexOf(name) - 22));
const claimingEntries = (count) =>
  withBytes((bytes) => bytes.writeUInt32LE(count, bytes.lastIndexOf('PK\x06\x06') + 32), asZip64);

test.each([
  ['as jszip writes it', backupFixture],
  ['in ZIP64', asZip64],
  ['compressed', () => backupFixture({ compression: 'DEFLATE' })],
  ['inside a folder', () => backupFixture({ rename: (name) => `Sauvegarde été/${name}` })],
  [
    'with backslashes',
    () => backupFixture({ rename: (name) => `Backup/${name}`.replaceAll('/', '\\') }),
  ],
  [
    'with stray files',
    withFiles((files) =>
      Object.assign(files, {
        '.DS_Store': 'x',
        '__MACOSX/._manifest.json': 'x',
        'old/manifest.json': '{}',
        '../outside': 'x',
      }),
    ),
  ],
  [
    'saved again with a BOM and CRLF',
    withDataText((text) => `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`),
  ],
  ['with unknown fields', withFields('moments', { mood: 'glad' })],
  ['with gaps in its positions', withData((data) => (data.media[1].position = 99))],
])('a backup restores %s', async (_, make) => {
  const services = await start();
  await restoreFrom(services, make());
  expect(await mediaOf(services, id(1))).toEqual(['photo 100', 'photo 101']);
});

test.each([
  [
    'from a newer version',
    () =>
      backupFixture({ manifest: { formatVersion: 2, appVersion: '9.1.0', counts: 'reshaped' } }),
    /newer version.*to 9\.1\.0 or later/,
  ],
  ['cut short', async () => (await backupFixture()).subarray(0, 900), /The file is damaged/],
  [
    'with a damaged photo',
    withBytes((bytes) => bytes.write('x', bytes.indexOf('photo 100'))),
    /damaged.*A photo of “Aurora”/,
  ],
  [
    'with a photo that outgrows its size',
    claimingSize(`media/${id(100)}.jpg`, 2),
    /damaged.*A photo of “Aurora”/,
  ],
  [
    'with a photo missing',
    withFiles((files) => delete files[`media/${id(100)}.jpg`]),
    /A photo of “Aurora” is missing/,
  ],
  [
    'with a path outside',
    withFields('media', { fileUri: 'media/../../outside.jpg' }),
    /A media path is not valid.*“Aurora”/,
  ],
  [
    'without a manifest',
    withFiles((files) => delete files['manifest.json']),
    /not a Heartwood backup/,
  ],
  [
    'with another app’s manifest',
    withFiles((files) => (files['manifest.json'] = '{"name":"x"}')),
    /not a Heartwood backup/,
  ],
  ['that is no zip', () => Buffer.from('Dear diary'), /not a Heartwood backup/],
  ['that is empty', () => Buffer.alloc(0), /not a Heartwood backup/],
  ['with too much data', claimingSize('data.json', 300_000_000), /over the limit.*300 MB/],
  ['with too many entries', claimingEntries(500_001), /too many files/],
  ['without its data', withFiles((files) => delete files['data.json']), /data.json is missing/],
  ['with broken JSON', withDataText((text) => text.slice(0, -9)), /data.json is not JSON/],
  [
    'saved again in Latin-1',
    withDataText((text) => Buffer.from(text, 'latin1')),
    /not JSON in UTF-8/,
  ],
  [
    'with a list that is no list',
    withDataText((text) => text.replace('"moments": [', '"moments": 3, "x": [')),
    /Its moments cannot be read/,
  ],
  ['with a blank title', withFields('moments', { title: '' }), /A moment has no valid title/],
  [
    'with a date that does not exist',
    withFields('moments', { occurredAt: '2025-02-30T10:00:00Z' }),
    /“Aurora” has no valid date/,
  ],
  ['with a bad id', withFields('media', { id: '../100' }), /“Aurora” has no valid id/],
  ['with an id twice', withFields('moments', { id: id(2) }), /same id/],
  [
    'with an unknown category',
    withFields('moments', { categoryId: id(9) }),
    /“Aurora” has a category that is not in the backup/,
  ],
  [
    'with a place off the globe',
    withFields('places', { lat: 91 }),
    /“Tromsø” has no valid latitude/,
  ],
  [
    'with 31 items in a moment',
    withData(
      (data) => (data.media = Array.from({ length: 31 }, (_, index) => photoFixture(100 + index))),
    ),
    /“Aurora” has over 30/,
  ],
])('a backup %s is refused with its cause, and changes nothing', async (_, make, cause) => {
  const services = await given({ media: [photo()] });
  const before = [await savedLibrary(), storedFiles()];
  const refusal = await restoreFrom(services, make()).catch((error) => error);

  expect(`${refusal.message}: ${refusal.detail}`).toMatch(cause);
  expect([await savedLibrary(), storedFiles()]).toEqual(before);
});

test('a backup that does not fit is refused before a file is written', async () => {
  phone.freeSpace = 1000;
  await expect(restoreFrom(await start(), backupFixture())).rejects.toThrow('Not enough space');
});

test('a cancelled restore changes nothing', async () => {
  const cancelled = restoreFrom(await start(), backupFixture(), 'replace', {
    signal: { aborted: true },
  });
  await expect(cancelled).rejects.toThrow('Cancelled');
  expect([await rowsOf('moments'), storedFiles()]).toEqual([[], []]);
});

test('a time with an offset is stored in UTC', async () => {
  await restoreFrom(
    await start(),
    withFields('moments', { occurredAt: '2025-02-10T22:00:00+01:00' })(),
  );
  expect((await rowsOf('moments'))[0].occurredAt).toBe('2025-02-10T21:00:00.000Z');
});

describe('Replace all', () => {
  test('leaves nothing of what was there', async () => {
    await restoreFrom(await given({ category: 'Old', media: [photo()] }), backupFixture());
    expect(await savedLibrary()).toMatchObject({
      categories: [{ name: 'Travel' }],
      moments: [{ title: 'Aurora' }, { title: 'Words' }],
    });
    expect(await strayFiles()).toEqual([]);
  });

  test('takes the backup’s settings', async () => {
    const services = await start();
    await restoreFrom(services, backupFixture());
    expect(await services.settings.read()).toMatchObject({
      sortDirection: 'asc',
      collapsedYears: [2019],
    });
  });

  test('takes no place server from a backup', async () => {
    const services = await start();
    await restoreFrom(
      services,
      withData((data) => (data.settings.placeServer = 'https://elsewhere.example'))(),
    );
    expect(await services.placeSearch.server()).toBe('https://nominatim.openstreetmap.org');
  });
});
