/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. Released entries never
 * change. Each string is one statement that SQLite 3.9 (Android 7) accepts.
 */
export const MIGRATIONS = [
  [
    `CREATE TABLE readings (
      id TEXT NOT NULL PRIMARY KEY,
      label TEXT NOT NULL,
      note TEXT,
      bpm REAL NOT NULL CHECK (bpm > 0),
      confidence REAL NOT NULL CHECK (confidence BETWEEN 0 AND 1),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      searchLabel TEXT
    )`,
    // searchLabel is in both indexes so that a search reads only matching rows.
    `CREATE INDEX readingsByDate
      ON readings (createdAt DESC, id DESC, searchLabel)`,
    `CREATE INDEX readingsByBpm
      ON readings (bpm, createdAt DESC, id DESC, searchLabel)`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      defaultVisualizer TEXT NOT NULL,
      keepAwake INTEGER NOT NULL,
      bpmRange TEXT NOT NULL,
      hapticBeat INTEGER NOT NULL,
      permissionPrimerSeen INTEGER NOT NULL
    )`,
    "INSERT INTO settings VALUES (1, 'normal', 1, 'r70_180', 0, 0)",
  ],
];
