import { radiiOf, type MapCategory } from '@licol/domain/map/nearby';
import { matchesPathFilter, type PathFilter } from '@licol/domain/paths/path';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../useStores';
import { useNearby } from './useAtlas';
import { useOrigin } from './useOrigin';

const startOf = (category: MapCategory) => ({
  category,
  radius: radiiOf(category)[0] as number,
  equine: false,
});

export type MapBrowser = ReturnType<typeof useMapBrowser>;

/** What the Map tab asks for, and what it has found. */
export function useMapBrowser() {
  const { mapView } = useStores();
  const filter = useStore(mapView, (view) => view.filter);
  const where = useOrigin();
  const { origin, isOnRider, rider } = where;
  const [search, setSearch] = useState(startOf('paths'));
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
    setCategory: (category: MapCategory) => setSearch(startOf(category)),
    refine: (changes: { radius?: number; equine?: boolean }) => setSearch({ ...search, ...changes }),
    setFilter: (next: PathFilter) => mapView.setState({ filter: next }),
  };
}
