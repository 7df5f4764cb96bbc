import { RIDERS_CREDIT } from '@licol/domain/places/credit';
import { UNNAMED_PLACES, type Place, type PlaceEntry } from '@licol/domain/places/place';
import { groupSamePlaces } from '@licol/domain/places/samePlace';
import type { SuggestionFields } from '@licol/domain/places/suggestion';
import { compact, uniq } from 'es-toolkit/array';

export interface Decision {
  kind: SuggestionFields['kind'];
  /** The new place, or the reported one as it was. */
  entry: PlaceEntry;
  changes: Partial<PlaceEntry>;
}

/** What the files say under one source id, or what the operator has decided. */
export type SourcedEntry = PlaceEntry &
  Pick<Place, 'sample' | 'fetchedAt'> & { credits: string[]; decision?: Decision };

export const entryOfDecision = (decision: Decision & { decidedAt: string }): SourcedEntry => ({
  ...decision.entry,
  decision,
  credits: [RIDERS_CREDIT],
  sample: false,
  fetchedAt: decision.decidedAt,
});

/** One for each category, or none for a place that is closed or that no source lists any more. */
function listingsOf(
  group: SourcedEntry[],
  decisions: Decision[],
  [sourceId, ...otherIds]: string[],
): Place[] {
  const entries = group.filter(({ decision }) => !decision || decision.kind === 'new');
  if (!entries[0] || decisions.at(-1)?.kind === 'closed') return [];
  const first = (field: 'name' | 'address' | 'town' | 'phone') =>
    entries.find((entry) => entry[field])?.[field] ?? null;
  const merged: PlaceEntry = {
    ...entries[0],
    categories: uniq(entries.flatMap(({ categories }) => categories))
      .sort()
      .reverse(),
    name: first('name'),
    address: first('address'),
    town: first('town'),
    phone: first('phone'),
    equine: entries.some(({ equine }) => equine),
  };
  for (const { changes } of decisions) Object.assign(merged, changes);

  const { categories, name, lat, lng, address, town, phone, equine, townOnly, rangeKm } = merged;
  return categories.map((category) => ({
    sourceId: sourceId!,
    category,
    categories,
    name: name ?? compact([UNNAMED_PLACES[category], town]).join(', '),
    unnamed: !name,
    lat,
    lng,
    address,
    town,
    phone,
    equine,
    townOnly: townOnly || undefined,
    rangeKm: rangeKm || undefined,
    otherIds: otherIds.length > 0 ? otherIds : undefined,
    source: uniq(group.flatMap(({ credits }) => credits))
      .sort()
      .join(' · '),
    sample: entries.some(({ sample }) => sample),
    fetchedAt: group
      .map(({ fetchedAt }) => fetchedAt)
      .sort()
      .at(-1)!,
  }));
}

/** Makes one place of each group of entries, whose first id is the place's. Decisions come oldest first. */
export function mergeEntries(entries: SourcedEntry[]) {
  const order = new Map(
    entries.filter(({ decision }) => decision).map(({ decision }, index) => [decision, index]),
  );
  return groupSamePlaces(entries).map((group) => {
    const ids = uniq(group.map(({ sourceId }) => sourceId));
    const decisions = compact(group.map(({ decision }) => decision)).sort(
      (a, b) => order.get(a)! - order.get(b)!,
    );
    return { ids, listings: listingsOf(group, decisions, ids) };
  });
}
