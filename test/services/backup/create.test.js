import JSZip from 'jszip';
import { CACHE, DOCUMENTS, failAt, filesIn, phone, resetPhone } from '../../phone';
import { backUp, backupFixture, restoreFrom } from '../../support/backups';
import { allowWarnings } from '../../support/console';
import { REINE } from '../../support/fakePlaceService';
import { addMoment, given, photo, rowsOf, start } from '../../support/library';

const unzipped = async (services) => JSZip.loadAsync(await backUp(services), { checkCRC32: true });
const jsonIn = async (zip, name) => JSON.parse(await zip.file(name).async('string'));

describe('as jszip reads it', () => {
  test('the manifest gives the versions and counts', async () => {
    const zip = await unzipped(
      await given({ category: 'Trip', place: REINE, media: [photo(), photo()] }),
    );
    expect(await jsonIn(zip, 'manifest.json')).toEqual({
      formatVersion: 1,
      appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      createdAt: expect.stringMatching(/Z$/),
      counts: { moments: 1, categories: 1, media: 2, places: 1 },
    });
  });

  test('a media row points to its original', async () => {
    const zip = await unzipped(await given({ media: [photo('original')] }));
    const [item] = (await jsonIn(zip, 'data.json')).media;
    expect(item).toMatchObject({ fileUri: `media/${item.id}.jpg`, thumbUri: null });
    expect(await zip.file(item.fileUri).async('string')).toBe('original');
  });

  test('the settings leave out the place server', async () => {
    const services = await start();
    await services.placeSearch.setServer('https://places.example.org');
    expect((await jsonIn(await unzipped(services), 'data.json')).settings).toEqual({
      sortDirection: 'desc',
      collapsedYears: [],
    });
  });
});

test('a backup with a missing original still restores', async () => {
  const services = await given({ media: [photo(), photo()] });
  phone.files.delete(DOCUMENTS + (await rowsOf('media'))[0].fileUri);
  const bytes = await backUp(services);
  resetPhone();
  await restoreFrom(await start(), bytes);
  expect(await rowsOf('media')).toHaveLength(1);
});

test('running out of space midway says so and deletes the partial file', async () => {
  const { backups } = await given({ media: [photo(), photo(), photo()] });
  allowWarnings(/The next start tries again/);
  failAt(20, 'full disk');
  await expect(backups.create()).rejects.toThrow('Not enough space');
  expect(filesIn(CACHE)).toEqual([]);
});

test('cancelling deletes the partial file', async () => {
  const { backups } = await given({ media: [photo()] });
  await expect(backups.create({ signal: { aborted: true } })).rejects.toThrow('Cancelled');
  expect(filesIn(CACHE)).toEqual([]);
});

test('a new backup replaces the last one’s file', async () => {
  const { backups } = await given({});
  await backups.create();
  jest.useFakeTimers({ now: new Date('2100-02-03T12:00') });
  await backups.create();
  expect(filesIn(CACHE)).toEqual(['heartwood-2100-02-03.zip']);
});

test('a backup file from before "Replace all" is kept, and marked as such', async () => {
  const services = await given({});
  await services.backups.create();
  await restoreFrom(services, backupFixture());
  expect((await services.backups.status()).file.predatesRestore).toBe(true);
});

test('additions and deletions count as changes since the backup', async () => {
  const services = await given({}, {});
  await services.backups.create();
  await services.moments.remove(services.ids[0]);
  await addMoment(services, { category: 'New' });
  expect((await services.backups.status()).changed).toEqual({ moments: 2, categories: 1 });
});
