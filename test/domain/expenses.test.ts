import { addToDay } from '@licol/domain/common/time';
import {
  endingBefore,
  EXPENSE_REPEATS,
  expenseSchema,
  paymentsFrom,
  paymentsMade,
} from '@licol/domain/history/expense';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const stored = (fields: object) => expenseSchema.parse(fields) as any;
const paid = (...expenses) =>
  paymentsMade(expenses, [], '2033-01-01').map(({ day, amount }) => [day, amount]);

test('an expense cut in two on any day keeps every payment’s day and amount', () => {
  const firstDay = fc.constantFrom('2027-01-31', '2027-01-30', '2027-04-30', '2028-02-29', '2027-03-05');
  fc.assert(
    fc.property(
      firstDay,
      fc.constantFrom(...EXPENSE_REPEATS),
      fc.integer({ min: 1, max: 500 }),
      (day, repeat, days) => {
        const priceChanges = [{ from: '2028-03-15', amount: 340 }];
        const whole = stored({ category: 'board', amount: 320, day, repeat, priceChanges });
        const later = paymentsFrom(whole, addToDay(day, { days }));
        const parts = [endingBefore(whole, later.day), later].map((part) => stored({ ...whole, ...part }));
        expect(paid(...parts)).toEqual(paid(whole));
      },
    ),
  );
});
