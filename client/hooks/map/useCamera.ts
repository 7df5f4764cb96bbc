import { toPosition, type LatLng, type Position } from '@licol/domain/common/geo';
import type { WorldBox } from '@licol/domain/common/mercator';
import { boxOf, cameraOn, zoomOf, type Insets, type Size } from '@licol/domain/map/camera';
import { useState } from 'react';

const FIRST_ZOOM = 15;

/** Compared by value, so it can be written inline. With no zoom, a centre keeps the rider's. */
export type MapFocus = ({ centre: LatLng; zoom?: number } | { fit: readonly Position[] }) & {
  /** Change it to go back to the same place after the rider has moved the map. */
  visit?: number;
};

/** Where to look when nothing is known of the rider. */
export const FRANCE: MapFocus = { centre: { lat: 46.6, lng: 2.2 }, zoom: 4.5 };

/** Where the map is told to go, and where it last came to rest. */
export function useCamera(focus: MapFocus | null, size: Size | null, insets: Insets) {
  const [move, setMove] = useState<{ key: string; camera: WorldBox }>();
  const [shown, setShown] = useState<WorldBox>();

  const positions = !focus ? [] : 'fit' in focus ? focus.fit : [toPosition(focus.centre)];
  if (focus && size && positions.length > 0) {
    const target = boxOf(positions);
    const key = JSON.stringify([target, size, 'zoom' in focus && focus.zoom, focus.visit]);
    if (key !== move?.key) {
      const zoom =
        'fit' in focus ? undefined : (focus.zoom ?? (shown ? zoomOf(shown, size.width) : FIRST_ZOOM));
      setMove({ key, camera: cameraOn(target, size, insets, zoom) });
    }
  } else if (move?.key) setMove({ ...move, key: '' });

  return { camera: move?.camera, shown: shown ?? move?.camera, onMoved: setShown };
}
