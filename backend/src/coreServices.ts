import type { Logger } from 'pino';
import type { Db } from './config/db';
import type { Settings } from './config/settings';
import type { Sessions } from './models/sessions';
import type { AccountEvents } from './utils/accountEvents';
import type { HeavyReads } from './utils/heavyReads';
import type { Mailer } from './utils/mailer';
import type { Workers } from './utils/workerPool';

export interface Clock {
  now(): number;
}

export interface CoreServices {
  settings: Settings;
  /** Where people reach this server, without a final slash. */
  publicUrl: string;
  db: Db;
  clock: Clock;
  log: Logger;
  sessions: Sessions;
  accountEvents: AccountEvents;
  heavyReads: HeavyReads;
  /** Threads for riders' large files. */
  workers: Workers;
  /** Null when the operator has set no SMTP server. */
  mailer: Mailer | null;
}
