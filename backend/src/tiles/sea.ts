import { lengthOf, metresPerUnitAt, nearestShare } from '@licol/domain/common/grid';
import { TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import { packedHeightsFrom, packHeight, SEA, type PlacedPatch } from '@licol/domain/terrain/heights';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { xorBy } from 'es-toolkit';
import type { Shape } from '../utils/shapes';
import { pointsPerMetre, pointsPerUnit } from './frame';
import { sampleGrid } from './heightGrid';
import type { Pen } from './pen';
import { LAND, WATER } from './style';
import { isWorldSea, OUTLINE_ERROR_M } from './worldOutlines';

export const FIRST_COAST_ZOOM = 10;

/** Within this distance, an imported coastline overrules the world's outline. */
const OVERRULE_M = OUTLINE_ERROR_M;
/** An extract may cut the coast in a creek, with unseen land across it. So the water narrows toward such a cut. */
const TAPER_M = 1800;
export const COAST_REACH_M = OVERRULE_M + TAPER_M;

/** Lower ground may be sea bed. */
const SURELY_DRY = packHeight(1);

const SMALLEST_SQUARE = 1;
const TIE = 1e-7;

/** A straight piece of coast, in points from the tile's corner. The sea is on its right. */
interface Piece {
  x: number;
  y: number;
  stepX: number;
  stepY: number;
}

function distanceTo(piece: Piece, x: number, y: number) {
  const along = nearestShare(x - piece.x, y - piece.y, piece.stepX, piece.stepY);
  return lengthOf(piece.x + along * piece.stepX - x, piece.y + along * piece.stepY - y);
}

/** The pieces at most `slack` further from a point than the nearest. */
function nearestPieces(pieces: Piece[], x: number, y: number, slack: number) {
  let distance = Infinity;
  const near: Piece[] = [];
  for (const piece of pieces) {
    const toPiece = distanceTo(piece, x, y);
    if (toPiece < distance) distance = toPiece;
    if (toPiece <= distance + slack) near.push(piece);
  }
  return { distance, nearest: near.filter((piece) => distanceTo(piece, x, y) <= distance + slack) };
}

const corners = (x: number, y: number, side: number) =>
  [0, 1, 2, 3].map((corner) => [x + (corner % 2) * side, y + (corner >> 1) * side] as const);

/** Whether the world's outline also has sea off a vertex, on the right of the line as a whole. */
function facesOpenSea(line: Shape, at: number) {
  const [stepX, stepY] = [line.at(-2)! - line[0]!, line.at(-1)! - line[1]!];
  const reach = OVERRULE_M / metresPerUnitAt(line[1]!) / lengthOf(stepX, stepY);
  return isWorldSea({ x: line[at]! - stepY * reach, y: line[at + 1]! + stepX * reach });
}

function readCoast(tile: Tile, coastline: Shape[]) {
  const scale = pointsPerUnit(tile.z);
  const pointAt = (line: Shape, at: number) => ({
    x: line[at]! * scale - tile.x * TILE_POINTS,
    y: line[at + 1]! * scale - tile.y * TILE_POINTS,
  });
  const pieces: Piece[] = [];
  for (const line of coastline) {
    for (let at = 2; at < line.length; at += 2) {
      const { x, y } = pointAt(line, at - 2);
      const end = pointAt(line, at);
      if (end.x !== x || end.y !== y) pieces.push({ x, y, stepX: end.x - x, stepY: end.y - y });
    }
  }
  const cuts = xorBy(
    coastline.map((line) => ({ ...pointAt(line, 0), line, at: 0 })),
    coastline.map((line) => ({ ...pointAt(line, line.length - 2), line, at: line.length - 2 })),
    ({ x, y }) => `${x} ${y}`,
  );
  return { pieces, cuts, creekCuts: cuts.filter(({ line, at }) => !facesOpenSea(line, at)) };
}

/**
 * Paints land and sea near an imported coastline, in squares that get smaller toward the shore. An extract's coast
 * is no closed ring, so each square goes by which side of the nearest piece it lies on.
 */
export function drawCoast(context: SKRSContext2D, pen: Pen, tile: Tile, coastline: Shape[]) {
  const { pieces, cuts, creekCuts } = readCoast(tile, coastline);
  const overrule = OVERRULE_M * pointsPerMetre(tile);
  const taper = TAPER_M * pointsPerMetre(tile);

  function colourAt(candidates: Piece[], x: number, y: number) {
    const { distance, nearest } = nearestPieces(candidates, x, y, TIE);
    if (distance > overrule) return undefined;
    // Off a corner, the pieces on both sides of it are nearest, and decide together.
    let seaward = 0;
    for (const { x: fromX, y: fromY, stepX, stepY } of nearest) {
      seaward += (stepX * (y - fromY) - stepY * (x - fromX)) / lengthOf(stepX, stepY);
    }
    const shore = nearest[0]!;
    const along = nearestShare(x - shore.x, y - shore.y, shore.stepX, shore.stepY);
    const toNearest = (some: typeof cuts) =>
      Math.min(
        ...some.map((cut) =>
          lengthOf(shore.x + along * shore.stepX - cut.x, shore.y + along * shore.stepY - cut.y),
        ),
      );
    if (toNearest(cuts) <= TIE) return undefined;
    if (seaward <= 0) return LAND;
    return distance < overrule * (toNearest(creekCuts) / taper) ** 3 ? WATER : undefined;
  }

  function paint(candidates: Piece[], x: number, y: number, side: number): void {
    const half = side / 2;
    const diagonal = side * Math.SQRT2;
    const { distance, nearest } = nearestPieces(candidates, x + half, y + half, diagonal);
    if (distance > overrule + side) return;
    const isClearOfCoast = distance > diagonal / 2 && side <= overrule / 4;
    const colour = colourAt(nearest, x + half, y + half);
    const mayTaper = cuts.some((cut) => lengthOf(cut.x - x, cut.y - y) < distance + 2 * diagonal + taper);
    const isPlain =
      side === SMALLEST_SQUARE ||
      (isClearOfCoast &&
        (!mayTaper || corners(x, y, side).every((corner) => colourAt(nearest, ...corner) === colour)));
    if (!isPlain) return corners(x, y, half).forEach((corner) => paint(nearest, ...corner, half));
    if (!colour) return;
    context.fillStyle = colour;
    context.fillRect(x, y, side, side);
  }

  paint(pieces, 0, 0, TILE_POINTS);
  // Hides the steps of the smallest squares.
  pen.stroke(coastline, WATER, SMALLEST_SQUARE * Math.SQRT2);
}

/** Where heights reach the coast, they place it far better than the world's outline, also beyond an extract. */
export function drawShoreFromHeights(pen: Pen, tile: Tile, patches: PlacedPatch[], showsSea: boolean) {
  if (!patches.some(({ heights }) => showsSea || heights.includes(SEA))) return;
  const packedAt = packedHeightsFrom(patches);
  function fill(colour: string, isCovered: (packed: number) => boolean) {
    const { ringsAt, smooth } = sampleGrid(tile, (x, y) => Number(isCovered(packedAt(x, y))));
    pen.fill([ringsAt(0.5).map(smooth)], colour);
  }
  fill(LAND, (packed) => packed > SURELY_DRY);
  fill(WATER, (packed) => packed === SEA);
}
