import type { LatLng } from '@licol/domain/common/geo';
import { mapValues, once } from 'es-toolkit';
import { worldTowns } from './worldTowns';

/** Steps of about 5 km. */
const STEPS_IN_A_DEGREE = 20;

/** Where several towns share a commune, the largest comes last and stays. */
const townsByCode = once(() => {
  const french = worldTowns().filter(({ communeCode }) => communeCode);
  return new Map(french.sort((a, b) => a.population - b.population).map((town) => [town.communeCode, town]));
});

export const townOfCommune = (communeCode: string) => townsByCode().get(communeCode);

export const blurred = ({ lat, lng }: LatLng): LatLng =>
  mapValues({ lat, lng }, (degrees) => Math.round(degrees * STEPS_IN_A_DEGREE) / STEPS_IN_A_DEGREE);

/** Stands for a home that must not be shown. A commune too small to be known gets a point that is merely near. */
export function townCentre(communeCode: string, home: LatLng): LatLng {
  const town = townOfCommune(communeCode);
  return town ? { lat: town.lat, lng: town.lng } : blurred(home);
}
