-- What the last import of a file found, to which the next one is compared.
ALTER TABLE datasets ADD COLUMN counts jsonb NOT NULL DEFAULT '{}';
UPDATE datasets SET counts = jsonb_build_object(
  'pieces of path', (SELECT count(*) FROM ways WHERE ways.revision = datasets.revision AND is_path),
  'pieces of road', (SELECT count(*) FROM ways WHERE ways.revision = datasets.revision AND NOT is_path),
  'places', (SELECT count(DISTINCT source_id) FROM place_records WHERE dataset_id = datasets.id AND NOT absorbed),
  'rides', (SELECT count(*) FROM rides WHERE dataset_id = datasets.id)
);

-- A route that has left the catalogue has neither owner nor dataset. It keeps its likes and comments until it returns.
ALTER TABLE rides DROP CONSTRAINT rides_check1,
  ADD CONSTRAINT rides_origin CHECK (
    num_nonnulls(owner_id, dataset_id) = 1 OR owner_id IS NULL AND visibility = 'private'
  );
