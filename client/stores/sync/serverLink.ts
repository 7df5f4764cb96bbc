import type { Contact, Made } from '@licol/domain/records/editTime';
import { SERVER_WENT_BACK, type Push, type PushAnswer } from '@licol/domain/records/sync';
import { syncApi } from '../../api/sync';
import type { Statement } from '../../device/storage';
import { ApiError } from '../../utils/api';
import { loggingFailure } from '../../utils/failureLog';
import { createListeners } from '../../utils/listeners';
import type { AccountBase } from '../accountBase';

export const LINK_KEY = 'sync.link';

export interface LinkState {
  phoneId: string;
  /** The server counts this phone's syncs. If its count is behind this one, it has gone back to a backup. */
  turn: number;
  lastContact?: Contact;
}

export type ServerLink = Awaited<ReturnType<typeof createServerLink>>;

/** The two sync calls, with what each tells of the server: its clock, and whether it is still the one we knew. */
export async function createServerLink({
  devices: { clock, system },
  api,
  saved,
  onStop,
}: Pick<AccountBase, 'devices' | 'api' | 'saved' | 'onStop'>) {
  const { pull, push } = syncApi(api);
  const unknownPhone = (): LinkState => ({ phoneId: system.newId(), turn: 0 });
  let link = (await saved.read<LinkState>(LINK_KEY)) ?? unknownPhone();
  const wentBack = createListeners<Statement>();
  const counts = { answers: 0, restores: 0, serverFaults: 0 };
  let isStopped = false;
  onStop(() => (isStopped = true));

  async function call<Answer extends PushAnswer>(request: Promise<Answer>): Promise<Answer> {
    const answer = await request.catch(async (error: unknown) => {
      if (!isStopped && error instanceof ApiError && error.code === SERVER_WENT_BACK) {
        const afresh = { ...link, ...unknownPhone() };
        await wentBack.emit(saved.statement(LINK_KEY, afresh));
        link = afresh;
        counts.restores++;
      }
      if (error instanceof ApiError && (error.status ?? 0) >= 500) counts.serverFaults++;
      throw error;
    });
    // An account that has left may have been erased. An answer with no turn is not the server's.
    if (isStopped || !answer.turn) throw new ApiError(null);
    link = {
      ...link,
      turn: answer.turn,
      lastContact: { phoneTime: clock.now(), serverTime: answer.serverTime },
    };
    await saved.write(LINK_KEY, link).catch(loggingFailure('sync.keepTurn'));
    counts.answers++;
    return answer;
  }

  return {
    /** Starts the request. Its answer counts only once the function that this returns is called. */
    startPull(cursor: string | null) {
      const request = pull({ cursor, phoneId: link.phoneId, turn: link.turn });
      const settled = Promise.allSettled([request]);
      return () => settled.then(() => call(request));
    },
    push: (changes: Pick<Push, 'edits' | 'profile'>) =>
      call(push({ ...changes, phoneId: link.phoneId, turn: link.turn, sentAt: clock.now() })),
    madeNow: (): Made => ({ at: clock.now(), lastContact: link.lastContact }),
    /** The listener must store the statement with its last write. Until then, every call runs it again. */
    onWentBack: wentBack.add,
    counts: () => ({ ...counts }),
  };
}
