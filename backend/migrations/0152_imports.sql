CREATE TABLE imports (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  file_name text NOT NULL,
  fingerprint uuid NOT NULL,
  added integer NOT NULL,
  completed integer NOT NULL,
  undone boolean NOT NULL
);
CREATE INDEX ON imports (owner_id, id);

CREATE TABLE import_changes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
  care_event_id uuid NOT NULL REFERENCES care_events ON DELETE CASCADE,
  before jsonb NOT NULL,
  filled jsonb NOT NULL
);
CREATE INDEX ON import_changes (owner_id, id);
CREATE INDEX ON import_changes (import_id);
CREATE INDEX ON import_changes (care_event_id);
