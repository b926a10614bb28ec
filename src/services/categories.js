import { upsert } from '../db/rows';
import { Refusal } from '../utils/errors';
import { caselessKey, fold } from '../utils/text';
import { nowIso } from '../utils/time';
import { noteChanged } from './backup/changes';
import { UNCATEGORISED, categoryName } from './model';
import { deleteMoments } from './moments';

export const categoryRow = (category) => ({
  ...category,
  nameKey: caselessKey(category.name),
  searchText: fold(category.name),
});

async function availableName(sql, typed, id) {
  const { data: name, error } = categoryName.safeParse(typed);
  if (error) throw new Refusal(error.issues[0].message);
  const others = await sql.all('SELECT name FROM categories WHERE id <> ?', [id]);
  const namesake = [...others, UNCATEGORISED].find(
    (other) => caselessKey(other.name) === caselessKey(name),
  );
  if (namesake) throw new Refusal(`You already have a category called “${namesake.name}”.`);
  return name;
}

export function createCategories({ db, device, looseFiles }) {
  return {
    list: () =>
      db.all('SELECT id, name, color, icon FROM categories ORDER BY sortIndex, createdAt, id'),

    /** A map from category id, or null for Uncategorised, to its number of moments. */
    async momentCounts() {
      const rows = await db.all(
        'SELECT categoryId, count(*) AS count FROM moments GROUP BY categoryId',
      );
      return new Map(rows.map((row) => [row.categoryId, row.count]));
    },

    /** Creates a category, or changes the one with `id`. Gives the id. Refuses a bad name. */
    save: ({ id = device.newId(), name: typed, color, icon }) =>
      db.change(async (sql) => {
        const name = await availableName(sql, typed, id);
        const before = await sql.first('SELECT sortIndex, createdAt FROM categories WHERE id = ?', [
          id,
        ]);
        const { last } = await sql.first(
          'SELECT coalesce(max(sortIndex), -1) AS last FROM categories',
        );
        const standing = before ?? { sortIndex: last + 1, createdAt: nowIso() };
        await upsert(sql, 'categories', [categoryRow({ id, name, color, icon, ...standing })]);
        await noteChanged(sql, 'category', [id]);
        return id;
      }),

    reorder: (ids) =>
      db.change(async (sql) => {
        const shifted = await sql.all(
          `UPDATE categories SET sortIndex = wanted.key FROM json_each(?) AS wanted
           WHERE categories.id = wanted.value AND sortIndex <> wanted.key RETURNING categories.id`,
          [JSON.stringify(ids)],
        );
        await noteChanged(
          sql,
          'category',
          shifted.map((category) => category.id),
        );
      }),

    /** Deletes a category. Its moments go too, or else become Uncategorised. */
    async remove(id, { withMoments }) {
      const dropped = await db.change(async (sql) => {
        const moments = await sql.all('SELECT id FROM moments WHERE categoryId = ?', [id]);
        const momentIds = moments.map((moment) => moment.id);
        let paths = [];
        if (withMoments) paths = await deleteMoments(sql, momentIds);
        else await noteChanged(sql, 'moment', momentIds);
        await sql.run('DELETE FROM categories WHERE id = ?', [id]);
        await noteChanged(sql, 'category', [id]);
        return paths;
      });
      await looseFiles.discard(dropped);
    },
  };
}
