import { afterAll, expect, test } from 'vitest';
import { createPool, inTransaction } from '../../backend/src/config/db';
import { createCopier } from '../../backend/src/models/copy';
import { createScratch } from '../support/server';

const scratch = await createScratch();
const db = createPool(scratch.settings.DATABASE_URL);
afterAll(() => db.end().then(scratch.remove));

test('a copied row keeps each type of value as it was given', async () => {
  const text = 'Écurie\t\\N\n🐴'.repeat(100_000);
  const box = { minX: 0.125, minY: 0.25, maxX: 0.5, maxY: 0.75 };
  const given = [text, -0.1, false, -2, 70_000, -(2 ** 40), '1999-12-31', Buffer.of(0, 255)];
  await db.query(
    'CREATE TABLE every (a text, b float8, c bool, d int2, e int4, f int8, g date, h bytea, i json, j box)',
  );
  await inTransaction(db, async (transaction) => {
    const copier = await createCopier(transaction, 'every');
    copier.add('every', [...given, '[1]', box]);
    copier.add('every', Array(10).fill(null));
    await copier.finish();
  });
  expect((await db.query({ text: 'SELECT * FROM every ORDER BY b', rowMode: 'array' })).rows).toEqual([
    [...given, [1], '(0.5,0.75),(0.125,0.25)'],
    Array(10).fill(null),
  ]);
});
