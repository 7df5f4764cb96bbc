import type { Horse } from '@licol/domain/care/horse';
import { keepingPartsOf, type Expense } from '@licol/domain/history/expense';
import type { AnyRecord } from '@licol/domain/records/collections';
import { pick } from 'es-toolkit';
import { row, rows } from '../config/db';
import { logDerived, type AccountWrite } from './recordChanges';

type Bearers = Pick<Expense, 'id' | 'horseId' | 'sharedBy' | 'deletedBearers'>;

/** Deleted horses keep their part of what the yard has paid, so that the others' past costs stay as they were. */
export async function keepPartsOfDeleted(
  write: AccountWrite,
  changed: { before?: AnyRecord; after?: AnyRecord }[],
) {
  const { db, ownerId } = write;
  const deleted = changed.flatMap(({ before, after }) => (after ? [] : (before as unknown as Horse)));
  if (deleted.length === 0) return;
  const expenses = await rows<Bearers>(
    db,
    `SELECT id, horse_id AS "horseId", shared_by AS "sharedBy", deleted_bearers AS "deletedBearers" FROM expenses
     WHERE owner_id = $1 AND horse_id IS NULL AND (shared_by && $2 OR shared_by = '{}')`,
    [ownerId, deleted.map(({ id }) => id)],
  );
  if (expenses.length === 0) return;
  const yard = await row<{ today: string; horseIds: string[] }>(
    db,
    'SELECT current_date AS today, ARRAY(SELECT id FROM horses WHERE owner_id = $1) AS "horseIds"',
    [ownerId],
  );
  const kept = keepingPartsOf(deleted, yard!.horseIds, expenses, yard!.today);
  await db.query(
    `UPDATE expenses SET shared_by = "sharedBy", deleted_bearers = "deletedBearers"
     FROM json_to_recordset($1) AS kept (id uuid, "sharedBy" uuid[], "deletedBearers" jsonb) WHERE expenses.id = kept.id`,
    [JSON.stringify(kept.map(({ expense, changes }) => ({ id: expense.id, ...changes })))],
  );
  await logDerived(
    write,
    'expenses',
    kept.map(({ expense }) => ({ id: expense.id, was: pick(expense, ['sharedBy', 'deletedBearers']) })),
  );
}
