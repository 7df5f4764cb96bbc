import type { AREA_KINDS, LINE_KINDS } from '../importer/osm/featureKinds';

/** Part of each cached tile's name. Raise it with any change to how tiles look. */
export const STYLE_VERSION = 2;

// Everything is pale and low in contrast, so that the app's own lines and controls stand out.
export const LAND = '#F6F4EE';
export const WATER = '#B9D9EB';
export const BORDER = '#B4A9BC';

/** In drawing order. */
export const GROUND = {
  farmland: '#F3F0DA',
  residential: '#EDEAE4',
  industrial: '#E8E5E7',
  meadow: '#E5EFD3',
  orchard: '#DFEBC6',
  scrub: '#DAE6C8',
  wood: '#CBE0BC',
  park: '#D7EBCB',
  wetland: '#D5E7DF',
  rock: '#E4E1DC',
  sand: '#F5EBCB',
  glacier: '#EDF6FA',
} satisfies Record<Exclude<keyof typeof AREA_KINDS, 'water' | 'building'>, string>;

export const BUILDING = '#DFD9D0';
export const BUILDING_EDGE = '#C7C0B2';

/** Widths are in points. A stroke of one pixel or less is much the quickest to draw. */
export const CONTOUR = { colour: '#CDBE9F', width: 0.5 };
export const INDEX_CONTOUR = { colour: '#B39A72', width: 0.5 };
export const INDEX_CONTOUR_M = 100;
/** By zoom. Wider views have no contours. As on paper maps, mountains get fewer, or they would double a tile's size. */
export const CONTOUR_INTERVALS_M: Record<number, { lowland: number; mountain: number } | undefined> = {
  13: { lowland: 20, mountain: 100 },
  14: { lowland: 10, mountain: 50 },
  15: { lowland: 10, mountain: 50 },
  16: { lowland: 10, mountain: 20 },
  17: { lowland: 10, mountain: 10 },
};

/** A value at some zooms. Between them it is interpolated. */
export type ByZoom = Record<number, number>;

export interface LineStyle {
  colour: string;
  /** In points. */
  width: ByZoom;
  /** An edge on both sides. A road too thin for one is drawn in this colour alone. */
  casing?: string;
  /** In widths. */
  dash?: number[];
}

export type LineStyles = Partial<Record<keyof typeof LINE_KINDS, LineStyle>>;

export const WATERWAYS: LineStyles = {
  stream: { colour: '#9CC6E0', width: { 13: 0.6, 15: 1.3, 17: 3 } },
  river: { colour: WATER, width: { 8: 0.7, 12: 1.8, 15: 4.5, 17: 9 } },
};

const TRAIL = '#A99A83';
const STREET = { colour: '#FFFFFF', casing: '#D3CDC1' };

/** In drawing order. */
export const ROADS: LineStyles = {
  tunnel: { colour: '#B3B5BA', width: { 11: 0.7, 14: 1.5, 17: 3 }, dash: [2, 1] },
  footway: { colour: '#C2B8A8', width: { 14: 0.5, 15: 0.8, 17: 1.3 }, dash: [2, 1.6] },
  path: { colour: TRAIL, width: { 12: 0.4, 13: 0.5, 15: 0.9, 17: 1.4 }, dash: [3, 2] },
  track: { colour: TRAIL, width: { 12: 0.4, 13: 0.5, 14: 0.9, 17: 2 }, dash: [6, 2] },
  service: { ...STREET, width: { 14: 1.1, 15: 1.8, 17: 5 } },
  street: { ...STREET, width: { 12: 0.5, 13: 1.2, 14: 2.2, 15: 3.8, 16: 6.5, 17: 11 } },
  railway: { colour: '#B3B5BA', width: { 10: 0.5, 14: 1.1, 17: 2 } },
  tertiary: { colour: '#FFFFFF', casing: '#C7C0B2', width: { 11: 0.8, 12: 1.4, 14: 3.2, 16: 8, 17: 13 } },
  secondary: { colour: '#FEF6DC', casing: '#D9CBA2', width: { 10: 0.9, 12: 1.9, 14: 3.8, 16: 9, 17: 14 } },
  primary: { colour: '#FCE7C6', casing: '#DFC197', width: { 8: 0.6, 10: 1.3, 14: 4.4, 16: 10, 17: 15 } },
  motorway: { colour: '#F6D3BC', casing: '#DBAE92', width: { 7: 0.8, 10: 1.7, 14: 4.4, 16: 10, 17: 15 } },
};

const THINNEST_CASED_ROAD = 1;
const CASING_WIDTH = { 10: 0.8, 14: 1, 17: 1.6 };

/** In drawing order. All casings go under all fills, so that roads open into each other. */
export function strokesAt(styles: LineStyles, zoom: number) {
  const casings = [];
  const fills = [];
  for (const [kind, { colour, casing, ...style }] of Object.entries(styles)) {
    const width = atZoom(style.width, zoom);
    const dash = style.dash?.map((length) => length * Math.max(width, 0.8));
    const isCased = casing && width > THINNEST_CASED_ROAD;
    if (isCased) casings.push({ kind, colour: casing, width: width + atZoom(CASING_WIDTH, zoom), dash });
    fills.push({ kind, colour: isCased ? colour : (casing ?? colour), width, dash });
  }
  return [...casings, ...fills];
}

export function atZoom(values: ByZoom, zoom: number): number {
  const zooms = Object.keys(values).map(Number);
  const below = zooms.findLast((stop) => stop <= zoom) ?? zooms[0]!;
  const above = zooms.find((stop) => stop >= zoom) ?? below;
  if (above === below) return values[below]!;
  return values[below]! * (values[above]! / values[below]!) ** ((zoom - below) / (above - below));
}
