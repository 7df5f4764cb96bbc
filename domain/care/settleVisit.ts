import { compact, groupBy, partition, uniq } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { derivedId } from '../common/derivedId';
import { scheduleAt, type Schedule } from './careEvent';
import {
  gaveUpShare,
  settleCostGroups,
  sharesAmong,
  type MemberChange,
  type VisitMember,
} from './costGroups';
import type { VisitRecord } from './visit';

export type EventChange = { id: string; changes: Partial<VisitMember> };

const isSameTime = (a: Schedule, b: Schedule) => a.scheduledAt === b.scheduledAt && a.allDay === b.allDay;

export const visitIdsOf = ({ before, after }: MemberChange) =>
  uniq(compact([before?.visitId, after?.visitId]));

function changeOf(member: VisitMember, wanted: Partial<VisitMember>): EventChange | never[] {
  const changes = pickBy(wanted, (value, field) => value !== member[field]);
  return Object.keys(changes).length > 0 ? { id: member.id, changes } : [];
}

/**
 * Events take their visit's time until they are done, and their share of its cost. A value given to one event alone is
 * never overruled: its own time takes it out of the visit. Once one has its own cost or has taken its share away, the
 * visit `stopsSharing`, and the others go on as a cost group.
 */
export function settleVisit(
  visit: VisitRecord,
  members: readonly VisitMember[],
  written: readonly MemberChange[],
) {
  const schedule = scheduleAt(visit.day, visit.time, visit.zone);
  const shareOf = visit.sharedCost
    ? sharesAmong(visit.sharedCost, members, { onlySeen: visit.isDone })
    : undefined;
  const [stayed, gone] = partition(
    written.filter(({ before }) => before?.visitId === visit.id),
    ({ after }) => after?.visitId === visit.id,
  ) as [Required<MemberChange>[], MemberChange[]];

  const retimed = stayed
    .filter(({ before, after }) => before.status === after.status && !isSameTime(before, after))
    .filter(({ after }) => !isSameTime(after, schedule))
    .map(({ after }) => after.id);
  const leftGroup = ({ before, after }: MemberChange) =>
    !!after && before!.costGroupId === visit.id && after.costGroupId !== visit.id;
  const hasOwnCost = stayed.some(
    ({ before, after }) => after.cost !== before.cost && after.cost !== shareOf?.(after.id),
  );
  const tookItsShare = gone.some(({ before, after }) => (after ? after.cost : before!.status === 'done'));
  const keepsCosts = !shareOf || hasOwnCost || tookItsShare || [...stayed, ...gone].some(leftGroup);

  const events = members.flatMap((member) => {
    const { id, status, scheduledAt } = member;
    return changeOf(member, {
      ...(!keepsCosts && { cost: shareOf(id), costGroupId: visit.id }),
      // Horses that are moved one by one to the same time stay together.
      ...(retimed.includes(id)
        ? { visitId: derivedId('moved from', visit.id, scheduledAt) }
        : status !== 'done' && schedule),
    });
  });
  return { stopsSharing: !!shareOf && (keepsCosts || retimed.length > 0), hasShared: !keepsCosts, events };
}

/**
 * What follows from a write to visits or to their events. The server applies it, and the phone shows it meanwhile.
 * `events` are those of every visit and cost group that the write touches, as it left them.
 */
export function settleCare(
  visits: readonly VisitRecord[],
  events: readonly VisitMember[],
  written: readonly MemberChange[],
  { isRestoring = false } = {},
) {
  const settled = new Map(events.map((event) => [event.id, event]));
  const membersOf = groupBy(events, ({ visitId }) => visitId ?? '');
  const writtenTo = groupBy(
    written.flatMap((change) => visitIdsOf(change).map((visitId) => ({ ...change, visitId }))),
    ({ visitId }) => visitId,
  );
  const stopped: VisitRecord[] = [];
  const sharing = new Set<string | null>();
  const sharedOut = new Set<string | null | undefined>();
  for (const visit of visits) {
    const result = settleVisit(visit, membersOf[visit.id] ?? [], writtenTo[visit.id] ?? []);
    for (const { id, changes } of result.events) settled.set(id, { ...settled.get(id)!, ...changes });
    if (result.stopsSharing) stopped.push(visit);
    else if (visit.sharedCost) sharing.add(visit.id);
    if (result.hasShared) sharedOut.add(visit.id);
  }

  // Copies come back from a restore in parts, and their shares add up only once all are there.
  const grouped = [...settled.values()].filter(({ visitId }) => !isRestoring && !sharing.has(visitId));
  // A share that its visit has already handed out is not there to be freed again.
  const unsettled = written.map((change) =>
    sharedOut.has(change.before?.visitId) && gaveUpShare(change)
      ? { ...change, before: { ...change.before!, cost: null } }
      : change,
  );
  for (const event of settleCostGroups(grouped, unsettled)) settled.set(event.id, event);
  return { stopped, events: events.flatMap((event) => changeOf(event, settled.get(event.id)!)) };
}

/** Whether a visit is done, going by its events. While only some of them are, it stays as it was. */
export const isDoneBy = ({ isDone }: VisitRecord, members: readonly VisitMember[]) =>
  members.some(({ status }) => status === 'done') &&
  (isDone || members.every(({ status }) => status !== 'planned'));
