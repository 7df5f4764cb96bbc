CREATE INDEX ON localities USING gist (point(lng, lat));

-- Ways did not say that they were tunnels, but the base map holds the very same line for each long one.
UPDATE ways SET facts = left(facts, -1) || ',"structure":"tunnel"}'
FROM map_features tunnels
WHERE tunnels.level = 2 AND tunnels.kind = 'tunnel' AND tunnels.revision = ways.revision
  AND ways.bounds && tunnels.bounds AND position(ways.geometry IN tunnels.geometry) > 0;

-- Bridges and seasonal closures were not stored at all. This has the extracts in DATA_DIR read once more.
UPDATE datasets SET fingerprint = '' WHERE bounds IS NOT NULL;
