import type { Server } from 'node:http';
import type { CoreServices } from '../services';
import type { PushSender } from './pushSender';

export interface Live {
  /** Called once Express is listening, so that Socket.IO sees its own requests first. */
  attach(server: Server): void;
  close(): Promise<void>;
}

/** `choosePushSender` is given the production sender, to keep, wrap or replace. */
export async function startLive(
  _services: CoreServices,
  _choosePushSender?: (production: PushSender) => PushSender,
): Promise<Live> {
  return { attach: () => {}, close: async () => {} };
}
