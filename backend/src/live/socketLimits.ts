import type { EventEmitter } from 'node:events';

/**
 * For each server process. A mobile network puts many phones behind one address, so viewers, who need no account,
 * can take only a part of an address's sockets.
 */
export const SOCKET_LIMITS = { address: 1000, viewersAtAddress: 250, account: 20 };

/** Returns a function that gives a connection a place until it closes, or answers false. */
export function placesFor(limit: number) {
  const taken = new Map<string, number>();
  return (caller: string, connection: EventEmitter) => {
    const count = taken.get(caller) ?? 0;
    if (count >= limit) return false;
    taken.set(caller, count + 1);
    connection.once('close', () => {
      const left = taken.get(caller)! - 1;
      if (left > 0) taken.set(caller, left);
      else taken.delete(caller);
    });
    return true;
  };
}
