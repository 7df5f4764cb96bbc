import { leavingSharedVisits } from '@licol/domain/care/costGroups';
import { isKept, isOwn, type Horse } from '@licol/domain/care/horse';
import { addToDay, dayOf } from '@licol/domain/common/time';
import { whileKept } from '@licol/domain/health/given';
import { endingBefore, keepingPartsOf, namedBy, paymentsFrom } from '@licol/domain/history/expense';
import { without } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { tickReaders } from '../health/doses';
import { continueExpense } from '../history/expenses';
import type { Batch, EditOptions } from '../sync/batch';
import type { Sources } from './sources';
import { changingVisits } from './visitBatch';

const ownIds = (records: Sources['records']) =>
  records
    .list('horses')
    .filter(isOwn)
    .map(({ id }) => id);

/** Its share of the visits to come goes to the other horses. */
export function archiveHorse(
  batch: Batch,
  sources: Sources,
  horseId: string,
  archiveReason: NonNullable<Horse['archiveReason']>,
  options?: EditOptions<'horses'>,
) {
  const { records, devices } = sources;
  const archivedOn = dayOf(devices.clock.now(), devices.clock.zone());
  batch.update('horses', horseId, { archiveReason, archivedOn }, options);
  changingVisits(batch, sources, (care) => {
    const events = records.where('careEvents', 'horseId', horseId);
    for (const { id, changes } of leavingSharedVisits(events, care.membersOf)) care.updateEvent(id, changes);
  });
}

/** It is archived first, so that the server knows on which day it left, however late the deletion arrives. */
export function deleteHorse(batch: Batch, sources: Sources, horseId: string) {
  const {
    records,
    devices: { clock },
  } = sources;
  const horse = records.get('horses', horseId);
  if (!horse) return;
  if (isKept(horse)) archiveHorse(batch, sources, horseId, 'other', { implied: true });
  batch.remove('horses', horseId);
  const today = dayOf(clock.now(), clock.zone());
  for (const { expense, changes } of keepingPartsOf(
    [horse],
    ownIds(records),
    records.list('expenses'),
    today,
  ))
    batch.expect('expenses', expense.id, changes);
}

/** The treatments and repeating expenses that ended with a horse's leaving, on an earlier day. */
export function endedByArchiving({ records, devices: { clock } }: Sources, horse: Horse) {
  const { id, archivedOn } = horse;
  if (archivedOn === dayOf(clock.now(), clock.zone())) return [];
  const treatments = records.where('treatments', 'horseId', id).flatMap((record) => {
    const ended = whileKept(record, horse, tickReaders(records).ticksOf);
    const end = pick(ended, ['lastDay', 'stoppedAt']);
    return ended === record ? [] : { collection: 'treatments' as const, id: record.id, end };
  });
  const expenses = records.where('expenses', 'horseId', id).flatMap((expense) => {
    const lastDay = archivedOn && archivedOn > expense.day ? archivedOn : expense.day;
    const goesOn = expense.repeat && (!expense.lastDay || expense.lastDay > lastDay);
    return goesOn ? { collection: 'expenses' as const, id: expense.id, end: { lastDay } } : [];
  });
  return [...treatments, ...expenses];
}

/** The yard's expenses that the other horses have borne since it left, with their payments from then on. */
export function sharedWithoutIt({ records, devices: { clock } }: Sources, { id, archivedOn }: Horse) {
  const today = dayOf(clock.now(), clock.zone());
  const everyone = ownIds(records);
  return records.list('expenses').flatMap((expense) => {
    const named = namedBy(expense, everyone);
    if (expense.horseId || !archivedOn || !named.includes(id) || named.length === 1) return [];
    const away = paymentsFrom(expense, addToDay(archivedOn, { days: 1 }));
    return away && away.day < today
      ? { expense, away: { ...away, sharedBy: without(named, id) }, back: paymentsFrom(expense, today) }
      : [];
  });
}

/** When it `wasAway`, what ended stays ended, so that no record counts doses or payments for its absence. */
export function bringHorseBack(batch: Batch, sources: Sources, horse: Horse, { wasAway = false } = {}) {
  batch.update('horses', horse.id, { archiveReason: null, archivedOn: null });
  if (!wasAway) return;
  for (const { collection, id, end } of endedByArchiving(sources, horse)) batch.update(collection, id, end);
  for (const { expense, away, back } of sharedWithoutIt(sources, horse)) {
    const whileAway = { ...away, ...(back && endingBefore({ ...expense, ...away }, back.day)) };
    const hadBegun = away.day > expense.day;
    batch.update('expenses', expense.id, hadBegun ? endingBefore(expense, away.day) : whileAway);
    if (hadBegun) continueExpense(batch, sources.records, { ...expense, ...whileAway });
    if (back) continueExpense(batch, sources.records, { ...expense, ...back });
  }
}
