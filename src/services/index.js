import { openDatabase } from '../db/database';
import { createBackups } from './backup/create';
import { createRestore } from './backup/restore';
import { createCategories } from './categories';
import { createDrafts } from './drafts';
import { createGrid } from './grid';
import { createLooseFiles } from './looseFiles';
import { createMap } from './map';
import { createMedia } from './media';
import { createMoments } from './moments';
import { createPlaces } from './places';
import { createPlaceSearch, readPlaceServer } from './placeSearch';
import { createSearch } from './search';
import { createSettings } from './settings';
import { createThumbnails } from './thumbnails';
import { createTimeline } from './timeline';

/** Opens the keeper's library on `device`, and clears up after whatever a kill interrupted. */
export async function openServices(device) {
  const db = await openDatabase(await device.connectDatabase());
  const base = {
    db,
    device,
    looseFiles: createLooseFiles({ db, device }),
    placeService: device.createPlaceService(() => readPlaceServer({ db, device })),
  };
  const services = {
    ...base,
    backups: createBackups(base),
    categories: createCategories(base),
    drafts: createDrafts(base),
    grid: createGrid(base),
    map: createMap(base),
    media: createMedia(base),
    moments: createMoments(base),
    places: createPlaces(base),
    placeSearch: createPlaceSearch(base),
    restore: createRestore(base),
    search: createSearch(base),
    settings: createSettings(base),
    thumbnails: createThumbnails(base),
    timeline: createTimeline(base),
  };

  services.restore.releaseFile();
  await services.backups.discardUnfinished();
  await services.looseFiles.discardAll();
  return services;
}
