import { derivedId } from '@licol/domain/common/derivedId';
import { haversineM } from '@licol/domain/common/geo';
import { townIn } from '@licol/domain/places/address';
import type { Place, PlaceEntry } from '@licol/domain/places/place';
import { isTravelling } from '@licol/domain/places/suggestion';
import { isNil, omitBy, pick } from 'es-toolkit';
import type { Queryable } from '../config/db';
import { SetupError } from '../config/settings';
import { findPlace, type WaitingSuggestion } from '../models/placeSuggestions';
import { printable } from '../utils/runCommand';
import type { Decision } from './mergeEntries';
import { fillInTowns } from './nearestTown';
import { searchNames } from './searchNames';

/** A town of that name farther from where the rider was looking is a namesake. */
const TOWN_WITHIN_M = 250_000;

const entryOf = (place: Place): PlaceEntry => ({
  ...pick(place, [
    'sourceId',
    'categories',
    'lat',
    'lng',
    'address',
    'town',
    'phone',
    'equine',
    'townOnly',
    'rangeKm',
  ]),
  name: place.unnamed ? null : place.name,
});

export async function listedEntry(db: Queryable, sourceId: string) {
  const place = await findPlace(db, sourceId);
  if (!place) throw new SetupError(`No place is listed as ${printable(sourceId)}.`);
  return entryOf(place);
}

async function townNamed(db: Queryable, q: string, { lat, lng }: WaitingSuggestion) {
  const found = await searchNames(db, { q, limit: 50, lat: lat ?? undefined, lng: lng ?? undefined });
  const town = found.find(({ place, distanceM }) => !place && (distanceM ?? 0) <= TOWN_WITHIN_M);
  if (!town)
    throw new SetupError(
      `No town "${printable(q)}" is known there. Approve it with a town nearby: approve ID TOWN.`,
    );
  return { town: town.name, lat: town.lat, lng: town.lng };
}

/** Whatever position came with a travelling professional, theirs is their town's. */
async function whereabouts(
  db: Queryable,
  suggestion: WaitingSuggestion,
  listed?: PlaceEntry,
): Promise<Partial<PlaceEntry>> {
  const { address, town, rangeKm, lat, lng } = suggestion;
  if (isTravelling(suggestion) || listed?.townOnly) {
    const isMoved = town && (town !== listed?.town || (!listed.townOnly && !!rangeKm));
    return {
      ...(isMoved && { ...(await townNamed(db, town, suggestion)), townOnly: true, address: null }),
      ...(rangeKm && { rangeKm }),
    };
  }
  const point = {
    lat: lat ?? listed!.lat,
    lng: lng ?? listed!.lng,
    town: (address && townIn(address)) || null,
  };
  const isMoved = !listed || haversineM(listed, point) > 1;
  if (isMoved) fillInTowns([point]);
  return { ...(isMoved && point), ...(address && { address }) };
}

/** What approving a suggestion would do. A SetupError says why it cannot be approved. */
export async function decisionOf(db: Queryable, suggestion: WaitingSuggestion): Promise<Decision> {
  const { id, kind, placeId, category, name, phone, removes } = suggestion;
  if (kind === 'new') {
    const sourceId = `rider/${derivedId('place', id)}`;
    const entry = { sourceId, categories: [category], name, phone, address: null, equine: true };
    return { kind, entry: { ...entry, ...(await whereabouts(db, suggestion)) } as PlaceEntry, changes: {} };
  }
  const entry = await listedEntry(db, placeId!);
  if (kind === 'closed') return { kind, entry, changes: {} };

  const told: Partial<PlaceEntry> = {
    ...omitBy({ name, phone }, isNil),
    ...(await whereabouts(db, suggestion, entry)),
    ...Object.fromEntries(removes.map((field) => [field, null])),
  };
  const changes = omitBy(told, (value, field) => value === entry[field]);
  if (Object.keys(changes).length === 0) throw new SetupError('It changes nothing that is listed.');
  return { kind, entry, changes };
}
