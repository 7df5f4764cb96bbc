import { SERVER_WENT_BACK } from '@licol/domain/records/sync';
import { ApiError, hasStatus, isRefusal } from '../../utils/api';
import { fieldMessagesOf } from '../../utils/errors';
import { logFailure } from '../../utils/failureLog';
import { isUrgent, type Confirmation, type Handler, type Job, type LaneName } from './jobs';

const LONGEST_RUN = 250;
/** In characters, which keeps a request under the server's 1 MB. */
const LARGEST_RUN = 300_000;
/** These keep a pass short when the server reads but cannot write. */
const MOST_SET_ASIDE = 20;
const MOST_TRIED_AGAIN = 5;

/** One lane of the outbox, as its sender sees it. */
export interface LaneQueue {
  name: LaneName;
  /** Oldest first. */
  waiting(): Job[];
  isHeld(job: Job): boolean;
  handlerOf(job: Job): Handler<unknown>;
  send(run: Job[]): Promise<Confirmation | void>;
  confirm(run: Job[], confirmation: Confirmation): Promise<void>;
  refuse(job: Job, reason: string, code?: string): Promise<void>;
  /** How often a job has failed while the server answered other requests. */
  faultsOf(job: Job): number;
  noteFailure(job: Job, isOwnFault: boolean): void;
  /** Rejects unless the server answers a simple request. */
  probeServer(): Promise<unknown>;
}

/**
 * Sends all that a lane can. A job that fails on a working server is set aside, with those that rest on it.
 * Resolves to the error of such a job, if any, and rejects when nothing can get through.
 */
export async function drain(lane: LaneQueue): Promise<unknown> {
  const subjectOf = (job: Job) => lane.handlerOf(job).subject?.(job.payload) ?? job.kind;
  const failedBefore = lane.waiting().filter((job) => lane.faultsOf(job) > 0);
  failedBefore.sort((a, b) => lane.faultsOf(a) - lane.faultsOf(b));
  const setAside = new Set(failedBefore.slice(MOST_TRIED_AGAIN).map(({ id }) => id));
  const errors: unknown[] = [];

  function nextRun(longest: number): Job[] {
    const run = new Map<string, Job>();
    const blocked = new Set<unknown>();
    let first: Job | undefined;
    let size = 0;
    for (const job of lane.waiting()) {
      if (lane.isHeld(job)) break;
      const { needs, sendTogether } = lane.handlerOf(job);
      const subject = subjectOf(job);
      const mustWait =
        blocked.size > 0 && [subject, ...(needs?.(job.payload) ?? [])].some((each) => blocked.has(each));
      if (mustWait || setAside.has(job.id)) {
        blocked.add(subject);
        continue;
      }
      const goesAlone = !sendTogether || lane.faultsOf(job) > 0;
      if (!first && goesAlone) return [job];
      if (goesAlone || run.has(subject) || run.size >= longest) break;
      size += JSON.stringify(job.payload).length;
      if (first && (job.kind !== first.kind || size > LARGEST_RUN)) break;
      first ??= job;
      run.set(subject, job);
    }
    return [...run.values()];
  }

  /** Throws unless the fault lies with what was sent. */
  async function requireWorkingServer(job: Job, error: unknown) {
    const isUnanswered = hasStatus(error, null);
    const wentBack = error instanceof ApiError && error.code === SERVER_WENT_BACK;
    if (wentBack || hasStatus(error, 401) || (isUnanswered && isUrgent(lane.name))) throw error;
    if (!isUnanswered) lane.noteFailure(job, false);
    if (!isUrgent(lane.name)) await lane.probeServer();
  }

  // A run that fails is halved until the job at fault goes alone.
  let longest = LONGEST_RUN;
  for (let run = nextRun(longest); run[0] && errors.length < MOST_SET_ASIDE; run = nextRun(longest)) {
    const [job] = run;
    const outcome = await lane.send(run).then(
      (confirmation) => ({ confirmation: confirmation ?? {} }),
      (error: unknown) => ({ error }),
    );
    if ('confirmation' in outcome) {
      await lane.confirm(run, outcome.confirmation);
      longest = Math.min(LONGEST_RUN, longest * 2);
      continue;
    }
    const { error } = outcome;
    if (hasStatus(error, 429)) return error;
    if (!isRefusal(error)) await requireWorkingServer(job, error);
    if (run.length > 1) {
      longest = Math.floor(run.length / 2);
      continue;
    }
    logFailure(`send.${job.kind}`, error);
    if (isRefusal(error))
      await lane.refuse(job, Object.values(fieldMessagesOf(error))[0] ?? error.message, error.code);
    else {
      lane.noteFailure(job, true);
      // The signal may have come back just before the probe.
      if (hasStatus(error, null) && lane.faultsOf(job) === 1) continue;
      setAside.add(job.id);
      errors.push(error);
    }
  }
  return errors[0] ?? (setAside.size > 0 ? new Error('Some jobs wait for their turn.') : undefined);
}
