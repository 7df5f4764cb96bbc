import { finished } from 'node:stream/promises';
import { remove } from 'es-toolkit/array';
import { from as copyFrom } from 'pg-copy-streams';
import type { Queryable } from '../config/db';

type Cell = string | number | boolean | Uint8Array | null;

const BATCH_BYTES = 1_000_000;
const MOST_BATCHES_WAITING = 32;
const MOST_BYTES_IN_A_CHARACTER = 3;

const ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };

function cellText(cell: Cell): string {
  if (typeof cell === 'string') return cell.replace(/[\\\n\r\t]/g, (special) => ESCAPES[special]!);
  if (!(cell instanceof Uint8Array)) return String(cell ?? '\\N');
  return `\\\\x${Buffer.from(cell.buffer, cell.byteOffset, cell.length).toString('hex')}`;
}

/** Gathers rows for several tables, and copies them in batches while the caller makes the next ones. */
export function createCopier(transaction: Queryable) {
  // As bytes, since the garbage collector would copy text again and again while it waits.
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
      const copy = transaction.query(copyFrom(`COPY ${table} FROM STDIN`));
      for (const [, bytes] of remove(full, ([name]) => name === table)) copy.write(bytes);
      isCopying = true;
      underWay = finished(copy.end()).finally(() => (isCopying = false));
      // Its failure is thrown by the next call.
      underWay.catch(() => {});
    }
  }

  return {
    /** The cells are in the order of the table's columns. */
    add(table: string, cells: Cell[]) {
      const text = `${cells.map(cellText).join('\t')}\n`;
      const batch = batchWithRoom(table, text.length * MOST_BYTES_IN_A_CHARACTER);
      batch.length += batch.bytes.write(text, batch.length);
    },
    sendFullBatches: () => send(MOST_BATCHES_WAITING),
    async finish() {
      [...filling.keys()].forEach(close);
      await send(0);
      await underWay;
    },
  };
}
