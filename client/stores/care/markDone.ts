import type { CareEvent } from '@licol/domain/care/careEvent';
import { careFor, kindsMetBy } from '@licol/domain/care/routine';
import { visitKey } from '@licol/domain/care/visit';
import { dayOf, toInstant } from '@licol/domain/common/time';
import type { Core } from '../core';
import type { Batch, Records } from '../sync/records';
import { usualPractitioner } from './practitioners';

export type Sources = Pick<Core, 'records' | 'devices'>;

/** The event and those of the other horses in its visit. An archived horse has left the visits still to come. */
export function eventsOfVisit(records: Records, event: CareEvent): CareEvent[] {
  if (!event.visitId) return [event];
  const hasLeft = ({ id, status, horseId }: CareEvent) =>
    id !== event.id && status === 'planned' && records.get('horses', horseId)?.archiveReason;
  return records
    .where('careEvents', 'visitId', event.visitId)
    .filter((each) => visitKey(each) === visitKey(event) && !hasLeft(each));
}

/** Care that is done before its time was done now. */
function markEventDone(batch: Batch, { devices }: Sources, { id, scheduledAt }: CareEvent) {
  const now = toInstant(devices.clock.now());
  batch.update('careEvents', id, { status: 'done', scheduledAt: scheduledAt < now ? scheduledAt : now });
}

/** Marks every horse of the event's visit done. A visit that is gone or no longer planned is left alone. */
export function markVisitDone(batch: Batch, sources: Sources, eventId: string) {
  const event = sources.records.get('careEvents', eventId);
  if (event?.status !== 'planned') return;
  for (const each of eventsOfVisit(sources.records, event)) markEventDone(batch, sources, each);
}

/** Completes today's booking, or else logs the care as done now. Twice in a day counts once. */
export function markRoutineDone(batch: Batch, sources: Sources, routineId: string) {
  const {
    records,
    devices: { clock },
  } = sources;
  const routine = records.get('routines', routineId);
  if (!routine) return;
  const { horseId, kind } = routine;
  const today = dayOf(clock.now(), clock.zone());
  const todays = records
    .where('careEvents', 'horseId', horseId)
    .find(
      (event) =>
        event.status !== 'cancelled' &&
        kindsMetBy(event).includes(kind) &&
        dayOf(event.scheduledAt, clock.zone()) === today,
    );
  if (todays) return markEventDone(batch, sources, todays);
  const care = careFor(kind);
  const practitioner = usualPractitioner(records, horseId, care.type);
  batch.create('careEvents', {
    ...care,
    horseId,
    status: 'done',
    scheduledAt: toInstant(clock.now()),
    practitionerId: practitioner?.id,
    practitionerName: practitioner?.name,
  });
}
