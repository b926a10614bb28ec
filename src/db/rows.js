import { chunk } from '../utils/lists';

// Well under SQLite's 32,766 parameters a statement.
const ROWS_PER_INSERT = 500;

/** `IN ${JSON_LIST}` takes a list of any length as one JSON parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

async function insert(sql, table, rows, onConflict) {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const columns = Object.keys(batch[0]);
    const slots = `(${columns.map(() => '?')})`;
    await sql.run(
      `INSERT INTO ${table} (${columns}) VALUES ${batch.map(() => slots)} ${onConflict(columns)}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}

/** Inserts the rows that the table does not have yet. */
export const insertMissing = (sql, table, rows) =>
  insert(sql, table, rows, () => 'ON CONFLICT DO NOTHING');

/** Inserts or updates by id. INSERT OR REPLACE would fire ON DELETE on rows that point here. */
export const upsert = (sql, table, rows) =>
  insert(sql, table, rows, (columns) => {
    const changeable = columns.filter((column) => column !== 'id');
    return `ON CONFLICT (id) DO UPDATE SET ${changeable.map((name) => `${name} = excluded.${name}`)}`;
  });
