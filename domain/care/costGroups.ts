import { groupBy, sortBy } from 'es-toolkit/array';
import { derivedId } from '../common/derivedId';
import type { CareEvent } from './careEvent';
import { shareCost, totalCost } from './visit';

export type VisitMember = Pick<
  CareEvent,
  'id' | 'visitId' | 'status' | 'scheduledAt' | 'allDay' | 'cost' | 'costGroupId'
>;

/** One event around a write. A new one has no `before`, and a deleted one no `after`. */
export interface MemberChange {
  before?: VisitMember;
  after?: VisitMember;
}

/** It tells where the event came from, so that ticking its horse again brings that same event back. */
export const idAfterLeaving = (visitId: string, eventId: string) => derivedId('left', visitId, eventId);

/** What takes an event out of its visit. Its share goes to those that stay. */
export const leaving = ({ id, visitId }: VisitMember, hasShare: boolean) => ({
  visitId: idAfterLeaving(visitId!, id),
  ...(hasShare && { cost: null }),
});

/** The edits by which a horse that leaves the yard hands its share of the visits to come to the other horses. */
export function leavingSharedVisits(
  ofHorse: readonly CareEvent[],
  eventsAt: (visitId: string) => readonly (VisitMember & { horseId: string })[],
) {
  const isShared = ({ horseId, visitId, costGroupId }: CareEvent) =>
    eventsAt(visitId!).some(
      (other) =>
        other.horseId !== horseId && other.costGroupId === costGroupId && other.status !== 'cancelled',
    );
  return ofHorse
    .filter((event) => event.status === 'planned' && event.visitId && event.costGroupId && isShared(event))
    .map((event) => ({ id: event.id, changes: leaving(event, true) }));
}

/** Each member's share. The horses that are booked or were seen pay, or all of them when none is. */
export function sharesAmong(total: string, members: readonly VisitMember[], { onlySeen = false } = {}) {
  const seen = members.filter(({ status }) => onlySeen && status === 'done');
  const booked = members.filter(({ status }) => status !== 'cancelled');
  const payers = sortBy([seen, booked].find(({ length }) => length > 0) ?? members, ['id']);
  const amounts = shareCost(total, payers.length);
  const byId = new Map(payers.map(({ id }, index) => [id, amounts[index]!]));
  return (id: string) => byId.get(id) ?? null;
}

/** The event left, or was deleted before it was done, and took no share with it. */
export const gaveUpShare = ({ before, after }: MemberChange) =>
  !!before?.costGroupId &&
  (after ? after.visitId !== before.visitId && !after.cost && !!after.costGroupId : before.status !== 'done');

const hasOwnCost = ({ before, after }: MemberChange) =>
  !!before && before.costGroupId === after?.costGroupId && before.cost !== after.cost;

/** The group of a horse that is added to a visit with no cost of its own. */
function groupJoined(
  { before, after }: MemberChange,
  members: VisitMember[],
  written: readonly MemberChange[],
) {
  const { id, visitId, cost, costGroupId } = after!;
  if (!visitId || cost || costGroupId) return null;
  if (before && before.visitId !== idAfterLeaving(visitId, id)) return null;
  const staying = members.find((each) => each.visitId === visitId && each.costGroupId);
  const replaced = written.find(
    (each) => gaveUpShare(each) && each.after?.visitId === idAfterLeaving(visitId, each.after?.id ?? ''),
  );
  return (staying ?? replaced?.before)?.costGroupId ?? null;
}

function shareOut(group: VisitMember[], freed: VisitMember[]) {
  const total = totalCost([...group, ...freed]);
  if (!total) return;
  const shareOf = sharesAmong(total, group);
  const paying = new Set(group.filter(({ id }) => shareOf(id)).map(({ visitId }) => visitId));
  for (const member of group) {
    member.cost = shareOf(member.id);
    if (!paying.has(member.visitId)) member.costGroupId = null;
  }
}

/**
 * The events of a cost group share the sum of their costs. No total is kept, so each person sees only their horses' part.
 *
 * An event that is given its own cost leaves the group. Those that move to another visit take their shares along, as a
 * group of their own.
 */
export function settleCostGroups(events: readonly VisitMember[], written: readonly MemberChange[]) {
  const settled = new Map(events.map((event) => [event.id, { ...event }]));
  const members = [...settled.values()];
  const present = written.flatMap((change) => {
    const event = settled.get(change.after?.id ?? '');
    return event ? { ...change, event } : [];
  });
  for (const change of present)
    if (gaveUpShare(change) || hasOwnCost(change)) change.event.costGroupId = null;
  for (const change of present) change.event.costGroupId ??= groupJoined(change, members, written);

  const byGroup = (list: VisitMember[]) => groupBy(list, ({ costGroupId }) => costGroupId ?? '');
  const freed = byGroup(written.filter(gaveUpShare).map(({ before }) => before!));
  for (const [id, group] of Object.entries(byGroup(members))) if (id) shareOut(group, freed[id] ?? []);

  const placeOf = ({ costGroupId, visitId }: VisitMember) => `${costGroupId} ${visitId}`;
  const moved = new Set(
    present
      .filter(({ before, event }) => event.costGroupId && event.costGroupId === before?.costGroupId)
      .filter(({ before, event }) => event.visitId !== before!.visitId)
      .map(({ event }) => placeOf(event)),
  );
  for (const member of members)
    if (moved.has(placeOf(member))) member.costGroupId = derivedId('moved group', placeOf(member));
  return members;
}
