ALTER TABLE place_records DROP search_key, ADD town_only boolean NOT NULL DEFAULT false;

-- Squares of 5 km or more in Europe. Two entries of one place lie in the same square or in neighbours.
CREATE FUNCTION place_cell(lat float8, lng float8) RETURNS integer LANGUAGE sql IMMUTABLE
AS $$ SELECT (floor(lat * 20) * 10000 + floor(lng * 10))::integer $$;
CREATE INDEX ON place_records (place_cell(lat, lng));

-- The entries that are listed under another's source id.
CREATE TABLE place_aliases (
  source_id text COLLATE "C" PRIMARY KEY,
  place_id text COLLATE "C" NOT NULL
);
CREATE INDEX ON place_aliases (place_id);

ALTER TABLE places ADD range_m integer;
CREATE INDEX ON places (category) WHERE range_m IS NOT NULL;

CREATE TABLE place_suggestions (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  kind text NOT NULL,
  place_id text,
  category text NOT NULL,
  name text,
  phone text,
  address text,
  town text,
  travels boolean NOT NULL DEFAULT false,
  range_km integer,
  lat float8,
  lng float8,
  removes jsonb NOT NULL DEFAULT '[]',
  note text,
  outcome text,
  -- The operator's id for it. An edit gives it a new one, so that nothing is approved unread.
  review_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid()
);
CREATE INDEX ON place_suggestions (owner_id, id);

CREATE FUNCTION review_again() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  new.outcome = NULL;
  new.review_id = gen_random_uuid();
  RETURN new;
END $$;
CREATE TRIGGER review_again BEFORE UPDATE ON place_suggestions FOR EACH ROW
WHEN (to_jsonb(old) - '{outcome,created_at}'::text[] <> to_jsonb(new) - '{outcome,created_at}'::text[])
EXECUTE FUNCTION review_again();

-- What the operator has approved. It belongs to no file and to no account, so it outlives both.
CREATE TABLE place_decisions (
  id uuid PRIMARY KEY,
  decided_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  kind text NOT NULL,
  source_id text COLLATE "C" NOT NULL,
  cell integer NOT NULL,
  -- The place as it was, by which it is known again if a file gives it another id.
  entry jsonb NOT NULL,
  changes jsonb NOT NULL
);

-- A name from each of its words on, without spaces: "l isle adam" gives lisleadam, isleadam and adam.
DROP FUNCTION search_words CASCADE;
CREATE FUNCTION search_words(search_key text) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT
AS $$
  SELECT array_to_tsvector(array_agg(left(array_to_string(words[first:first + 15], ''), 16)))
  FROM string_to_array(search_key, ' ') words, generate_series(1, cardinality(words)) first
$$;
CREATE INDEX ON localities USING gin (search_words(search_key));
CREATE INDEX ON places USING gin (search_words(search_key));

-- This has the lists in DATA_DIR read once more, which merges their doubles.
UPDATE datasets SET fingerprint = '' WHERE id IN (SELECT dataset_id FROM place_records);
