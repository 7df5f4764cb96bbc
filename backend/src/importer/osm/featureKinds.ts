/** The zooms that each `level` of map_features serves. Below the first, the map shows outlines and towns alone. */
export const LEVELS = [
  { minZoom: 7, maxZoom: 10 },
  { minZoom: 11, maxZoom: 13 },
  { minZoom: 14, maxZoom: 17 },
] as const;

/** The first zoom that shows a kind, then its OpenStreetMap tags. The first kind that matches wins. */
type Rule = readonly [minZoom: number, ...tags: string[]];

/** Outer rings and holes wind opposite ways, so a row is filled by the non-zero rule. */
export const AREA_KINDS = {
  building: [15, 'building=*'],
  water: [7, 'natural=water', 'waterway=riverbank,dock', 'landuse=reservoir,basin'],
  wood: [7, 'natural=wood', 'landuse=forest'],
  wetland: [10, 'natural=wetland,mud'],
  sand: [10, 'natural=beach,sand,shingle'],
  rock: [9, 'natural=bare_rock,scree', 'landuse=quarry'],
  glacier: [8, 'natural=glacier'],
  scrub: [10, 'natural=scrub,heath'],
  orchard: [11, 'landuse=orchard,vineyard,allotments,plant_nursery'],
  meadow: [11, 'landuse=meadow,grass', 'natural=grassland,fell'],
  farmland: [11, 'landuse=farmland'],
  park: [
    12,
    'leisure=park,golf_course,pitch,horse_riding',
    'landuse=cemetery,recreation_ground,village_green',
  ],
  industrial: [11, 'landuse=industrial,commercial,retail,railway'],
  residential: [9, 'landuse=residential,farmyard'],
} as const satisfies Record<string, Rule>;

export const LINE_KINDS = {
  /** The land is on its left. Kept at the closest level alone, which every zoom reads it from. */
  coastline: [14, 'natural=coastline'],
  motorway: [7, 'highway=motorway,motorway_link,trunk,trunk_link'],
  primary: [8, 'highway=primary,primary_link'],
  secondary: [10, 'highway=secondary,secondary_link'],
  tertiary: [11, 'highway=tertiary,tertiary_link'],
  street: [12, 'highway=unclassified,residential,living_street,road'],
  service: [14, 'highway=service,pedestrian'],
  track: [12, 'highway=track'],
  path: [12, 'highway=path,bridleway'],
  footway: [14, 'highway=footway,cycleway,steps'],
  railway: [10, 'railway=rail,narrow_gauge'],
  /** Any of the above, for a long way under ground. */
  tunnel: [11],
  river: [8, 'waterway=river,canal'],
  stream: [13, 'waterway=stream'],
} as const satisfies Record<string, Rule>;

/** Labels. Only named points are kept. */
export const POINT_KINDS = {
  city: [7, 'place=city'],
  town: [9, 'place=town'],
  village: [11, 'place=village'],
  suburb: [13, 'place=suburb,quarter'],
  hamlet: [13, 'place=hamlet'],
  locality: [15, 'place=isolated_dwelling,farm,locality,neighbourhood'],
  peak: [12, 'natural=peak'],
  pass: [13, 'natural=saddle'],
  lake: [10],
  forest: [12],
} as const satisfies Record<string, Rule>;

/** The kind of point that carries an area's name. */
export const AREA_LABELS: Record<string, keyof typeof POINT_KINDS | undefined> = {
  water: 'lake',
  wood: 'forest',
};

export type FeatureKind = keyof typeof AREA_KINDS | keyof typeof LINE_KINDS | keyof typeof POINT_KINDS;
