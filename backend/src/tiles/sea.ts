import { lengthOf, nearestShare } from '@licol/domain/common/grid';
import { TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { xorBy } from 'es-toolkit';
import type { Shape } from '../utils/shapes';
import { pointsPerMetre, pointsPerUnit } from './frame';
import type { Pen } from './pen';
import { LAND, WATER } from './style';

export const FIRST_COAST_ZOOM = 10;

/** The world's outline can be this far off, so within this distance an imported coastline overrules it. */
const OVERRULE_M = 3000;
/** An extract may cut the coast in a creek, with unseen land across it. So the sea narrows to nothing toward a cut. */
const TAPER_M = 1800;
export const COAST_REACH_M = OVERRULE_M + TAPER_M;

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
    coastline.map((line) => pointAt(line, 0)),
    coastline.map((line) => pointAt(line, line.length - 2)),
    ({ x, y }) => `${x} ${y}`,
  );
  return { pieces, cuts };
}

/**
 * Paints land and sea near an imported coastline, in squares that get smaller toward the shore. An extract's coast
 * is no closed ring, so each square goes by which side of the nearest piece it lies on.
 */
export function drawCoast(context: SKRSContext2D, pen: Pen, tile: Tile, coastline: Shape[]) {
  const { pieces, cuts } = readCoast(tile, coastline);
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
    const toCut = Math.min(
      ...cuts.map((cut) =>
        lengthOf(shore.x + along * shore.stepX - cut.x, shore.y + along * shore.stepY - cut.y),
      ),
    );
    if (seaward <= 0) return toCut > TIE ? LAND : undefined;
    return distance < overrule * (toCut / taper) ** 3 ? WATER : undefined;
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
