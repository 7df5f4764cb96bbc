import type { LatLng } from '@licol/domain/common/geo';
import type { Unsubscribe } from '../utils/listeners';
import type { Permission } from './permission';

export interface Fix extends LatLng {
  at: number;
  accuracyM: number | null;
  ele: number | null;
  /** Metres a second. Android says zero when it does not know. */
  speed?: number;
}

export type LocationScope = 'foreground' | 'background';

export interface Location {
  permission(scope: LocationScope): Promise<Permission>;
  requestPermission(scope: LocationScope): Promise<Permission>;
  /** False when location is switched off for the whole phone. */
  isOn(): Promise<boolean>;
  /** Null when the phone finds no position in good time. */
  current(): Promise<Fix | null>;
  /** Follows the rider for a map on screen. It needs only the foreground permission. */
  watch(listener: (fix: Fix) => void): Unsubscribe;
  /** Call while in front. Android shows the notice for as long as tracking runs. */
  startTracking(notice: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
  /** Batches of about one fix a second while tracking, also with the screen locked. */
  onFixes(listener: (fixes: Fix[]) => unknown): Unsubscribe;
}
