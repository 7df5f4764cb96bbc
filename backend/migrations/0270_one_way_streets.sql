-- One-way streets were not stored. This has the extracts in DATA_DIR read once more.
UPDATE datasets SET fingerprint = '' WHERE bounds IS NOT NULL;
