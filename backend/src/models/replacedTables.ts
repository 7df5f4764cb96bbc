import { retry } from 'es-toolkit/function';
import { rows, type Queryable } from '../config/db';

/** Each has a partition for each extract. */
export const EXTRACT_TABLES = ['map_features', 'ways', 'localities'];
const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Readers wait from here to the commit, so this is an import's last step. They also queue behind it while it waits,
 * for a backup perhaps, so it gives up its place quickly and tries again.
 */
export async function dropReplacedTables(transaction: Queryable): Promise<void> {
  const replaced = await rows<{ name: string }>(
    transaction,
    `SELECT inhrelid::regclass::text AS name FROM pg_inherits
     WHERE inhparent = ANY($1::regclass[])
       AND substring(inhrelid::regclass::text FROM '\\d+$')::integer NOT IN (SELECT revision FROM datasets)`,
    [EXTRACT_TABLES],
  );
  if (replaced.length === 0) return;
  await transaction.query(`SET LOCAL lock_timeout = '300ms'; SAVEPOINT swap`);
  await retry(() => transaction.query(`ROLLBACK TO swap; DROP TABLE ${replaced.map(({ name }) => name)}`), {
    delay: 1000,
    shouldRetry: (error) => (error as { code?: string }).code === LOCK_NOT_AVAILABLE,
  });
}
