ALTER TABLE competition_profiles
  ADD influenza_log_complete boolean NOT NULL DEFAULT false,
  ADD ehv_log_complete boolean NOT NULL DEFAULT false;
