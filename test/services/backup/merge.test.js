import { openEditor } from '../../../src/services/editor';
import { DOCUMENTS, phone } from '../../phone';
import {
  backupFixture,
  categoryFixture,
  id,
  momentFixture,
  photoFixture,
  restoreFrom,
} from '../../support/backups';
import { editorOn, given, mediaOf, rowsOf, start } from '../../support/library';

const LATER = '2026-12-25T10:00:00.000Z';
const EARLIER = '2026-12-01T10:00:00.000Z';

let services;

const merge = (data) => restoreFrom(services, backupFixture({ data }), 'merge');
const titles = async () => (await rowsOf('moments')).map((moment) => moment.title);

const mergeNewerAuroraWith = (media) =>
  merge((data) => {
    data.moments[0].updatedAt = LATER;
    data.media = media;
  });

describe('over an earlier restore of the same library', () => {
  beforeEach(async () => {
    services = await start();
    await restoreFrom(services, backupFixture());
  });

  test('the later edit of each moment wins, and unknown ones are added', async () => {
    const summary = await merge(({ moments }) => {
      Object.assign(moments[0], { title: 'Aurora again', updatedAt: LATER });
      Object.assign(moments[1], { title: 'Stale words', updatedAt: EARLIER });
      moments.push(momentFixture(3));
    });
    expect(await titles()).toEqual(['Aurora again', 'Words', 'Moment 3']);
    expect(summary).toMatchObject({ added: 1, updated: 1, kept: 1 });
  });

  test('a moment that the backup lacks stays', async () => {
    await merge(({ moments }) => moments.pop());
    expect(await titles()).toEqual(['Aurora', 'Words']);
  });

  test('an updated moment keeps media that only the phone has', async () => {
    await mergeNewerAuroraWith([photoFixture(102), photoFixture(101, { position: 1 })]);
    expect(await mediaOf(services, id(1))).toEqual(['photo 102', 'photo 101', 'photo 100']);
  });

  test('a moment that would pass 30 items is kept and named', async () => {
    const summary = await mergeNewerAuroraWith(
      Array.from({ length: 29 }, (_, index) => photoFixture(200 + index)),
    );
    expect(summary).toMatchObject({ updated: 0, overfull: ['Aurora'] });
    expect(await mediaOf(services, id(1))).toHaveLength(2);
  });

  test('a category with the same id keeps the phone’s name', async () => {
    await merge(({ categories }) => (categories[0].name = 'Journeys'));
    expect(await rowsOf('categories')).toMatchObject([{ name: 'Travel' }]);
  });

  test('a place that the update left behind is removed', async () => {
    await merge(({ moments }) => Object.assign(moments[0], { placeId: null, updatedAt: LATER }));
    expect(await rowsOf('places')).toEqual([]);
  });

  test('an original that the phone has lost comes back', async () => {
    phone.files.delete(DOCUMENTS + (await rowsOf('media'))[0].fileUri);
    await merge();
    expect(await mediaOf(services, id(1))).toEqual(['photo 100', 'photo 101']);
  });

  test('a place that is unnamed on the phone takes the backup’s name', async () => {
    await services.db.write((sql) =>
      sql.run("UPDATE places SET source = 'gps', name = '69.60000, 18.90000'"),
    );
    await merge();
    expect(await rowsOf('places')).toMatchObject([{ name: 'Tromsø' }]);
  });

  test('saving an older draft changes only the fields that it edited', async () => {
    const { draft } = (await editorOn(services, id(1))).store.getState();
    await merge(({ moments }) => Object.assign(moments[0], { note: 'Merged', updatedAt: LATER }));
    await openEditor(services, { ...draft, title: 'Drafted' }, { resumed: true }).save();
    expect(await services.moments.get(id(1))).toMatchObject({ title: 'Drafted', note: 'Merged' });
  });

  test('saving an older draft keeps the media that the merge added', async () => {
    const { draft } = (await editorOn(services, id(1))).store.getState();
    await mergeNewerAuroraWith([photoFixture(102)]);
    await openEditor(services, draft, { resumed: true }).save();
    expect(await mediaOf(services, id(1))).toEqual(['photo 100', 'photo 101', 'photo 102']);
  });
});

describe('into another library', () => {
  beforeEach(async () => {
    services = await given({ category: 'TRAVEL' });
  });

  test('categories match by name in any case, and the phone’s wins', async () => {
    await merge();
    expect((await services.moments.get(id(1))).category.name).toBe('TRAVEL');
  });

  test('new categories come last, and namesakes within the backup become one', async () => {
    await merge(({ categories }) =>
      categories.push(categoryFixture(51, 'Été'), categoryFixture(52, 'ÉTÉ')),
    );
    expect(await services.categories.list()).toMatchObject([{ name: 'TRAVEL' }, { name: 'Été' }]);
  });

  test('the phone keeps its settings', async () => {
    await merge();
    expect(await services.settings.read()).toMatchObject({
      sortDirection: 'desc',
      collapsedYears: [],
    });
  });
});
