CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  phone_e_164 text NOT NULL
);
CREATE INDEX ON emergency_contacts (owner_id, id);

CREATE TABLE contact_invitations (
  token_hash text PRIMARY KEY,
  contact_id uuid NOT NULL REFERENCES emergency_contacts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON contact_invitations (contact_id);

-- Apart from the synced record, so that only accepting an invitation can write it.
CREATE TABLE contact_links (
  contact_id uuid PRIMARY KEY REFERENCES emergency_contacts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON contact_links (user_id);

CREATE TABLE live_sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  ride_id uuid,
  token text NOT NULL UNIQUE,
  state text NOT NULL DEFAULT 'active',
  started_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  last_lat double precision,
  last_lng double precision,
  last_at timestamptz,
  position_count bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);
CREATE INDEX ON live_sessions (user_id);
CREATE INDEX ON live_sessions (ends_at) WHERE state = 'active';

CREATE TABLE live_positions (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (session_id, at)
);

CREATE TABLE fall_alerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid REFERENCES live_sessions ON DELETE SET NULL,
  state text NOT NULL,
  lat double precision,
  lng double precision,
  detected_at timestamptz NOT NULL,
  zone text NOT NULL,
  reported_at timestamptz NOT NULL,
  raised_at timestamptz,
  -- When the alert, or its all-clear, must go out. Null once there is nothing left to send.
  due_at timestamptz,
  -- One process is sending it. If that process dies, another takes over after this.
  claimed_until timestamptz
);
CREATE INDEX ON fall_alerts (user_id);
CREATE INDEX ON fall_alerts (session_id);
CREATE INDEX ON fall_alerts (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE safety_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The fall alert or the live session that it is about.
  subject_id uuid NOT NULL,
  kind text NOT NULL,
  contact_id uuid NOT NULL REFERENCES contact_links ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL,
  status text NOT NULL DEFAULT 'failed',
  dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (subject_id, kind, contact_id)
);
CREATE INDEX ON safety_notices (contact_id);

-- Socket.IO's adapter passes messages that are too large for NOTIFY through here.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
