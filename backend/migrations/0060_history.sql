CREATE TABLE measurements (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  kind text NOT NULL,
  taken_at timestamptz NOT NULL,
  value double precision NOT NULL,
  notes text
);
CREATE INDEX ON measurements (owner_id, id);
CREATE INDEX ON measurements (horse_id);

CREATE TABLE papers (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  care_event_id uuid REFERENCES care_events ON DELETE SET NULL,
  -- No foreign key: the record may arrive before its file.
  media_id uuid NOT NULL,
  format text NOT NULL,
  kind text NOT NULL,
  title text
);
CREATE INDEX ON papers (owner_id, id);
CREATE INDEX ON papers (horse_id);
CREATE INDEX ON papers (care_event_id);

CREATE TABLE stable_sheets (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  phone text,
  instructions text
);
CREATE INDEX ON stable_sheets (owner_id, id);
CREATE INDEX ON stable_sheets (horse_id);
