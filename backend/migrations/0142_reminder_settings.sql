CREATE TABLE reminder_settings (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  lead_minutes integer[] NOT NULL,
  due_time text NOT NULL
);
CREATE INDEX ON reminder_settings (owner_id, id);
