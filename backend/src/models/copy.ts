import { finished } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import type { Queryable } from '../config/db';

type Cell = string | number | boolean | Uint8Array | null;

const BATCH_CHARACTERS = 1_000_000;

const ESCAPES: Record<string, string> = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };

function cellText(cell: Cell): string {
  if (typeof cell === 'string') return cell.replace(/[\\\n\r\t]/g, (special) => ESCAPES[special]!);
  if (!(cell instanceof Uint8Array)) return String(cell ?? '\\N');
  return `\\\\x${Buffer.from(cell.buffer, cell.byteOffset, cell.length).toString('hex')}`;
}

/** Gathers rows for several tables, and copies them in batches while the caller makes the next ones. */
export function createCopier(transaction: Queryable) {
  const batches = new Map<string, string>();
  let underWay: Promise<unknown> = Promise.resolve();

  async function send(leastCharacters: number) {
    for (const [table, text] of batches) {
      if (text.length < leastCharacters) continue;
      batches.delete(table);
      await underWay;
      underWay = finished(transaction.query(copyFrom(`COPY ${table} FROM STDIN`)).end(text));
      // Its failure is thrown by the next call.
      underWay.catch(() => {});
    }
  }

  return {
    /** The cells are in the order of the table's columns. */
    add: (table: string, cells: Cell[]) =>
      void batches.set(table, `${batches.get(table) ?? ''}${cells.map(cellText).join('\t')}\n`),
    sendFullBatches: () => send(BATCH_CHARACTERS),
    async finish() {
      await send(0);
      await underWay;
    },
  };
}
