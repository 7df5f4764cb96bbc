import type { LatLng } from '@licol/domain/common/geo';
import type { Language } from '@licol/domain/common/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScheduledNotice } from '../../client/device/notifications';
import type { Permission } from '../../client/device/permission';
import { SAMPLE_YARD } from './samplePosition';

export const PERMISSIONS = [
  'location',
  'backgroundLocation',
  'notifications',
  'exactAlarms',
  'camera',
  'motion',
] as const;
export type PermissionName = (typeof PERMISSIONS)[number];

/** The pretend phone: all that the stand-ins read, and that the dev panel and the tests set. It outlives the app. */
export interface PhoneState {
  os: 'ios' | 'android';
  language: Language;
  zone: string;
  clockOffset: number;
  online: boolean;
  inFront: boolean;
  storageFull: boolean;
  position: LatLng;
  /** A missing one is undetermined, and is granted when the app asks. */
  permissions: Partial<Record<PermissionName, Permission>>;
  secrets: Record<string, string>;
  scheduled: ScheduledNotice[];
  /** Every notification that was shown, oldest first. */
  fired: (ScheduledNotice & { dismissed?: boolean })[];
  /** What the app handed to the phone: links, shares, vibrations. */
  handedOver: { kind: string; detail: string }[];
}

export type Phone = StoreApi<PhoneState>;

export const createPhone = (state: Partial<PhoneState> = {}): Phone =>
  createStore<PhoneState>(() => ({
    os: 'android',
    language: 'en',
    zone: 'Europe/Paris',
    clockOffset: 0,
    online: true,
    inFront: true,
    storageFull: false,
    position: SAMPLE_YARD,
    permissions: {},
    secrets: {},
    scheduled: [],
    fired: [],
    handedOver: [],
    ...state,
  }));

export const watch = <Key extends keyof PhoneState>(
  phone: Phone,
  key: Key,
  listener: (value: PhoneState[Key]) => void,
) => phone.subscribe((state, before) => state[key] !== before[key] && listener(state[key]));

export const handOver = (phone: Phone, kind: string, detail = '') =>
  phone.setState(({ handedOver }) => ({ handedOver: [...handedOver.slice(-99), { kind, detail }] }));

export const permissionOf = (phone: Phone, name: PermissionName) =>
  phone.getState().permissions[name] ?? 'undetermined';

export const setPermission = (phone: Phone, name: PermissionName, permission: Permission) =>
  phone.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: permission } }));

export function askPermission(phone: Phone, name: PermissionName): Permission {
  if (permissionOf(phone, name) === 'undetermined') setPermission(phone, name, 'granted');
  return permissionOf(phone, name);
}
