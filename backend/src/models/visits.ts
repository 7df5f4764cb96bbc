import { settleVisit, type MemberChange, type VisitMember } from '@licol/domain/care/settleVisit';
import type { VisitRecord } from '@licol/domain/care/visit';
import { compact, groupBy, keyBy, pick, uniq } from 'es-toolkit';
import { rows } from '../config/db';
import { logChanges, logDerived, type AccountWrite } from './recordChanges';

const visitIdsOf = ({ before, after }: MemberChange) => uniq(compact([before?.visitId, after?.visitId]));

const changesWhoPays = ({ before, after }: MemberChange) =>
  before?.status !== after?.status || before?.visitId !== after?.visitId;

async function saveMembers(
  write: AccountWrite,
  changed: { member: VisitMember; changes: Partial<VisitMember> }[],
) {
  if (changed.length === 0) return;
  const members = changed.map(({ member, changes }) => ({ ...member, ...changes }));
  await write.db.query(
    `UPDATE care_events SET visit_id = "visitId", scheduled_at = "scheduledAt", all_day = "allDay", cost = settled.cost
     FROM json_to_recordset($1) AS settled (id uuid, "visitId" uuid, "scheduledAt" timestamptz, "allDay" boolean, cost numeric)
     WHERE care_events.id = settled.id`,
    [JSON.stringify(members)],
  );
  await logDerived(
    write,
    'careEvents',
    changed.map(({ member, changes }) => ({
      id: member.id,
      was: pick(member, Object.keys(changes) as (keyof VisitMember)[]),
    })),
  );
}

async function stopSharing(write: AccountWrite, visits: VisitRecord[]) {
  if (visits.length === 0) return;
  const ids = visits.map(({ id }) => id);
  await write.db.query('UPDATE visits SET shared_cost = null WHERE id = ANY($1)', [ids]);
  await logDerived(
    write,
    'visits',
    visits.map(({ id, sharedCost }) => ({ id, was: { sharedCost } })),
  );
}

async function deleteVisits(write: AccountWrite, ids: string[]) {
  if (ids.length === 0) return;
  await write.db.query(
    `WITH deleted AS (DELETE FROM visits WHERE id = ANY($2))
     UPDATE record_counts SET total = total - cardinality($2) WHERE owner_id = $1 AND collection = 'visits'`,
    [write.ownerId, ids],
  );
  await logChanges(write, 'visits', ids, { deleted: true });
}

/** Brings the events of these visits into line with them. A visit goes when its last event does. */
export async function settleVisits(write: AccountWrite, ids: string[], written: MemberChange[] = []) {
  if (ids.length === 0) return;
  const { db, ownerId } = write;
  // OFFSET 0 keeps the look-ups off the owner's index, which would read the whole account.
  const visits = await rows<VisitRecord>(
    db,
    `SELECT id, day, time, zone, shared_cost AS "sharedCost", is_done AS "isDone"
     FROM (SELECT * FROM visits WHERE id = ANY($2) OFFSET 0) AS wanted WHERE owner_id = $1`,
    [ownerId, ids],
  );
  if (visits.length === 0) return;
  const members = await rows<VisitMember>(
    db,
    `SELECT id, visit_id AS "visitId", status, scheduled_at AS "scheduledAt", all_day AS "allDay", cost
     FROM (SELECT * FROM care_events WHERE visit_id = ANY($2) OFFSET 0) AS wanted WHERE owner_id = $1`,
    [ownerId, visits.map(({ id }) => id)],
  );
  const byId = keyBy(members, ({ id }) => id);
  const membersOf = groupBy(members, ({ visitId }) => visitId!);
  const writtenTo = groupBy(
    written.flatMap((change) => visitIdsOf(change).map((visitId) => ({ ...change, visitId }))),
    ({ visitId }) => visitId,
  );

  const settled = visits.map((visit) => {
    const changes = writtenTo[visit.id] ?? [];
    // Someone who sees one horse neither moves the others' shares, nor learns their sum.
    const keepsShares = !!write.onlyHorseId && !!visit.sharedCost && changes.some(changesWhoPays);
    const { events, stopsSharing } = settleVisit(
      keepsShares ? { ...visit, sharedCost: null } : visit,
      membersOf[visit.id] ?? [],
      changes,
    );
    const isEmptied = !membersOf[visit.id] && changes.length > 0;
    return { id: visit.id, isEmptied, events, stopsSharing: stopsSharing || keepsShares };
  });
  await saveMembers(
    write,
    settled.flatMap(({ events }) => events.map(({ id, changes }) => ({ member: byId[id]!, changes }))),
  );
  await stopSharing(
    write,
    visits.filter((_, index) => settled[index]!.stopsSharing),
  );
  await deleteVisits(
    write,
    settled.flatMap(({ id, isEmptied }) => (isEmptied ? id : [])),
  );
}

export const settleVisitsOf = (write: AccountWrite, written: MemberChange[]) =>
  settleVisits(write, uniq(written.flatMap(visitIdsOf)), written);
