export const rideTables = [
  `CREATE TABLE ride_points (position INTEGER PRIMARY KEY, account_id TEXT NOT NULL, segment INTEGER NOT NULL,
     lat REAL NOT NULL, lng REAL NOT NULL, at REAL NOT NULL, ele REAL)`,
];
