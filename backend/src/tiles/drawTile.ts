import { TILE_PIXELS, TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import { createCanvas } from '@napi-rs/canvas';
import { groupBy, range } from 'es-toolkit';
import { contoursOf } from './contours';
import { pointsPerMetre } from './frame';
import { contourLabels } from './labels/contourLabels';
import { drawLabels } from './labels/lettering';
import { lineLabels } from './labels/lineLabels';
import { chooseLabels } from './labels/placement';
import { placeNames } from './labels/placeNames';
import { toPalette } from './palette';
import { createPen, STROKE_REACH } from './pen';
import { indexedPng } from './png';
import { drawCoast, drawShoreFromHeights } from './sea';
import {
  atZoom,
  BORDER,
  BUILDING,
  BUILDING_EDGE,
  CONTOUR,
  GROUND,
  INDEX_CONTOUR,
  LAND,
  ROADS,
  strokesAt,
  WATER,
  WATERWAYS,
  type LineStyles,
} from './style';
import type { TileContent } from './tileContent';
import { worldOutlines } from './worldOutlines';

/** Closer than this, the world's borders are visibly off. */
const LAST_BORDER_ZOOM = 9;
const OUTLINED_BUILDINGS_ZOOM = 17;
const DRY_VERGE_M = 200;
/** Where a tile is tried for sea, in pixels across and down. */
const PROBES = range(0, TILE_PIXELS + 1, TILE_PIXELS / 4);

const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
const context = canvas.getContext('2d');

export const labelsOf = (tile: Tile, { places, namedLines }: TileContent) =>
  chooseLabels(tile, placeNames(tile, places), lineLabels(tile, namedLines));

/** The tile as a PNG. */
export function drawTile(tile: Tile, content: TileContent): Uint8Array {
  const { features, coastline, patches } = content;
  const pen = createPen(context, tile);
  const byKind = groupBy(features, (feature): string => feature.kind);
  const shapesOf = (kind: string) => byKind[kind]?.map((feature) => feature.shapes) ?? [];
  const drawLines = (styles: LineStyles) =>
    strokesAt(styles, tile.z).forEach(({ kind, colour, width, dash }) =>
      pen.stroke(shapesOf(kind).flat(), colour, width, dash),
    );
  const world = worldOutlines(tile);

  context.reset();
  context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
  context.fillStyle = WATER;
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  pen.fill([world.land()], LAND);
  const showsSea =
    features.length + patches.length > 0 &&
    PROBES.some((x) => PROBES.some((y) => !context.isPointInPath(x, y)));
  // Where an extract has no coastline to correct the world's outline, its ways still stand on land.
  if (showsSea) {
    const verge = Math.min(STROKE_REACH, DRY_VERGE_M * pointsPerMetre(tile));
    pen.stroke(Object.keys(ROADS).flatMap(shapesOf).flat(), LAND, 2 * verge);
  }
  drawShoreFromHeights(pen, tile, patches, showsSea);
  drawCoast(context, pen, tile, coastline);

  for (const [kind, colour] of Object.entries(GROUND)) pen.fill(shapesOf(kind), colour);
  const contours = content.wantsContours ? contoursOf(tile, patches) : [];
  for (const style of [CONTOUR, INDEX_CONTOUR]) {
    const lines = contours
      .filter(({ isIndex }) => isIndex === (style === INDEX_CONTOUR))
      .map(({ line }) => line);
    pen.stroke(lines, style.colour, style.width);
  }
  drawLines(WATERWAYS);
  pen.fill(shapesOf('water'), WATER);
  pen.fill(shapesOf('building'), BUILDING);
  if (tile.z >= OUTLINED_BUILDINGS_ZOOM) pen.stroke(shapesOf('building').flat(), BUILDING_EDGE, 0.5);
  if (tile.z <= LAST_BORDER_ZOOM) pen.stroke(world.borders(), BORDER, atZoom({ 1: 0.4, 8: 1 }, tile.z));
  drawLines(ROADS);
  const names = labelsOf(tile, content);
  drawLabels(context, tile, [...contourLabels(tile, contours, names), ...names]);

  return indexedPng(TILE_PIXELS, toPalette(canvas.data()));
}
