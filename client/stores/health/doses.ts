import { localTime, type Day } from '@licol/domain/common/time';
import { clockTimeOn } from '@licol/domain/health/clockTime';
import { markOf, tickId, type DoseSlot } from '@licol/domain/health/doses';
import { stepAt, type Treatment } from '@licol/domain/health/steps';
import type { Signature } from '@licol/domain/sharing/signature';
import type { Clock } from '../../device/system';
import type { Batch, Records } from '../sync/records';

type State = DoseSlot['state'];

export const tickReaders = (records: Records) => ({
  ticksOn: (day: Day) => records.where('doses', 'day', day),
  ticksOf: ({ id }: { id: string }) => records.where('doses', 'treatmentId', id),
});

const IMPLIED = { implied: ['stepId', 'stepAsShown', 'markedAt'] } as const;

function ownTickId({ accessTo }: Pick<Batch, 'accessTo'>, dose: DoseSlot) {
  const { role, userId } = accessTo(dose.treatment.horseId);
  const isOwn = ({ addedBy, doneAt }: Signature) => (doneAt ? addedBy === userId : role === 'owner');
  return dose.ticks.find(isOwn)?.id ?? tickId(dose, role === 'owner' ? null : userId);
}

/** Other people's marks that this one takes back. Someone who gave a dose too takes back only their own. */
function ticksOverruled(sources: Pick<Batch, 'accessTo'>, dose: DoseSlot, state: State) {
  const ownId = ownTickId(sources, dose);
  const hasGiven = dose.ticks.some((tick) => tick.id === ownId && tick.state === 'given');
  if (state === 'given') return [];
  return dose.ticks.filter(
    (tick) => tick.id !== ownId && tick.state !== state && !(hasGiven && tick.state === 'given'),
  );
}

/** Each person marks a tick of their own. */
export function markDose(batch: Batch, dose: DoseSlot, state: State, now: number) {
  const { treatment, day, time, ticks } = dose;
  if (state === dose.state) return;
  const id = ownTickId(batch, dose);
  const mark = markOf(dose, state, now);
  if (state !== 'open' || ticks.some((tick) => tick.id === id))
    batch.create('doses', { treatmentId: treatment.id, day, time, ...mark }, id, IMPLIED);
  for (const tick of ticksOverruled(batch, dose, state))
    batch.update('doses', tick.id, { state: 'open', markedAt: null }, IMPLIED);
}

function putBack(batch: Batch, dose: DoseSlot) {
  const id = ownTickId(batch, dose);
  const {
    state = 'open',
    stepId = dose.step.id,
    stepAsShown = null,
    markedAt = null,
  } = dose.ticks.find((tick) => tick.id === id) ?? {};
  batch.update('doses', id, { state, stepId, stepAsShown, markedAt }, IMPLIED);
}

export function createDoses(records: Records, clock: Clock) {
  /**
   * Resolves to the function that puts the marks back. A mark is sent at once, since other carers wait on it,
   * unless it takes back someone else's: putting that one back afterwards would sign it with the wrong name.
   */
  async function mark(doses: readonly DoseSlot[], state: State) {
    const changing = doses.filter((dose) => dose.state !== state);
    const marking = (batch: Batch) => changing.forEach((dose) => markDose(batch, dose, state, clock.now()));
    if (changing.some((dose) => ticksOverruled(records, dose, state).length > 0))
      return records.saveUndoable(marking);
    await records.save(marking);
    return () => records.save((batch) => changing.forEach((dose) => putBack(batch, dose)));
  }

  /** Logs a dose that no schedule asked for. */
  function give(treatment: Treatment, { day, time } = localTime(clock.now(), clock.zone())) {
    const step = stepAt(treatment, clockTimeOn(day, time));
    return mark([{ treatment, step, day, time, state: 'open', ticks: [] }], 'given');
  }

  return {
    mark,
    give,
    /** Other people's ticks that unticking this dose would take back. */
    givenByOthers: (dose: DoseSlot) =>
      ticksOverruled(records, dose, 'open').filter(({ state }) => state === 'given'),
    giveToo: (dose: DoseSlot) => mark([{ ...dose, state: 'open' }], 'given'),
  };
}
