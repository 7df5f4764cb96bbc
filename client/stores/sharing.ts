import type { HandOverChoices } from '@licol/domain/sharing/invitation';
import type { Terms } from '@licol/domain/sharing/member';
import { difference } from 'es-toolkit/array';
import { sharingApi } from '../api/sharing';
import type { AppSocket } from '../utils/socket';
import type { Core } from './core';

type ChosenTerms = Partial<Pick<Terms, 'role' | 'lastDay'>>;

/** These wait for the server: access that only looked ended on this phone would be a false promise. */
export function createSharing(
  core: Pick<Core, 'api' | 'devices' | 'outbox' | 'records' | 'checkServer'>,
  socket: AppSocket,
) {
  const { devices, outbox, records, checkServer } = core;
  const api = sharingApi(core.api);
  const here = () => ({ zone: devices.clock.zone() });

  socket.on('records-changed', outbox.syncRecords);
  // A nudge may have gone by while the socket was down.
  socket.on('connect', () => records.list('horseMembers').length > 0 && outbox.syncRecords());

  /** The server must first have the horse, which may be new or lost to a restore. */
  async function synced<Result>(call: () => Promise<Result>) {
    await checkServer();
    const result = await call();
    await outbox.syncRecords();
    return result;
  }

  const horseIds = () => records.list('horses').map(({ id }) => id);

  return {
    invitations: api.invitations,
    withdraw: api.withdraw,
    preview: api.preview,
    invite: (ids: readonly string[], terms: ChosenTerms) =>
      synced(() => api.invite(ids, { ...terms, ...here() })),
    offerHorse: (horseId: string, choices: Partial<HandOverChoices> = {}) =>
      // A paper that is still on its way up would be missing from the buyer's copy.
      synced(() => outbox.wakeLane('media').then(() => api.offerHorse(horseId, { ...choices, ...here() }))),
    /** Resolves to the ids of the horses that arrived. */
    async accept(token: string) {
      await outbox.syncRecords();
      const before = horseIds();
      await synced(() => api.accept(token));
      return difference(horseIds(), before);
    },
    change: (memberId: string, terms: ChosenTerms) =>
      synced(() => api.change(memberId, { ...terms, ...(terms.lastDay && here()) })),
    end: (memberId: string) => synced(() => api.end(memberId)),
    undoDeletion: (deletionId: string) => synced(() => api.undoDeletion(deletionId)),
  };
}
