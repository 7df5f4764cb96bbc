import type { FeedSort } from '@licol/domain/rides/ride';
import { round } from 'es-toolkit/math';
import { useState } from 'react';
import type { FeedFilters } from '../../api/rides';
import { usePosition } from '../map/usePosition';
import { useUser } from '../useStores';

/** Null is anywhere. */
export const RADII_KM = [10, 25, 50, 100, null];
export const LENGTHS = {
  any: {},
  short: { maxLength: 8000 },
  medium: { minLength: 8000, maxLength: 20_000 },
  long: { minLength: 20_000 },
};

export interface FeedChoices {
  sort: FeedSort;
  radiusKm: number | null;
  length: keyof typeof LENGTHS;
  horsesOnly: boolean;
}

/** The feed is centred on the rider, or else on home. With neither, it shows what is popular anywhere. */
export function useFeedFilters() {
  const [chosen, setChosen] = useState<FeedChoices>({
    sort: 'nearby',
    radiusKm: 50,
    length: 'any',
    horsesOnly: false,
  });
  const location = usePosition();
  const user = useUser();
  const lat = location.position?.lat ?? user?.homeLat;
  const lng = location.position?.lng ?? user?.homeLng;
  // Rounded, so that a few steps neither reload the feed nor miss its saved copy.
  const centre =
    typeof lat === 'number' && typeof lng === 'number' ? { lat: round(lat, 2), lng: round(lng, 2) } : null;

  const choices: FeedChoices = centre ? chosen : { ...chosen, sort: 'popular', radiusKm: null };
  const { sort, radiusKm, length, horsesOnly } = choices;
  const filters: FeedFilters = {
    sort,
    ...(horsesOnly ? { activity: 'horse' } : { horseFirst: true }),
    ...centre,
    ...LENGTHS[length],
    radius: radiusKm ? radiusKm * 1000 : undefined,
  };
  return {
    location,
    hasCentre: !!centre,
    choices,
    choose: (changes: Partial<FeedChoices>) => setChosen({ ...chosen, ...changes }),
    filters: location.permission ? filters : null,
  };
}
