export const safetyTables = [
  `CREATE TABLE unsent_positions (account_id TEXT NOT NULL, session_id TEXT NOT NULL, at TEXT NOT NULL,
     lat REAL NOT NULL, lng REAL NOT NULL, PRIMARY KEY (session_id, at)) WITHOUT ROWID`,
];
