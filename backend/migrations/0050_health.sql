CREATE TABLE competition_profiles (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  rule_set text,
  needs_ehv boolean NOT NULL,
  influenza_attested_on date,
  ehv_attested_on date
);
CREATE INDEX ON competition_profiles (owner_id, id);
CREATE INDEX ON competition_profiles (horse_id, id);

CREATE TABLE treatments (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  product text NOT NULL,
  dose text NOT NULL,
  route text NOT NULL,
  times text[] NOT NULL,
  tracked_from timestamptz,
  first_day date NOT NULL,
  last_day date,
  withdrawal_days integer,
  prescription text,
  given_by text,
  notes text,
  reminds boolean NOT NULL
);
CREATE INDEX ON treatments (owner_id, id);
CREATE INDEX ON treatments (horse_id, id);

CREATE TABLE doses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  treatment_id uuid NOT NULL REFERENCES treatments ON DELETE CASCADE,
  day date NOT NULL,
  time text NOT NULL,
  state text NOT NULL,
  marked_at timestamptz
);
CREATE INDEX ON doses (owner_id, id);
CREATE INDEX ON doses (treatment_id, id);
