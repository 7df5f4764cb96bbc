import { Database } from 'node-sqlite3-wasm';

/** As documented: one connection, on which a transaction takes in every query that runs meanwhile. */
export async function openDatabaseAsync() {
  const sqlite = new Database();
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.run(sql, values),
    getAllAsync: async (sql, values) => sqlite.all(sql, values),
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      await task().catch((error) => (sqlite.exec('ROLLBACK'), Promise.reject(error)));
      sqlite.exec('COMMIT');
    },
  };
}
