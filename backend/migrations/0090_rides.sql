-- A ride has an owner or, in the catalogue, a dataset.
CREATE TABLE rides (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  dataset_id integer REFERENCES datasets ON DELETE CASCADE,
  horse_id uuid REFERENCES horses ON DELETE SET NULL,
  title text NOT NULL,
  description text,
  visibility text NOT NULL,
  activity text NOT NULL,
  distance_m integer NOT NULL,
  duration_s bigint NOT NULL,
  duration_estimated boolean NOT NULL,
  elevation_gain_m bigint,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- What the owner sees. A sketch is the start and the outline, which is all that a list needs.
  lines json,
  sketch json,
  -- The first and last fix, around which the public line is cut.
  ends json,
  -- What everyone else sees. Null while the ride is private, or has to be cut again.
  public_lines json,
  public_sketch json,
  -- The public start on the unit sphere.
  place cube CHECK (place IS NULL OR visibility = 'public'),
  -- Under 1, and higher for a newer ride: it orders rides that have as many likes.
  freshness double precision NOT NULL DEFAULT extract(epoch FROM clock_timestamp()) / 1e10,
  CHECK ((owner_id IS NULL) <> (dataset_id IS NULL))
);
CREATE INDEX ON rides (owner_id, id);
CREATE INDEX ON rides (dataset_id) WHERE dataset_id IS NOT NULL;
CREATE INDEX ON rides (horse_id) WHERE horse_id IS NOT NULL;
CREATE INDEX rides_to_cut ON rides (id) WHERE visibility = 'public' AND place IS NULL;
CREATE INDEX rides_nearby ON rides USING gist (place) WHERE place IS NOT NULL;
-- With popularity as a fourth dimension, one walk of the index gives the most liked rides of any area.
CREATE INDEX rides_popular ON rides USING gist (cube(place, -(like_count + freshness))) WHERE place IS NOT NULL;

-- Deleted by their owner or a moderator. Neither a late upload nor an import brings them back.
CREATE TABLE removed_rides (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON removed_rides (owner_id);

-- A photo's file travels apart and may arrive later, so media_id has no foreign key.
CREATE TABLE ride_photos (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  media_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  caption text
);
CREATE INDEX ON ride_photos (ride_id, taken_at, id);
CREATE INDEX ON ride_photos (owner_id, media_id);

CREATE TABLE ride_likes (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (ride_id, user_id)
);
CREATE INDEX ON ride_likes (user_id);

CREATE TABLE ride_comments (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null once deleted.
  body text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON ride_comments (ride_id, position);
CREATE INDEX ON ride_comments (author_id);

CREATE TABLE ride_reports (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  comment_id uuid REFERENCES ride_comments ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON ride_reports (reporter_id, coalesce(comment_id, ride_id));

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE FUNCTION count_like() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rides SET like_count = like_count + (new.ride_id IS NOT NULL)::int - (old.ride_id IS NOT NULL)::int
  WHERE id = coalesce(new.ride_id, old.ride_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_like AFTER INSERT OR DELETE ON ride_likes FOR EACH ROW EXECUTE FUNCTION count_like();

CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rides SET comment_count = comment_count + (new.body IS NOT NULL)::int - (old.body IS NOT NULL)::int
  WHERE id = coalesce(new.ride_id, old.ride_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_comment AFTER INSERT OR UPDATE OR DELETE ON ride_comments
FOR EACH ROW EXECUTE FUNCTION count_comment();

-- In the transaction that gives a rider a new place to hide, their public lines go. They are then cut again.
CREATE FUNCTION withdraw_public_lines() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rides SET public_lines = NULL, public_sketch = NULL, place = NULL
  WHERE owner_id = (to_jsonb(new) ->> TG_ARGV[0])::uuid AND place IS NOT NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER withdraw_public_lines AFTER INSERT ON saved_places
FOR EACH ROW EXECUTE FUNCTION withdraw_public_lines('owner_id');
CREATE TRIGGER withdraw_public_lines_on_move AFTER UPDATE ON saved_places
FOR EACH ROW WHEN ((old.lat, old.lng) <> (new.lat, new.lng)) EXECUTE FUNCTION withdraw_public_lines('owner_id');
CREATE TRIGGER withdraw_public_lines AFTER UPDATE OF home_lat, home_lng ON users
FOR EACH ROW WHEN ((old.home_lat, old.home_lng) IS DISTINCT FROM (new.home_lat, new.home_lng))
EXECUTE FUNCTION withdraw_public_lines('id');
