import { upsert } from '../../src/db/rows';
import { categoryRow } from '../../src/services/categories';
import { momentRow } from '../../src/services/moments';
import { placeRow } from '../../src/services/places';
import { HEIGHT, WIDTH } from './brushes';
import { CATEGORIES } from './story';

export const CREATED_AT = '2026-12-01T10:00:00.000Z';
export const PHOTO = {
  kind: 'photo',
  mimeType: 'image/jpeg',
  width: WIDTH,
  height: HEIGHT,
  durationMs: null,
};

export const sampleCategories = (newId) =>
  Object.entries(CATEGORIES).map(([name, [color, icon]], sortIndex) => ({
    id: newId(),
    name,
    color,
    icon,
    sortIndex,
    createdAt: CREATED_AT,
  }));

export const insertLibrary = (db, { categories, places, moments, media }) =>
  db.change(async (sql) => {
    await upsert(sql, 'categories', categories.map(categoryRow));
    await upsert(sql, 'places', places.map(placeRow));
    await upsert(sql, 'moments', moments.map(momentRow));
    await upsert(sql, 'media', media);
  });
