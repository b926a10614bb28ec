import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { logProblem } from '../../utils/errors';
import { fingerprint } from '../drafts';
import { momentText } from '../model';
import { createAttachments, stripOf } from './attachments';

/** A message for each field that breaks its rule. */
export function fieldErrors(draft) {
  const issues = momentText.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

/** One opening of the editor. Until it is saved or discarded, it keeps the stored draft current. */
export function openEditor(services, initialDraft, { resumed = false } = {}) {
  const { drafts, moments, places } = services;
  const store = createStore(() => ({
    draft: initialDraft,
    arriving: [],
    picking: false,
    saveWasTried: false,
  }));
  const untouched = resumed ? null : fingerprint(initialDraft);
  // Saving and discarding take their turn here, so that no late write brings the draft back.
  const writes = new Mutex();
  let lastWritten = store.getState();
  let closed = false;

  const currentDraft = () => store.getState().draft;
  const update = (fields) => store.setState({ draft: { ...currentDraft(), ...fields } });
  const hasChanges = ({ draft, arriving, picking }) =>
    picking || arriving.length > 0 || fingerprint(draft) !== untouched;

  async function writeLatest() {
    const state = store.getState();
    if (closed || state === lastWritten) return;
    const uncopied = stripOf(state).length - state.draft.media.length;
    await (hasChanges(state) ? drafts.store({ ...state.draft, uncopied }) : drafts.clear());
    lastWritten = state;
  }

  // The editor still holds everything, and Save reports a failure that lasts.
  const keepDraft = () =>
    writes
      .runExclusive(writeLatest)
      .catch((error) => logProblem('Could not keep the draft.', error));
  store.subscribe(keepDraft);

  const { attachPicked, settled, abandon, discardUnsaved, ...attachments } = createAttachments(
    services,
    store,
    update,
  );

  async function close(lastWrite) {
    await settled();
    await writes.runExclusive(async () => {
      if (!closed) await lastWrite();
      closed = true;
    });
    await discardUnsaved();
  }

  const namePlace = () =>
    places.nameIfUnnamed(currentDraft().place, (named) => {
      if (currentDraft().place?.id === named.id) update({ place: named });
    });

  return {
    ...attachments,
    store,
    update,
    namePlace,
    hasChanges,

    changesPlaceInTimeline: () =>
      resumed || initialDraft.isNew || currentDraft().occurredAt !== initialDraft.occurredAt,

    setPlace(place) {
      update({ place });
      return namePlace();
    },

    /** Android may destroy the app behind a picker, so the draft is stored before one opens. */
    attachFrom: (pick) => attachPicked(() => keepDraft().then(pick)),

    /** Waits for running copies, then saves. Gives false if a field needs mending first. */
    async save() {
      store.setState({ saveWasTried: true });
      if (Object.keys(fieldErrors(currentDraft())).length > 0) return false;
      // An untouched moment keeps its `updatedAt`, or it would beat a real edit in a merge.
      await close(() =>
        hasChanges(store.getState()) ? moments.save(currentDraft()) : drafts.clear(),
      );
      return true;
    },

    discard() {
      abandon();
      return close(drafts.clear);
    },
  };
}

/** Adds to the stored draft whatever the picker gave after Android destroyed the app behind it. */
export async function recoverPickedMedia(services) {
  const assets = await services.device.picker.recover();
  if (assets.length === 0) return [];
  const draft = (await services.drafts.load()) ?? services.drafts.blank();
  const editor = openEditor(services, draft, { resumed: true });
  const problems = await editor.attach(assets);
  await services.drafts.store(editor.store.getState().draft);
  return problems;
}
