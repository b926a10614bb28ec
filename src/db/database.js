import { Mutex } from 'async-mutex';
import { Refusal } from '../utils/errors';
import { MIGRATIONS } from './migrations';

function statementsOn(connection) {
  const all = (text, params = []) => connection.getAllAsync(text, params);
  return {
    all,
    first: async (text, params) => (await all(text, params))[0] ?? null,
    run: (text, params = []) => connection.runAsync(text, params),
  };
}

async function inTransaction(connection, work) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and a failing ROLLBACK would hide the cause.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

async function migrate(connection) {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'Your moments were saved by a newer version of Heartwood. Update the app to open them.',
    );
  }
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  for (let done = version; done < MIGRATIONS.length; done += 1) {
    await inTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[done]}; PRAGMA user_version = ${done + 1}`),
    );
  }
}

/**
 * Migrates the connection and guards it. All work waits in one queue, because a query that arrives
 * during a transaction would otherwise join it. Work that is handed `sql` must use that alone.
 */
export async function openDatabase(connection) {
  await migrate(connection);

  const sql = statementsOn(connection);
  const queue = new Mutex();
  const listeners = new Set();
  const inTurn = (work) => queue.runExclusive(() => work(sql));

  return {
    all: (text, params) => inTurn(() => sql.all(text, params)),
    first: (text, params) => inTurn(() => sql.first(text, params)),

    /** Several reads with no write between them. */
    read: inTurn,

    /** A transaction for bookkeeping, which no screen needs to hear of. */
    write: (work) => inTurn(() => inTransaction(connection, () => work(sql))),

    /** A transaction that changes what screens show. */
    change: (work) =>
      inTurn(async () => {
        const result = await inTransaction(connection, () => work(sql));
        listeners.forEach((listener) => listener());
        return result;
      }),

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
