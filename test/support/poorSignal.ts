import { AxiosError } from 'axios';
import { startHeadlessApp } from './headlessApp';

export const jobsOf = (app) => app.stores.outbox.state.getState().jobs;
export const lossesOf = (app) => app.stores.lostEntries.state.getState().entries;

export const carrying = (_request, send) => send();
export const losingAnswers = (request, send) =>
  send().finally(() => Promise.reject(new AxiosError('lost', 'ERR_NETWORK', request)));
export const sendingTwice = (_request, send) => send().then(send);

/** What a proxy or a Wi-Fi portal answers in the server's place. */
export const answering =
  (status: number, data: unknown = '<h1>Welcome</h1>', type = 'text/html') =>
  async (config) => {
    const response: any = { config, status, data, headers: { 'content-type': type } };
    if (status >= 400) throw new AxiosError('refused', 'ERR_BAD_RESPONSE', config, null, response);
    return response;
  };

/** A phone whose requests go through `app.carry`, which a test may replace. */
export async function phoneWithPoorSignal(server, as, state = {}) {
  const app: any = await startHeadlessApp(server, { as, ...state });
  const { http } = app.devices.network;
  app.carry = carrying;
  app.devices.network.http = (request) => app.carry(request, () => http(request));
  await app.reopen();
  /** Finds the signal for one sync, and loses it again. */
  app.connect = async (carry = carrying) => {
    app.carry = carry;
    app.setOnline(true);
    await app.sync();
    app.setOnline(false);
  };
  return app;
}
