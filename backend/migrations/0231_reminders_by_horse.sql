ALTER TABLE reminder_settings ADD by_horse jsonb NOT NULL DEFAULT '[]';
