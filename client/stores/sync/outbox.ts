import { SECOND } from '@licol/domain/common/time';
import { takeWhile } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { Devices } from '../../device/devices';
import type { Statement } from '../../device/storage';
import { isRefusal } from '../../utils/api';
import { fieldMessagesOf } from '../../utils/errors';
import { createListeners } from '../../utils/listeners';
import { createLane } from './lane';

const LONGEST_RUN = 250;

type LaneName = 'records' | 'media' | 'safety';

export interface Job<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  /** Why the server refused it. A refused job is kept, but no longer sent. */
  refusal: string | null;
}

export interface Confirmation {
  /** Stored in the transaction that drops the job. */
  statements?: Statement[];
  /** Updates memory, just before the job leaves the queue's state. */
  apply?(): void;
}

interface Handler<Payload> {
  lane: LaneName;
  send(payload: Payload, jobId: string): Promise<Confirmation | void>;
  /** Lets jobs that follow each other leave in one request, which the server takes whole or not at all. */
  together?: {
    fits(first: Payload, next: Payload): boolean;
    send(jobs: Job<Payload>[]): Promise<Confirmation>;
  };
}

interface AddOptions {
  /** Stored in the transaction that adds the jobs. */
  statements?: Statement[];
  /** Keeps the jobs back for this long, so that they can still be withdrawn. */
  holdMs?: number;
}

export type Outbox = Awaited<ReturnType<typeof createOutbox>>;

/** The write queue. Each lane sends its jobs oldest first and never waits for another lane. */
export async function createOutbox({ database, system }: Devices, ownerKey: string) {
  const stored = await database.read<Job<string>>(
    'SELECT id, kind, payload, refusal FROM outbox WHERE account_id = ? ORDER BY position',
    ownerKey,
  );
  const state = createStore(() => ({
    jobs: stored.map((job): Job => ({ ...job, payload: JSON.parse(job.payload) })),
  }));
  const handlers = new Map<string, Handler<never>>();
  const held = new Set<string>();
  const holdTimers = new Set<ReturnType<typeof setTimeout>>();
  const afterRecords = createListeners<void>();
  let active = false;

  const lanes = {
    records: createLane(async () => {
      await drain('records');
      if (active) await afterRecords.emit();
    }),
    media: createLane(() => drain('media')),
    safety: createLane(() => drain('safety'), 15 * SECOND),
  };
  const wake = async () => void (await Promise.all(Object.values(lanes).map((lane) => lane.wake())));

  async function drain(lane: LaneName) {
    // After a run is refused its jobs go one by one, so that only those at fault are kept back.
    let toSendAlone = 0;
    while (active) {
      const { jobs } = state.getState();
      const waiting = jobs.filter(
        ({ kind, refusal }) => !refusal && handlers.get(kind)?.lane === lane,
      ) as Job<never>[];
      const [job] = waiting;
      if (!job || held.has(job.id)) return;
      const { send, together } = handlers.get(job.kind)!;
      const followers = takeWhile(
        toSendAlone-- > 0 ? [] : waiting.slice(1, LONGEST_RUN),
        ({ id, kind, payload }) =>
          kind === job.kind && !held.has(id) && !!together?.fits(job.payload, payload),
      );
      const run = [job, ...followers];
      try {
        const confirmation = await (run.length > 1 ? together!.send(run) : send(job.payload, job.id));
        await drop(
          run.map(({ id }) => id),
          confirmation ?? {},
        );
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (run.length > 1) toSendAlone = run.length;
        else await setRefusal(job.id, Object.values(fieldMessagesOf(error))[0] ?? error.message);
      }
    }
  }

  async function drop(ids: string[], { statements = [], apply }: Confirmation = {}) {
    // The account may have signed in again by now, and its new queue must find the disk as it read it.
    if (!active) return;
    await database.write([
      ...statements,
      ['DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)],
    ]);
    apply?.();
    const dropped = new Set(ids);
    state.setState(({ jobs }) => ({ jobs: jobs.filter(({ id }) => !dropped.has(id)) }));
  }

  async function setRefusal(id: string, refusal: string | null) {
    await database.write([['UPDATE outbox SET refusal = ? WHERE id = ?', refusal, id]]);
    state.setState(({ jobs }) => ({ jobs: jobs.map((job) => (job.id === id ? { ...job, refusal } : job)) }));
  }

  function hold(ids: string[], holdMs: number) {
    for (const id of ids) held.add(id);
    const timer = setTimeout(() => {
      holdTimers.delete(timer);
      for (const id of ids) held.delete(id);
      void wake();
    }, holdMs);
    holdTimers.add(timer);
  }

  /** Declares a kind of job. Do it while the stores are built, so that jobs from the last run find their sender. */
  function channel<Payload>(kind: string, handler: Handler<Payload>) {
    handlers.set(kind, handler);
    return {
      /** This is the save: it resolves, with the jobs' ids, once they are on disk. */
      async add(payloads: Payload[], { statements = [], holdMs }: AddOptions = {}): Promise<string[]> {
        const added = payloads.map((payload): Job => ({ id: system.newId(), kind, payload, refusal: null }));
        await database.write([
          ...statements,
          [
            `INSERT INTO outbox (id, account_id, kind, payload)
             SELECT value ->> 'id', ?, ?, value -> 'payload' FROM json_each(?) ORDER BY key`,
            ownerKey,
            kind,
            JSON.stringify(added),
          ],
        ]);
        const ids = added.map(({ id }) => id);
        if (holdMs) hold(ids, holdMs);
        state.setState(({ jobs }) => ({ jobs: [...jobs, ...added] }));
        void lanes[handler.lane].wake();
        return ids;
      },
      pending: () =>
        state.getState().jobs.filter((job) => job.kind === kind && !job.refusal) as Job<Payload>[],
    };
  }

  return {
    state,
    channel,
    wake,
    /** Sends waiting records and pulls, without waiting for photos. */
    syncRecords: lanes.records.wake,
    /** Runs in the records lane once it has sent all it can, so a pull never crosses an edit's answer. */
    afterRecords: afterRecords.add,
    /** Takes held jobs back, with the later ones that rest on them. False when their time is up. */
    async withdraw(ids: string[], dependentIds: string[]) {
      if (!ids.every((id) => held.has(id))) return false;
      await drop([...ids, ...dependentIds]);
      void wake();
      return true;
    },
    discard: (ids: string[]) => drop(ids),
    retry: (id: string) => setRefusal(id, null).then(wake),
    start() {
      active = true;
      void wake();
    },
    stop() {
      active = false;
      for (const timer of holdTimers) clearTimeout(timer);
      for (const lane of Object.values(lanes)) lane.stop();
    },
  };
}
