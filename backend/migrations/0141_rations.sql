CREATE TABLE rations (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  first_day date NOT NULL,
  morning text,
  midday text,
  evening text,
  forage text,
  notes text
);
CREATE INDEX ON rations (owner_id, id);
CREATE INDEX ON rations (horse_id, id);
