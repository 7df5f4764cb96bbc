import type { Viewport } from '@licol/domain/map/camera';
import { linePicker } from '@licol/domain/map/linesInView';
import type { Feature } from '@licol/domain/map/nearby';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNearby } from './useMapLookup';

const WIDEST_ZOOM = 12.5;
/** The view's middle is rounded to these, so that a rider on the move asks anew only every 2 km or so. */
const STEPS_PER_DEGREE = 50;
const RADIUS_M = 3500;

const rounded = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

/** The paths around a view. The last ones stay until the next have come. */
export function usePathsAround(viewport?: Viewport): Feature[] {
  const centre = viewport && viewport.zoom >= WIDEST_ZOOM ? viewport.centre : null;
  const { answer } = useNearby(
    centre && { lat: rounded(centre.lat), lng: rounded(centre.lng), category: 'paths', radius: RADIUS_M },
  );
  const [last, setLast] = useState<Feature[]>([]);
  if (answer && answer.items !== last) setLast(answer.items);
  return last;
}

/** Those of the features that are paths worth drawing in a view. */
export function usePathsInView(features: Feature[], viewport?: Viewport) {
  const pathsIn = useMemo(
    () => linePicker(features.filter((feature) => feature.category === 'paths')),
    [features],
  );
  return useDeferredValue(useMemo(() => (viewport ? pathsIn(viewport) : []), [pathsIn, viewport]));
}
