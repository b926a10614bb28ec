import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { logProblem } from '../../utils/errors';
import { fingerprint } from '../drafts';
import { momentText } from '../model';
import { createAttachments } from './attachments';

/** A message for each field that breaks its rule. */
export function fieldErrors(draft) {
  const issues = momentText.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

/** One opening of the editor. Until it is saved or discarded, it keeps the stored draft current. */
export function openEditor(services, initialDraft, { resumed = false } = {}) {
  const { drafts, moments, places } = services;
  const store = createStore(() => ({ draft: initialDraft, arriving: [], saveWasTried: false }));
  const untouched = resumed ? null : fingerprint(initialDraft);
  // Saving and discarding take their turn here, so that no late write brings the draft back.
  const writes = new Mutex();
  let lastWritten = initialDraft;
  let closed = false;

  const currentDraft = () => store.getState().draft;
  const isEdited = (draft) => fingerprint(draft) !== untouched;

  async function writeLatest() {
    const draft = currentDraft();
    if (closed || draft === lastWritten) return;
    await (isEdited(draft) ? drafts.store(draft) : drafts.clear());
    lastWritten = draft;
  }

  function update(fields) {
    store.setState({ draft: { ...currentDraft(), ...fields } });
    // The editor still holds everything, and Save reports a failure that lasts.
    writes
      .runExclusive(writeLatest)
      .catch((error) => logProblem('Could not keep the draft.', error));
  }

  const { settled, discardUnsaved, ...attachments } = createAttachments(services, store, update);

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
    hasChanges: ({ draft, arriving }) => arriving.length > 0 || isEdited(draft),

    changesPlaceInTimeline: () =>
      resumed || initialDraft.isNew || currentDraft().occurredAt !== initialDraft.occurredAt,

    setPlace(place) {
      update({ place });
      return namePlace();
    },

    /** Android may destroy the app behind a picker, so even an untouched draft is stored. */
    async whileAway(pick) {
      await writes.runExclusive(() => drafts.store(currentDraft()));
      try {
        return await pick();
      } finally {
        update({});
      }
    },

    /** Waits for running copies, then saves. Gives false if a field needs mending first. */
    async save() {
      store.setState({ saveWasTried: true });
      if (Object.keys(fieldErrors(currentDraft())).length > 0) return false;
      await close(() => moments.save(currentDraft()));
      return true;
    },

    discard() {
      store.setState({ arriving: [] });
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
