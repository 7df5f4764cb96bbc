ALTER TABLE treatments
  ALTER dose DROP NOT NULL,
  ADD schedule jsonb NOT NULL DEFAULT '{"kind": "days", "every": 1}',
  ADD stock_per_dose double precision,
  ADD stopped_at text,
  ADD stock jsonb;

CREATE TABLE treatment_steps (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  treatment_id uuid NOT NULL REFERENCES treatments ON DELETE CASCADE,
  horse_id uuid,
  starts_at text NOT NULL,
  dose text,
  times text[] NOT NULL,
  schedule jsonb NOT NULL,
  stock_per_dose double precision,
  tracked_from timestamptz
);
CREATE INDEX ON treatment_steps (owner_id, id);
CREATE INDEX ON treatment_steps (treatment_id, id);

ALTER TABLE doses ADD horse_id uuid, ADD step_id uuid, ADD step_as_shown jsonb;
UPDATE doses SET horse_id = treatments.horse_id FROM treatments WHERE treatments.id = doses.treatment_id;
