import { z } from 'zod';
import { derivedId } from '../common/derivedId';
import { day, id, whole } from '../common/fields';
import { DISEASES, type CareEvent, type Disease } from './careEvent';

export const ROUTINE_KINDS = ['farrier', 'deworming', 'dentist', 'osteopath', ...DISEASES, 'vet'] as const;
export const INTERVAL_UNITS = ['weeks', 'months'] as const;

export type RoutineKind = (typeof ROUTINE_KINDS)[number];

/** Most horses do without these. */
export const RARER_KINDS: readonly RoutineKind[] = ['rabies', 'west_nile', 'strangles', 'vet'];

export const routineSchema = z.object({
  horseId: id,
  kind: z.enum(ROUTINE_KINDS),
  every: whole(1, 60),
  unit: z.enum(INTERVAL_UNITS),
  /** Care that was never done is due from this day. */
  startedOn: day,
  active: z.boolean().default(true),
});

export type Routine = z.output<typeof routineSchema> & { id: string };
export type Interval = Pick<Routine, 'every' | 'unit'>;

/** Two phones that add the same routine to a horse make one record. */
export const routineId = (horseId: string, kind: RoutineKind) => derivedId('routine', horseId, kind);

const YEARLY: Interval = { every: 12, unit: 'months' };
const SUGGESTED: Partial<Record<RoutineKind, Interval>> = {
  farrier: { every: 6, unit: 'weeks' },
  deworming: { every: 6, unit: 'months' },
  tetanus: { every: 24, unit: 'months' },
};

export const suggestedInterval = (kind: RoutineKind) => SUGGESTED[kind] ?? YEARLY;

export type Care = Pick<CareEvent, 'type' | 'diseases'>;

export const isDisease = (kind: string): kind is Disease => DISEASES.includes(kind as Disease);

/** The care that meets a routine. */
export const careFor = (kind: RoutineKind): Care =>
  isDisease(kind) ? { type: 'vaccination', diseases: [kind] } : { type: kind, diseases: [] };

/** The routines that a care event meets. One injection may meet several. */
export function kindsMetBy({ type, diseases }: Care): readonly RoutineKind[] {
  if (type === 'vaccination') return diseases;
  return type === 'other' ? [] : [type];
}
