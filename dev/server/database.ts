import pg from 'pg';
import { connect, createPool } from '../../backend/src/config/db';

/** A database on the PostgreSQL server that DATABASE_URL names, or else on the local one. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = name;
  return url.href;
}

export async function asAdministrator<Result>(work: (connection: pg.PoolClient) => Promise<Result>) {
  const pool = createPool(databaseUrl('postgres'), 1);
  const connection = await connect(pool);
  try {
    return await work(connection);
  } finally {
    connection.release();
    await pool.end();
  }
}

export const createDatabaseIfMissing = (url: string, template = 'template0') =>
  asAdministrator(async (connection) => {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    const { rowCount } = await connection.query('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
    if (!rowCount)
      await connection.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(template)}`,
      );
  });
