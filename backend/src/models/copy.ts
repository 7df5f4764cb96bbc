import { finished } from 'node:stream/promises';
import { remove } from 'es-toolkit/array';
import { from as copyFrom } from 'pg-copy-streams';
import { rows, type Queryable } from '../config/db';
import { COPY_HEADER, COPY_TRAILER, roomForRow, rowWriter, type Cell, type ColumnType } from './binaryRows';

const BATCH_BYTES = 1_000_000;
const MOST_BATCHES_WAITING = 32;

async function columnTypes(db: Queryable, table: string) {
  const columns = await rows<{ type: ColumnType }>(
    db,
    `SELECT typname AS type FROM pg_attribute JOIN pg_type ON pg_type.oid = atttypid
     WHERE attrelid = $1::regclass AND attnum > 0 ORDER BY attnum`,
    [table],
  );
  return columns.map(({ type }) => type);
}

/** Gathers rows for these tables, and copies them in batches while the caller makes the next ones. */
export async function createCopier(transaction: Queryable, ...tables: string[]) {
  const writers = new Map<string, ReturnType<typeof rowWriter>>();
  for (const table of tables) writers.set(table, rowWriter(await columnTypes(transaction, table)));
  const filling = new Map<string, { bytes: Buffer; length: number }>();
  const full: [table: string, bytes: Buffer][] = [];
  let underWay: Promise<unknown> = Promise.resolve();
  let isCopying = false;

  function close(table: string) {
    const batch = filling.get(table);
    if (batch) full.push([table, batch.bytes.subarray(0, batch.length)]);
    filling.delete(table);
  }

  function batchWithRoom(table: string, room: number) {
    const batch = filling.get(table);
    if (batch && batch.length + room <= batch.bytes.length) return batch;
    close(table);
    return filling.set(table, { bytes: Buffer.allocUnsafe(BATCH_BYTES + room), length: 0 }).get(table)!;
  }

  /** It waits for PostgreSQL only when more than `mostWaiting` batches are ready. */
  async function send(mostWaiting: number) {
    while (full.length > (isCopying ? mostWaiting : 0)) {
      await underWay;
      const [table] = full[0]!;
      const copy = transaction.query(copyFrom(`COPY ${table} FROM STDIN (FORMAT binary)`));
      copy.write(COPY_HEADER);
      for (const [, bytes] of remove(full, ([name]) => name === table)) copy.write(bytes);
      isCopying = true;
      underWay = finished(copy.end(COPY_TRAILER)).finally(() => (isCopying = false));
      // Its failure is thrown by the next call.
      underWay.catch(() => {});
    }
  }

  return {
    /** The cells are in the order of the table's columns. */
    add(table: string, cells: Cell[]) {
      const batch = batchWithRoom(table, roomForRow(cells));
      batch.length = writers.get(table)!(batch.bytes, batch.length, cells);
    },
    sendFullBatches: () => send(MOST_BATCHES_WAITING),
    async finish() {
      [...filling.keys()].forEach(close);
      await send(0);
      await underWay;
    },
  };
}
