import type { Devices } from '../devices';
import { authBrowser } from './authBrowser';
import { database } from './database';
import { DateInput } from './DateInput';
import { files } from './files';
import { location } from './location';
import { mapDevices } from './mapDevices';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { safetyDevices } from './safetyDevices';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { clock, haptics, links, network, system } from './system';

export const phoneDevices: Devices = {
  clock,
  system,
  network,
  links,
  haptics,
  database,
  secrets,
  files,
  pickers,
  sharing,
  notifications,
  location,
  DateInput,
  ...mapDevices,
  ...safetyDevices,
  authBrowser,
};
