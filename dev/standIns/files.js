import { openStore } from '../options';

const held = new Map();
let store;

const hold = (path, blob) => held.set(path, { size: blob.size, uri: URL.createObjectURL(blob) });

// Generated moments share a few pictures: shared/dunes/17.jpg is shared/dunes.jpg.
const find = (path) => held.get(path.replace(/^(shared\/\w+)\/\d+/, '$1'));

export async function putFile(path, blob) {
  hold(path, blob);
  await store.put(`/${path}`, new Response(blob));
}

export async function loadFiles() {
  store = await openStore('files');
  for (const request of await store.keys()) {
    hold(new URL(request.url).pathname.slice(1), await (await store.match(request)).blob());
  }
}

export const nameOf = (uri) =>
  [...held]
    .find(([, file]) => file.uri === uri)[0]
    .split('/')
    .pop();

const blobAt = async (uri) => (await fetch(uri)).blob();

const folder = {
  uri: (path) => find(path)?.uri ?? 'data:,',
  size: (path) => find(path)?.size ?? null,

  takeIn: async (uri, path) => putFile(path, await blobAt(uri)),

  async write(path, fill) {
    const chunks = [];
    await fill((chunk) => chunks.push(new Blob([chunk])));
    await putFile(path, new Blob(chunks));
  },

  async remove(path) {
    held.delete(path);
    await store.delete(`/${path}`);
  },
};

export const files = {
  documents: folder,
  cache: folder,
  freeSpace: () => null,
  releasePicked() {},
  removeTemporary: (uri) => URL.revokeObjectURL(uri),

  async openSource(uri) {
    const blob = await blobAt(uri);
    const read = async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    return { size: blob.size, read };
  },
};
