ALTER TABLE care_events
  ADD subtype text,
  ADD title text,
  ADD all_day boolean NOT NULL DEFAULT false,
  ADD eggs_per_gram integer,
  ADD covering_id uuid;

ALTER TABLE routines
  ADD title text,
  ADD former_titles text[] NOT NULL DEFAULT '{}',
  ADD fixed_on date,
  ADD paused_until date;

ALTER TABLE horses ADD archived_on date;
