-- The catalogue's horse routes in short pieces, so that a map or a square reads only what passes through it.
CREATE TABLE horse_route_pieces (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  line integer NOT NULL,
  piece integer NOT NULL,
  -- In degrees, like `positions`.
  bounds box NOT NULL,
  positions json NOT NULL,
  PRIMARY KEY (ride_id, line, piece)
);
CREATE INDEX ON horse_route_pieces USING gist (bounds);

-- Each piece ends on the point that starts the next.
CREATE FUNCTION cut_horse_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM horse_route_pieces WHERE ride_id = old.id;
  IF new.activity = 'horse' AND new.dataset_id IS NOT NULL THEN
    INSERT INTO horse_route_pieces
    SELECT new.id, line, piece, box(point(min(lng), min(lat)), point(max(lng), max(lat))),
      json_agg(ARRAY[round(lng, 5), round(lat, 5)] ORDER BY vertex)
    FROM json_array_elements(new.public_lines) WITH ORDINALITY lines (points, line),
      ROWS FROM (json_to_recordset(points) AS (lat numeric, lng numeric)) WITH ORDINALITY vertices (lat, lng, vertex),
      generate_series((vertex - 1) / 64, vertex / 64) piece
    GROUP BY line, piece HAVING count(*) > 1;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER cut_horse_route AFTER INSERT OR UPDATE OF public_lines, dataset_id ON rides
FOR EACH ROW WHEN (new.owner_id IS NULL) EXECUTE FUNCTION cut_horse_route();

-- The feed walks horse rides first.
CREATE INDEX ON rides USING gist (place) WHERE place IS NOT NULL AND activity = 'horse';
CREATE INDEX ON rides USING gist (cube(place, -(like_count + freshness))) WHERE place IS NOT NULL AND activity = 'horse';

UPDATE rides SET dataset_id = dataset_id WHERE activity = 'horse' AND dataset_id IS NOT NULL;
