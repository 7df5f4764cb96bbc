-- A phone that carries its rides into a new account brings their secret. Lines that were cut with another go.
CREATE TRIGGER withdraw_public_lines_on_new_secret AFTER UPDATE OF hiding_secret ON users
FOR EACH ROW WHEN (old.hiding_secret <> new.hiding_secret) EXECUTE FUNCTION withdraw_public_lines('id');
