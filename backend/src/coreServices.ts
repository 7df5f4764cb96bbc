import type { Logger } from 'pino';
import type { Db } from './config/db';
import type { Settings } from './config/settings';
import type { Sessions } from './models/sessions';
import type { Mailer } from './utils/mailer';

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
  /** Null when the operator has set no SMTP server. */
  mailer: Mailer | null;
}
