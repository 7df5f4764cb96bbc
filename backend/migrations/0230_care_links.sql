-- The token is kept as it is, so that its owner can send the link again.
CREATE TABLE care_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  name text NOT NULL,
  horse_ids uuid[] NOT NULL,
  first_day date NOT NULL,
  last_day date NOT NULL,
  zone text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON care_links (owner_id);
