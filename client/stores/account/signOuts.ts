import type { AlertKind, FallReport, LateReport } from '@licol/domain/safety/alert';
import { accountApi } from '../../api/account';
import { safetyApi } from '../../api/safety';
import { createApi, isRefusal } from '../../utils/api';
import { oneAtATime } from '../../utils/oneAtATime';
import type { AppBase } from '../accountBase';
import { createLane } from '../sync/lane';

const KEY = 'signOuts';

/** What the server has yet to hear from a session that this phone has left. */
export interface SignOut {
  token: string;
  stoppedShareIds: string[];
  cancellations: { kind: AlertKind; id: string; report: FallReport | LateReport }[];
}

/** Signing out needs no signal. The server is told when there is one, also after a restart. */
export function createSignOuts({ devices: { secrets, network, system }, serverUrl, i18n }: AppBase) {
  const inTurn = oneAtATime();
  const read = async () => JSON.parse((await secrets.get(KEY)) ?? '[]') as SignOut[];
  const change = (edit: (waiting: SignOut[]) => SignOut[]) =>
    inTurn(async () => {
      const waiting = edit(await read());
      await (waiting.length > 0 ? secrets.set(KEY, JSON.stringify(waiting)) : secrets.remove(KEY));
    });

  async function tellServer({ token, stoppedShareIds, cancellations }: SignOut) {
    let hasLapsed = false;
    const http = createApi({
      serverUrl,
      token,
      adapter: network.http,
      language: () => i18n.language,
      onReach: () => {},
      onUnauthorized: () => (hasLapsed = true),
    });
    const unlessFinal = (error: unknown) => hasLapsed || isRefusal(error) || Promise.reject(error);
    for (const { kind, id, report } of cancellations)
      await safetyApi(http).reportAlert(kind, id, report).catch(unlessFinal);
    for (const id of stoppedShareIds) await safetyApi(http).endSession(id).catch(unlessFinal);
    await accountApi(http).signOut().catch(unlessFinal);
    await change((waiting) => waiting.filter((each) => each.token !== token));
  }

  const lane = createLane(async () => {
    for (const signOut of await inTurn(read)) await tellServer(signOut);
  });
  const stops = [
    lane.stop,
    network.onChange((connected) => connected && lane.wake()),
    system.onFrontChange((inFront) => inFront && lane.wake()),
  ];
  void lane.wake();

  return {
    async add(signOut: SignOut) {
      await change((waiting) => [...waiting, signOut]);
      void lane.wake();
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
