CREATE TABLE calendar_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Not hashed: a second phone must be given the same address, or it would cut off the first one's calendar.
  token text NOT NULL UNIQUE,
  zone text NOT NULL
);
