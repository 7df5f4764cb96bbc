-- An event's visit_id has no foreign key: events may share one that has no row here.
CREATE TABLE visits (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  day date NOT NULL,
  time text,
  zone text NOT NULL,
  shared_cost numeric(9, 2),
  is_done boolean NOT NULL
);
CREATE INDEX ON visits (owner_id, id);
CREATE INDEX ON care_events (visit_id) WHERE visit_id IS NOT NULL;
