import type { Session } from '@licol/domain/account/account';
import { MINUTE } from '@licol/domain/common/time';
import type { QueryClient } from '@tanstack/react-query';
import { createApi } from '../utils/api';
import { createListeners } from '../utils/listeners';
import { createSavedValues } from './savedValues';
import { createMedia, type Media } from './sync/media';
import { createOutbox } from './sync/outbox';
import { createProfile, type Profile } from './sync/profile';
import { createQueries } from './sync/queries';
import { createRecords, type Records } from './sync/records';
import type { AppBase, AccountBase } from './accountBase';

const PULL_EVERY = MINUTE;

/** What every feature's stores are built from. Each account gets its own, so nothing needs resetting. */
export interface Core extends AccountBase {
  profile: Profile;
  records: Records;
  media: Media;
  queries: QueryClient;
}

export async function createCore(app: AppBase, session: Session | null, onUnauthorized: () => void) {
  const { devices, serverUrl, i18n, connection } = app;
  const accountId = session?.user.id ?? null;
  const token = session?.token ?? null;
  const ownerKey = accountId ?? 'guest';
  const waking = createListeners<void>();
  const stopping = createListeners<void>();
  const outbox = await createOutbox(devices, ownerKey);

  const base: AccountBase = {
    ...app,
    accountId,
    token,
    ownerKey,
    outbox,
    folder: `accounts/${ownerKey}`,
    saved: createSavedValues(devices.database, ownerKey),
    onWake: waking.add,
    onStop: stopping.add,
    api: createApi({
      serverUrl,
      token,
      onUnauthorized,
      adapter: devices.network.http,
      language: () => i18n.language,
      onReach: (online) => online !== connection.getState().online && connection.setState({ online }),
    }),
  };
  const profile = await createProfile(base, session?.user ?? null);
  const records = await createRecords(base, profile.refresh);
  const core: Core = {
    ...base,
    profile,
    records,
    media: createMedia(base),
    queries: await createQueries(base),
  };

  function start() {
    const pulling = setInterval(() => devices.system.isInFront() && outbox.syncRecords(), PULL_EVERY);
    waking.add(outbox.wake);
    stopping.add(() => clearInterval(pulling));
    stopping.add(outbox.stop);
    stopping.add(devices.system.onFrontChange((inFront) => inFront && waking.emit()));
    stopping.add(devices.network.onChange((connected) => connected && waking.emit()));
    outbox.start();
  }

  return { core, start, stop: () => stopping.emit() };
}
