import JSZip from 'jszip';
import { cacheFile, phone } from '../phone';

const AT = '2026-12-20T10:00:00.000Z';

export const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const momentFixture = (number, fields) => ({
  id: id(number),
  title: `Moment ${number}`,
  note: '',
  occurredAt: '2025-02-10T21:00:00.000Z',
  tzOffsetMin: 60,
  categoryId: null,
  placeId: null,
  createdAt: AT,
  updatedAt: AT,
  ...fields,
});

export const categoryFixture = (number, name) => ({
  id: id(number),
  name,
  color: '#2F7FB8',
  icon: 'airplane',
  sortIndex: 0,
  createdAt: AT,
});

export const photoFixture = (number, fields) => ({
  id: id(number),
  momentId: id(1),
  kind: 'photo',
  fileUri: `media/${id(number)}.jpg`,
  thumbUri: null,
  mimeType: 'image/jpeg',
  width: 320,
  height: 200,
  durationMs: null,
  bytes: 9,
  position: 0,
  createdAt: AT,
  ...fields,
});

const usualData = () => ({
  categories: [categoryFixture(50, 'Travel')],
  places: [
    {
      id: id(60),
      name: 'Tromsø',
      formattedAddress: 'Tromsø, Norway',
      lat: 69.6,
      lon: 18.9,
      source: 'search',
      country: 'Norway',
    },
  ],
  moments: [
    momentFixture(1, { title: 'Aurora', categoryId: id(50), placeId: id(60) }),
    momentFixture(2, { title: 'Words' }),
  ],
  media: [photoFixture(100), photoFixture(101, { position: 1 })],
  settings: { sortDirection: 'asc', collapsedYears: [2019] },
});

/**
 * A backup written by jszip, in which photo 100 holds "photo 100". `data`, `manifest` and `files`
 * may each change that part in place, and `rename` each entry's name.
 */
export function backupFixture({
  data: changeData,
  manifest: manifestFields,
  files: changeFiles,
  rename = (name) => name,
  ...zipOptions
} = {}) {
  const data = usualData();
  changeData?.(data);
  const counts = Object.fromEntries(
    ['moments', 'categories', 'media', 'places'].map((list) => [list, data[list].length]),
  );
  const files = {
    'manifest.json': JSON.stringify({
      formatVersion: 1,
      createdAt: AT,
      appVersion: '1.0.0',
      counts,
      ...manifestFields,
    }),
    'data.json': JSON.stringify(data, null, 2),
    ...Object.fromEntries(
      data.media.map((item) => [item.fileUri, `photo ${Number(item.id.slice(-3))}`]),
    ),
  };
  changeFiles?.(files);

  const zip = new JSZip();
  Object.entries(files)
    .reverse()
    .forEach(([name, content]) => zip.file(rename(name), content));
  return zip.generateAsync({ type: 'nodebuffer', ...zipOptions });
}

/** The bytes of a backup that the app makes. */
export async function backUp({ backups }) {
  await backups.create();
  await backups.share();
  return phone.shared.at(-1).bytes;
}

export async function restoreFrom({ restore }, bytes, mode = 'replace', watch = {}) {
  return restore[mode](await restore.inspect(cacheFile(await bytes)), watch);
}
