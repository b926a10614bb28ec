import { Mutex } from 'async-mutex';
import { describeCause } from '../../utils/errors';
import { exifPosition, exifWhen } from '../../utils/exif';
import { moved, toggled } from '../../utils/lists';
import { pathsOf } from '../looseFiles';
import { MAX_MEDIA, MEDIA_NOUNS } from '../model';

/** The strip as the keeper sees it: finished items, then those on their way, with a `stage`. */
export function stripOf({ draft, arriving }) {
  const finished = draft.media.filter((item) => !arriving.some(({ id }) => id === item.id));
  return [...finished, ...arriving];
}

/** The media half of an open editor. It works on its `draft`, `arriving` and `picking`. */
export function createAttachments({ device, media, thumbnails, looseFiles }, store, update) {
  const picker = new Mutex();
  const queue = new Mutex();
  let abandoned = false;
  const handledPaths = pathsOf(store.getState().draft.media);

  const changeMedia = (change) => update({ media: change(store.getState().draft.media) });
  const changeArriving = (change) =>
    store.setState(({ arriving }) => ({ arriving: change(arriving) }));
  const patching = (id, fields) => (items) =>
    items.map((item) => (item.id === id ? { ...item, ...fields } : item));
  const dropping = (id) => (items) => items.filter((item) => item.id !== id);
  const isWanted = (id) => !abandoned && store.getState().arriving.some((item) => item.id === id);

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
    const thumbnail = await thumbnails.create(item);
    if (!thumbnail) return;
    handledPaths.push(thumbnail.thumbUri);
    changeMedia(patching(id, thumbnail));
  }

  async function problemBringingIn({ id, asset }) {
    const name = asset.name ?? `the ${MEDIA_NOUNS[asset.kind]}`;
    try {
      await bringIn(id, asset);
      const item = store.getState().draft.media.find((each) => each.id === id);
      const lacksPreview = item && item.kind !== 'audio' && !item.thumbUri;
      return lacksPreview ? `Added ${name}, but could not make a preview of it.` : null;
    } catch (error) {
      return `Could not add ${name}. ${describeCause(error)}`;
    } finally {
      media.release(asset);
      changeArriving(dropping(id));
    }
  }

  const room = () => MAX_MEDIA - stripOf(store.getState()).length;

  function putBack(item, index) {
    const { media: items, removedMediaIds } = store.getState().draft;
    if (!removedMediaIds.includes(item.id)) return;
    update({
      media: moved([...items, item], items.length, index),
      removedMediaIds: toggled(removedMediaIds, item.id),
    });
  }

  /** Attaches what fits and can be copied. Gives a sentence for each thing that could not. */
  async function attach(assets) {
    const jobs = assets.slice(0, room()).map((asset) => ({ id: device.newId(), asset }));
    const surplus = assets.slice(jobs.length);
    surplus.forEach(media.release);
    changeArriving((items) => [
      ...items,
      ...jobs.map(({ id, asset }) => ({ id, kind: asset.kind, stage: 'waiting' })),
    ]);
    const problems = await Promise.all(
      jobs.map((job) => queue.runExclusive(() => problemBringingIn(job))),
    );
    if (surplus.length > 0) {
      problems.push(`A moment holds up to ${MAX_MEDIA} items, so ${surplus.length} did not fit.`);
    }
    return problems.filter(Boolean);
  }

  return {
    room,
    attach,

    /** Attaches what `pick` gives. A picker leaves the screen well before it hands its files over. */
    async attachPicked(pick) {
      if (picker.isLocked()) return [];
      const unlock = await picker.acquire();
      store.setState({ picking: true });
      try {
        // Not awaited: more can be picked while these are being copied.
        return attach(await pick());
      } finally {
        store.setState({ picking: false });
        unlock();
      }
    },

    /** Gives the function that undoes this, unless the item had not arrived yet. */
    remove(id) {
      const { media: items, removedMediaIds } = store.getState().draft;
      const index = items.findIndex((item) => item.id === id);
      changeArriving(dropping(id));
      update({ media: dropping(id)(items), removedMediaIds: [...removedMediaIds, id] });
      return index >= 0 && (() => putBack(items[index], index));
    },

    makeCover(id) {
      const index = store.getState().draft.media.findIndex((item) => item.id === id);
      changeMedia((items) => moved(items, index, 0));
    },

    /** Resolves when nothing is on its way any more. */
    async settled() {
      if (!abandoned) await picker.waitForUnlock();
      await queue.runExclusive(() => {});
    },

    /** Lets go of whatever is still on its way. */
    abandon() {
      abandoned = true;
    },

    /** Deletes every file that this editor handled and no moment adopted. */
    discardUnsaved: () => looseFiles.discard(handledPaths),
  };
}
