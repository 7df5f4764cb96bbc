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

-- The large tables have a partition for each extract. An import fills and indexes a new one on the side,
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

CREATE FUNCTION search_words(search_key text) RETURNS tsvector LANGUAGE sql IMMUTABLE
AS $$ SELECT array_to_tsvector(string_to_array(search_key, ' ')) $$;

-- Straight lines between such points sort like distances over the globe, at any latitude and across the date line.
CREATE FUNCTION unit_vector(lat float8, lng float8) RETURNS cube LANGUAGE sql IMMUTABLE
AS $$ SELECT cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]) $$;

-- The towns, villages and hamlets of the extracts.
CREATE TABLE localities (
  revision integer NOT NULL,
  node_id bigint NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  search_key text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
) PARTITION BY LIST (revision);
CREATE INDEX ON localities USING gin (search_words(search_key));

-- What each file says of a place, a row for each category.
CREATE TABLE place_records (
  dataset_id integer NOT NULL REFERENCES datasets,
  source_id text COLLATE "C" NOT NULL,
  category text NOT NULL,
  name text,
  search_key text,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  address text,
  town text,
  phone text,
  equine boolean NOT NULL,
  -- An area that was merged into the node inside it. No file lists it again.
  absorbed boolean NOT NULL
);
CREATE INDEX ON place_records (dataset_id);
CREATE INDEX ON place_records (source_id);

-- Those records merged by source id. `listing` is the place's JSON, ready to send.
CREATE TABLE places (
  source_id text COLLATE "C" NOT NULL,
  category text NOT NULL,
  equine boolean NOT NULL,
  position cube NOT NULL,
  -- Set on one of a place's rows, so that a search finds it once.
  search_key text,
  listing text NOT NULL,
  PRIMARY KEY (source_id, category)
);
CREATE INDEX ON places USING gin (search_words(search_key));
CREATE INDEX ON places USING gist (position) WHERE category = 'vet' AND equine;
CREATE INDEX ON places USING gist (position) WHERE category = 'vet';
CREATE INDEX ON places USING gist (position) WHERE category = 'osteopath';
CREATE INDEX ON places USING gist (position) WHERE category = 'farrier';
CREATE INDEX ON places USING gist (position) WHERE category = 'dentist';
CREATE INDEX ON places USING gist (position) WHERE category = 'boarding';
CREATE INDEX ON places USING gist (position) WHERE category = 'stable';
CREATE INDEX ON places USING gist (position) WHERE category = 'instructor';
CREATE INDEX ON places USING gist (position) WHERE category = 'store';
