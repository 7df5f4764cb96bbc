/** `area_id` is a saved place's id, or empty for what was only browsed. `stamp` is when its download began. */
export const mapTables = [
  `CREATE TABLE map_features (account_id TEXT NOT NULL, area_id TEXT NOT NULL, stamp INTEGER NOT NULL,
     category TEXT NOT NULL, id TEXT NOT NULL, min_x REAL NOT NULL, min_y REAL NOT NULL, max_x REAL NOT NULL,
     max_y REAL NOT NULL, search_key TEXT, feature TEXT NOT NULL, PRIMARY KEY (account_id, category, id, area_id))`,
  'CREATE INDEX map_features_by_age ON map_features (account_id, area_id, stamp)',
  'CREATE INDEX map_features_by_name ON map_features (account_id, search_key) WHERE search_key IS NOT NULL',
  `CREATE TABLE map_tiles (account_id TEXT NOT NULL, area_id TEXT NOT NULL, stamp INTEGER NOT NULL,
     tile TEXT NOT NULL, bytes INTEGER NOT NULL, PRIMARY KEY (account_id, tile, area_id))`,
  'CREATE INDEX map_tiles_by_age ON map_tiles (account_id, area_id, stamp)',
];
