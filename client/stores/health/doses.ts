import { localTime, toInstant, type Day } from '@licol/domain/common/time';
import { clockTimeOn } from '@licol/domain/health/clockTime';
import { tickId, type DoseSlot } from '@licol/domain/health/doses';
import { stepAt, type Treatment } from '@licol/domain/health/steps';
import type { Clock } from '../../device/system';
import type { Batch, Records } from '../sync/records';

type State = DoseSlot['state'];

export const tickReaders = (records: Records) => ({
  ticksOn: (day: Day) => records.where('doses', 'day', day),
  ticksOf: ({ id }: { id: string }) => records.where('doses', 'treatmentId', id),
});

export function markDose(batch: Batch, dose: DoseSlot, state: State, now: number) {
  const { treatment, step, day, time, ticks } = dose;
  const mark = { state, stepId: step.id, markedAt: state === 'open' ? null : toInstant(now) };
  const options = { implied: ['stepId' as const, 'markedAt' as const] };
  for (const { id } of ticks) batch.update('doses', id, mark, options);
  if (ticks.length === 0)
    batch.create('doses', { treatmentId: treatment.id, day, time, ...mark }, tickId(dose), options);
}

export function createDoses(records: Records, clock: Clock) {
  const save = (doses: readonly DoseSlot[], stateOf: (dose: DoseSlot) => State) =>
    records.save((batch) => doses.forEach((dose) => markDose(batch, dose, stateOf(dose), clock.now())));

  /** Sent at once, since other carers wait on it. Resolves to the function that puts the marks back. */
  async function mark(doses: readonly DoseSlot[], state: State) {
    await save(doses, () => state);
    return () => save(doses, (dose) => dose.state);
  }

  /** Logs a dose that no schedule asked for. */
  function give(treatment: Treatment, { day, time } = localTime(clock.now(), clock.zone())) {
    const step = stepAt(treatment, clockTimeOn(day, time));
    return mark([{ treatment, step, day, time, state: 'open', ticks: [] }], 'given');
  }

  return { mark, give };
}
