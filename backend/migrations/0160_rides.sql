-- Decides how far, and which way, each of a rider's hidden areas lies from its place.
ALTER TABLE users ADD hiding_secret uuid NOT NULL DEFAULT gen_random_uuid();

ALTER TABLE rides
  -- Every point and waypoint that came in. Null for a ride of which only `lines` was kept.
  ADD source json,
  -- When each detail and each photo last changed, so that a phone can tell what a restored server has lost.
  ADD stamps jsonb NOT NULL DEFAULT '{}',
  -- The figures that others get in place of the true ones.
  ADD public_figures jsonb;

-- Lines that stop on a circle centred on the place are withdrawn, and the server cuts them again as it starts.
UPDATE rides SET public_lines = NULL, public_sketch = NULL, place = NULL
WHERE owner_id IS NOT NULL AND public_lines IS NOT NULL;
