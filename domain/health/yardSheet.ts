import { groupBy, sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { day, id, optional, text } from '../common/fields';
import { bilingual } from '../common/language';
import { daysBetween, type Day } from '../common/time';
import type { DoseSlot } from './doses';
import { mealAt, MEALS, rationOn, type Meal, type Ration } from './ration';
import { yardDosesOn, type TicksOn } from './rounds';
import type { Treatment } from './steps';
import { checkDays } from './treatment';

const MOST_DAYS = 35;

const TOO_LONG = bilingual(
  `A sheet covers ${MOST_DAYS} days at most.`,
  `Une fiche couvre ${MOST_DAYS} jours au plus.`,
);
const NO_HORSE = bilingual('Choose at least one horse.', 'Choisissez au moins un cheval.');

export const someHorses = z.array(id).min(1, NO_HORSE);

export const daysAtMost =
  (most: number, tooLong: string) => (days: { firstDay: Day; lastDay: Day }, context: z.RefinementCtx) => {
    const message = daysBetween(days.firstDay, days.lastDay) >= most ? tooLong : checkDays(days)?.lastDay;
    if (message) context.addIssue({ code: 'custom', path: ['lastDay'], message });
  };

export const yardSheetSchema = z
  .object({
    horseIds: someHorses,
    firstDay: day,
    lastDay: day,
    phone: optional(text(1, 40)),
  })
  .superRefine(daysAtMost(MOST_DAYS, TOO_LONG));

export type YardSheet = z.output<typeof yardSheetSchema>;

/** A meal, or one amount of a product at one time, and the days on which it is to be given. */
export type Chore = { meal: Meal; days: Map<Day, DoseSlot['state']> } & (
  { feed: string; dose?: never } | { dose: DoseSlot; feed?: never }
);

interface HorseCare {
  treatments: readonly Treatment[];
  rations: readonly Ration[];
  ticksOn: TicksOn;
}

/** What a carer does for one horse over some days: its meals, then its doses by time. */
export function choresOf({ treatments, rations, ticksOn }: HorseCare, days: Day[]): Chore[] {
  const meals = MEALS.flatMap((meal) => {
    const served = days.flatMap((on) => {
      const feed = rationOn(rations, on)?.[meal];
      return feed ? { on, feed } : [];
    });
    return Object.values(groupBy(served, ({ feed }) => `${meal} ${feed}`)).map((alike): Chore => ({
      meal,
      feed: alike[0]!.feed,
      days: new Map(alike.map(({ on }) => [on, 'open'])),
    }));
  });
  const slots = days.flatMap((on) => yardDosesOn(treatments, on, ticksOn(on)));
  const doses = Object.values(
    groupBy(sortBy(slots, ['time']), ({ treatment, time, step }) => `${treatment.id} ${time} ${step.dose}`),
  ).map((alike): Chore => ({
    meal: mealAt(alike[0]!.time),
    dose: alike[0]!,
    days: new Map(alike.map((slot) => [slot.day, slot.state])),
  }));
  return [...meals, ...doses];
}
