CREATE TABLE avoided_paths (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  way_ids jsonb NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX ON avoided_paths (owner_id, id);

CREATE TABLE path_notes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  kind text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  text text,
  seen_on date NOT NULL,
  blocks boolean,
  shared boolean NOT NULL DEFAULT false,
  weekdays jsonb NOT NULL DEFAULT '[]',
  first_day date,
  last_day date,
  -- What other riders know it by. It is the same after a restore, and does not give away the record's id.
  public_id uuid GENERATED ALWAYS AS (md5(id::text)::uuid) STORED,
  -- By the operator. Its author keeps it.
  taken_down boolean NOT NULL DEFAULT false
);
CREATE INDEX ON path_notes (owner_id, id);
CREATE INDEX ON path_notes (public_id);
CREATE INDEX ON path_notes USING gist (point(lng, lat)) WHERE shared AND NOT taken_down;

CREATE TABLE note_votes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- A public_id. No foreign key: the note is another account's, and after a restore may come back later.
  note_id uuid NOT NULL,
  verdict text NOT NULL,
  day date NOT NULL,
  -- A report that the operator has dismissed.
  dismissed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON note_votes (owner_id, id);
CREATE INDEX ON note_votes (note_id);
