import { SECOND } from '@licol/domain/common/time';
import { navigationRef } from '../../client/app/navigation/Navigator';
import { Root } from '../../client/app/Root';
import type { Devices } from '../../client/device/devices';
import { database } from '../../client/device/phone/database';
import { runtimeStarter, type Runtime } from '../../client/stores/runtime';
import { createStandIns, type Controls } from '../standIns';
import { createPhone, type PhoneState } from '../standIns/phoneState';
import { failingWhenFull } from '../standIns/system';
import { authBrowser } from './authBrowser';
import { DateInput } from './DateInput';
import { files } from './files';
import { browserMapDevices } from './mapDevices';
import { browserPickers } from './pickers';
import { browserSharing } from './sharing';

const STATE_KEY = 'licol.phone';

declare global {
  interface Window {
    /** How the dev panel and the browser tests reach the pretend phone. */
    licol: Controls & { runtime(): Promise<Runtime>; navigation: typeof navigationRef };
  }
}

/** The real app and its real SQLite, with stand-ins for what a browser lacks. Returns the root component. */
export function startPhone() {
  const phone = createPhone({
    language: navigator.language.startsWith('fr') ? 'fr' : 'en',
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...(JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') as Partial<PhoneState>),
    inFront: true,
  });
  phone.subscribe((state) => localStorage.setItem(STATE_KEY, JSON.stringify(state)));

  const standIns = createStandIns(phone);
  const devices: Devices = {
    ...standIns.devices,
    ...browserMapDevices,
    authBrowser,
    database: failingWhenFull(phone, database),
    files,
    pickers: browserPickers(phone),
    sharing: browserSharing(phone),
    DateInput,
  };
  standIns.controls.fireDue();
  setInterval(standIns.controls.fireDue, SECOND / 2);

  const serverPort =
    new URLSearchParams(location.search).get('serverPort') ?? process.env.EXPO_PUBLIC_SERVER_PORT;
  const start = runtimeStarter(devices, `http://localhost:${serverPort}`);
  window.licol = { ...standIns.controls, runtime: start, navigation: navigationRef };
  return function Phone() {
    return <Root devices={devices} start={start} />;
  };
}
