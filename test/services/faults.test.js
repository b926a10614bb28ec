import JSZip from 'jszip';
import { draftOf } from '../../src/services/drafts';
import { openEditor } from '../../src/services/editor';
import { CACHE, failAt, filesIn, phone, resetPhone } from '../phone';
import { backupFixture, restoreFrom } from '../support/backups';
import { allowWarnings } from '../support/console';
import { REINE } from '../support/fakePlaceService';
import { given, photo, savedLibrary, start, strayFiles, video } from '../support/library';

// Without ids and times, which differ from run to run.
async function whatIsSaved() {
  const { moments, media, places, categories } = await savedLibrary();
  return [...moments, ...media, ...places, ...categories]
    .map((row) => row.title ?? row.name ?? row.content)
    .sort();
}

async function saveWithNewMedia(services, draft) {
  const editor = openEditor(services, draft);
  editor.update({ title: 'Saved', place: null });
  if (!draft.isNew) editor.remove(draft.media[0].id);
  const [problem] = await editor.attach([photo('added')]);
  if (problem) throw new Error(problem);
  await editor.save();
}

const ACTIONS = {
  'saving a new moment': (services) => saveWithNewMedia(services, services.drafts.blank()),
  'saving an edit': async (services) =>
    saveWithNewMedia(services, draftOf(await services.moments.get(services.ids[0]))),
  'deleting a moment': ({ moments, ids }) => moments.remove(ids[0]),
  'deleting a category': async ({ categories }) =>
    categories.remove((await categories.list())[0].id, { withMoments: true }),
  'replacing from a backup': (services) => restoreFrom(services, backupFixture(), 'replace'),
  'merging a backup': (services) => restoreFrom(services, backupFixture(), 'merge'),
  'creating a backup': ({ backups }) => backups.create(),
};

/** Runs `action` on a new phone with a fault at one step, restarts, and reports what is there. */
async function runWithFault(action, stepNumber, kind) {
  resetPhone();
  const services = await given(
    { title: 'Trip', category: 'Away', place: REINE, media: [photo('one'), video('two')] },
    { media: [photo('three')] },
  );
  const before = await whatIsSaved();
  failAt(stepNumber, kind);
  const [{ status }] = await Promise.allSettled([action(services)]);
  await new Promise((resolve) => setImmediate(resolve));
  const { steps } = phone;

  const { drafts, backups } = await start();
  await drafts.discard();
  const finishedBackup = (await backups.status()).file?.name;
  if (finishedBackup) {
    await JSZip.loadAsync(phone.files.get(CACHE + finishedBackup), { checkCRC32: true });
  }
  const partialBackups = filesIn(CACHE).filter(
    (name) => name.endsWith('.zip') && name !== finishedBackup,
  );
  return {
    before,
    steps,
    succeeded: status === 'fulfilled',
    saved: await whatIsSaved(),
    strays: [...(await strayFiles()), ...partialBackups],
  };
}

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  test.each(['error', 'full disk', 'kill'])(
    'is all or nothing, and leaves no stray file, whichever step meets: %s',
    async (kind) => {
      allowWarnings(/^Could not/);
      const undisturbed = await runWithFault(action, Infinity, kind);
      expect(undisturbed.succeeded).toBe(true);

      for (let step = 1; step <= undisturbed.steps; step += 1) {
        const { before, succeeded, saved, strays } = await runWithFault(action, step, kind);
        expect({ step, saved, strays }).toEqual({
          step,
          saved: succeeded ? undisturbed.saved : before,
          strays: [],
        });
      }
    },
  );
});
