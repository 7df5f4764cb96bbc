import type { AccountDevices } from '../accountDevices';

export const accountDevices: AccountDevices = {};
