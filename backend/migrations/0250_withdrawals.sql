CREATE EXTENSION IF NOT EXISTS pgcrypto;

-- Access that was taken away, noted by the transaction that took it. A row waits here until it is on disk, where a
-- restore cannot undo it. src/withdrawals/repeatWithdrawals.ts has what each kind does with its `details`.
CREATE TABLE withdrawals (
  position bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  details jsonb NOT NULL
);

-- This database has every withdrawal that reached the disk up to this moment.
CREATE TABLE withdrawals_repeated (until timestamptz NOT NULL);
INSERT INTO withdrawals_repeated VALUES ('epoch');

-- Takes the kind, and then the columns to note.
CREATE FUNCTION note_withdrawal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO withdrawals (kind, details)
  SELECT TG_ARGV[0], jsonb_agg(to_jsonb(coalesce(new, old)) -> name ORDER BY place)
  FROM unnest(TG_ARGV[1:]) WITH ORDINALITY AS noted (name, place);
  RETURN NULL;
END $$;

-- These can be given again under the same key. The date tells the withdrawn one from a later one.
DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY ARRAY['identities', 'calendar_links', 'contact_links'] LOOP
    EXECUTE format(
      'ALTER TABLE %1$I ADD granted_at timestamptz NOT NULL DEFAULT ''epoch'';
       ALTER TABLE %1$I ALTER granted_at SET DEFAULT clock_timestamp()', name);
  END LOOP;
END $$;

CREATE TRIGGER withdrawn AFTER DELETE ON users FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('account', 'id');
CREATE TRIGGER withdrawn AFTER INSERT ON deleted_account_sessions FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('deletedAccountSession', 'token_hash');
CREATE TRIGGER withdrawn AFTER DELETE ON sessions FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('session', 'token_hash');
CREATE TRIGGER withdrawn AFTER DELETE ON tickets FOR EACH ROW WHEN (old.user_id IS NOT NULL)
  EXECUTE FUNCTION note_withdrawal('ticket', 'token_hash');
CREATE TRIGGER withdrawn AFTER DELETE ON identities FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('identity', 'user_id', 'granted_at');
CREATE TRIGGER withdrawn AFTER DELETE ON calendar_links FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('calendarLink', 'user_id', 'granted_at');
CREATE TRIGGER withdrawn AFTER DELETE ON care_links FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('careLink', 'id');
CREATE TRIGGER narrowed AFTER UPDATE ON care_links FOR EACH ROW WHEN (old.horse_ids <> new.horse_ids)
  EXECUTE FUNCTION note_withdrawal('careLinkHorses', 'id', 'horse_ids');
CREATE TRIGGER withdrawn AFTER DELETE ON horse_invitations FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('invitation', 'id');
CREATE TRIGGER narrowed AFTER UPDATE ON horse_invitations FOR EACH ROW WHEN (old.horse_ids <> new.horse_ids)
  EXECUTE FUNCTION note_withdrawal('invitationHorses', 'id', 'horse_ids');
CREATE TRIGGER withdrawn AFTER DELETE ON horse_members FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('member', 'owner_id', 'id');
CREATE TRIGGER withdrawn AFTER DELETE ON contact_invitations FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('contactInvitation', 'token_hash');
CREATE TRIGGER withdrawn AFTER DELETE ON contact_links FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('contactLink', 'contact_id', 'granted_at');
CREATE TRIGGER withdrawn AFTER UPDATE OF state ON live_sessions FOR EACH ROW
  WHEN (old.state = 'active' AND new.state <> 'active') EXECUTE FUNCTION note_withdrawal('liveLink', 'user_id', 'id');
CREATE TRIGGER cancelled AFTER UPDATE OF state ON fall_alerts FOR EACH ROW
  WHEN (old.state <> 'cancelled' AND new.state = 'cancelled') EXECUTE FUNCTION note_withdrawal('alert', 'id');
CREATE TRIGGER withdrawn AFTER DELETE ON fall_alerts FOR EACH ROW WHEN (old.state <> 'cancelled')
  EXECUTE FUNCTION note_withdrawal('alert', 'id');
CREATE TRIGGER withdrawn AFTER INSERT ON removed_rides FOR EACH ROW
  EXECUTE FUNCTION note_withdrawal('ride', 'id', 'owner_id');
CREATE TRIGGER withdrawn AFTER UPDATE OF body ON ride_comments FOR EACH ROW
  WHEN (old.body IS NOT NULL AND new.body IS NULL) EXECUTE FUNCTION note_withdrawal('comment', 'id');
CREATE TRIGGER withdrawn AFTER UPDATE OF taken_down ON path_notes FOR EACH ROW
  WHEN (new.taken_down AND NOT old.taken_down) EXECUTE FUNCTION note_withdrawal('sharedNote', 'public_id');

-- The new hash is encrypted with the old one, so only a database that still has the old password can read it.
CREATE FUNCTION note_password() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO withdrawals (kind, details) VALUES ('password', jsonb_build_array(
    new.id, digest(old.password_hash, 'sha256'), pgp_sym_encrypt(new.password_hash, old.password_hash)));
  RETURN NULL;
END $$;
CREATE TRIGGER password_changed AFTER UPDATE OF password_hash ON users FOR EACH ROW
  WHEN (old.password_hash <> new.password_hash) EXECUTE FUNCTION note_password();

-- A membership's terms, with the stamps by which they merge with a phone's copy.
CREATE FUNCTION note_member_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO withdrawals (kind, details)
  SELECT 'memberTerms', jsonb_build_array(new.owner_id, jsonb_build_object(
    'id', new.id, 'horseId', new.horse_id, 'userId', new.user_id, 'createdAt', new.created_at,
    'role', new.role, 'lastDay', new.last_day, 'zone', new.zone), coalesce(stamps, '{}'))
  FROM record_changes WHERE record_id = new.id AND collection = 'horseMembers';
  RETURN NULL;
END $$;
CREATE TRIGGER joined AFTER INSERT ON horse_members FOR EACH ROW EXECUTE FUNCTION note_member_terms();
CREATE TRIGGER terms_changed AFTER UPDATE ON horse_members FOR EACH ROW
  WHEN ((old.role, old.last_day, old.zone) IS DISTINCT FROM (new.role, new.last_day, new.zone))
  EXECUTE FUNCTION note_member_terms();

-- Terms for a horse that is newer than the backup, until its owner's phone has put it back.
CREATE TABLE waiting_terms (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  horse_id uuid NOT NULL,
  terms jsonb NOT NULL,
  stamps jsonb NOT NULL,
  PRIMARY KEY (owner_id, position)
);
