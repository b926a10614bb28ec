export default `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  nameKey TEXT NOT NULL UNIQUE,
  searchText TEXT NOT NULL,
  color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*'),
  icon TEXT NOT NULL,
  sortIndex INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  searchText TEXT NOT NULL,
  name TEXT NOT NULL CHECK (name <> ''),
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
  formattedAddress TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('gps', 'search')),
  country TEXT
) STRICT;

-- The long columns come last, so that SQLite reaches the others without reading past them.
CREATE TABLE moments (
  id TEXT PRIMARY KEY,
  categoryId TEXT REFERENCES categories ON DELETE SET NULL,
  placeId TEXT REFERENCES places,
  occurredAt TEXT NOT NULL CHECK (occurredAt GLOB '????-??-??T??:??:??.???Z'),
  tzOffsetMin INTEGER NOT NULL CHECK (abs(tzOffsetMin) <= 1080),
  localDay TEXT NOT NULL AS (date(occurredAt, tzOffsetMin || ' minutes')) STORED,
  localYear INTEGER NOT NULL AS (CAST(localDay AS INTEGER)) STORED,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  searchText TEXT NOT NULL,
  note TEXT NOT NULL CHECK (length(note) <= 5000)
) STRICT;
CREATE INDEX momentsInOrder ON moments (localYear, occurredAt, createdAt, id);
-- A tenth of the size of the one above, for counting each year at start-up.
CREATE INDEX momentsByYear ON moments (localYear);
CREATE INDEX momentsByCategory ON moments (categoryId, localYear, occurredAt, createdAt, id);
CREATE INDEX momentsByPlace ON moments (placeId, id) WHERE placeId IS NOT NULL;

-- No cascade from moments: whoever drops a row must first list its files as loose.
CREATE TABLE media (
  id TEXT PRIMARY KEY,
  momentId TEXT NOT NULL REFERENCES moments,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video', 'audio')),
  fileUri TEXT NOT NULL,
  thumbUri TEXT,
  thumbBytes INTEGER NOT NULL DEFAULT 0,
  mimeType TEXT NOT NULL,
  width INTEGER,
  height INTEGER,
  durationMs INTEGER,
  bytes INTEGER NOT NULL CHECK (bytes >= 0),
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 29),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX mediaByMoment ON media (momentId, position, kind);
CREATE INDEX mediaByKind ON media (kind, bytes, thumbBytes);

CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE draft (id INTEGER PRIMARY KEY CHECK (id = 1), content TEXT NOT NULL) STRICT;

CREATE TABLE looseFiles (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE changedSinceBackup (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;
`;
