import type { Pack } from '../../models/extractTables';
import { boundsOf, encodeShapes, type Shape } from '../../utils/shapes';
import { LEVELS } from './featureKinds';

const MAX_WAITING_BYTES = 64_000_000;
const SHAPE_OVERHEAD_BYTES = 250;

export interface Drawing extends Omit<Pack, 'geometry'> {
  shapes: Shape[];
}

/**
 * Like drawings share a key when they lie in the same cell of a grid that suits their level and their size.
 * Named ones get a coarser grid, since a label can only run along pieces that share a row.
 */
function packKey({ level, minZoom, kind, name, bounds: { minX, minY, maxX, maxY } }: Drawing): string {
  const zoom = Math.min(
    LEVELS[level]!.minZoom + (name ? -2 : 1),
    Math.floor(-Math.log2(Math.max(maxX - minX, maxY - minY))),
  );
  const cellsAcross = 1 << zoom;
  const cell = Math.floor((1 + minX) * cellsAcross) * cellsAcross + Math.floor(minY * cellsAcross);
  return `${cell} ${minZoom} ${kind} ${name}`;
}

/**
 * Packs neighbouring shapes into one row, since a row costs far more than a shape, both to index and to read.
 * The oldest packs leave first, so memory does not grow with the extract.
 */
export function createPacker(write: (pack: Pack) => void) {
  const waiting = new Map<string, { like: Drawing; shapes: Shape[]; bytes: number }>();
  let waitingBytes = 0;

  function writeDownTo(bytesLeft: number) {
    for (const [key, { like, shapes, bytes }] of waiting) {
      if (waitingBytes <= bytesLeft) return;
      const { level, minZoom, kind, name } = like;
      write({ level, minZoom, kind, name, bounds: boundsOf(shapes), geometry: encodeShapes(shapes) });
      waiting.delete(key);
      waitingBytes -= bytes;
    }
  }

  return {
    add(drawing: Drawing) {
      const key = packKey(drawing);
      let entry = waiting.get(key);
      if (!entry) waiting.set(key, (entry = { like: drawing, shapes: [], bytes: 0 }));
      for (const shape of drawing.shapes) {
        const bytes = shape.byteLength + SHAPE_OVERHEAD_BYTES;
        entry.shapes.push(shape);
        entry.bytes += bytes;
        waitingBytes += bytes;
      }
      if (waitingBytes > MAX_WAITING_BYTES) writeDownTo(0.98 * MAX_WAITING_BYTES);
    },
    finish: () => writeDownTo(0),
  };
}
