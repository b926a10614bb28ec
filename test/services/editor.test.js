import { photoOffers } from '../../src/services/drafts';
import { fieldErrors, openEditor } from '../../src/services/editor';
import { CACHE, DOCUMENTS, filesIn, phone } from '../phone';
import { allowWarnings } from '../support/console';
import {
  addCategory,
  contentOf,
  deferred,
  editorOn,
  given,
  mediaOf,
  photo,
  recording,
  rowsOf,
  start,
  storedFiles,
  strayFiles,
  video,
} from '../support/library';

async function newMoment() {
  const services = await start();
  const draft = services.drafts.blank();
  const editor = openEditor(services, draft);
  editor.update({ title: 'Title' });
  const saveAndRead = () => editor.save().then(() => mediaOf(services, draft.id));
  return { services, editor, saveAndRead };
}

const draftWritten = () => new Promise((resolve) => setImmediate(resolve));

async function saveDraftAfterRestart() {
  const services = await start();
  await openEditor(services, await services.drafts.load(), { resumed: true }).save();
  return services;
}

describe('fields', () => {
  test.each([
    ['a blank title', { title: ' \n ' }, ['title']],
    ['120 emoji', { title: '🎂'.repeat(120) }, []],
    ['121 letters', { title: 'x'.repeat(121) }, ['title']],
    ['a note of 5,001', { note: 'x'.repeat(5001) }, ['note']],
  ])('%s is checked against the limits', (_, fields, invalid) => {
    expect(Object.keys(fieldErrors({ title: 'Title', note: '', ...fields }))).toEqual(invalid);
  });

  test('a title is stored trimmed, and as text', async () => {
    await given({ title: "  '); DROP TABLE moments; --  " });
    expect(await rowsOf('moments')).toMatchObject([{ title: "'); DROP TABLE moments; --" }]);
  });
});

describe('attaching', () => {
  test('originals are stored unchanged, in the order picked', async () => {
    const { editor, saveAndRead } = await newMoment();
    await editor.attach([photo('one'), video('two'), recording('three')]);
    expect(await saveAndRead()).toEqual(['one', 'two', 'three']);
  });

  test('a file gets a fresh relative path, with the extension of its type', async () => {
    await given({ media: [photo('../../evil', { mimeType: 'image/heic' })] });
    expect((await rowsOf('media'))[0].fileUri).toMatch(/^media\/[0-9a-f-]{36}\.heic$/);
  });

  test.each([
    ['a photo', () => photo('large'), 'large at 1080'],
    ['a small photo', () => photo('small'), 'small at 400'],
    ['a video', () => video('film'), 'frame of film at 1080'],
  ])('%s gets a thumbnail', async (_, asset, thumbnail) => {
    await given({ media: [asset()] });
    expect(contentOf((await rowsOf('media'))[0].thumbUri)).toBe(thumbnail);
  });

  test('nothing is left in the cache, not even of what was refused', async () => {
    await given({ media: [photo(), video(), video('too long', 700_000)] });
    expect(filesIn(CACHE)).toEqual([]);
  });

  test.each([
    [
      'is too long',
      () => video('epic', 601_000),
      'Could not add epic.mp4. A video can be up to 10 minutes long.',
    ],
    [
      'cannot be copied',
      () => photo('gone', { uri: 'file:///gone' }),
      'Could not add gone.jpg. No such file',
    ],
  ])('an item that %s is named, and the rest attach', async (_, asset, problem) => {
    const { editor, saveAndRead } = await newMoment();
    expect(await editor.attach([asset(), video('ten minutes', 600_000)])).toEqual([problem]);
    expect(await saveAndRead()).toEqual(['ten minutes']);
  });

  test('picking more than fit attaches 30 and says so', async () => {
    const { editor, saveAndRead } = await newMoment();
    const problems = await editor.attach(Array.from({ length: 32 }, () => photo()));
    expect(problems).toEqual(['A moment holds up to 30 items, so 2 did not fit.']);
    expect(await saveAndRead()).toHaveLength(30);
  });

  test('an original that gives no thumbnail is named, but kept', async () => {
    allowWarnings(/Could not make a thumbnail/);
    const { editor, saveAndRead } = await newMoment();
    expect(await editor.attach([video('corrupt')])).toEqual([
      'Added corrupt.mp4, but could not make a preview of it.',
    ]);
    expect(await saveAndRead()).toEqual(['corrupt']);
  });

  test('Save waits for a copy that is still running', async () => {
    const { editor, saveAndRead } = await newMoment();
    phone.slowCopy = deferred();
    editor.attach([photo('slow')]);
    const saved = saveAndRead();
    setImmediate(phone.slowCopy.resolve);
    expect(await saved).toEqual(['slow']);
  });

  test('an item removed while it is copied leaves no file', async () => {
    const { editor } = await newMoment();
    phone.slowCopy = deferred();
    editor.attach([photo()]);
    await draftWritten();
    editor.remove(editor.store.getState().arriving[0].id);
    phone.slowCopy.resolve();
    await editor.save();
    expect(storedFiles()).toEqual([]);
  });

  test('the earliest photo’s time is the one offered', async () => {
    const { editor } = await newMoment();
    const taken = (DateTimeOriginal) => photo('photo', { exif: { DateTimeOriginal } });
    await editor.attach([taken('2020:01:02 10:00:00'), photo(), taken('2019:01:02 10:00:00')]);
    expect(photoOffers(editor.store.getState().draft).when.occurredAt).toBe(
      '2019-01-02T09:00:00.000Z',
    );
  });
});

describe('editing', () => {
  async function swapPhoto() {
    const services = await given({ media: [photo('old')] });
    const editor = await editorOn(services, services.ids[0]);
    editor.remove(editor.store.getState().draft.media[0].id);
    await editor.attach([photo('new')]);
    return editor;
  }

  test('saving deletes the files that were removed', async () => {
    await (await swapPhoto()).save();
    expect(storedFiles().map(contentOf)).toEqual(['new', 'new at 1080']);
  });

  test('cancelling deletes what was added and keeps what was removed', async () => {
    await (await swapPhoto()).discard();
    expect(storedFiles().map(contentOf)).toEqual(['old', 'old at 1080']);
  });

  test('saving without a change is no edit', async () => {
    const services = await given({});
    const before = await rowsOf('moments');
    await (await editorOn(services, services.ids[0])).save();
    expect(await rowsOf('moments')).toEqual(before);
  });

  test('a thumbnail made while the editor is open is kept', async () => {
    const services = await given({ media: [photo()] });
    const editor = await editorOn(services, services.ids[0]);
    const [item] = await rowsOf('media');
    phone.files.delete(DOCUMENTS + item.thumbUri);
    await services.thumbnails.ensure(item.id);
    await editor.save();
    expect(await strayFiles()).toEqual([]);
  });
});

describe('the draft', () => {
  test('is deleted by saving, whatever is typed meanwhile', async () => {
    const { editor } = await newMoment();
    await editor.save();
    editor.update({ note: 'Too late' });
    await draftWritten();
    expect(await rowsOf('draft')).toEqual([]);
  });

  test('is dropped when its change is undone', async () => {
    const { editor } = await newMoment();
    await draftWritten();
    editor.update({ title: '' });
    await draftWritten();
    expect(await rowsOf('draft')).toEqual([]);
  });

  test('saves as a new moment, media and all, if its moment is gone', async () => {
    const services = await given({ media: [photo('held')] });
    const [id] = services.ids;
    (await editorOn(services, id)).update({ title: 'Edited' });
    await draftWritten();
    await services.moments.remove(id);
    expect(await mediaOf(await saveDraftAfterRestart(), id)).toEqual(['held']);
  });

  test('saves as Uncategorised if its category is gone', async () => {
    const { services, editor } = await newMoment();
    const categoryId = await addCategory(services, 'Brief');
    editor.update({ categoryId });
    await draftWritten();
    await services.categories.remove(categoryId, { withMoments: true });
    await saveDraftAfterRestart();
    expect(await rowsOf('moments')).toMatchObject([{ categoryId: null }]);
  });
});
