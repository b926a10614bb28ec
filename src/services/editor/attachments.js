import { Mutex } from 'async-mutex';
import { describeCause } from '../../utils/errors';
import { exifPosition, exifWhen } from '../../utils/exif';
import { moved } from '../../utils/lists';
import { pathsOf } from '../looseFiles';
import { MAX_MEDIA, MEDIA_NOUNS } from '../model';

/** The strip as the keeper sees it: finished items, then those on their way, with a `stage`. */
export function stripOf({ draft, arriving }) {
  const finished = draft.media.filter((item) => !arriving.some(({ id }) => id === item.id));
  return [...finished, ...arriving];
}

/** The media half of an open editor. It works on the editor's `draft` and `arriving`. */
export function createAttachments({ device, media, thumbnails, looseFiles }, store, update) {
  const queue = new Mutex();
  const handledPaths = pathsOf(store.getState().draft.media);

  const changeMedia = (change) => update({ media: change(store.getState().draft.media) });
  const changeArriving = (change) =>
    store.setState(({ arriving }) => ({ arriving: change(arriving) }));
  const patching = (id, fields) => (items) =>
    items.map((item) => (item.id === id ? { ...item, ...fields } : item));
  const dropping = (id) => (items) => items.filter((item) => item.id !== id);
  const isWanted = (id) => store.getState().arriving.some((item) => item.id === id);

  async function bringIn(id, asset) {
    if (!isWanted(id)) return;
    changeArriving(patching(id, { stage: 'copying' }));
    const item = await media.importOriginal(id, asset);
    handledPaths.push(item.fileUri);
    if (!isWanted(id)) return;

    // Into the draft before its thumbnail: what the camera took exists nowhere else.
    const exif = asset.exif ?? {};
    changeMedia((items) => [
      ...items,
      { ...item, takenAt: exifWhen(exif), takenNear: exifPosition(exif) },
    ]);
    if (item.kind === 'audio') return;

    changeArriving(patching(id, { stage: 'finishing' }));
    const thumbUri = await thumbnails.create(item);
    handledPaths.push(thumbUri);
    changeMedia(patching(id, { thumbUri }));
  }

  async function problemBringingIn({ id, asset }) {
    try {
      await bringIn(id, asset);
      return null;
    } catch (error) {
      const name = asset.name ?? `the ${MEDIA_NOUNS[asset.kind]}`;
      return `Could not add ${name}. ${describeCause(error)}`;
    } finally {
      changeArriving(dropping(id));
    }
  }

  const room = () => MAX_MEDIA - stripOf(store.getState()).length;

  return {
    room,

    /** Attaches what fits and can be copied. Gives a sentence for each thing that could not. */
    async attach(assets) {
      const jobs = assets.slice(0, room()).map((asset) => ({ id: device.newId(), asset }));
      changeArriving((items) => [
        ...items,
        ...jobs.map(({ id, asset }) => ({ id, kind: asset.kind, stage: 'waiting' })),
      ]);
      const problems = await Promise.all(
        jobs.map((job) => queue.runExclusive(() => problemBringingIn(job))),
      );
      if (jobs.length < assets.length) {
        problems.push(
          `A moment holds up to ${MAX_MEDIA} items, so ${assets.length - jobs.length} did not fit.`,
        );
      }
      return problems.filter(Boolean);
    },

    remove(id) {
      const { media: items, removedMediaIds } = store.getState().draft;
      changeArriving(dropping(id));
      update({ media: dropping(id)(items), removedMediaIds: [...removedMediaIds, id] });
    },

    makeCover: (id) =>
      changeMedia((items) =>
        moved(
          items,
          items.findIndex((item) => item.id === id),
          0,
        ),
      ),

    /** Resolves when no copy is running. */
    settled: () => queue.runExclusive(() => {}),

    /** Deletes every file that this editor handled and no moment adopted. */
    discardUnsaved: () => looseFiles.discard(handledPaths),
  };
}
