import { PREGNANCY_STEPS, stepIdParts } from '../care/pregnancy';
import { routineId } from '../care/routine';
import { derivedId } from '../common/derivedId';
import { mediaUrl } from '../common/media';
import {
  fileIdsOf,
  parentsFirst,
  referencesOf,
  type AnyRecord,
  type CollectionName,
  type RecordOf,
} from '../records/collections';
import { withNewIds } from './copies';
import { sharingOf } from './declarations';
import type { HandOverChoices } from './invitation';
import { UNSIGNED } from './signature';

/** Parents first. */
export const HANDED_OVER = parentsFirst.filter(
  (name) => sharingOf(name) && sharingOf(name)!.handOver !== 'never',
);

export type HorseRecords = Partial<Record<CollectionName, AnyRecord[]>>;

/** The seller's bookings and payments to come stay behind, except the steps of a pregnancy. */
function goesToBuyer(name: CollectionName, record: AnyRecord, choices: HandOverChoices, soldOn: string) {
  if (name === 'expenses' && (record.day as string) > soldOn) return false;
  if (name === 'careEvents') return record.status === 'done' || !!record.coveringId;
  if (name === 'papers') return record.kind !== 'invoice' || choices.invoices;
  const { handOver } = sharingOf(name)!;
  return !handOver || (handOver !== 'never' && choices[handOver]);
}

/** A ration's notes are part of the ration. The names of the seller's people never go. */
const leftOut = (name: CollectionName, record: AnyRecord, { notes, costs }: HandOverChoices) => ({
  ...(sharingOf(name)!.signed && UNSIGNED),
  ...(!notes && name !== 'rations' && 'notes' in record && { notes: null }),
  ...(name === 'careEvents' && { visitId: null, costGroupId: null, ...(!costs && { cost: null }) }),
  ...(name === 'expenses' && { sharedBy: [], deletedBearers: [] }),
  ...(name === 'horses' && { archiveReason: null, archivedOn: null }),
});

const withoutLinksBehind = (name: CollectionName, record: AnyRecord, going: ReadonlyMap<unknown, string>) =>
  referencesOf(name).reduce(
    (kept, { field, cleared }) => (going.has(kept[field]) ? kept : { ...kept, ...cleared }),
    record,
  );

/** The buyer's copy of a horse, and each file's new id. Ids that phones derive are derived again. */
export function copyForBuyer(
  sold: HorseRecords,
  choices: HandOverChoices,
  soldOn: string,
  newId: () => string,
) {
  const going = HANDED_OVER.map((name) => ({
    name,
    records: (sold[name] ?? []).filter((record) => goesToBuyer(name, record, choices, soldOn)),
  }));
  const fileIds = new Map(
    going
      .flatMap(({ name, records }) => records.flatMap((each) => fileIdsOf(name, each)))
      .map((id) => [id, newId()]),
  );
  const newIds = new Map(going.flatMap(({ records }) => records.map(({ id }) => [id, newId()] as const)));
  for (const [id, copyId] of fileIds) newIds.set(id, copyId).set(mediaUrl(id), mediaUrl(copyId));

  for (const { id, horseId, kind } of (sold.routines ?? []) as RecordOf<'routines'>[])
    if (id === routineId(horseId, kind)) newIds.set(id, routineId(newIds.get(horseId)!, kind));
  for (const { id } of (sold.careEvents ?? []).filter(
    (event) => event.subtype === 'covering' && newIds.has(event.id),
  ))
    for (const { key } of PREGNANCY_STEPS)
      newIds.set(derivedId(...stepIdParts(id, key)), derivedId(...stepIdParts(newIds.get(id)!, key)));

  /** The seller's repeating payments must not run on in the buyer's costs. */
  const ended = ({ repeat, day, lastDay }: RecordOf<'expenses'>) =>
    repeat && (!lastDay || lastDay > soldOn) && { lastDay: day > soldOn ? day : soldOn };

  const copies = going.map(({ name, records }) => ({
    name,
    records: records.map((record) => ({
      ...withNewIds(withoutLinksBehind(name, record, newIds), newIds),
      ...leftOut(name, record, choices),
      ...(name === 'expenses' && ended(record as RecordOf<'expenses'>)),
    })),
  }));
  return { copies, fileIds };
}
