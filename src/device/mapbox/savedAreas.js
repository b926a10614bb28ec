import Mapbox from '@rnmapbox/maps';
import { nowIso } from '../../utils/time';
import { styleUrl } from './styles';

// All areas share Mapbox's 750 tile packs, so each goes only a little deeper than the view.
const EXTRA_ZOOM_LEVELS = 3;
const DEEPEST_ZOOM = 16;

/** Mapbox's offline packs. An area's id is the time at which it was saved. */
export function createSavedAreas(start) {
  async function remove(id) {
    await start();
    Mapbox.offlineManager.unsubscribe(id);
    await Mapbox.offlineManager.deletePack(id);
  }

  return {
    remove,

    async list() {
      await start();
      const packs = await Mapbox.offlineManager.getPacks();
      return packs.map((pack) => ({ id: pack.name, label: pack.metadata.label }));
    },

    async save({ bounds, zoom, dark, label }, { onProgress, signal }) {
      await start();
      const pack = {
        name: nowIso(),
        metadata: { label },
        styleURL: styleUrl(dark),
        bounds: [
          [bounds.east, bounds.north],
          [bounds.west, bounds.south],
        ],
        minZoom: Math.min(Math.floor(zoom), DEEPEST_ZOOM),
        maxZoom: Math.min(Math.floor(zoom) + EXTRA_ZOOM_LEVELS, DEEPEST_ZOOM),
      };
      try {
        // createPack resolves when the download starts. Only the progress tells that it ended.
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Cancelled')));
          const onStatus = (_, { percentage }) =>
            percentage >= 100 ? resolve() : onProgress(percentage / 100);
          const onError = (_, { message }) => reject(new Error(message));
          Mapbox.offlineManager.createPack(pack, onStatus, onError).catch(reject);
        });
      } catch (error) {
        await remove(pack.name);
        throw error;
      }
    },
  };
}
