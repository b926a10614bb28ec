import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';
import { openStore } from '../options';
import { loadSqlite, openConnection } from './sqlite';

const ADDRESS = '/heartwood.db';
// Saving copies the whole database, so a large one waits for a quiet second.
const SAVE_AT_ONCE_BYTES = 500_000;
const QUIET_MS = 1000;

/** The preview's database, kept in the Cache API. `fill` is run on a new one. */
export async function connectDatabase(fill) {
  const wasm = await fetch(Asset.fromModule(sqliteWasm).uri);
  const sqlite = await loadSqlite(await wasm.arrayBuffer());
  const store = await openStore('database');
  const saved = await (await store.match(ADDRESS))?.bytes();
  const connection = openConnection(sqlite, saved);
  let size = saved?.length;
  let timer;

  async function save() {
    const bytes = await connection.serializeAsync();
    size = bytes.length;
    await store.put(ADDRESS, new Response(bytes));
  }

  if (!saved) await fill(connection).then(save);
  performance.mark('database open');

  return {
    ...connection,
    async execAsync(sql) {
      await connection.execAsync(sql);
      if (sql !== 'COMMIT') return;
      clearTimeout(timer);
      if (size < SAVE_AT_ONCE_BYTES) await save();
      else timer = setTimeout(save, QUIET_MS);
    },
  };
}
