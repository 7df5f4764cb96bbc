import type { RoutineChoice } from '@licol/domain/care/forms';
import { careFor, routineId } from '@licol/domain/care/routine';
import { dayOf, momentAt, toInstant } from '@licol/domain/common/time';
import { groupBy } from 'es-toolkit/array';
import type { Batch } from '../sync/records';
import type { Sources } from './markDone';

/** Each "last done" becomes a done event, so that the log alone decides due days. Vaccines of one day share one. */
export function saveRoutines(
  batch: Batch,
  { records, devices: { clock } }: Sources,
  horseId: string,
  choices: readonly RoutineChoice[],
) {
  const startedOn = dayOf(clock.now(), clock.zone());
  for (const choice of choices) {
    const id = routineId(horseId, choice.kind);
    if (records.get('routines', id)?.active) batch.update('routines', id, choice);
    else if (choice.active) batch.create('routines', { ...choice, horseId, startedOn }, id);
  }

  const done = choices.flatMap(({ kind, active, lastDoneOn: day }) =>
    active && day ? { ...careFor(kind), day } : [],
  );
  for (const cares of Object.values(groupBy(done, ({ type, day }) => type + day))) {
    const { type, day } = cares[0]!;
    batch.create('careEvents', {
      horseId,
      type,
      diseases: cares.flatMap(({ diseases }) => diseases),
      status: 'done',
      scheduledAt: toInstant(Math.min(momentAt(day, '12:00', clock.zone()), clock.now())),
    });
  }
}
