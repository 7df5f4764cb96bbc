import { z } from 'zod';
import { bilingual } from './language';
import { parseAmount } from './money';
import { REQUIRED } from './validation';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const MAX_AMOUNT = 9_999_999.99;

const BAD_DATE = bilingual('This date does not exist.', 'Cette date n’existe pas.');
const BAD_INSTANT = bilingual(
  'Give a real date and time with its zone, such as 2026-03-25T10:00Z.',
  'Indiquez une date et une heure réelles avec leur fuseau, comme 2026-03-25T10:00Z.',
);
const BAD_YEAR = bilingual('Choose a year from 1900 to 2100.', 'Choisissez une année entre 1900 et 2100.');
const BAD_NUMBER = bilingual('Enter a number.', 'Saisissez un nombre.');
const BAD_AMOUNT = bilingual(
  'Enter an amount with at most two decimals, such as 85.50 or 1200.',
  'Saisissez un montant avec deux décimales au plus, comme 85,50 ou 1200.',
);

const isBlank = (value: unknown) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');
const unlessBlank = (message: string) => ({
  error: ({ input }: { input?: unknown }) => (isBlank(input) ? REQUIRED : message),
  abort: true,
});
const isInLivingMemory = (iso: string) => iso >= '1900' && iso < '2101';

export const id = z
  .guid(unlessBlank(bilingual('This is not a valid id.', 'Cet identifiant n’est pas valide.')))
  .toLowerCase();

export const text = (min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(
      (value) => !UNSTORABLE.test(value),
      bilingual(
        'This text has a character that cannot be stored.',
        'Ce texte contient un caractère interdit.',
      ),
    );

/** Missing, null and blank all become null. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | '' | null | undefined) => (isBlank(value) ? null : value),
      schema.nullable(),
    )
    .default(null as never);

/** A calendar day, `YYYY-MM-DD`, the same in every time zone. */
export const day = z.iso.date(unlessBlank(BAD_DATE)).refine(isInLivingMemory, BAD_YEAR);

/** Always comes out in UTC with milliseconds, so instants sort and compare as strings. */
export const instant = z
  .string(unlessBlank(BAD_INSTANT))
  .overwrite((iso) => iso.replace(/T\d\d:\d\d(?!:)/, '$&:00'))
  .check(z.iso.datetime({ offset: true, ...unlessBlank(BAD_INSTANT) }))
  .refine(isInLivingMemory, BAD_YEAR)
  .transform((iso) => new Date(iso).toISOString());

export const timeOfDay = z.iso.time({
  precision: -1,
  ...unlessBlank(bilingual('Enter a time such as 08:00.', 'Saisissez une heure comme 08:00.')),
});

export const outOfRange = (min: number, max: number) =>
  bilingual(`Enter a value from ${min} to ${max}.`, `Saisissez une valeur entre ${min} et ${max}.`);

/** A number, or one typed with a point or a decimal comma. */
export const decimal = (min: number, max: number) =>
  z.preprocess(
    (value: number | string) =>
      typeof value === 'string' && !isBlank(value)
        ? Number(value.replace(/\s/g, '').replace(',', '.'))
        : value,
    z
      .number(unlessBlank(BAD_NUMBER))
      .pipe(z.number().min(min, outOfRange(min, max)).max(max, outOfRange(min, max))),
  );

export const whole = (min: number, max: number) =>
  decimal(min, max).refine(
    Number.isInteger,
    bilingual('Enter a whole number.', 'Saisissez un nombre entier.'),
  );

/** A decimal string with two places. */
export const amount = z
  .union([z.string().max(40), z.number()])
  .transform((typed) => parseAmount(String(typed)))
  .pipe(
    z
      .string(BAD_AMOUNT)
      .refine(
        (value) => Number(value) <= MAX_AMOUNT,
        bilingual('At most 9,999,999.99.', '9 999 999,99 au plus.'),
      ),
  );

/** PostgreSQL's trigonometry fails on an angle that is all but zero. */
const degrees = (limit: number) =>
  decimal(-limit, limit).overwrite((angle) => (Math.abs(angle) < 1e-12 ? 0 : angle));
export const latitude = degrees(90);
export const longitude = degrees(180);
