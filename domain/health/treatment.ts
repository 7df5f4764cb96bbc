import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import { day, id, instant, optional, text, timeOfDay, whole } from '../common/fields';
import { bilingual } from '../common/language';
import type { Day } from '../common/time';
import { clockTime } from './clockTime';
import { quantity } from './quantity';
import { DAILY, scheduleSchema } from './schedule';

export const ROUTES = ['oral', 'intramuscular', 'intravenous', 'skin', 'eye', 'inhaled', 'other'] as const;
export const MAX_TIMES_A_DAY = 12;

const NO_TIME = bilingual('Give at least one time of day.', 'Indiquez au moins une heure.');
const ENDS_TOO_SOON = bilingual(
  'The last day cannot be before the first.',
  'Le dernier jour ne peut pas précéder le premier.',
);

/** How much is given, and when. */
export const regimenSchema = z.object({
  /** What is given each time, in the vet's words. Null for care with no dose, such as a poultice. */
  dose: optional(text(1, 120)),
  times: z
    .array(timeOfDay)
    .max(MAX_TIMES_A_DAY)
    .transform((times) => uniq(times).sort())
    .default([]),
  schedule: scheduleSchema.default(DAILY),
  stockPerDose: optional(quantity(0.001)),
});

export const stockSchema = z.object({
  left: quantity(0),
  /** Doses from this time on come out of `left`. */
  countedAt: clockTime,
  unit: optional(text(1, 30)),
  boxSize: optional(quantity(0.001)),
});

/** When a regimen was entered. An unticked dose before then is not called missed. */
const trackedFrom = optional(instant);

/** Its own regimen is its first step. */
export const treatmentSchema = z.object({
  horseId: id,
  product: text(1, 120),
  ...regimenSchema.shape,
  route: z.enum(ROUTES).default('oral'),
  trackedFrom,
  firstDay: day,
  /** Null while it is ongoing. */
  lastDay: optional(day),
  stoppedAt: optional(clockTime),
  stock: optional(stockSchema),
  withdrawalDays: optional(whole(0, 999)),
  prescription: optional(text(1, 120)),
  givenBy: optional(text(1, 120)),
  notes: optional(text(1, 2000)),
  reminds: z.boolean().default(true),
  episodeId: optional(id),
});

/** A later regimen, which holds until the next. */
export const treatmentStepSchema = z.object({
  treatmentId: id,
  horseId: optional(id),
  startsAt: clockTime,
  ...regimenSchema.shape,
  trackedFrom,
});

/** A tick. A dose that nobody has touched has no record, and one that was unticked is `open`. */
export const doseSchema = z.object({
  treatmentId: id,
  horseId: optional(id),
  /** The step that whoever ticked was shown: the treatment's own id for the first. */
  stepId: optional(id),
  /** What that step then said, since another phone may have replaced it before hearing of the tick. */
  stepAsShown: optional(treatmentStepSchema.pick({ dose: true, trackedFrom: true })),
  day,
  time: timeOfDay,
  state: z.enum(['given', 'skipped', 'open']),
  markedAt: optional(instant),
});

type Saved<Schema extends z.ZodType> = z.output<Schema> & { id: string; createdAt: string };

export type Regimen = z.output<typeof regimenSchema>;
export type TreatmentRecord = Saved<typeof treatmentSchema>;
export type StepRecord = Saved<typeof treatmentStepSchema>;
export type Dose = Saved<typeof doseSchema>;

export const checkRegimen = ({ times, schedule }: Pick<Regimen, 'times' | 'schedule'>) =>
  times.length === 0 && schedule.kind !== 'needed' ? { times: NO_TIME } : undefined;

export const checkDays = ({ firstDay, lastDay }: { firstDay: Day; lastDay: Day | null }) =>
  lastDay && lastDay < firstDay ? { lastDay: ENDS_TOO_SOON } : undefined;
