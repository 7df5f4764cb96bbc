-- The latest change to each record. A deleted record's row stays, so that it never comes back.
CREATE TABLE record_changes (
  collection text NOT NULL,
  record_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  PRIMARY KEY (record_id, collection)
);
CREATE INDEX ON record_changes (owner_id, version);

-- Edits already applied, so that a retry cannot undo what another phone did in between.
CREATE TABLE applied_edits (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  applied_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, edit_id)
);

-- Kept beside the records so that checking a limit costs the same in a large account.
CREATE TABLE record_counts (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  collection text NOT NULL,
  total integer NOT NULL,
  PRIMARY KEY (owner_id, collection)
);
