-- The default method, pglz, is a fifth of a long ride's upload. Rides already stored stay as they are.
DO $$ BEGIN
  ALTER TABLE rides ALTER source SET COMPRESSION lz4, ALTER lines SET COMPRESSION lz4, ALTER public_lines SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  -- This PostgreSQL was built without lz4.
END $$;
