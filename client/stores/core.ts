import type { Session } from '@licol/domain/account/account';
import { mediaIdOf } from '@licol/domain/common/media';
import { MINUTE } from '@licol/domain/common/time';
import type { QueryClient } from '@tanstack/react-query';
import { accountApi } from '../api/account';
import { ApiError, createApi, type Lapse } from '../utils/api';
import { loggingFailure } from '../utils/failureLog';
import { createListeners } from '../utils/listeners';
import { folderOf } from './account/phoneCopy';
import { createSavedValues } from './savedValues';
import { fetchFilesAhead } from './sync/filesAhead';
import { createLostEntries, type LostEntries } from './sync/lostEntries';
import { createMedia, type Media } from './sync/media';
import { createOutbox } from './sync/outbox';
import { createProfile, type Profile } from './sync/profile';
import { createQueries } from './sync/queries';
import { createRecords, type Records } from './sync/records';
import { createServerLink } from './sync/serverLink';
import { dropWithdrawnFiles, filesToSendAgain } from './sync/sharedFiles';
import type { AppBase, AccountBase } from './accountBase';

const PULL_EVERY = MINUTE;

/** What every feature's stores are built from. Each account gets its own, so nothing needs resetting. */
export interface Core extends AccountBase {
  profile: Profile;
  records: Records;
  media: Media;
  lostEntries: LostEntries;
  queries: QueryClient;
  /** Called when the server has gone back to a backup, before any waiting job is sent. It must only queue jobs. */
  onServerWentBack(listener: () => unknown): void;
  /**
   * Syncs, and rejects with no answer. False if the server had gone back, and so was sent the records again.
   * Not for use inside a job.
   */
  checkServer(): Promise<boolean>;
}

export async function createCore(
  app: AppBase,
  session: Session | null,
  onUnauthorized: (lapse: Lapse) => void,
) {
  const { devices, serverUrl, i18n, connection } = app;
  const accountId = session?.user.id ?? null;
  const token = session?.token ?? null;
  const ownerKey = accountId ?? 'guest';
  const waking = createListeners<void>();
  const stopping = createListeners<void>();
  const wentBack = createListeners<void>();
  const api = createApi({
    serverUrl,
    token,
    onUnauthorized,
    adapter: devices.network.http,
    language: () => i18n.language,
    onReach: (online) => online !== connection.getState().online && connection.setState({ online }),
  });
  const outbox = await createOutbox(devices, ownerKey, accountApi(api).me);

  const base: AccountBase = {
    ...app,
    accountId,
    token,
    ownerKey,
    outbox,
    folder: await folderOf(devices.database, ownerKey),
    saved: createSavedValues(devices.database, ownerKey),
    onWake: waking.add,
    onStop: stopping.add,
    api,
  };
  const link = await createServerLink(base);
  const lostEntries = await createLostEntries(base.saved);
  const profile = await createProfile(base, link, session?.user ?? null);
  function authorNow() {
    const { user } = profile.state.getState();
    return user ? { id: user.id, name: user.displayName } : undefined;
  }
  const records: Records = await createRecords(base, link, authorNow, async (page) => {
    if (page.profile) await profile.take(page.profile);
    await lostEntries.take(page.lost, records.get);
  });
  const media = createMedia(base);
  const core: Core = {
    ...base,
    profile,
    records,
    media,
    lostEntries,
    queries: await createQueries(base),
    onServerWentBack: wentBack.add,
    async checkServer() {
      if (!accountId) return true;
      const before = link.counts();
      await outbox.syncRecords();
      const { answers, restores, serverFaults } = link.counts();
      if (answers === before.answers) throw new ApiError(serverFaults > before.serverFaults ? 500 : null);
      return restores === before.restores;
    },
  };

  fetchFilesAhead(core);
  await dropWithdrawnFiles(core);
  const dropExpiredHorses = () => void records.dropExpiredHorses().catch(loggingFailure('sync.expire'));
  outbox.beforeUncheckedJob(() => link.push({}));
  // Each goes to the front of the queue, so the last leaves first: a place is hidden before a ride is public again.
  link.onWentBack(async (afresh) => {
    await wentBack.emit();
    const photoUrl = profile.state.getState().user?.photoUrl;
    await media.sendAgain([...(photoUrl ? [mediaIdOf(photoUrl)] : []), ...filesToSendAgain(core)]);
    await profile.sendAgain();
    await records.sendAgain(afresh);
  });

  function start() {
    const pulling = setInterval(() => devices.system.isInFront() && outbox.syncRecords(), PULL_EVERY);
    const expiring = setInterval(dropExpiredHorses, MINUTE);
    dropExpiredHorses();
    waking.add(dropExpiredHorses);
    waking.add(outbox.wake);
    stopping.add(() => [pulling, expiring].forEach(clearInterval));
    stopping.add(outbox.stop);
    stopping.add(devices.system.onFrontChange((inFront) => inFront && waking.emit()));
    stopping.add(devices.network.onChange((connected) => connected && waking.emit()));
    outbox.start();
  }

  return { core, start, stop: () => stopping.emit() };
}
