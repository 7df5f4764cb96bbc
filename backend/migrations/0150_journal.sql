CREATE TABLE episodes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  title text NOT NULL,
  started_on date NOT NULL,
  ended_on date,
  notes text
);
CREATE INDEX ON episodes (owner_id, id);
CREATE INDEX ON episodes (horse_id);

CREATE TABLE journal_entries (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  episode_id uuid REFERENCES episodes ON DELETE SET NULL,
  noted_at timestamptz NOT NULL,
  notes text,
  -- No foreign key: the record may arrive before its file.
  media_id uuid
);
CREATE INDEX ON journal_entries (owner_id, id);
CREATE INDEX ON journal_entries (horse_id);
CREATE INDEX ON journal_entries (episode_id) WHERE episode_id IS NOT NULL;

ALTER TABLE care_events ADD episode_id uuid REFERENCES episodes ON DELETE SET NULL;
CREATE INDEX ON care_events (episode_id) WHERE episode_id IS NOT NULL;

ALTER TABLE treatments ADD episode_id uuid REFERENCES episodes ON DELETE SET NULL;
CREATE INDEX ON treatments (episode_id) WHERE episode_id IS NOT NULL;

ALTER TABLE papers ADD episode_id uuid REFERENCES episodes ON DELETE SET NULL;
CREATE INDEX ON papers (episode_id) WHERE episode_id IS NOT NULL;

ALTER TABLE measurements ADD episode_id uuid REFERENCES episodes ON DELETE SET NULL, ADD name text, ADD unit text;
CREATE INDEX ON measurements (episode_id) WHERE episode_id IS NOT NULL;
