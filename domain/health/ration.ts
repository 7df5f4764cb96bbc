import { orderBy } from 'es-toolkit/array';
import { z } from 'zod';
import { day, id, optional, text } from '../common/fields';
import { bilingual } from '../common/language';
import type { Day } from '../common/time';

export const MEALS = ['morning', 'midday', 'evening'] as const;
export const RATION_PARTS = [...MEALS, 'forage', 'notes'] as const;
export type Meal = (typeof MEALS)[number];

/** The part of the day in which a time falls. */
export const mealAt = (time: string): Meal =>
  time < '11:00' ? 'morning' : time < '16:00' ? 'midday' : 'evening';

const EMPTY = bilingual('Fill in at least one line.', 'Remplissez au moins une ligne.');

const feed = optional(text(1, 300));

/** What a horse eats from a day on, until its next ration. */
export const rationSchema = z.object({
  horseId: id,
  firstDay: day,
  morning: feed,
  midday: feed,
  evening: feed,
  forage: feed,
  notes: optional(text(1, 1000)),
});

export type Ration = z.output<typeof rationSchema> & { id: string; createdAt: string };

export const checkRation = (ration: z.output<typeof rationSchema>) =>
  RATION_PARTS.some((part) => ration[part]) ? undefined : { morning: EMPTY };

export const newestFirst = (rations: readonly Ration[]) =>
  orderBy(rations, ['firstDay', 'createdAt', 'id'], ['desc']);

/** `rations` are one horse's. */
export const rationOn = (rations: readonly Ration[], on: Day): Ration | undefined =>
  newestFirst(rations).find(({ firstDay }) => firstDay <= on);

/** The ration of `first`, then each that replaces it up to `last`. */
export function rationsFrom(rations: readonly Ration[], first: Day, last?: Day): Ration[] {
  const changes = rations.map(({ firstDay }) => firstDay).filter((on) => on > first && (!last || on <= last));
  return [first, ...new Set(changes.sort())].flatMap((on) => rationOn(rations, on) ?? []);
}
