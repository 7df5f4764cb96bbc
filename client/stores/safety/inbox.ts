import type { Push, SafetyNotice } from '@licol/domain/safety/notice';
import { createStore } from 'zustand/vanilla';
import { safetyApi } from '../../api/safety';
import { loggingFailure } from '../../utils/failureLog';
import type { AppSocket } from '../../utils/socket';
import type { Core } from '../core';
import { createLane } from '../sync/lane';

/** What the riders who count on this account have sent it, whether or not the app was open at the time. */
export function createInbox(
  core: Pick<Core, 'api' | 'devices' | 'accountId' | 'onStop' | 'onWake'>,
  socket: AppSocket,
) {
  const { devices, accountId, onStop, onWake } = core;
  const api = safetyApi(core.api);
  const { notifications, system, links } = devices;
  const state = createStore<{ notices: SafetyNotice[] }>(() => ({ notices: [] }));
  const dismissed = new Set<string>();
  const publish = (notices: SafetyNotice[]) =>
    state.setState({ notices: notices.filter(({ id }) => !dismissed.has(id)) });

  const pulling = createLane(async () => {
    if (!accountId) return;
    const notices = await api.notices();
    const ended = state
      .getState()
      .notices.filter(({ kind, link }) => kind === 'share' && !notices.some((each) => each.link === link));
    publish(notices);
    await Promise.all(ended.map(({ link }) => notifications.cancel(link)));
  });

  /** The rider is told "delivered" on the strength of this answer. */
  async function show({ title, body, link }: Push) {
    void pulling.wake();
    if ((await notifications.permission()) !== 'granted') return system.isInFront();
    // One id for each link, so that an all-clear takes the place of its alert.
    await notifications.show({
      id: link,
      channel: 'safety',
      title,
      body: `${body}\n${link}`,
      data: { viewerUrl: link },
    });
    return true;
  }

  socket.on('push', (push, answer) => void show(push).then(answer, () => answer(false)));
  socket.on('connect', pulling.wake).on('notices-changed', pulling.wake);
  onStop(
    notifications.onResponse(
      ({ notice: { data } }) =>
        data?.viewerUrl && links.open(data.viewerUrl).catch(loggingFailure('inbox.open')),
    ),
  );
  onStop(pulling.stop);
  onWake(pulling.wake);
  void pulling.wake();

  return {
    state,
    /** If the server does not hear of it, the notice comes back at the next launch. */
    dismiss(id: string) {
      dismissed.add(id);
      publish(state.getState().notices);
      api.dismissNotice(id).catch(loggingFailure('inbox.dismiss'));
    },
  };
}
