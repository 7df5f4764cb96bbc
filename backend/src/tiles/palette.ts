import { range, uniq, uniqBy } from 'es-toolkit';
import { HALO, INKS } from './labels/typefaces';
import { BORDER, BUILDING, GROUND, LAND, ROADS, WATER, WATERWAYS } from './style';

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
const flats = uniq([...grounds, ...edges, ...roads.map((road) => road.colour), HALO, ...INKS]).map(toRgb);

/**
 * The style's colours, and those that appear where two of them meet. One palette for all tiles keeps a colour
 * the same from tile to tile, and takes a tenth of the time of choosing a palette for each.
 */
const PALETTE = uniqBy(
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
).slice(0, 255);

/** Seven bits of each channel of a little-endian RGBA pixel. */
const keyOf = (pixel: number) => ((pixel >> 1) & 0x7f) | ((pixel >> 2) & 0x3f80) | ((pixel >> 3) & 0x1fc000);

/** By key, one more than the palette entry, or 0 when it has not been looked for yet. */
const entries = new Uint8Array(2 ** 21);

function nearestEntry(pixel: number): number {
  const [red, green, blue] = [0, 8, 16].map((shift) => ((pixel >> shift) & 0xfe) + 0.5) as [
    number,
    number,
    number,
  ];
  let nearest = { entry: 0, gap: Infinity };
  PALETTE.forEach((rgb, entry) => {
    const gap = (rgb[0]! - red) ** 2 + (rgb[1]! - green) ** 2 + (rgb[2]! - blue) ** 2;
    if (gap < nearest.gap) nearest = { entry, gap };
  });
  return nearest.entry;
}

export interface IndexedImage {
  /** Red, green and blue of each entry. */
  palette: Uint8Array;
  pixels: Uint8Array;
}

const palette = Uint8Array.from(PALETTE.flat());

const pixelsOf = (rgba: Uint8Array) => new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);

export const showsColour = (rgba: Uint8Array, colour: string) =>
  pixelsOf(rgba).includes(pixelsOf(Uint8Array.of(...toRgb(colour), 255))[0]!);

export function toPalette(rgba: Uint8Array): IndexedImage {
  const source = pixelsOf(rgba);
  const pixels = new Uint8Array(source.length);
  for (let at = 0; at < source.length; at++) {
    pixels[at] = (entries[keyOf(source[at]!)] ||= nearestEntry(source[at]!) + 1) - 1;
  }
  return { palette, pixels };
}
