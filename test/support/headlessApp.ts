import { onTestFinished } from 'vitest';
import { createRuntime } from '../../client/stores/runtime';
import { createTestDevices } from './devices';

/** The app's stores, without screens, talking to a real server. `as` is the account that is signed in. */
export async function startHeadlessApp(server, { as, ...state }: any = {}) {
  const { devices, ...controls } = createTestDevices(state);
  const app = {
    ...controls,
    devices,
    runtime: await createRuntime(devices, server.url),
    get stores() {
      return app.runtime.account.getState().stores;
    },
    setOnline: (online: boolean) => controls.phone.setState({ online }),
    /** Gives the queue one whole try. */
    sync: () => app.stores.outbox.wake(),
    async reopen() {
      await app.runtime.stop();
      app.runtime = await createRuntime(devices, server.url);
    },
  };
  if (as) await app.runtime.setSession(as.session);
  onTestFinished(() => app.runtime.stop());
  return app;
}
