import type { Session } from '@licol/domain/account/account';
import type { Language } from '@licol/domain/common/language';
import { createStore } from 'zustand/vanilla';
import type { Devices } from '../device/devices';
import type { Lapse } from '../utils/api';
import { loggingFailure } from '../utils/failureLog';
import { createI18n } from '../utils/i18n';
import { oneAtATime } from '../utils/oneAtATime';
import { createSocket } from '../utils/socket';
import { erasePhoneCopy } from './account/phoneCopy';
import { createSignOuts } from './account/signOuts';
import type { AppBase } from './accountBase';
import { createActivity } from './care/activity';
import { createCore } from './core';
import { createFeedback } from './feedback';
import { createHealthStores } from './health';
import { keepFailures } from './keptFailures';
import { createMapStores } from './map';
import { createRideStores } from './rides';
import { createSafetyStores } from './safety';
import { createSavedValues } from './savedValues';
import { migrate } from './schema';
import { createSharing } from './sharing';
import { createUnsavedForms } from './unsavedForms';

const SESSION_KEY = 'session';

export type Stores = Awaited<ReturnType<typeof openAccount>>['stores'];
export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

async function openAccount(app: AppBase, session: Session | null, onUnauthorized: (lapse: Lapse) => void) {
  const { core, start, stop } = await createCore(app, session, onUnauthorized);
  const rides = await createRideStores(core);
  const socket = createSocket(core.serverUrl, core.token);
  const stores = {
    ...core,
    ...rides,
    sharing: createSharing(core, socket),
    activity: await createActivity(core),
    ...(await createSafetyStores(core, rides, socket)),
    ...(await createHealthStores(core)),
    ...(await createMapStores(core, rides)),
  };
  start();
  return { stores, stop };
}

/** The app without its screens. */
export async function createRuntime(devices: Devices, serverUrl: string) {
  await migrate(devices.database);
  const phoneValues = createSavedValues(devices.database, 'phone');
  const failureLog = await keepFailures(phoneValues, devices.clock);
  const i18n = createI18n((await phoneValues.read<Language>('language')) ?? devices.system.language());
  const app: AppBase = {
    devices,
    serverUrl,
    i18n,
    connection: createStore(() => ({ online: true as boolean })),
  };
  const inTurn = oneAtATime();
  const unsavedForms = createUnsavedForms();

  const open = (session: Session | null): ReturnType<typeof openAccount> =>
    openAccount(
      app,
      session,
      (lapse) => void expire(session?.token, lapse).catch(loggingFailure('session.expire')),
    );

  async function expire(token: string | undefined, lapse: Lapse) {
    // A late 401 for an earlier session must not sign out the present one.
    const isPresent = () => account.getState().stores.token === token;
    if (await inTurn(async () => isPresent())) await account.getState().stores.lapsedSession.waitForRider();
    await unsavedForms.allClosed();
    await inTurn(async () => isPresent() && switchTo(null, lapse));
  }

  async function switchTo(session: Session | null, lapse: Lapse | null = null) {
    if (session) await devices.secrets.set(SESSION_KEY, JSON.stringify(session));
    else if (lapse !== 'deleted') await devices.secrets.remove(SESSION_KEY);
    const { stores: before, stop } = account.getState();
    await stop();
    // The token goes last: if the app dies first, the next start is told again and finishes.
    if (lapse === 'deleted')
      await erasePhoneCopy(devices, before.ownerKey)
        .then(() => devices.secrets.remove(SESSION_KEY))
        .catch(loggingFailure('account.erase'));
    const opened = await open(session);
    if (!before.accountId) opened.stores.mapView.takeOver(before.mapView);
    account.setState({ ...opened, lapse });
  }

  const account = await inTurn(async () => {
    const opened = await open(
      JSON.parse((await devices.secrets.get(SESSION_KEY)) ?? 'null') as Session | null,
    );
    return createStore(() => ({ ...opened, lapse: null as Lapse | null }));
  });

  /** A path in the app that a link or a tapped notification wants shown. */
  const incomingLink = createStore<{ path: string | null }>(() => ({ path: null }));
  const signOuts = createSignOuts(app);
  const subscriptions = [
    signOuts.stop,
    failureLog.stop,
    devices.network.onChange((online) => app.connection.setState({ online })),
    devices.links.onIncoming((url) => incomingLink.setState({ path: url.replace(/^licol:\/+/, '') })),
    devices.notifications.onResponse(({ notice, actionId }) => {
      if (actionId === null && notice.link) incomingLink.setState({ path: notice.link });
    }),
  ];

  return {
    ...app,
    account,
    incomingLink,
    unsavedForms,
    failureLog,
    signOuts,
    feedback: createFeedback(),
    /** Signs an account in, or out with null. Whatever the account that leaves has on this phone stays for its return. */
    setSession: (session: Session | null) => inTurn(() => switchTo(session)),
    /** Signs out an account that was deleted, and erases its copy. */
    forgetAccount: () =>
      inTurn(async () => void (account.getState().stores.accountId && (await switchTo(null, 'deleted')))),
    async setLanguage(language: Language) {
      await phoneValues.write('language', language);
      await i18n.changeLanguage(language);
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await account.getState().stop();
    },
  };
}

/** Screens and background tasks share one runtime. A start that failed can be tried again. */
export function runtimeStarter(devices: Devices, serverUrl: string) {
  let started: Promise<Runtime> | undefined;
  return () =>
    (started ??= createRuntime(devices, serverUrl).catch((error: unknown) => {
      started = undefined;
      throw error;
    }));
}
