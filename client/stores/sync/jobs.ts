import type { Statement } from '../../device/storage';

export type LaneName = 'records' | 'media' | 'safety' | 'alerts';

/** Their jobs are tried for ever, seconds apart, and are never offered to the rider to drop. */
export const isUrgent = (lane: LaneName) => lane === 'safety' || lane === 'alerts';

export interface Job<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  /** Why the server refused it. A refused job is kept, but no longer sent. */
  refusal: string | null;
  refusalCode?: string | null;
}

export interface Confirmation {
  /** Stored in the transaction that drops the job. */
  statements?: Statement[];
  /** Updates memory, just before the job leaves the queue's state. */
  apply?(): void;
}

export interface Handler<Payload> {
  lane: LaneName;
  send(payload: Payload, jobId: string): Promise<Confirmation | void>;
  /** Lets jobs that follow each other, on different subjects, leave in one request that is taken whole or not at all. */
  sendTogether?(jobs: Job<Payload>[]): Promise<Confirmation>;
  /** Jobs on one subject keep their order when one fails. By default that is every job of the kind. */
  subject?(payload: Payload): string;
  /** Other subjects that must get through first. */
  needs?(payload: Payload): unknown[];
  /** True when the job's own request finds out that the server went back to a backup. */
  checksServer?: boolean;
}
