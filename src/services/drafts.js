import { whenOnPhone } from '../utils/time';
import { pathsOf } from './looseFiles';

export const deleteDraft = (sql) => sql.run('DELETE FROM draft');

/** A draft's values as the moments table holds them. */
export function columnsOf({ title, note, occurredAt, tzOffsetMin, categoryId, place }) {
  return { title, note, occurredAt, tzOffsetMin, categoryId, placeId: place?.id ?? null };
}

export function draftOf(moment) {
  const { category, placeId, ...fields } = moment;
  return { ...fields, isNew: false, startedFrom: columnsOf(moment), removedMediaIds: [] };
}

/** Equal for drafts that the keeper would call the same. A place's late name is no edit. */
export const fingerprint = (draft) =>
  JSON.stringify([columnsOf(draft), draft.media.map((item) => item.id)]);

/** The earliest photo's own time and position, where the draft does not have them already. */
export function photoOffers(draft) {
  const dated = draft.media
    .filter((item) => item.takenAt)
    .sort((a, b) => Date.parse(a.takenAt.occurredAt) - Date.parse(b.takenAt.occurredAt));
  const when = dated[0]?.takenAt;
  const position = [...dated, ...draft.media].find((item) => item.takenNear)?.takenNear;
  return {
    when: when && when.occurredAt !== draft.occurredAt ? when : null,
    position: position && !draft.place ? position : null,
  };
}

export function createDrafts({ db, device, looseFiles }) {
  async function load() {
    const row = await db.first('SELECT content FROM draft');
    return row && JSON.parse(row.content);
  }

  const clear = () => db.write(deleteDraft);

  return {
    load,
    clear,

    blank: (categoryId = null) => ({
      id: device.newId(),
      isNew: true,
      startedFrom: {},
      title: '',
      note: '',
      ...whenOnPhone(Date.now()),
      categoryId,
      place: null,
      media: [],
      removedMediaIds: [],
    }),

    store: (draft) =>
      db.write((sql) => sql.run('REPLACE INTO draft VALUES (1, ?)', [JSON.stringify(draft)])),

    /** Deletes the stored draft with the files that it added. */
    async discard() {
      const draft = await load();
      await clear();
      await looseFiles.discard(pathsOf(draft?.media ?? []));
    },
  };
}
