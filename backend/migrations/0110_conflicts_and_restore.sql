-- When and on which phone each field was entered (domain/records/merge.ts), and the record's size as JSON.
ALTER TABLE record_changes
  ADD stamps jsonb,
  ADD typists jsonb,
  ADD bytes integer;

DO $$
DECLARE
  name text;
BEGIN
  FOR name IN SELECT DISTINCT collection FROM record_changes WHERE collection <> 'profile' LOOP
    EXECUTE format(
      'UPDATE record_changes SET bytes = octet_length(to_json(record)::text) FROM %I AS record
       WHERE collection = %L AND record_id = record.id',
      lower(regexp_replace(name, '[A-Z]', '_\&', 'g')), name);
  END LOOP;
END $$;

-- Counts each phone's syncs. A phone that has counted further has seen a database that a restore took away.
CREATE TABLE sync_phones (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  phone_id uuid NOT NULL,
  turn bigint NOT NULL DEFAULT 1,
  seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, phone_id)
);

-- Typed values that lost a conflict, until the phone that typed them has fetched them.
CREATE TABLE lost_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  phone_id uuid NOT NULL,
  version bigint NOT NULL,
  collection text NOT NULL,
  record_id uuid NOT NULL,
  fields jsonb NOT NULL,
  FOREIGN KEY (owner_id, phone_id) REFERENCES sync_phones ON DELETE CASCADE
);
CREATE INDEX ON lost_entries (owner_id, phone_id);
