import { metresPerUnitAt, nearestOnGridLine } from '@licol/domain/common/grid';
import type { Tile } from '@licol/domain/common/mercator';
import { CELL_UNITS, SQUARE_UNITS } from '@licol/domain/terrain/heights';
import { once } from 'es-toolkit';
import { OUTLINE_ERROR_M, worldCoastNear } from '../../tiles/worldOutlines';

/** Files mark the sea as nothing or as zero. Inland, that would be a border or a polder, so only the coast counts. */
export function coastFinder(tile: Tile) {
  const coast = once(() => worldCoastNear(tile, OUTLINE_ERROR_M));
  const reach = OUTLINE_ERROR_M / metresPerUnitAt(tile.y * SQUARE_UNITS);
  return (column: number, row: number) => {
    const point = {
      x: tile.x * SQUARE_UNITS + column * CELL_UNITS,
      y: tile.y * SQUARE_UNITS + row * CELL_UNITS,
    };
    return coast().some((segment) => nearestOnGridLine(point, segment).units <= reach);
  };
}
