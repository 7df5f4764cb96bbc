import { DAY } from '@licol/domain/common/time';
import { AxiosError, getAdapter } from 'axios';
import { omit } from 'es-toolkit/object';
import type { Database, Secrets } from '../../client/device/storage';
import type { Clock, Network, System } from '../../client/device/system';
import { handOver, watch, type Phone } from './phoneState';

export function clockStandIn(phone: Phone): Clock {
  const now = () => Date.now() + phone.getState().clockOffset;
  return {
    now,
    zone: () => phone.getState().zone,
    at(moment, callback) {
      let timer: ReturnType<typeof setTimeout>;
      const unwatch = watch(phone, 'clockOffset', wait);
      function cancel() {
        clearTimeout(timer);
        unwatch();
      }
      function wait() {
        clearTimeout(timer);
        timer = setTimeout(
          () => {
            if (now() < moment) return wait();
            cancel();
            callback();
          },
          Math.min(DAY, Math.max(0, moment - now())),
        );
      }
      wait();
      return cancel;
    },
  };
}

export const systemStandIn = (phone: Phone): System => ({
  os: () => phone.getState().os,
  language: () => phone.getState().language,
  newId: () => crypto.randomUUID(),
  isInFront: () => phone.getState().inFront,
  onFrontChange: (listener) => watch(phone, 'inFront', listener),
  openSettings: async () => handOver(phone, 'settings'),
});

export const networkStandIn = (phone: Phone): Network => ({
  async http(request) {
    if (!phone.getState().online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    return getAdapter(['xhr', 'http'])(request);
  },
  onChange(listener) {
    listener(phone.getState().online);
    return watch(phone, 'online', listener);
  },
});

export const secretsStandIn = (phone: Phone): Secrets => ({
  get: async (key) => phone.getState().secrets[key] ?? null,
  set: async (key, value) => phone.setState(({ secrets }) => ({ secrets: { ...secrets, [key]: value } })),
  remove: async (key) => phone.setState(({ secrets }) => ({ secrets: omit(secrets, [key]) })),
});

export const failingWhenFull = (phone: Phone, database: Database): Database => ({
  read: database.read,
  async write(statements) {
    if (phone.getState().storageFull) throw new Error('database or disk is full');
    await database.write(statements);
  },
});
