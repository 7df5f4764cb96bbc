import { SECOND } from '@licol/domain/common/time';
import { chunk } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { Devices } from '../../device/devices';
import type { Statement } from '../../device/storage';
import { createListeners } from '../../utils/listeners';
import { drain } from './drain';
import { isUrgent, type Confirmation, type Handler, type Job, type LaneName } from './jobs';
import { createLane } from './lane';

export type { Confirmation, Job } from './jobs';

/** One failure may be chance. */
const STUCK_AFTER = 2;
const JOBS_PER_STATEMENT = 1000;

interface AddOptions {
  /** Stored in the transaction that adds the jobs. */
  statements?: Statement[];
  /** Keeps the jobs back for this long, so that they can still be withdrawn. */
  holdMs?: number;
  /** Puts the jobs ahead of all that are waiting. */
  first?: boolean;
}

export interface OutboxState {
  jobs: Job[];
  /** For each job that met a failure, how often that was on a server which otherwise worked. */
  faults: Record<string, number>;
}

export type Outbox = Awaited<ReturnType<typeof createOutbox>>;

/** The write queue. Each lane sends its jobs oldest first and never waits for another lane. */
export async function createOutbox(
  { database, system }: Pick<Devices, 'database' | 'system'>,
  ownerKey: string,
  probeServer: () => Promise<unknown>,
) {
  const stored = await database.read<Job<string>>(
    'SELECT id, kind, payload, refusal, refusal_code AS refusalCode FROM outbox WHERE account_id = ? ORDER BY position',
    ownerKey,
  );
  const state = createStore<OutboxState>(() => ({
    jobs: stored.map((job): Job => ({ ...job, payload: JSON.parse(job.payload) })),
    faults: {},
  }));
  const handlers = new Map<string, Handler<unknown>>();
  const handlerOf = (job: Job) => handlers.get(job.kind)!;
  const faultsOf = (job: Job) => state.getState().faults[job.id] ?? 0;
  const held = new Set<string>();
  const holdTimers = new Set<ReturnType<typeof setTimeout>>();
  const sending = new Map<LaneName, Job[]>();
  const serverChecks = createListeners<void>();
  const afterRecords = createListeners<void>();
  let active = false;

  async function pass(name: LaneName) {
    let isServerChecked = name !== 'records';
    const failure = await drain({
      name,
      handlerOf,
      faultsOf,
      probeServer,
      waiting: () =>
        state
          .getState()
          .jobs.filter((job) => active && !job.refusal && handlers.get(job.kind)?.lane === name),
      isHeld: ({ id }) => held.has(id),
      async send(run) {
        sending.set(name, run);
        const job = run[0]!;
        const { send, sendTogether, checksServer } = handlerOf(job);
        if (!isServerChecked && !checksServer) {
          await serverChecks.emit();
          isServerChecked = true;
        }
        return run.length > 1 ? sendTogether!(run) : send(job.payload, job.id);
      },
      confirm: (run, confirmation) =>
        drop(
          run.map(({ id }) => id),
          confirmation,
        ),
      refuse: ({ id }, reason, code) => setRefusal(id, reason, code),
      noteFailure: (job, isOwnFault) =>
        state.setState(({ faults }) => ({
          faults: { ...faults, [job.id]: faultsOf(job) + Number(isOwnFault) },
        })),
    }).finally(() => sending.delete(name));
    if (active && name === 'records') await afterRecords.emit();
    if (failure) throw failure;
  }

  const laneNamed = (name: LaneName) =>
    createLane(() => pass(name), isUrgent(name) ? 15 * SECOND : undefined);
  const lanes = {
    records: laneNamed('records'),
    media: laneNamed('media'),
    safety: laneNamed('safety'),
    alerts: laneNamed('alerts'),
  };
  const wake = async () => void (await Promise.all(Object.values(lanes).map((lane) => lane.wake())));

  async function drop(ids: string[], { statements = [], apply }: Confirmation = {}) {
    // The account may have signed in again by now, and its new queue must find the disk as it read it.
    if (!active) return;
    await database.write([
      ...statements,
      ['DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)],
    ]);
    apply?.();
    const dropped = new Set(ids);
    state.setState(({ jobs, faults }) => ({
      jobs: jobs.filter(({ id }) => !dropped.has(id)),
      faults: omit(faults, ids),
    }));
  }

  const alter = (id: string, changes: Partial<Job>) =>
    state.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === id ? { ...job, ...changes } : job)),
    }));

  async function setRefusal(id: string, refusal: string | null, refusalCode: string | null = null) {
    await database.write([
      ['UPDATE outbox SET refusal = ?, refusal_code = ? WHERE id = ?', refusal, refusalCode, id],
    ]);
    alter(id, { refusal, refusalCode });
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

  function insertions(jobs: Job[], first = false): Statement[] {
    const position = first ? '(SELECT coalesce(min(position), 0) FROM outbox) - ? + key' : 'NULL';
    const parts = chunk(jobs, JOBS_PER_STATEMENT);
    return (first ? parts.reverse() : parts).map((part) => [
      `INSERT INTO outbox (position, id, account_id, kind, payload)
       SELECT ${position}, value ->> 'id', ?, value ->> 'kind', value -> 'payload' FROM json_each(?) ORDER BY key`,
      ...(first ? [part.length] : []),
      ownerKey,
      JSON.stringify(part),
    ]);
  }

  /** Declares a kind of job. Do it while the stores are built, so that jobs from the last run find their sender. */
  function channel<Payload>(kind: string, handler: Handler<Payload>) {
    handlers.set(kind, handler);
    const all = () => state.getState().jobs.filter((job) => job.kind === kind) as Job<Payload>[];
    const pending = () => all().filter(({ refusal }) => !refusal);
    return {
      all,
      pending,
      /** Calls back whenever the pending jobs change, so that a store can lay them over what the server said. */
      onPendingChange(listener: (now: Job<Payload>[], before: Job<Payload>[]) => void) {
        let known = pending();
        return state.subscribe(() => {
          const before = known;
          known = pending();
          if (known.length !== before.length || known.some((job, index) => job !== before[index]))
            listener(known, before);
        });
      },
      /** This is the save: it resolves, with the jobs' ids, once they are on disk. */
      async add(payloads: Payload[], { statements = [], holdMs, first }: AddOptions = {}): Promise<string[]> {
        const added = payloads.map((payload): Job => ({ id: system.newId(), kind, payload, refusal: null }));
        await database.write([...statements, ...insertions(added, first)]);
        const ids = added.map(({ id }) => id);
        if (holdMs) hold(ids, holdMs);
        state.setState(({ jobs }) => ({ jobs: first ? [...added, ...jobs] : [...jobs, ...added] }));
        void lanes[handler.lane].wake();
        return ids;
      },
      /** Swaps a job's payload in its place. False when the job is gone, held or on its way. */
      async replace(jobId: string, payload: Payload, statements: Statement[] = []): Promise<boolean> {
        const isIt = ({ id }: Job) => id === jobId;
        const job = all().find(isIt);
        if (!job || held.has(jobId) || (!job.refusal && sending.get(handler.lane)?.some(isIt))) return false;
        // The server may have taken the old id already, and would ignore it.
        const id = system.newId();
        held.add(jobId);
        try {
          await database.write([
            ...statements,
            [
              'UPDATE outbox SET id = ?, payload = ?, refusal = NULL, refusal_code = NULL WHERE id = ?',
              id,
              JSON.stringify(payload),
              jobId,
            ],
          ]);
          alter(jobId, { id, payload, refusal: null, refusalCode: null });
        } finally {
          held.delete(jobId);
          void lanes[handler.lane].wake();
        }
        return true;
      },
    };
  }

  return {
    state,
    channel,
    wake,
    wakeLane: (name: LaneName) => lanes[name].wake(),
    /** Sends waiting records and pulls, without waiting for photos. */
    syncRecords: lanes.records.wake,
    /** Runs in the records lane before a job whose own request cannot tell that the server went back. */
    beforeUncheckedJob: serverChecks.add,
    /** Runs in the records lane once it has sent all it can, so a pull never crosses an edit's answer. */
    afterRecords: afterRecords.add,
    /** True for a job that keeps failing while others get through. It is still tried. */
    isStuck: (job: Job) => !job.refusal && faultsOf(job) >= STUCK_AFTER && !isUrgent(handlerOf(job).lane),
    /** Takes held jobs back, with the later ones that rest on them. False when their time is up. */
    async withdraw(ids: string[], dependentIds: string[]) {
      if (!ids.every((id) => held.has(id))) return false;
      await drop([...ids, ...dependentIds]);
      void wake();
      return true;
    },
    discard: (ids: string[]) => drop(ids).then(() => void wake()),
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
