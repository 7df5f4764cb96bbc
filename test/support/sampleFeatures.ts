import { lineLengthM, METRES_PER_DEGREE, toRadians } from '@licol/domain/common/geo';
import { locatePath } from '@licol/domain/paths/path';
import { ACCESS_VALUES } from '@licol/domain/paths/way';
import { range } from 'es-toolkit/math';
import { SAMPLE_YARD } from '../../dev/standIns/samplePosition';

/** Invented lines of 20 points, spread evenly over a disc, in metres east and north of its middle. */
export const windingLines = (count: number, radiusM: number) =>
  range(count).map((index) => {
    const [away, angle, stride] = [radiusM * Math.sqrt(index / count), index * 2.399_963, 8 + (index % 20)];
    return range(20).map((step) => [
      away * Math.cos(angle) + step * stride * Math.cos(index),
      away * Math.sin(angle) + step * stride * Math.sin(index) + 20 * Math.sin(step),
    ]);
  });

export function samplePaths(centre, count: number, radiusM: number) {
  const degrees = ([east, north]) => [
    centre.lng + east / METRES_PER_DEGREE / Math.cos(toRadians(centre.lat)),
    centre.lat + north / METRES_PER_DEGREE,
  ];
  return windingLines(count, radiusM).map((spots, index) => {
    const coordinates: any = spots.map(degrees);
    const lengthM = lineLengthM(coordinates);
    return locatePath(centre, {
      sourceId: `way/-${index}`,
      category: 'paths',
      kind: 'track',
      name: 'Track',
      unnamed: true,
      geometry: { type: 'LineString', coordinates },
      lengthM,
      wayIds: [-index],
      horseAccess: ACCESS_VALUES[index % 4],
      accessReason: { rule: 'default', kind: 'track' },
      footAccess: 'allowed',
      surface: 'gravel',
      surfaces: [{ surface: 'gravel', lengthM }],
      terrain: 'easy',
      routes: [],
      obstacles: [],
      noWayThrough: false,
      dataDate: null,
      sample: true,
    });
  });
}

export const SAMPLE_LOOP = {
  geometry: {
    type: 'LineString',
    coordinates: [
      [1.85, 47.55],
      [1.86, 47.55],
      [1.86, 47.56],
      [1.85, 47.55],
    ],
  },
  distanceM: 3200,
  durationS: 1920,
  approachM: 0,
  roadShare: 0.2,
  unstatedShare: 0.7,
  repeatedShare: 0,
  surfaces: [{ surface: 'dirt', lengthM: 3200 }],
  busyRoadM: 0,
  difficultM: 0,
  gates: 1,
  fords: 0,
  busyCrossings: 0,
  wayIds: [-1],
};

export const SAMPLE_VET = {
  ...SAMPLE_YARD,
  sourceId: 'node/-1',
  category: 'vet',
  categories: ['vet'],
  name: 'Veterinary practice, Bellefougère',
  unnamed: true,
  address: null,
  town: 'Bellefougère',
  phone: null,
  equine: false,
  source: 'Licol sample data',
  sample: true,
};
