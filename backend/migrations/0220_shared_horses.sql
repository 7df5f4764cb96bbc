CREATE TABLE horse_members (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  owner_name text NOT NULL,
  role text NOT NULL,
  last_day date,
  zone text NOT NULL,
  consent text,
  UNIQUE (horse_id, user_id)
);
CREATE INDEX ON horse_members (owner_id, id);
CREATE INDEX ON horse_members (user_id);

-- Until `has_shared` is set, an account's writes skip the members' feeds.
ALTER TABLE users
  ADD consent_secret uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD has_shared boolean NOT NULL DEFAULT false;

-- With the role `owner` it is a hand-over, and `choices` says what goes with the horse.
CREATE TABLE horse_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  horse_ids uuid[] NOT NULL,
  role text NOT NULL,
  last_day date,
  zone text NOT NULL,
  choices jsonb,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON horse_invitations (owner_id);

-- The horse through which a record is shared, and the right that reading it needs. A deleted record keeps both.
ALTER TABLE record_changes ADD horse_id uuid, ADD needs text, ADD typed_version bigint;

UPDATE record_changes SET horse_id = record_id, needs = 'read' WHERE collection = 'horses';
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['careEvents', 'doses', 'episodes', 'journalEntries', 'measurements', 'papers', 'treatments',
    'treatmentSteps', 'rations', 'routines', 'competitionProfiles', 'usualPractitioners', 'stableSheets', 'expenses']
  LOOP
    EXECUTE format(
      'UPDATE record_changes SET horse_id = record.horse_id, needs = ''read'' FROM %I AS record
       WHERE collection = %L AND record_id = record.id',
      lower(regexp_replace(name, '[A-Z]', '_\&', 'g')), name);
  END LOOP;
END $$;
UPDATE record_changes SET needs = 'costs'
WHERE collection = 'expenses' OR (collection = 'papers' AND record_id IN (SELECT id FROM papers WHERE kind = 'invoice'));

CREATE INDEX ON record_changes (horse_id) WHERE horse_id IS NOT NULL;

-- Counts apart from users.sync_version, so that a write to a horse never waits for its members' own locks.
CREATE TABLE member_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL
);

-- The records of other people's horses that an account must read again, or drop once `is_held` is false.
CREATE TABLE member_changes (
  record_id uuid NOT NULL,
  collection text NOT NULL,
  user_id uuid NOT NULL REFERENCES member_feeds ON DELETE CASCADE,
  is_held boolean NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (record_id, collection, user_id)
);
CREATE INDEX ON member_changes (user_id, version);

-- A member's loss has a version of their feed.
ALTER TABLE lost_entries ADD is_shared boolean NOT NULL DEFAULT false, ALTER version DROP NOT NULL;

-- What a member's phone sent again after a restore, until their membership and the record `awaited_id` are back.
CREATE TABLE waiting_copies (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  horse_id uuid NOT NULL,
  awaited_id uuid NOT NULL,
  awaited_role text,
  edit json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, position)
);

CREATE TABLE deletions (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid NOT NULL REFERENCES horses ON DELETE CASCADE,
  collection text NOT NULL,
  fields jsonb NOT NULL,
  attached integer NOT NULL
);
CREATE INDEX ON deletions (owner_id, id);
CREATE INDEX ON deletions (horse_id);

-- What a deletion took: a whole record, or with `cleared_field` only its link to one.
CREATE TABLE deleted_copies (
  deletion_id uuid NOT NULL REFERENCES deletions ON DELETE CASCADE,
  collection text NOT NULL,
  record jsonb NOT NULL,
  cleared_field text,
  media_id uuid
);
CREATE INDEX ON deleted_copies (deletion_id);

-- Who did it: an account or a link, so there is no foreign key.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['care_events', 'doses', 'episodes', 'journal_entries', 'measurements', 'papers',
    'treatments', 'treatment_steps', 'rations', 'deletions']
  LOOP
    EXECUTE format(
      'ALTER TABLE %1$I ADD added_by uuid, ADD done_by uuid, ADD done_by_name text, ADD done_at timestamptz;
       CREATE INDEX ON %1$I (added_by) WHERE added_by <> owner_id;
       CREATE INDEX ON %1$I (done_by) WHERE done_by <> owner_id', name);
  END LOOP;
END $$;

ALTER TABLE usual_practitioners ADD name text, ADD phone text;
UPDATE usual_practitioners SET name = practitioners.name, phone = practitioners.phone
FROM practitioners WHERE practitioners.id = practitioner_id;

CREATE INDEX ON doses (horse_id);
CREATE INDEX ON treatment_steps (horse_id);
CREATE INDEX ON horses (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX ON journal_entries (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX ON papers (media_id);
