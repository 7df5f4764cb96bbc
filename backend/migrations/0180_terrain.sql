-- An imported file of heights. Where several cover a spot, the one with the smallest cells counts.
CREATE TABLE terrain_sources (
  dataset_id integer PRIMARY KEY REFERENCES datasets ON DELETE CASCADE,
  cell_m real NOT NULL,
  bounds box NOT NULL
);

-- Its heights on the Web Mercator squares of zoom 12: 129 rows of 129, as domain/terrain/heights.ts packs them.
CREATE TABLE terrain_patches (
  dataset_id integer NOT NULL REFERENCES terrain_sources ON DELETE CASCADE,
  x smallint NOT NULL,
  y smallint NOT NULL,
  heights bytea NOT NULL,
  PRIMARY KEY (x, y, dataset_id)
);
ALTER TABLE terrain_patches ALTER heights SET STORAGE EXTERNAL;
CREATE INDEX ON terrain_patches (dataset_id);
