import type { Tags } from '@licol/domain/paths/way';

// Everything here is invented. The phone numbers are in ranges that France keeps for fiction.

/** On the squared paper of land.ts. */
export type Spot = [u: number, v: number];

export interface Course {
  tags: Tags;
  /** Corners, joined along the paper's lines or its diagonals. */
  through: Spot[];
}

/** Reads "0,0 2,0" as spots. */
const spots = (text: string) => text.split(' ').map((spot) => spot.split(',').map(Number) as Spot);
const course = (through: string, tags: Tags): Course => ({ tags, through: spots(through) });
const point = (at: string, tags: Tags) => ({ tags, at: spots(at)[0]! });

export const YARD: Spot = [0.25, 0];

/** The river winds within the row of squares above this line. */
export const RIVER_ROW = 2;

/** Each joins the river at this u, and rises at that v. */
export const STREAMS = spots('-2.5,-2.4 1.5,7.5 5.5,-6.5 -8.5,-3.5');

export const ROADS = [
  course('-11,-5 -7,-5 -5,-3 4,-3 6,-1 12,-1', {
    highway: 'secondary',
    ref: 'D 724',
    name: 'Route de Bellefougère',
  }),
  course('3,-12 3,-8 2,-7 2,-3 2,0 3,1 3,5 5,7 5,11', { highway: 'tertiary', name: 'Route de Villechêne' }),
  course('-7,-10 -7,-5 -7,-1 -6,0 -6,4 -8,6 -8,9', { highway: 'tertiary', name: 'Route de Vaucœur' }),
  course('-6,4 -4,4 -3,5 3,5 7,5 8,4 11,4', { highway: 'unclassified', name: 'Route des Coteaux' }),
  course('8,4 8,-4 7,-5 7,-10', { highway: 'unclassified', name: 'Route du Moulin' }),
  course('0,0 2,0', { highway: 'unclassified', name: 'Route des Écuries' }),
];

/** Near the yard, a path of each kind that the app tells apart. */
export const NAMED_PATHS = [
  course('0,0 -4,0', { highway: 'bridleway', surface: 'sand', name: 'Allée des Cavaliers' }),
  course('0,0 0,5', { highway: 'track', surface: 'dirt', name: 'Chemin du Gué' }),
  course('0,0 0,-3', { highway: 'track', surface: 'gravel', name: 'Chemin des Bruyères' }),
  course('-1,0 -1,-2', {
    highway: 'track',
    surface: 'compacted',
    access: 'forestry',
    name: 'Route forestière du Chêne',
  }),
  course('0,-1 2,-1', { highway: 'track', surface: 'gravel', access: 'private', name: 'Allée du Château' }),
  course('0,1 2,1', { highway: 'bridleway', surface: 'grass', name: 'Sentier de l’Échalier' }),
  course('0,2 3,2', { highway: 'footway', surface: 'asphalt', name: 'Promenade des Lavoirs' }),
];

export const HORSE_ROUTE = course('0,0 -4,0 -4,3 0,3 0,0', {
  type: 'route',
  route: 'horse',
  name: 'Boucle des Deux Gués',
  ref: 'E1',
  roundtrip: 'yes',
});

export const OBSTACLES = [
  ...['0,2.5', '-4,2.5', '6,2.5', '-9,2.5'].map((at) => point(at, { ford: 'yes' })),
  ...['-1.5,0', '0,-1.5', '0,3.5', '-4,1.25'].map((at) => point(at, { barrier: 'gate' })),
  point('0.125,-1', { barrier: 'gate', locked: 'yes' }),
  point('0.75,1', { barrier: 'stile' }),
  point('-1,-1.5', { barrier: 'cattle_grid' }),
];

const REACH = { town: 0.75, village: 0.48, hamlet: 0.22 };
const village = (at: string, place: keyof typeof REACH, name: string) => ({
  ...point(at, { place, name }),
  reach: REACH[place],
});

export const VILLAGES = [
  village('2,-3', 'town', 'Bellefougère'),
  village('3,5', 'village', 'Villechêne'),
  village('-6,4', 'village', 'Vaucœur'),
  village('-7,-5', 'village', 'Saint-Éloi-des-Landes'),
  village('8,-1', 'village', 'Moulin-Rouan'),
  village('0.45,0', 'hamlet', 'La Licolière'),
  village('-1,5', 'hamlet', 'Les Alezans'),
  village('3,-8', 'hamlet', 'La Martingale'),
  village('-7,-1', 'village', 'La Ferté-Sellier'),
  village('7,-6', 'hamlet', 'Les Étriers'),
  village('8,4', 'hamlet', 'La Pommelée'),
  village('5,9', 'hamlet', 'Haute-Avoine'),
];

export const PLACES = [
  point('0.3,0.08', {
    amenity: 'animal_boarding',
    animal_boarding: 'horse',
    name: 'Écuries de la Licolière',
    phone: '+33 2 61 91 00 01',
  }),
  point('2.3,-2.94', {
    amenity: 'veterinary',
    name: 'Clinique équine des Fougères',
    phone: '+33 2 61 91 00 02',
    'addr:housenumber': '12',
    'addr:street': 'Route de Bellefougère',
    'addr:city': 'Bellefougère',
  }),
  point('3.06,5.2', {
    amenity: 'veterinary',
    name: 'Cabinet vétérinaire du Lavoir',
    phone: '+33 2 61 91 00 03',
  }),
  point('-6.9,-5.06', { amenity: 'veterinary' }),
  point('-5.8,4.06', { craft: 'farrier', name: 'Maréchalerie de Vaucœur', phone: '+33 6 39 98 00 04' }),
  point('1.94,-3.3', {
    healthcare: 'osteopath',
    name: 'Ostéopathie équine du Val',
    phone: '+33 6 39 98 00 05',
  }),
  point('7.8,-0.94', { healthcare: 'dentist', name: 'Dentisterie équine Rouan', phone: '+33 6 39 98 00 06' }),
  point('2.12,-1.6', {
    leisure: 'horse_riding',
    name: 'Poney club des Bruyères',
    phone: '+33 2 61 91 00 07',
  }),
  point('-1.2,5.12', { leisure: 'horse_riding' }),
  point('1.8,-2.94', { shop: 'equestrian', name: 'Sellerie du Licol', phone: '+33 2 61 91 00 08' }),
];

/** Woods cover the squares within `reach` of these spots, give or take. */
export const FORESTS = [
  { at: [-3, -0.5], reach: 2.7 },
  { at: [-2, -8], reach: 3.2 },
  { at: [-1, 9], reach: 2.9 },
  { at: [5.5, 1], reach: 1.5 },
  { at: [10, -5], reach: 2.2 },
  { at: [-11, 0], reach: 2.4 },
] as const;
