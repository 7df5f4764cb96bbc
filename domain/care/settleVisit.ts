import { partition, sortBy } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { derivedId } from '../common/derivedId';
import { scheduleAt, type CareEvent, type Schedule } from './careEvent';
import { shareCost, type VisitRecord } from './visit';

export type VisitMember = Pick<CareEvent, 'id' | 'visitId' | 'status' | 'scheduledAt' | 'allDay' | 'cost'>;

/** One event around a write. A new one has no `before`, and a deleted one no `after`. */
export interface MemberChange {
  before?: VisitMember;
  after?: VisitMember;
}

export interface Settlement {
  /** The visit no longer has a cost to share: each horse keeps its amount as its own. */
  stopsSharing: boolean;
  events: { id: string; changes: Partial<VisitMember> }[];
}

const isSameTime = (a: Schedule, b: Schedule) => a.scheduledAt === b.scheduledAt && a.allDay === b.allDay;

/** The horses that were seen pay, or until then those that are booked. */
function sharesOf({ sharedCost }: VisitRecord, members: readonly VisitMember[]) {
  if (!sharedCost) return undefined;
  const status = ['done', 'planned'].find((each) => members.some((member) => member.status === each));
  const payers = sortBy(
    members.filter((member) => !status || member.status === status),
    ['id'],
  );
  const amounts = shareCost(sharedCost, payers.length);
  const byId = new Map(payers.map(({ id }, index) => [id, amounts[index]!]));
  return (id: string) => byId.get(id) ?? null;
}

/**
 * What follows from a write to a visit or to its events. The server applies it, and the phone shows it meanwhile.
 *
 * Events take the visit's time until they are done, and their share of its cost. A value given to one event alone is
 * never overruled: its own time takes it out of the visit, and its own cost ends the sharing.
 */
export function settleVisit(
  visit: VisitRecord,
  members: readonly VisitMember[],
  written: readonly MemberChange[],
): Settlement {
  const schedule = scheduleAt(visit.day, visit.time, visit.zone);
  const shareOf = sharesOf(visit, members);
  const [stayed, gone] = partition(
    written.filter(({ before }) => before?.visitId === visit.id),
    ({ after }) => after?.visitId === visit.id,
  ) as [Required<MemberChange>[], MemberChange[]];

  const retimed = stayed
    .filter(({ before, after }) => before.status === after.status && !isSameTime(before, after))
    .filter(({ after }) => !isSameTime(after, schedule))
    .map(({ after }) => after.id);
  const hasOwnCost = stayed.some(
    ({ before, after }) => after.cost !== before.cost && after.cost !== shareOf?.(after.id),
  );
  const tookItsShare = gone.some(({ before, after }) => (after ? after.cost : before!.status === 'done'));
  const keepsCosts = !shareOf || hasOwnCost || tookItsShare;

  const events = members.flatMap((member) => {
    const { id, status, scheduledAt } = member;
    const wanted: Partial<VisitMember> = {
      ...(!keepsCosts && { cost: shareOf(id) }),
      // Horses that are moved one by one to the same time stay together.
      ...(retimed.includes(id)
        ? { visitId: derivedId('moved from', visit.id, scheduledAt) }
        : status !== 'done' && schedule),
    };
    const changes = pickBy(wanted, (value, field) => value !== member[field]);
    return Object.keys(changes).length > 0 ? { id, changes } : [];
  });
  return { stopsSharing: !!shareOf && (keepsCosts || retimed.length > 0), events };
}
