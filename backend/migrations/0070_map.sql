CREATE EXTENSION IF NOT EXISTS cube;

CREATE SEQUENCE dataset_revisions AS integer;

-- An imported file. Importing it again keeps its id and gives it a new revision.
CREATE TABLE datasets (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL UNIQUE,
  revision integer NOT NULL UNIQUE DEFAULT nextval('dataset_revisions'),
  fingerprint text NOT NULL,
  credit text NOT NULL,
  licence text,
  sample boolean NOT NULL,
  data_date date,
  -- Around an extract's ways, and null for other files. Every box here is on the Web Mercator unit square.
  bounds box,
  imported_at timestamptz NOT NULL DEFAULT now()
);

-- The two large tables have a partition for each extract. An import fills and indexes a new one on the side,
-- then swaps it for the old, so it leaves no dead rows.

-- What the base map draws. A row holds neighbouring shapes of one kind and name, simplified for one level of detail.
CREATE TABLE map_features (
  revision integer NOT NULL,
  level smallint NOT NULL,
  min_zoom smallint NOT NULL,
  kind text NOT NULL,
  name text,
  bounds box NOT NULL,
  geometry bytea NOT NULL
) PARTITION BY LIST (revision);
ALTER TABLE map_features ALTER geometry SET STORAGE EXTERNAL;
CREATE INDEX ON map_features USING gist (bounds) WHERE level = 0;
CREATE INDEX ON map_features USING gist (bounds) WHERE level = 1;
CREATE INDEX ON map_features USING gist (bounds) WHERE level = 2;

-- Paths and roads, whole. Ways meet where they share a vertex, also from one extract to another.
CREATE TABLE ways (
  revision integer NOT NULL,
  data_date date,
  way_id bigint NOT NULL,
  -- False for roads, pavements and crossings.
  is_path boolean NOT NULL,
  bounds box NOT NULL,
  facts text NOT NULL,
  obstacles json,
  geometry bytea NOT NULL
) PARTITION BY LIST (revision);
ALTER TABLE ways ALTER geometry SET STORAGE EXTERNAL;
CREATE INDEX ON ways USING gist (bounds);
