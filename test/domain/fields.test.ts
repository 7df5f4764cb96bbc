import { amount, decimal, instant } from '@licol/domain/common/fields';
import { inLanguage } from '@licol/domain/common/language';
import { fromCents, parseAmount, toCents } from '@licol/domain/common/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormat } from '../../client/utils/format';

test.each([
  ['85,5', '85.50'],
  ['1 200,00 €', '1200.00'],
  ['1.200,50', '1200.50'],
  ['£1,200.50', '1200.50'],
  ['85€50', '85.50'],
  [',5', '0.50'],
  [85, '85.00'],
])('the amount %j is %s', (typed, stored) => expect(amount.parse(typed)).toBe(stored));

test.each(['1,200', '1.200', '-5', '1e3', '€', '12,34,56', '10000000'])(
  'the amount %j is refused',
  (typed) => {
    expect(amount.safeParse(typed).success).toBe(false);
  },
);

test('any amount that the app shows reads back exactly', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom('en', 'fr'),
      fc.constantFrom('EUR', 'CHF'),
      (cents, language, currency) => {
        expect(toCents(parseAmount(createFormat(language, 'UTC', currency).money(fromCents(cents))))).toBe(
          cents,
        );
      },
    ),
  );
});

test('a number out of range names its limits, in either language', () => {
  const [{ message }] = decimal(0, 90).safeParse('90,5').error.issues;
  expect([inLanguage(message, 'en'), inLanguage(message, 'fr')]).toEqual([
    'Enter a value from 0 to 90.',
    'Saisissez une valeur entre 0 et 90.',
  ]);
});

test('an instant needs its time zone', () => {
  expect(instant.parse('2027-03-01T10:00:00+01:00')).toBe('2027-03-01T09:00:00.000Z');
  expect(instant.safeParse('2027-03-01T10:00:00').success).toBe(false);
});
