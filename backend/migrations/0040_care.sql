CREATE TABLE horses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  sex text NOT NULL,
  birth_date date,
  birth_year integer,
  breed text,
  colour text,
  microchip_number text,
  registry_id text,
  photo_url text,
  ueln text,
  height_cm integer,
  allergies text,
  notes text,
  archive_reason text
);
CREATE INDEX ON horses (owner_id, id);

CREATE TABLE practitioners (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  trade text NOT NULL,
  phone text,
  email text,
  notes text,
  place_id text
);
CREATE INDEX ON practitioners (owner_id, id);

CREATE TABLE care_events (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  type text NOT NULL,
  scheduled_at timestamptz NOT NULL,
  status text NOT NULL,
  practitioner_name text,
  practitioner_id uuid REFERENCES practitioners ON DELETE SET NULL,
  place_id text,
  notes text,
  cost numeric(9, 2),
  reminder_minutes integer,
  extra_reminder_minutes integer[] NOT NULL,
  visit_id uuid,
  diseases text[] NOT NULL,
  product text,
  batch text
);
CREATE INDEX ON care_events (owner_id, id);
CREATE INDEX ON care_events (horse_id, id);
CREATE INDEX ON care_events (practitioner_id);

CREATE TABLE routines (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  kind text NOT NULL,
  every integer NOT NULL,
  unit text NOT NULL,
  started_on date NOT NULL,
  active boolean NOT NULL
);
CREATE INDEX ON routines (owner_id, id);
CREATE INDEX ON routines (horse_id, id);

CREATE TABLE usual_practitioners (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  trade text NOT NULL,
  practitioner_id uuid REFERENCES practitioners ON DELETE SET NULL
);
CREATE INDEX ON usual_practitioners (owner_id, id);
CREATE INDEX ON usual_practitioners (horse_id, id);
CREATE INDEX ON usual_practitioners (practitioner_id);
