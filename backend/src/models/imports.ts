import { addToDay } from '@licol/domain/common/time';
import { rowPartOf } from '@licol/domain/history/import/ids';
import type { Write } from '@licol/domain/history/import/plan';
import type { IdentifiedDraft } from '@licol/domain/history/import/readRows';
import { IMPORTED } from '@licol/domain/history/import/drafts';
import { parseRecord } from '@licol/domain/records/collections';
import { chunk, groupBy, snakeCase } from 'es-toolkit';
import { rows } from '../config/db';
import type { AccountWrite } from './recordChanges';
import { deleteRecords, findRecords, storeRecords } from './records';

const MOST_WRITTEN_AT_ONCE = 5000;
const DATED_BY = { careEvents: 'scheduled_at', measurements: 'taken_at', journalEntries: 'noted_at' };

/** The records that these rows could be about: those of their months, and those that came from them or gave them. */
export async function recordsLike<Name extends keyof typeof DATED_BY>(
  { db, ownerId }: AccountWrite,
  name: Name,
  drafts: readonly IdentifiedDraft[],
) {
  const months = [...new Set(drafts.map(({ day }) => `${day.slice(0, 7)}-01`))].sort();
  if (months.length === 0) return [];
  const found = await rows<{ id: string }>(
    db,
    `SELECT id FROM ${snakeCase(name)} WHERE owner_id = $1
     AND (${DATED_BY[name]} BETWEEN $2 AND $3 OR right(id::text, 12) IN (SELECT unnest($4::text[])))`,
    [
      ownerId,
      addToDay(months[0]!, { days: -2 }),
      addToDay(months.at(-1)!, { months: 1, days: 2 }),
      drafts.flatMap(({ id, exportedId }) => (exportedId ? [id, exportedId] : [id])).map(rowPartOf),
    ],
  );
  return findRecords(
    db,
    ownerId,
    name,
    found.map(({ id }) => id),
  );
}

export async function applyWrites(write: AccountWrite, writes: readonly Write[]) {
  const runs = Object.values(groupBy(writes, ({ action, collection }) => `${action} ${collection}`));
  // In order of id, each index is filled page after page.
  for (const run of runs) run.sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const run of runs.flatMap((each) => chunk(each, MOST_WRITTEN_AT_ONCE))) {
    const [{ action, collection }] = run as [Write];
    const ids = run.map(({ id }) => id);
    if (action === 'delete') {
      await deleteRecords(write, collection, ids);
      continue;
    }
    const stored = action === 'update' ? await findRecords(write.db, write.ownerId, collection, ids) : [];
    const storedById = new Map(stored.map((record) => [record.id, record]));
    const isParsed = action === 'create' && IMPORTED.some((name) => name === collection);
    const records = run.map(({ id, fields }) => {
      if (isParsed) return { id, ...fields };
      const before = storedById.get(id);
      return { ...before, ...parseRecord(collection, { ...before, ...fields }), id };
    });
    await storeRecords(write, collection, records);
  }
}
