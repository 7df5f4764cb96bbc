import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Database } from '../storage';

// On one connection, any query that runs during a transaction joins it. So callers take turns.
const inTurn = oneAtATime();
let connection: SQLiteDatabase | undefined;

async function open() {
  if (connection) return connection;
  const opened = await openDatabaseAsync('licol.db');
  // Records and tiles are read in bulk, which large pages make faster.
  await opened.execAsync('PRAGMA page_size = 32768; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return (connection = opened);
}

export const database: Database = {
  read: (sql, ...values) => inTurn(async () => (await open()).getAllAsync(sql, values)),
  write: (statements) =>
    inTurn(async () => {
      const sqlite = await open();
      await sqlite.withTransactionAsync(async () => {
        for (const [sql, ...values] of statements) await sqlite.runAsync(sql, values);
      });
    }),
};
