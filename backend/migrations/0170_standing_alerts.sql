ALTER TABLE fall_alerts
  -- A Back by time is an alert of kind 'late', whose countdown lasts the whole ride.
  ADD kind text NOT NULL DEFAULT 'fall',
  ADD back_by timestamptz,
  ADD revision integer NOT NULL DEFAULT 0,
  ADD route jsonb,
  ADD stands_until timestamptz,
  -- Of the alert or, once it is cancelled, of its all-clear.
  ADD tries integer NOT NULL DEFAULT 0;

UPDATE fall_alerts SET stands_until = raised_at + interval '12 hours',
  due_at = CASE state WHEN 'failed' THEN raised_at ELSE due_at END;

CREATE INDEX live_sessions_held ON live_sessions (id) WHERE state = 'held';

-- Another number may be another person, who accepted no invitation.
CREATE FUNCTION unlink_contact() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM contact_invitations WHERE contact_id = NEW.id;
  DELETE FROM contact_links WHERE contact_id = NEW.id;
  RETURN NEW;
END $$;

CREATE TRIGGER unlink_on_new_number BEFORE UPDATE ON emergency_contacts FOR EACH ROW
  WHEN (OLD.phone_e_164 <> NEW.phone_e_164) EXECUTE FUNCTION unlink_contact();
