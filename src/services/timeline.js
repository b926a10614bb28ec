import { sumOf } from '../utils/lists';
import { readCards } from './cards';
import { matching } from './filter';
import { readSettings, writeSettings } from './settings';

/** How many rows are read, and added to the list, at a time. */
export const PAGE_ROWS = 40;
const PHOTOS_PER_COLLAPSED_YEAR = 3;

const rowsIn = (header) => 1 + (header.collapsed ? 0 : header.count);

/**
 * The timeline as numbered rows: a header for each year, then its moments unless it is collapsed.
 * The years' counts give every row its number, so any stretch is read without those before it.
 */
export function createTimeline({ db }) {
  // Spares a growing list from reading its pages again, and keeps their cards the same objects.
  const cache = new Map();
  db.onChange(() => cache.clear());

  async function cached(keyParts, read) {
    const key = JSON.stringify(keyParts);
    if (!cache.has(key)) cache.set(key, await read());
    return cache.get(key);
  }

  async function readHeaders(sql, filter, collapsedYears) {
    const { where, params } = matching(filter);
    const years = await cached(['years', filter], () =>
      sql.all(
        `SELECT localYear AS year, count(*) AS count FROM moments AS m
         WHERE ${where} GROUP BY localYear ORDER BY localYear DESC`,
        params,
      ),
    );
    let nextRow = 0;
    return years.map(({ year, count }) => {
      const header = { year, count, collapsed: collapsedYears.includes(year), row: nextRow };
      nextRow += rowsIn(header);
      return header;
    });
  }

  const readPhotos = (sql, filter) =>
    cached(['photos', filter], async () => {
      const withPhotos = matching({ ...filter, mediaKinds: ['photo'] });
      const limit = PHOTOS_PER_COLLAPSED_YEAR;
      const cards = await readCards(sql, withPhotos, { sortDirection: 'desc', limit });
      // Each moment's first photo before any moment's second.
      return sql.all(
        `SELECT media.id, kind, fileUri, thumbUri
         FROM json_each(?) AS moment CROSS JOIN media ON momentId = moment.value
         WHERE +kind = 'photo'
         ORDER BY row_number() OVER (PARTITION BY momentId ORDER BY position), moment.key LIMIT ?`,
        [JSON.stringify(cards.map((card) => card.id)), limit],
      );
    });

  async function readMoments(sql, filter, sortDirection, from, to) {
    const cards = [];
    const firstOffset = from - (from % PAGE_ROWS);
    for (let offset = firstOffset; offset < to; offset += PAGE_ROWS) {
      const page = await cached(['page', filter, offset], () =>
        readCards(sql, matching(filter), { sortDirection, limit: PAGE_ROWS, offset }),
      );
      cards.push(...page);
    }
    return cards.slice(from - firstOffset, to - firstOffset);
  }

  async function readStretch(sql, filter, wanted) {
    const { collapsedYears, sortDirection } = await readSettings(sql);
    const headers = await readHeaders(sql, filter, collapsedYears);
    const rowCount = sumOf(headers, rowsIn);
    // The timeline may have shrunk under the reader.
    const start = Math.max(0, Math.min(wanted.start, rowCount - PAGE_ROWS));
    const end = Math.min(wanted.end, rowCount);

    const rows = [];
    for (const header of headers.filter(
      (each) => each.row < end && each.row + rowsIn(each) > start,
    )) {
      const { year } = header;
      const inYear = { ...filter, year };
      if (header.row >= start) {
        const photos = header.collapsed ? await readPhotos(sql, inYear) : [];
        rows.push({ key: String(year), year, header: { ...header, photos } });
      }
      if (!header.collapsed) {
        const from = Math.max(0, start - header.row - 1);
        const to = Math.min(header.count, end - header.row - 1);
        const cards = await readMoments(sql, inYear, sortDirection, from, to);
        cards.forEach((card) => rows.push({ key: card.id, year, card }));
      }
    }
    return { headers, rows, start, end, rowCount };
  }

  async function writeCollapsed(sql, year, collapsed) {
    const others = (await readSettings(sql)).collapsedYears.filter((other) => other !== year);
    await writeSettings(sql, { collapsedYears: collapsed ? [...others, year] : others });
  }

  async function uncover(sql, filter, id) {
    const { where, params } = matching(filter);
    const moment = await sql.first(
      `SELECT localYear, occurredAt, createdAt FROM moments AS m WHERE ${where} AND id = ?`,
      [...params, id],
    );
    if (!moment) return null;

    await writeCollapsed(sql, moment.localYear, false);
    const { collapsedYears, sortDirection } = await readSettings(sql);
    const headers = await readHeaders(sql, filter, collapsedYears);
    const { above } = await sql.first(
      `SELECT count(*) AS above FROM moments AS m WHERE ${where} AND localYear = ?
       AND (occurredAt, createdAt, id) ${sortDirection === 'asc' ? '<' : '>'} (?, ?, ?)`,
      [...params, moment.localYear, moment.occurredAt, moment.createdAt, id],
    );
    return headers.find((header) => header.year === moment.localYear).row + 1 + above;
  }

  return {
    /** Every year's header, and the rows from `start` up to `end`. */
    read: (filter, stretch) => db.read((sql) => readStretch(sql, filter, stretch)),

    setCollapsed: (year, collapsed) => db.write((sql) => writeCollapsed(sql, year, collapsed)),

    /** Opens a moment's year and gives its row number, or null if the filter leaves it out. */
    uncover: (filter, id) => db.write((sql) => uncover(sql, filter, id)),
  };
}
