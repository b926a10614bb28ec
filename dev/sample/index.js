import { Asset } from 'expo-asset';
import { openDatabase } from '../../src/db/database';
import { whenFromWallClock } from '../../src/utils/time';
import { options } from '../options';
import { putFile } from '../standIns/files';
import clip from './clip.webm';
import { generateLibrary } from './generate';
import { PLACES } from './places';
import { CREATED_AT, PHOTO, insertLibrary, sampleCategories } from './rows';
import { SCENE_NAMES, drawScene } from './scenes';
import { STORY } from './story';
import tune from './tune.webm';

const newId = () => crypto.randomUUID();

const RECORDED = {
  video: [
    clip,
    { kind: 'video', mimeType: 'video/webm', width: 640, height: 480, durationMs: 6000 },
  ],
  audio: [
    tune,
    { kind: 'audio', mimeType: 'audio/webm', width: null, height: null, durationMs: 12_000 },
  ],
};

async function storeMedia(name) {
  const [asset, fields] = RECORDED[name] ?? [null, PHOTO];
  const blob = asset
    ? await (await fetch(Asset.fromModule(asset).uri)).blob()
    : await drawScene(name);
  const id = newId();
  const fileUri = `media/${id}.${asset ? 'webm' : 'jpg'}`;
  await putFile(fileUri, blob);
  return { ...fields, id, fileUri, bytes: blob.size, createdAt: CREATED_AT };
}

async function storyLibrary() {
  const library = { categories: sampleCategories(newId), moments: [], media: [] };
  const places = {};
  for (const [wallClock, hoursEast, title, category, place, media, note] of STORY) {
    const id = newId();
    if (place) places[place] ??= { ...PLACES[place], id: newId(), source: 'search' };
    library.moments.push({
      id,
      title,
      note,
      ...whenFromWallClock(`${wallClock}:00`, hoursEast * 60),
      categoryId: library.categories.find(({ name }) => name === category)?.id ?? null,
      placeId: places[place]?.id ?? null,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    });
    const items = await Promise.all(media.map(storeMedia));
    library.media.push(...items.map((item, position) => ({ ...item, momentId: id, position })));
  }
  return { ...library, places: Object.values(places) };
}

async function generatedLibrary(count) {
  await Promise.all(
    SCENE_NAMES.map(async (name) => putFile(`shared/${name}.jpg`, await drawScene(name))),
  );
  return generateLibrary(count);
}

export async function fillLibrary(connection) {
  const db = await openDatabase(connection);
  if (options.moments === 0) return;
  const library = await (options.moments === null
    ? storyLibrary()
    : generatedLibrary(options.moments));
  await insertLibrary(db, library);
}
