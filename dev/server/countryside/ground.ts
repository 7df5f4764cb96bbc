import type { Tags } from '@licol/domain/paths/way';
import { range } from 'es-toolkit';
import { chance, CORNERS, isOnPaper, pick, trace } from './land';
import { FORESTS, RIVER_ROW, STREAMS, VILLAGES, type Spot } from './plan';
import type { Sheet } from './sheet';

const HEDGE = 0.008;
const CROPS = { landuse: 'farmland' };
const MEADOW = { landuse: 'meadow' };
const WOOD = { natural: 'wood' };
const FIELDS: Tags[] = [...Array(7).fill(CROPS), ...Array(4).fill(MEADOW), WOOD, { landuse: 'orchard' }];

export const isWooded = ([u, v]: Spot) =>
  FORESTS.some(
    ({ at, reach }) =>
      Math.hypot(u - at[0], v - at[1]) < reach + 0.5 * Math.sin(2 * u + v) * Math.cos(1.7 * v),
  );

const isNearHouses = ([u, v]: Spot) =>
  VILLAGES.some(({ at, reach }) => Math.hypot(u - at[0], v - at[1]) < 1.3 * reach + 0.25);

function coverAt(spot: Spot): Tags {
  if (isNearHouses(spot)) return CROPS;
  if (Math.floor(spot[1]) === RIVER_ROW) return MEADOW;
  return isWooded(spot) ? WOOD : pick(FIELDS, ...spot);
}

/** A rounded, uneven outline. */
export function blob([u, v]: Spot, radius: number): Spot[] {
  return range(24).map((step) => {
    const angle = (step * Math.PI) / 12;
    const turn = 7 * chance(u, v);
    const reach = radius * (1 + 0.25 * Math.sin(2 * angle + turn) + 0.12 * Math.sin(3 * angle - 2 * turn));
    return [u + reach * Math.cos(angle), v + reach * Math.sin(angle)];
  });
}

/** Halves a plot until it is the size of a field. */
function drawPlot(sheet: Sheet, [west, south]: Spot, [east, north]: Spot): void {
  const [width, height] = [east - west, north - south];
  const middle: Spot = [west + width / 2, south + height / 2];
  if (width * height > 0.12 + 0.4 * chance(...middle, 3)) {
    const cut = 0.35 + 0.3 * chance(...middle, 4);
    const [u, v] = [west + width * cut, south + height * cut];
    const isWide = width + 0.3 * (chance(...middle, 5) - 0.5) > height;
    drawPlot(sheet, [west, south], isWide ? [u, north] : [east, v]);
    return drawPlot(sheet, isWide ? [u, south] : [west, v], [east, north]);
  }
  const cover = coverAt(middle);
  const gap = cover === WOOD ? -HEDGE : HEDGE;
  const [left, right, bottom, top] = [west + gap, east - gap, south + gap, north - gap];
  sheet.area(
    trace([
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
      [left, bottom],
    ]).slice(1),
    cover,
  );
}

export function drawGround(sheet: Sheet, isCrossed: (square: Spot) => boolean): void {
  for (const [u, v] of CORNERS) {
    const middle: Spot = [u + 0.5, v + 0.5];
    if (!isOnPaper(middle)) continue;
    drawPlot(sheet, [u, v], [u + 1, v + 1]);
    const isFree = v !== RIVER_ROW && !isCrossed([u, v]) && !isNearHouses(middle);
    if (isFree && chance(u, v, 6) < (isWooded(middle) ? 0.2 : 0.05)) {
      sheet.area(blob(middle, 0.12 + 0.2 * chance(u, v, 7)), { natural: 'water' });
    }
  }
  const river = range(-12 * 16, 12 * 16 + 1).map((step): Spot => {
    const u = step / 16;
    return [u, RIVER_ROW + 0.5 + (0.2 + 0.14 * Math.sin(1.3 * u)) * Math.sin(Math.PI * u)];
  });
  for (const [mouth, source] of STREAMS) {
    const [startU, startV] = river.find(([u]) => u === mouth)!;
    const course = trace([
      [startU, startV],
      [startU, source],
    ]).map(([u, v]): Spot => [u + 0.16 * Math.sin(3.1 * (v - startV)), v]);
    sheet.line(course, { waterway: 'stream' });
  }
  sheet.line(river, { waterway: 'river', name: 'La Bridelle' });
}
