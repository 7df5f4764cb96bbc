import type { FeatureKind } from '../../importer/osm/featureKinds';
import type { ByZoom } from '../style';

export const FACES = ['500Medium', '500Medium_Italic', '600SemiBold', '700Bold'] as const;

export interface Typeface {
  face: (typeof FACES)[number];
  /** In points. */
  size: ByZoom;
  ink: string;
  spacedCapitals?: boolean;
  /** How far above its line a name stands, in points. */
  rise?: number;
}

export const HALO = '#FBFAF6';
const SLATE = '#3B4658';
const GREY = '#5F6875';
const BLUE = '#3A6788';
const BROWN = '#75634B';
const GREEN = '#4B6B43';
const MAUVE = '#756B82';
export const INKS = [SLATE, GREY, BLUE, BROWN, GREEN, MAUVE];

export const COUNTRY_TYPE: Typeface = {
  face: '700Bold',
  size: { 2: 8, 6: 11 },
  ink: MAUVE,
  spacedCapitals: true,
};

/** Where two names would collide, the kind listed first wins. */
export const POINT_TYPE = {
  city: { face: '700Bold', size: { 4: 10, 8: 12.5, 13: 16 }, ink: SLATE },
  town: { face: '600SemiBold', size: { 6: 10, 10: 11.5, 14: 15 }, ink: SLATE },
  village: { face: '600SemiBold', size: { 9: 9.5, 12: 10.5, 15: 13.5 }, ink: SLATE },
  suburb: { face: '600SemiBold', size: { 13: 8.5, 16: 10.5 }, ink: GREY, spacedCapitals: true },
  lake: { face: '500Medium_Italic', size: { 10: 9.5, 16: 11 }, ink: BLUE },
  peak: { face: '500Medium', size: { 13: 9, 16: 10.5 }, ink: BROWN },
  hamlet: { face: '600SemiBold', size: { 13: 9, 16: 11.5 }, ink: GREY },
  forest: { face: '500Medium_Italic', size: { 12: 9.5, 16: 11.5 }, ink: GREEN },
  pass: { face: '500Medium_Italic', size: { 13: 9, 16: 10.5 }, ink: BROWN },
  locality: { face: '500Medium_Italic', size: { 15: 9.5, 17: 11 }, ink: GREY },
} satisfies Partial<Record<FeatureKind, Typeface>>;

export const CONTOUR_TYPE: Typeface = { face: '500Medium_Italic', size: { 14: 7.5, 17: 9 }, ink: BROWN };

const ROAD: Typeface = { face: '500Medium', size: { 15: 8.5, 17: 10 }, ink: GREY };
// The app draws its own line over each path.
const TRAIL: Typeface = { ...ROAD, ink: BROWN, rise: 9 };
const WATERWAY: Typeface = { face: '500Medium_Italic', size: { 13: 9, 17: 11 }, ink: BLUE };

/** Names along lines, from a zoom on. The kind listed first wins. */
export const LINE_TYPE: Partial<Record<FeatureKind, Typeface & { from: number }>> = {
  river: { ...WATERWAY, from: 12 },
  motorway: { ...ROAD, from: 12 },
  primary: { ...ROAD, from: 12 },
  secondary: { ...ROAD, from: 13 },
  tertiary: { ...ROAD, from: 14 },
  track: { ...TRAIL, from: 14 },
  path: { ...TRAIL, from: 15 },
  stream: { ...WATERWAY, from: 14 },
  street: { ...ROAD, from: 16 },
  service: { ...ROAD, from: 17 },
};
