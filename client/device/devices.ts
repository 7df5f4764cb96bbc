import type { ComponentType } from 'react';
import type { AuthBrowser } from './authBrowser';
import type { Location } from './location';
import type { MapDevices } from './mapDevices';
import type { Notifications } from './notifications';
import type { DateInputProps, Pickers } from './pickers';
import type { SafetyDevices } from './safetyDevices';
import type { Sharing } from './sharing';
import type { Database, Files, Secrets } from './storage';
import type { Clock, Haptics, Links, Network, System } from './system';

/** Everything that the app asks of a phone. An entry file hands it in. */
export interface Devices extends MapDevices, SafetyDevices {
  clock: Clock;
  system: System;
  network: Network;
  links: Links;
  haptics: Haptics;
  database: Database;
  secrets: Secrets;
  files: Files;
  pickers: Pickers;
  sharing: Sharing;
  notifications: Notifications;
  location: Location;
  authBrowser: AuthBrowser;
  DateInput: ComponentType<DateInputProps>;
}
