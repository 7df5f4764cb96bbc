import type { EmergencyContact } from '@licol/domain/safety/contact';
import { SESSION_LIFETIME, viewerUrl, type LiveSession } from '@licol/domain/safety/live';
import {
  contactStatus,
  wasReached,
  type ComposerState,
  type ContactDelivery,
  type ContactStatus,
} from '@licol/domain/safety/notice';
import { isRefusal } from '../../utils/api';
import type { Unsubscribe } from '../../utils/listeners';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import { createReported } from './reported';

export interface Share {
  id: string;
  token: string;
  url: string;
  rideId: string | null;
  endsAt: number;
  ended: boolean;
  /** The link works only once the server has heard of it. */
  confirmed: boolean;
  /** The time of the newest position that the server has stored. */
  lastSentAt: string | null;
}

export type LiveShare = Awaited<ReturnType<typeof createLiveShare>>;

export async function createLiveShare(core: Core, { recorder }: RideStores) {
  const { api, devices, i18n, serverUrl, onStop } = core;

  const shares = await createReported<Share>(core, 'liveShare', async ({ id, token, rideId, ended }) => {
    const route = `/api/live-sessions/${id}`;
    try {
      if (ended) return await api.delete(route).then(() => ({}));
      const { data } = await api.put<LiveSession & { url: string }>(route, { token, rideId });
      return data.state === 'active' ? { confirmed: true, url: data.url } : { ended: true };
    } catch (error) {
      if (isRefusal(error)) return { ended: true };
      throw error;
    }
  });

  function active() {
    const share = shares.current();
    return share && !share.ended ? share : null;
  }

  /** The link is made here, so that there is one to send with no signal. */
  async function start(): Promise<Share> {
    const running = active();
    if (running) return running;
    const token = devices.system.newId().replaceAll('-', '');
    const share = {
      id: devices.system.newId(),
      token,
      url: viewerUrl(serverUrl, token),
      rideId: recorder.state.getState().rideId,
      endsAt: devices.clock.now() + SESSION_LIFETIME,
      ended: false,
      confirmed: false,
      lastSentAt: null,
    };
    await shares.report(share);
    return share;
  }

  async function stop() {
    const share = active();
    if (share) await shares.report({ ...share, ended: true });
  }

  /** Linked contacts get a notice. Those whom it does not reach get the SMS composer. */
  async function sendLink(
    { id, url }: Share,
    contacts: EmergencyContact[],
  ): Promise<Record<string, ContactStatus>> {
    const sentTo = await api
      .post<{ sentTo: ContactDelivery[] }>(`/api/live-sessions/${id}/notices`, {
        contactIds: contacts.map((contact) => contact.id),
      })
      .then(({ data }) => data.sentTo)
      .catch(() => []);
    let composer: ComposerState = 'opened';
    const statusOf = (contact: EmergencyContact) => contactStatus(contact.id, sentTo, composer);
    const numbers = contacts
      .filter((contact) => !wasReached(statusOf(contact)))
      .map(({ phoneE164 }) => phoneE164);
    if (numbers.length > 0) {
      await devices.sms
        .compose(numbers, i18n.t('safety:sms.share', { url }))
        .catch(() => (composer = 'failed'));
    }
    return Object.fromEntries(contacts.map((contact) => [contact.id, statusOf(contact)]));
  }

  let cancelExpiry: Unsubscribe | undefined;
  function awaitExpiry() {
    cancelExpiry?.();
    const share = active();
    if (share) cancelExpiry = devices.clock.at(share.endsAt, stop);
  }
  awaitExpiry();
  onStop(shares.state.subscribe(awaitExpiry));
  onStop(() => cancelExpiry?.());
  onStop(
    recorder.state.subscribe(({ status }, before) => {
      if (status !== before.status && (status === 'stopped' || status === 'idle')) void stop();
    }),
  );

  return {
    state: shares.state,
    amend: shares.amend,
    active,
    start,
    stop,
    sendLink,
    /** A link that was stopped here goes on working until the server hears of it. */
    isStopUnsent: () => shares.unsent().some(({ ended, confirmed }) => ended && confirmed),
  };
}
