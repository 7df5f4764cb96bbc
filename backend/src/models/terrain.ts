import { tileAt, type WorldBox } from '@licol/domain/common/mercator';
import { SEA, SQUARE_ZOOM, squareKey, type PlacedPatch } from '@licol/domain/terrain/heights';
import { rows, type Queryable } from '../config/db';
import { boxText } from '../utils/shapes';
import { createCopier } from './copy';

/** Returns how many patches there were. */
export async function replaceTerrain(
  transaction: Queryable,
  datasetId: number,
  { cellM, bounds }: { cellM: number; bounds: WorldBox },
  patches: AsyncIterable<PlacedPatch>,
): Promise<number> {
  await rows(transaction, 'DELETE FROM terrain_sources WHERE dataset_id = $1', [datasetId]);
  await rows(transaction, 'INSERT INTO terrain_sources VALUES ($1, $2, $3)', [
    datasetId,
    cellM,
    boxText(bounds),
  ]);
  const copier = await createCopier(transaction, 'terrain_patches');
  let count = 0;
  try {
    for await (const { x, y, heights } of patches) {
      copier.add('terrain_patches', [datasetId, x, y, new Uint8Array(heights.buffer)]);
      await copier.sendFullBatches();
      count++;
    }
  } finally {
    await copier.finish();
  }
  return count;
}

/** The patches that touch a box. Each height comes from the finest file that has one there. */
export async function patchesIn(db: Queryable, { minX, minY, maxX, maxY }: WorldBox): Promise<PlacedPatch[]> {
  const first = tileAt({ x: minX, y: minY }, SQUARE_ZOOM);
  const last = tileAt({ x: maxX, y: maxY }, SQUARE_ZOOM);
  const layers = await rows<{ x: number; y: number; heights: Buffer }>(
    db,
    `SELECT x, y, heights FROM terrain_patches JOIN terrain_sources USING (dataset_id)
     WHERE x BETWEEN $1 AND $2 AND y BETWEEN $3 AND $4 ORDER BY cell_m, dataset_id`,
    [first.x, last.x, first.y, last.y],
  );
  const merged = new Map<number, PlacedPatch>();
  for (const { x, y, heights: bytes } of layers) {
    const heights = new Uint16Array(new Uint8Array(bytes).buffer);
    const finer = merged.get(squareKey(x, y))?.heights;
    merged.set(squareKey(x, y), {
      x,
      y,
      heights:
        finer?.map((height, at) => (height > SEA ? height : Math.max(height, heights[at]!))) ?? heights,
    });
  }
  return [...merged.values()];
}
