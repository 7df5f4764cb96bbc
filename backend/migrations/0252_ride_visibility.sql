-- Set on a ride that a backup had as public and a repeated withdrawal made private. No other is published by a repeat.
ALTER TABLE rides ADD was_hidden_again boolean NOT NULL DEFAULT false;

CREATE TRIGGER visibility_changed AFTER UPDATE OF stamps ON rides FOR EACH ROW
  WHEN (new.public_figures IS NOT NULL AND old.stamps -> 'visibility' IS DISTINCT FROM new.stamps -> 'visibility')
  EXECUTE FUNCTION note_withdrawal('rideVisibility', 'id', 'visibility', 'stamps');
