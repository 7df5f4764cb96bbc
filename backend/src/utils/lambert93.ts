import type { Position } from '@licol/domain/common/geo';
import proj4 from 'proj4';

/** Mainland France's official projection, in metres east and north. */
const projection = proj4(
  '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80 +units=m',
);

export const toLambert93 = (position: Position): [number, number] => projection.forward(position);
export const fromLambert93 = (metres: [number, number]): Position => projection.inverse(metres);

/** Overseas departments have projections of their own, whose metres fall outside these. */
export const isLambert93 = ([east, north]: [number, number]) =>
  east > 0 && east < 1_300_000 && north > 6_000_000 && north < 7_200_000;
