import { groupBy, orderBy } from 'es-toolkit/array';
import type { CareEvent } from '../care/careEvent';
import { visitKey } from '../care/visit';
import { DAY, toInstant } from '../common/time';
import { collectionNames, type AnyRecord, type CollectionName } from '../records/collections';
import { sharingOf } from './declarations';
import type { Signature } from './signature';

/** An entry made with no signal can arrive this long after it was made, and still be news. */
export const ACTIVITY_DAYS = 14;

export const SIGNED_COLLECTIONS = collectionNames.filter((name) => sharingOf(name)?.signed);

/** Something that someone did for a horse. */
export interface Deed {
  key: string;
  collection: CollectionName;
  record: AnyRecord & Signature & { horseId: string; doneAt: string };
}

/** One deed, or what one person did for the horses of one visit. */
export type News = Deed & { horseIds: string[] };

/** What a rider has been shown. */
export interface LastVisit {
  at: number | null;
  seenKeys: string[];
}

export const deedsOfOthers = (
  collection: CollectionName,
  records: readonly Signature[],
  userId: string | null,
) =>
  (records.filter(({ doneAt, doneBy }) => doneAt && doneBy !== userId) as Deed['record'][]).map(
    (record): Deed => ({ key: `${record.id} ${record.doneAt}`, collection, record }),
  );

/** Those of the `ACTIVITY_DAYS` before `moment`, and any since. Latest first. */
export function recentDeeds(deeds: readonly Deed[], moment: number) {
  const from = toInstant(moment - ACTIVITY_DAYS * DAY);
  return orderBy(
    deeds.filter(({ record }) => record.doneAt > from),
    [({ record }) => record.doneAt],
    ['desc'],
  );
}

export function unseenDeeds(deeds: readonly Deed[], { at, seenKeys }: LastVisit, now: number) {
  const seen = new Set(seenKeys);
  return recentDeeds(deeds, at ?? now).filter(({ key }) => !seen.has(key));
}

const newsKey = ({ key, collection, record }: Deed) =>
  collection === 'careEvents' ? `${visitKey(record as unknown as CareEvent)} ${record.doneBy}` : key;

/** In the order of the deeds. */
export const newsOf = (deeds: readonly Deed[]) =>
  Object.values(groupBy(deeds, newsKey)).map((same): News => ({
    ...same[0]!,
    horseIds: same.map(({ record }) => record.horseId),
  }));

export const visitShowing = (deeds: readonly Deed[], now: number): LastVisit => ({
  at: now,
  seenKeys: recentDeeds(deeds, now).map(({ key }) => key),
});
