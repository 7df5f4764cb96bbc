import { z } from 'zod';
import { derivedId } from '../common/derivedId';
import { day, id, optional, outOfRange, whole } from '../common/fields';
import { fold } from '../common/text';
import { REQUIRED, type FieldMessages } from '../common/validation';
import { careOfKind, careTitle, DISEASES, kindOf, type CareEvent, type Disease } from './careEvent';

/** Those that every horse is offered. */
export const USUAL_KINDS = ['farrier', 'deworming', 'dentist', 'osteopath', ...DISEASES, 'vet'] as const;
export const ROUTINE_KINDS = [...USUAL_KINDS, 'egg_count', 'other'] as const;
export const INTERVAL_UNITS = ['days', 'weeks', 'months'] as const;
export const MOST_FORMER_TITLES = 20;

export type RoutineKind = (typeof ROUTINE_KINDS)[number];

/** Most horses do without these. */
export const RARER_KINDS: readonly RoutineKind[] = ['rabies', 'west_nile', 'strangles', 'vet'];

const LONGEST = { days: 365, weeks: 60, months: 60 };

export const routineSchema = z.object({
  horseId: id,
  kind: z.enum(ROUTINE_KINDS),
  /** The owner's own name for it. Only care of that name then meets it. */
  title: optional(careTitle),
  /** Care logged before it was renamed still meets it. */
  formerTitles: z.array(careTitle).max(MOST_FORMER_TITLES).default([]),
  every: whole(1, LONGEST.days),
  unit: z.enum(INTERVAL_UNITS),
  /** Care that was never done is due from this day. */
  startedOn: day,
  /** It keeps to the calendar from this day, however late it was last done. */
  fixedOn: optional(day),
  /** Nothing is due before this day. */
  pausedUntil: optional(day),
  active: z.boolean().default(true),
});

export type Routine = z.output<typeof routineSchema> & { id: string };
export type Interval = Pick<Routine, 'every' | 'unit'>;

export function routineFaults({
  kind,
  title,
  every,
  unit,
}: Interval & Pick<Routine, 'kind'> & Partial<Pick<Routine, 'title'>>): FieldMessages | undefined {
  if (kind === 'other' && !title) return { title: REQUIRED };
  return every > LONGEST[unit] ? { every: outOfRange(1, LONGEST[unit]) } : undefined;
}

/** Two phones that add the same untitled routine to a horse make one record. */
export const routineId = (horseId: string, kind: RoutineKind) => derivedId('routine', horseId, kind);

const YEARLY: Interval = { every: 12, unit: 'months' };
const SUGGESTED: Partial<Record<RoutineKind, Interval>> = {
  farrier: { every: 6, unit: 'weeks' },
  deworming: { every: 6, unit: 'months' },
  tetanus: { every: 24, unit: 'months' },
};

export const suggestedInterval = (kind: RoutineKind) => SUGGESTED[kind] ?? YEARLY;

export type Care = Pick<CareEvent, 'type' | 'subtype' | 'title' | 'diseases'>;

export const isDisease = (kind: string): kind is Disease => DISEASES.includes(kind as Disease);

/** The care that meets a routine. */
export const careFor = (kind: RoutineKind, title: string | null = null): Care =>
  isDisease(kind)
    ? { ...careOfKind('vaccination'), title, diseases: [kind] }
    : { ...careOfKind(kind), title, diseases: [] };

const KINDS_MET: Partial<Record<string, readonly RoutineKind[]>> = {
  ...Object.fromEntries(ROUTINE_KINDS.map((kind) => [kind, [kind]])),
  egg_count: ['egg_count', 'deworming'],
};

/** One injection may meet several kinds of routine, and an egg count stands in for a worming. */
export const kindsMetBy = (care: Omit<Care, 'title'>): readonly RoutineKind[] =>
  care.type === 'vaccination' ? care.diseases : (KINDS_MET[kindOf(care)] ?? []);

type RoutineName = Pick<Routine, 'kind' | 'title' | 'formerTitles'>;

const isCalled = ({ title, formerTitles }: RoutineName, name: string) =>
  !!title && (title === name || [title, ...formerTitles].some((each) => fold(each) === fold(name)));

/**
 * Which of its horse's routines some care meets. Care named after a routine is that routine's alone among those of its
 * kind, so that a blood test is not the yearly check-up. A vaccine protects whatever it is called.
 */
export function routinesMetBy<Named extends RoutineName>(
  care: Care,
  horseRoutines: readonly Named[],
): Named[] {
  const kinds = kindsMetBy(care);
  const alike = horseRoutines.filter(({ kind }) => kinds.includes(kind));
  if (care.type === 'vaccination' || !alike.some(({ title }) => title)) return alike;
  const named = alike.filter((routine) => care.title && isCalled(routine, care.title));
  return [
    ...named,
    ...alike.filter(({ title, kind }) => !title && !named.some((each) => each.kind === kind)),
  ];
}
