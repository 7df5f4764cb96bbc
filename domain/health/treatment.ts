import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { day, id, instant, optional, text, timeOfDay, whole } from '../common/fields';
import { bilingual } from '../common/language';
import { addToDay, type Day } from '../common/time';

export const ROUTES = ['oral', 'intramuscular', 'intravenous', 'skin', 'eye', 'inhaled', 'other'] as const;
export const MAX_TIMES_A_DAY = 12;

const NO_TIME = bilingual('Give at least one time of day.', 'Indiquez au moins une heure.');
const ENDS_TOO_SOON = bilingual(
  'The last day cannot be before the first.',
  'Le dernier jour ne peut pas précéder le premier.',
);

export const treatmentSchema = z.object({
  horseId: id,
  product: text(1, 120),
  /** What is given each time, in the vet's words. */
  dose: text(1, 120),
  route: z.enum(ROUTES).default('oral'),
  times: z
    .array(timeOfDay)
    .min(1, NO_TIME)
    .max(MAX_TIMES_A_DAY)
    .transform((times) => uniq(times).sort()),
  /** When it was entered, or its times last changed. An unticked dose before then is not called missed. */
  trackedFrom: optional(instant),
  firstDay: day,
  /** Null while it is ongoing. */
  lastDay: optional(day),
  withdrawalDays: optional(whole(0, 999)),
  prescription: optional(text(1, 120)),
  givenBy: optional(text(1, 120)),
  notes: optional(text(1, 2000)),
  reminds: z.boolean().default(true),
});

export const checkTreatment = ({ firstDay, lastDay }: { firstDay: Day; lastDay: Day | null }) =>
  lastDay && lastDay < firstDay ? { lastDay: ENDS_TOO_SOON } : undefined;

/** A tick. A dose that nobody has touched has no record, and one that was unticked is `open`. */
export const doseSchema = z.object({
  treatmentId: id,
  day,
  time: timeOfDay,
  state: z.enum(['given', 'skipped', 'open']),
  markedAt: optional(instant),
});

export type Treatment = z.output<typeof treatmentSchema> & { id: string; createdAt: string };
export type Dose = z.output<typeof doseSchema> & { id: string; createdAt: string };

/** The last day of the withdrawal period, once the treatment has an end. */
export const withdrawalEnd = ({ lastDay, withdrawalDays }: Treatment): Day | null =>
  lastDay && withdrawalDays ? addToDay(lastDay, { days: withdrawalDays }) : null;
