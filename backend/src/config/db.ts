import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';
import { SetupError } from './settings';

export type Db = pg.Pool;
/** The pool, or one of its connections inside a transaction. */
export type Queryable = Pick<pg.PoolClient, 'query'>;

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK = 51_427;

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
pg.types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
// As a Date, a day would shift with the server's time zone.
pg.types.setTypeParser(builtins.DATE, (text) => text);
pg.types.setTypeParser(builtins.INT8, Number);
// Like psql, and unlike pg, which gives up when USER is not set.
pg.defaults.user ??= userInfo().username;

export function createPool(url: string, max = 10): Db {
  // The planner takes any map box to hold 0.5% of its table, and would compile and fork for each small query.
  const options = '-c jit=off -c max_parallel_workers_per_gather=0';
  const pool = new pg.Pool({ connectionString: url, max, connectionTimeoutMillis: 10_000, options });
  // A cut connection fails its own query and is replaced. With no listener it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (connection) => connection.on('error', () => {}));
  return pool;
}

export async function connect(db: Db): Promise<pg.PoolClient> {
  try {
    return await db.connect();
  } catch (error) {
    const { host, pathname } = new URL(db.options.connectionString!);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot reach PostgreSQL at ${host}${pathname} (${message || code}). Check DATABASE_URL.`,
    );
  }
}

/** Loading the migration library takes longer than many a command's own work. */
async function isUpToDate(connection: Queryable) {
  const applied = await rows<{ name: string }>(connection, 'SELECT name FROM migrations').catch(() => []);
  return (
    readdirSync(MIGRATIONS).sort().join() ===
    applied
      .map(({ name }) => `${name}.sql`)
      .sort()
      .join()
  );
}

export async function migrate(db: Db): Promise<void> {
  const connection = await connect(db);
  try {
    if (await isUpToDate(connection)) return;
    const { runner } = await import('node-pg-migrate');
    // The library's own lock refuses a second process. Ours makes it wait.
    await connection.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runner({
      dbClient: connection,
      dir: MIGRATIONS,
      migrationsTable: 'migrations',
      direction: 'up',
      noLock: true,
      singleTransaction: true,
      log: () => {},
    });
  } finally {
    connection.release(true);
  }
}

export async function inTransaction<Result>(
  db: Db,
  work: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await db.connect();
  let broken = false;
  try {
    await connection.query('BEGIN');
    const result = await work(connection);
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    connection.release(broken);
  }
}

const statementName = memoize((text: string) => createHash('sha1').update(text).digest('base64url'));

/** Runs `text` as a prepared statement, so keep values out of it. */
export async function rows<Row>(db: Queryable, text: string, values: unknown[] = []): Promise<Row[]> {
  return (await db.query({ name: statementName(text), text, values })).rows as Row[];
}

export async function row<Row>(
  db: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await rows<Row>(db, text, values))[0];
}
