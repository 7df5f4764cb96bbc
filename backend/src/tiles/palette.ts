import { range, uniq, uniqBy } from 'es-toolkit';
import { HALO, INKS } from './labels/typefaces';
import { BORDER, BUILDING, CONTOUR, GROUND, INDEX_CONTOUR, LAND, ROADS, WATER, WATERWAYS } from './style';

type Rgb = number[];

const toRgb = (colour: string): Rgb => [...Buffer.from(colour.slice(1), 'hex')];

function blends(from: string, to: string, count: number): Rgb[] {
  const target = toRgb(to);
  return range(1, count + 1).map((step) =>
    toRgb(from).map((value, channel) =>
      Math.round(value + ((target[channel]! - value) * step) / (count + 1)),
    ),
  );
}

const grounds = [LAND, WATER, BUILDING, ...Object.values(GROUND)];
const roads = Object.values({ ...ROADS, ...WATERWAYS });
const edges = uniq([BORDER, ...roads.map((road) => road.casing ?? road.colour)]);
const contours = [CONTOUR.colour, INDEX_CONTOUR.colour];
const flats = uniq([
  ...grounds,
  ...edges,
  ...roads.map((road) => road.colour),
  ...contours,
  HALO,
  ...INKS,
]).map(toRgb);

/**
 * The style's colours, and those that appear where two of them meet. One palette for all tiles keeps a colour
 * the same from tile to tile, and takes a tenth of the time of choosing a palette for each.
 */
const colours = uniqBy(
  [
    ...flats,
    ...INKS.flatMap((ink) => blends(ink, HALO, 7)),
    ...[LAND, GROUND.wood, GROUND.meadow].flatMap((ground) => blends(WATER, ground, 3)),
    ...[LAND, GROUND.meadow].flatMap((ground) => blends(GROUND.wood, ground, 2)),
    ...blends(BUILDING, GROUND.residential, 2),
    ...blends(HALO, GROUND.wood, 3),
    ...roads.flatMap(({ colour, casing }) => (casing ? blends(casing, colour, 3) : [])),
    ...[LAND, GROUND.wood, GROUND.meadow].flatMap((ground) =>
      edges.flatMap((edge) => blends(edge, ground, 3)),
    ),
    ...edges.flatMap((edge) => blends(edge, WATER, 1)),
  ],
  String,
);
const palette = Uint8Array.from(colours.slice(0, 255).flat());

/** Seven bits of each channel of a little-endian RGBA pixel. */
const keyOf = (pixel: number) => ((pixel >> 1) & 0x7f) | ((pixel >> 2) & 0x3f80) | ((pixel >> 3) & 0x1fc000);

/** By key, one more than the palette entry, or 0 when it has not been looked for yet. */
const entries = new Uint8Array(2 ** 21);

function nearestEntry(pixel: number): number {
  // The middle of the colours that share its key, so that it does not matter which of them came first.
  const red = (pixel & 0xfe) + 0.5;
  const green = ((pixel >> 8) & 0xfe) + 0.5;
  const blue = ((pixel >> 16) & 0xfe) + 0.5;
  let nearest = 0;
  for (let at = 0, leastGap = Infinity; at < palette.length; at += 3) {
    const gap = (palette[at]! - red) ** 2 + (palette[at + 1]! - green) ** 2 + (palette[at + 2]! - blue) ** 2;
    if (gap >= leastGap) continue;
    leastGap = gap;
    nearest = at / 3;
  }
  return nearest;
}

export interface IndexedImage {
  /** Red, green and blue of each entry. */
  palette: Uint8Array;
  pixels: Uint8Array;
}

export function toPalette(rgba: Uint8Array): IndexedImage {
  const source = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const pixels = new Uint8Array(source.length);
  for (let at = 0, colour = 0, entry = 0; at < source.length; at++) {
    if (source[at] !== colour) {
      colour = source[at]!;
      entry = (entries[keyOf(colour)] ||= nearestEntry(colour) + 1) - 1;
    }
    pixels[at] = entry;
  }
  return { palette, pixels };
}
