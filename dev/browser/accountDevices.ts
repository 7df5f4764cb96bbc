import type { AccountDevices } from '../../client/device/accountDevices';
import type { Phone } from '../standIns/phoneState';

export const browserAccountDevices = (_phone: Phone): AccountDevices => ({});
