import { radiiOf } from '@licol/domain/map/nearby';
import { matchesPathFilter, type PathFilter } from '@licol/domain/paths/path';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../useStores';
import { useNearby } from './useMapLookup';
import { useOrigin } from './useOrigin';

export type MapBrowser = ReturnType<typeof useMapBrowser>;

/** What the Map tab asks for, and what it has found. */
export function useMapBrowser() {
  const { mapView } = useStores();
  const { filter, search } = useStore(mapView);
  const where = useOrigin();
  const { origin, isOnRider, rider } = where;
  const { answer, ...status } = useNearby(origin && { lat: origin.lat, lng: origin.lng, ...search });

  const mustAsk = isOnRider && rider.permission === 'undetermined';
  const ask = useEffectEvent(rider.locate);
  useEffect(() => void (mustAsk && ask()), [mustAsk]);

  const features = useMemo(
    () => answer?.items.filter((item) => item.category !== 'paths' || matchesPathFilter(item, filter)) ?? [],
    [answer, filter],
  );

  return {
    ...where,
    ...search,
    ...status,
    answer,
    features,
    filter,
    /** None when the answer was cut short: a wider one would hold the same. */
    widerRadius: answer?.nextCursor
      ? undefined
      : radiiOf(search.category).find((radius) => radius > search.radius),
    setCategory: mapView.setCategory,
    refine: (changes: { radius?: number; equine?: boolean }) =>
      mapView.setState({ search: { ...search, ...changes } }),
    setFilter: (next: PathFilter) => mapView.setState({ filter: next }),
  };
}
