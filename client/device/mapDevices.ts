import type { LatLng, Position } from '@licol/domain/common/geo';
import type { WorldBox } from '@licol/domain/common/mercator';
import type { ComponentType, ReactNode } from 'react';

export interface MapSurfaceProps {
  /** A `{z}/{x}/{y}` template. */
  tileUrl: string;
  /** A folder of `{z}/{x}/{y}` files, which show wherever the server's tiles do not come. */
  tileFolder: string;
  online: boolean;
  /** The map goes there each time this is a new object. */
  camera: WorldBox;
  onMoved(camera: WorldBox): void;
  onDrag?(): void;
  onPress?(at: LatLng): void;
  /** Lines and markers. */
  children: ReactNode;
}

export interface MapStrokeProps {
  points: readonly Position[];
  color: string;
  width: number;
  /** Lengths of dash and gap, in points. */
  dash?: readonly number[];
  /** From 0 up. A higher one is drawn over a lower. */
  layer: number;
}

export interface MapPinProps {
  at: LatLng;
  label: string;
  onPress?(): void;
  /** From 0 up. A higher one is drawn over a lower. */
  layer: number;
  /** Centred on `at`. Android takes a picture of it, so a new look needs a new key. */
  children: ReactNode;
}

export interface MapDevices {
  /** Null where no map can be drawn: on Android, in a build without a Google key. */
  map: {
    Surface: ComponentType<MapSurfaceProps>;
    Stroke: ComponentType<MapStrokeProps>;
    Pin: ComponentType<MapPinProps>;
  } | null;
}
