import type { RequestHandler } from 'express';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** `member` needs a session, `guest` uses one if it is sent, and `open` never looks. */
  access: 'member' | 'guest' | 'open';
  handlers: RequestHandler[];
  /** It shares no connection, queue or allowance with the other routes. */
  isSafety?: boolean;
  /** Its work waits in a fair queue of its own, which quick answers such as cached tiles must overtake. */
  hasOwnQueue?: boolean;
}

export const route = (
  method: Route['method'],
  path: string,
  access: Route['access'],
  ...handlers: RequestHandler[]
): Route => ({ method, path, access, handlers });
