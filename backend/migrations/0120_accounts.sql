-- Contacts who were linked before an address could be confirmed are mailed as if theirs were.
ALTER TABLE users ADD COLUMN email_presumed boolean NOT NULL DEFAULT false;
UPDATE users SET email_presumed = true WHERE id IN (SELECT user_id FROM contact_links);

-- Lets a deleted account's other phones learn of it. A token that is merely unknown, as after a restore, is not here.
CREATE TABLE deleted_account_sessions (token_hash text PRIMARY KEY);

-- Deleted accounts whose files are still on disk. A row goes with the last of them.
CREATE TABLE media_folders_to_delete (owner_id uuid PRIMARY KEY);
