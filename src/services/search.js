import { queryWords } from '../utils/text';
import { readCards } from './cards';
import { EVERYTHING, matching, nameHasAll } from './filter';
import { readSettings } from './settings';

export const MAX_RESULTS = 500;

export function createSearch({ db }) {
  async function findCategories(sql, words) {
    if (words.length === 0) return [];
    return sql.all(
      `SELECT id, name, color, icon FROM categories
       WHERE ${nameHasAll(words)} ORDER BY sortIndex`,
      words,
    );
  }

  return {
    /** The categories and moments that match, or null if nothing was asked for. */
    find: (filter) =>
      db.read(async (sql) => {
        const condition = matching(filter);
        if (condition.where === EVERYTHING) return null;
        const words = queryWords(filter.text ?? '');
        const { sortDirection } = await readSettings(sql);
        const cards = await readCards(sql, condition, { sortDirection, limit: MAX_RESULTS + 1 });
        return {
          filter,
          words,
          categories: await findCategories(sql, words),
          cards: cards.slice(0, MAX_RESULTS),
          capped: cards.length > MAX_RESULTS,
        };
      }),
  };
}
