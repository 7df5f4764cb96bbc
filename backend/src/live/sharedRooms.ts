import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { PoolClient } from 'pg';
import { createPool } from '../config/db';

const CLOSE_WITHIN_MS = 2000;

/** Socket.IO's PostgreSQL adapter. One connection listens and one sends, which keeps messages in order. */
export async function openSharedRooms(databaseUrl: string, errorHandler: (error: Error) => void) {
  const pool = createPool(databaseUrl, 2);
  // The adapter replaces a listening connection that is cut, but never gives its place in the pool back.
  const lent = new Set<PoolClient>();
  pool.on('acquire', (connection) => lent.add(connection));
  pool.on('release', (_error, connection) => lent.delete(connection));
  pool.on('connect', (connection) =>
    connection.on('end', async () => {
      await setImmediate();
      if (lent.has(connection)) connection.release(true);
    }),
  );

  const adapter = createAdapter(pool, { errorHandler });
  // It must be able to listen before it greets the other processes, or it misses their answers.
  await once(pool, 'acquire');
  await setImmediate();

  async function close() {
    // Lets the adapter's goodbye set off, without which the others would wait for this process's answers.
    await setImmediate();
    // An adapter that was reconnecting as it closed would keep its new connection for ever.
    const giveUp = setTimeout(() => lent.forEach((connection) => void connection.end()), CLOSE_WITHIN_MS);
    await pool.end();
    clearTimeout(giveUp);
  }

  return { adapter, close };
}
