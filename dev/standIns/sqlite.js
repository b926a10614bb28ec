// SQLite in WebAssembly, at the phone's version. The preview, the tests and the benchmark share it.
// The package's own entry needs a Web Worker, so this loads its plain script.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';

export function loadSqlite(wasmBinary) {
  // Its one warning is that OPFS, which nothing here uses, is unavailable.
  globalThis.sqlite3ApiConfig = { warn() {} };
  return globalThis.sqlite3InitModule({ wasmBinary });
}

/** Opens a database in memory, from `bytes` if given, with the expo-sqlite methods the app uses. */
export function openConnection(sqlite, bytes) {
  const { capi, oo1, wasm } = sqlite;
  const db = new oo1.DB();
  if (bytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    db.checkRc(capi.sqlite3_deserialize(db, 'main', pointer, bytes.length, bytes.length, flags));
  }

  function rowsOf(sql, params) {
    const statement = db.prepare(sql);
    try {
      if (params.length > 0) statement.bind(params);
      const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
      const rows = [];
      while (statement.step()) {
        const row = {};
        names.forEach((name, index) => (row[name] = statement.get(index)));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.finalize();
    }
  }

  return {
    execAsync: async (sql) => db.exec(sql),
    getAllAsync: async (sql, params) => rowsOf(sql, params),
    async runAsync(sql, params) {
      rowsOf(sql, params);
      return { changes: db.changes() };
    },
    isInTransactionAsync: async () => !capi.sqlite3_get_autocommit(db),
    serializeAsync: async () => capi.sqlite3_js_db_export(db),
    closeAsync: async () => db.close(),
  };
}
