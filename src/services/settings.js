const DEFAULTS = {
  sortDirection: 'desc',
  collapsedYears: [],
  lastBackupAt: null,
  backupFile: null,
  placeServer: null,
};

export async function readSettings(sql) {
  const rows = await sql.all('SELECT key, value FROM settings');
  const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULTS, ...stored };
}

export async function writeSettings(sql, values) {
  for (const [key, value] of Object.entries(values)) {
    await sql.run('REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]);
  }
}

export function createSettings({ db }) {
  return {
    read: () => db.read(readSettings),
    setSortDirection: (sortDirection) => db.change((sql) => writeSettings(sql, { sortDirection })),
  };
}
