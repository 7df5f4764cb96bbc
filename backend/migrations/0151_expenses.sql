CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  horse_id uuid REFERENCES horses ON DELETE CASCADE,
  shared_by uuid[] NOT NULL,
  category text NOT NULL,
  title text,
  amount numeric(9, 2) NOT NULL,
  day date NOT NULL,
  repeat text,
  last_day date,
  day_of_month integer,
  price_changes jsonb NOT NULL,
  notes text
);
CREATE INDEX ON expenses (owner_id, id);
CREATE INDEX ON expenses (horse_id);
