import { fromGrid, gridX, gridY, lengthOf, metresPerUnitAt, toGrid } from '@licol/domain/common/grid';
import type { OsmFeature } from '../../../backend/src/importer/osm/extract';
import { windowReader, type Raster } from '../../../backend/src/importer/terrain/raster';
import { SAMPLE_YARD } from '../../standIns/samplePosition';

const SIDE = 181;
const CELL_M = 110;
const VALLEY_FLOOR_M = 92;
const VALLEY_WIDTH_M = 900;
/** Wavelength and height, in metres. */
const SWELLS = [
  [7300, 42],
  [3100, 24],
  [1300, 7],
] as const;
const PLATEAU_M = 75;

/** Invented hills, which leave a valley for each river and stream among the features. */
export function sampleHills(features: OsmFeature[]): Raster {
  const yard = toGrid(SAMPLE_YARD);
  const cellUnits = CELL_M / metresPerUnitAt(yard.y);
  const [left, top] = [yard.x - (cellUnits * SIDE) / 2, yard.y - (cellUnits * SIDE) / 2];
  const waters = features.filter(({ tags }) => tags.waterway).flatMap(({ shapes }) => [...shapes[0]!]);

  const heights = new Float32Array(SIDE * SIDE).map((_, at) => {
    const [column, row] = [at % SIDE, Math.floor(at / SIDE)];
    let toWater = Infinity;
    for (let vertex = 0; vertex < waters.length; vertex += 2) {
      const units = lengthOf(
        left + column * cellUnits - waters[vertex]!,
        top + row * cellUnits - waters[vertex + 1]!,
      );
      toWater = Math.min(toWater, (units / cellUnits) * CELL_M);
    }
    let hillM = PLATEAU_M;
    for (const [length, height] of SWELLS) {
      const turn = (2 * Math.PI * CELL_M) / length;
      hillM +=
        height * Math.sin(turn * (column + 0.4 * row) + height) * Math.cos(turn * (row - 0.3 * column));
    }
    return VALLEY_FLOOR_M + hillM * (1 - Math.exp(-((toWater / VALLEY_WIDTH_M) ** 2)));
  });

  return {
    width: SIDE,
    height: SIDE,
    toCell: ([lng, lat]) => [(gridX(lng) - left) / cellUnits, (gridY(lat) - top) / cellUnits],
    toPosition: ([column, row]) => fromGrid(left + column * cellUnits, top + row * cellUnits),
    read: windowReader(heights, SIDE),
  };
}
