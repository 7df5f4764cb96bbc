ALTER TABLE expenses ADD deleted_bearers jsonb NOT NULL DEFAULT '[]';
