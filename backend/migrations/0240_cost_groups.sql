ALTER TABLE care_events ADD cost_group_id uuid;
CREATE INDEX ON care_events (cost_group_id) WHERE cost_group_id IS NOT NULL;
