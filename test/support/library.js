import { generateLibrary } from '../../dev/sample/generate';
import { insertLibrary } from '../../dev/sample/rows';
import { createDevice } from '../../src/device';
import { toAsset } from '../../src/device/pickedAsset';
import { openServices } from '../../src/services';
import { draftOf } from '../../src/services/drafts';
import { openEditor } from '../../src/services/editor';
import { pathsOf } from '../../src/services/looseFiles';
import { whenFromWallClock } from '../../src/utils/time';
import { DOCUMENTS, cacheFile, filesIn, phone } from '../phone';

/** Starts the app's services, as a launch does. */
export function start() {
  phone.fault = null;
  return openServices(createDevice());
}

// As the image picker gives them. A file's content is its name.
export const pickedPhoto = (name = 'photo', fields) => ({
  uri: cacheFile(name),
  type: 'image',
  mimeType: 'image/jpeg',
  fileName: `${name}.jpg`,
  width: 4000,
  height: 3000,
  ...fields,
});
export const pickedVideo = (name = 'video', duration = 24_000) =>
  pickedPhoto(name, { type: 'video', mimeType: 'video/mp4', fileName: `${name}.mp4`, duration });

// As the editor takes them.
export const photo = (name, fields) => toAsset(pickedPhoto(name, fields));
export const video = (name, duration) => toAsset(pickedVideo(name, duration));
export const recording = (name = 'recording') => ({
  ...video(name, 48_000),
  kind: 'audio',
  mimeType: 'audio/mp4',
});

export const addCategory = (services, name) =>
  services.categories.save({ name, color: '#2F7FB8', icon: 'star' });

/** Saves a moment as the editor does. `at` is a wall clock, and `category` a name. Gives its id. */
export async function addMoment(
  services,
  { at = '2025-06-01T12:00', offset, category, place, media = [], ...fields } = {},
) {
  const existing = (await services.categories.list()).find(({ name }) => name === category);
  const editor = openEditor(services, services.drafts.blank());
  editor.update({
    title: 'A moment',
    ...whenFromWallClock(`${at}:00`, offset),
    categoryId: category ? (existing?.id ?? (await addCategory(services, category))) : null,
    place: place ? { id: services.device.newId(), source: 'search', ...place } : null,
    ...fields,
  });
  await editor.attach(media);
  await editor.save();
  return editor.store.getState().draft.id;
}

/** Fills the phone. Gives the services that did it, and the moments' `ids`. */
export async function given(...moments) {
  const services = await start();
  const ids = [];
  for (const moment of moments) ids.push(await addMoment(services, moment));
  return { ...services, ids };
}

export async function givenMany(count) {
  const services = await start();
  const library = generateLibrary(count);
  await insertLibrary(services.db, library);
  return { ...services, ids: library.moments.map((moment) => moment.id) };
}

export const editorOn = async (services, id) =>
  openEditor(services, draftOf(await services.moments.get(id)));

export async function edit(services, id, { media = [], ...fields }) {
  const editor = await editorOn(services, id);
  editor.update(fields);
  await editor.attach(media);
  await editor.save();
}

export const rowsOf = (table) =>
  phone.database.getAllAsync(`SELECT * FROM ${table} ORDER BY 1`, []);
export const contentOf = (path) => phone.files.get(DOCUMENTS + path)?.toString('latin1');
export const storedFiles = () => filesIn(DOCUMENTS);
export const mediaOf = async (services, id) =>
  (await services.moments.get(id)).media.map((item) => contentOf(item.fileUri));

/** All that the keeper has saved, with each original's bytes in place of its path. */
export async function savedLibrary() {
  return {
    categories: await rowsOf('categories'),
    places: await rowsOf('places'),
    moments: await rowsOf('moments'),
    media: (await rowsOf('media')).map(({ fileUri, thumbUri, thumbBytes, ...item }) => ({
      ...item,
      content: contentOf(fileUri),
    })),
  };
}

/** Files that no media row points to. */
export async function strayFiles() {
  const used = pathsOf(await rowsOf('media'));
  return storedFiles().filter((path) => !used.includes(path));
}

export function deferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return Object.assign(promise, { resolve });
}
