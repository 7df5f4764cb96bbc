import type { CareEvent } from '@licol/domain/care/careEvent';
import type { VisitForm, VisitOutcome } from '@licol/domain/care/forms';
import { TRADE_FOR } from '@licol/domain/care/practitioner';
import { shareCost } from '@licol/domain/care/visit';
import { fold } from '@licol/domain/common/text';
import { dayOf, localTime, momentAt, toInstant } from '@licol/domain/common/time';
import { isSubset, partition } from 'es-toolkit/array';
import { omitBy, pick } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import type { Batch, Records } from '../sync/records';
import type { Sources } from './markDone';
import { setUsualPractitioner, usualForHorses, usualPractitioner } from './practitioners';

const WHO = ['practitionerId', 'practitionerName', 'placeId'] as const;

/** The event's fields that an edit to each of the form's fields changes. */
const FIELDS_BEHIND = {
  type: ['type', 'diseases', 'product', 'batch'],
  day: ['scheduledAt'],
  time: ['scheduledAt'],
  practitionerId: WHO,
  practitionerName: WHO,
  leads: ['reminderMinutes', 'extraReminderMinutes'],
  horseIds: ['visitId', 'scheduledAt'],
  isCostShared: ['cost'],
  cost: ['cost'],
  status: ['status'],
  notes: ['notes'],
  diseases: ['diseases'],
  product: ['product'],
  batch: ['batch'],
} as const satisfies Record<keyof VisitForm, readonly (keyof CareEvent)[]>;

/** A name that the book lacks is added to it. */
function practitionerOf(batch: Batch, records: Records, form: VisitForm) {
  const { practitionerId, practitionerName: name, horseIds, type } = form;
  if (name === null) return usualForHorses(records, horseIds, type);
  if (name === '') return undefined;
  const known =
    records.get('practitioners', practitionerId) ??
    records.list('practitioners').find((each) => fold(each.name) === fold(name));
  return (
    known ?? { id: batch.create('practitioners', { name, trade: TRADE_FOR[type] }), name, placeId: null }
  );
}

/** The same care, booked for the same day: logging it as done must not leave that booking open beside a twin. */
function bookingMetBy(
  records: Records,
  done: Pick<CareEvent, 'type' | 'diseases' | 'horseId' | 'scheduledAt'>,
  zone: string,
) {
  return records
    .where('careEvents', 'horseId', done.horseId)
    .find(
      ({ status, type, diseases, scheduledAt }) =>
        status === 'planned' &&
        type === done.type &&
        type !== 'other' &&
        isSubset(done.diseases, diseases) &&
        dayOf(scheduledAt, zone) === dayOf(done.scheduledAt, zone),
    );
}

interface VisitEdit {
  events: readonly CareEvent[];
  changes: Partial<VisitForm>;
}

/** Gives each horse its own event, and returns their ids. A horse that is taken off a visit keeps its event, cancelled. */
export function saveVisit(
  batch: Batch,
  { records, devices }: Sources,
  form: VisitForm,
  { events, changes }: VisitEdit = { events: [], changes: {} },
) {
  const { horseIds, type, status, notes, cost, leads } = form;
  const zone = devices.clock.zone();
  const keptFrom = WHO.some((field) => field in changes) ? undefined : events[0];
  const practitioner = keptFrom ? undefined : practitionerOf(batch, records, form);
  const shares = cost && form.isCostShared ? shareCost(cost, horseIds.length) : [];
  const visit = {
    type,
    status,
    notes,
    scheduledAt: toInstant(momentAt(form.day, form.time, zone)),
    visitId: events[0]?.visitId ?? (horseIds.length > 1 ? devices.system.newId() : null),
    practitionerId: practitioner?.id ?? null,
    practitionerName: practitioner?.name ?? null,
    placeId: practitioner?.placeId ?? null,
    ...(keptFrom && pick(keptFrom, WHO)),
    reminderMinutes: leads[0] ?? null,
    extraReminderMinutes: leads.slice(1),
    ...(type === 'vaccination'
      ? pick(form, ['diseases', 'product', 'batch'])
      : { diseases: [], product: null, batch: null }),
  };
  const changed = (Object.keys(changes) as (keyof VisitForm)[]).flatMap((name) => FIELDS_BEHIND[name]);

  const eventIds = horseIds.map((horseId, index) => {
    const fields = { ...visit, horseId, cost: shares[index] ?? cost };
    const event = events.find((each) => each.horseId === horseId);
    const booking = status === 'done' && bookingMetBy(records, fields, zone);
    if (practitioner && !usualPractitioner(records, horseId, type))
      setUsualPractitioner(batch, horseId, TRADE_FOR[type], practitioner.id);
    const known = event ?? booking;
    if (!known) return batch.create('careEvents', fields);
    batch.update('careEvents', known.id, event ? pick(fields, changed) : omitBy(fields, isNull));
    return known.id;
  });
  for (const { id, horseId } of events) {
    if (!horseIds.includes(horseId)) batch.update('careEvents', id, { status: 'cancelled' });
  }
  return eventIds;
}

/** A horse that was not seen has its event cancelled, so its routine stays due. */
export function finishVisit(
  batch: Batch,
  { devices: { clock } }: Sources,
  events: readonly CareEvent[],
  { day, seenIds, isCostShared, sharedCost, costs }: VisitOutcome,
) {
  const booked = momentAt(day, localTime(events[0]!.scheduledAt, clock.zone()).time, clock.zone());
  const scheduledAt = toInstant(Math.min(booked, clock.now()));
  const [seen, missed] = partition(events, ({ id }) => seenIds.includes(id));
  const shares = sharedCost ? shareCost(sharedCost, seen.length) : [];
  seen.forEach(({ id, cost: costShown }, index) => {
    const cost = (isCostShared ? shares[index] : costs[id]) ?? null;
    // A cost left as it was shown must not erase one that another phone has given since.
    batch.update('careEvents', id, { status: 'done', scheduledAt, ...(cost !== costShown && { cost }) });
  });
  for (const { id } of missed) batch.update('careEvents', id, { status: 'cancelled' });
}
