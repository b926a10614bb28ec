import fs from 'node:fs';
import { loadSqlite, openConnection } from '../../dev/standIns/sqlite';
import { phone, step } from '.';

let sqlite;

export async function loadEngine() {
  sqlite = await loadSqlite(
    fs.readFileSync(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
  );
}

export async function openDatabaseAsync() {
  phone.database ??= openConnection(sqlite);
  const { database } = phone;
  // What a killed app left uncommitted is gone.
  if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');

  const stepped = (method) => async (sql, params) => {
    await phone.slowDatabase;
    step({ needsSpace: !/^\s*(SELECT|ROLLBACK|PRAGMA)/.test(sql) });
    return database[method](sql, params);
  };
  return {
    ...database,
    execAsync: stepped('execAsync'),
    getAllAsync: stepped('getAllAsync'),
    runAsync: stepped('runAsync'),
  };
}
