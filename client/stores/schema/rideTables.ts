export const rideTables = [
  `CREATE TABLE ride_points (position INTEGER PRIMARY KEY, account_id TEXT NOT NULL, segment INTEGER NOT NULL,
     lat REAL NOT NULL, lng REAL NOT NULL, at REAL NOT NULL, ele REAL)`,
];

export const rideChanges = [
  'ALTER TABLE ride_points ADD speed REAL',
  `CREATE TABLE ride_sources (account_id TEXT NOT NULL, ride_id TEXT NOT NULL, source TEXT NOT NULL,
     PRIMARY KEY (account_id, ride_id))`,
];
