CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_verified boolean NOT NULL DEFAULT false,
  password_hash text,
  display_name text NOT NULL,
  photo_url text,
  home_lat double precision,
  home_lng double precision,
  language text NOT NULL,
  currency text NOT NULL DEFAULT 'EUR',
  sync_version bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE identities (
  issuer text NOT NULL,
  auth_subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (issuer, auth_subject)
);
CREATE INDEX ON identities (user_id);

-- Short-lived secrets that travel in a link: password resets, exports and the steps of a social sign-in.
CREATE TABLE tickets (
  token_hash text PRIMARY KEY,
  purpose text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  details jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tickets (user_id);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
