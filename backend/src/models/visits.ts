import { gaveUpShare, type MemberChange, type VisitMember } from '@licol/domain/care/costGroups';
import { isDoneBy, settleCare, visitIdsOf } from '@licol/domain/care/settleVisit';
import type { VisitRecord } from '@licol/domain/care/visit';
import { deedOf, type Signature } from '@licol/domain/sharing/signature';
import { compact, keyBy, pick, uniq } from 'es-toolkit';
import { rows } from '../config/db';
import { logChanges, logDerived, type AccountWrite } from './recordChanges';

type Changed = { member: VisitMember; changes: Partial<VisitMember> }[];

async function saveMembers(write: AccountWrite, changed: Changed) {
  if (changed.length === 0) return;
  const members = changed.map(({ member, changes }) => ({ ...member, ...changes }));
  await write.db.query(
    `UPDATE care_events SET visit_id = "visitId", scheduled_at = "scheduledAt", all_day = "allDay", cost = settled.cost,
       cost_group_id = "costGroupId"
     FROM json_to_recordset($1) AS settled (id uuid, "visitId" uuid, "scheduledAt" timestamptz, "allDay" boolean,
       cost numeric, "costGroupId" uuid)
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

/** Whoever moves a visit moves each of its events. */
async function signMoves({ db }: AccountWrite, changed: Changed, { doneBy, doneByName, doneAt }: Signature) {
  const ids = changed
    .filter(
      ({ member, changes }) =>
        deedOf('careEvents', member) !== deedOf('careEvents', { ...member, ...changes }),
    )
    .map(({ member }) => member.id);
  if (ids.length === 0) return;
  await db.query('UPDATE care_events SET done_by = $2, done_by_name = $3, done_at = $4 WHERE id = ANY($1)', [
    ids,
    doneBy,
    doneByName,
    doneAt,
  ]);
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

/** The owner's phone says by itself when a visit is done. A member's cannot reach the record. */
async function followMember(write: AccountWrite, visits: VisitRecord[], members: VisitMember[]) {
  if (!write.onlyHorseId) return;
  for (const visit of visits) {
    const isDone = isDoneBy(
      visit,
      members.filter(({ visitId }) => visitId === visit.id),
    );
    if (isDone === visit.isDone) continue;
    await write.db.query('UPDATE visits SET is_done = $2 WHERE id = $1', [visit.id, isDone]);
    await logDerived(write, 'visits', [{ id: visit.id, was: { isDone: visit.isDone } }]);
  }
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

/** A share that went to the other horses must not be counted again when a member's deletion is undone. */
async function forgetSharesOfDeleted(write: AccountWrite, written: MemberChange[], members: VisitMember[]) {
  const ids = written
    .filter((change) => !change.after && gaveUpShare(change))
    .filter(({ before }) => members.some(({ costGroupId }) => costGroupId === before!.costGroupId))
    .map(({ before }) => before!.id);
  if (!write.onlyHorseId || ids.length === 0) return;
  await write.db.query(
    `UPDATE deleted_copies SET record = record - 'cost'
     WHERE deletion_id IN (SELECT id FROM deletions WHERE horse_id = $1) AND record ->> 'id' = ANY($2)`,
    [write.onlyHorseId, ids],
  );
}

// OFFSET 0 keeps these look-ups off the owner's index, which would read the whole account.
export const eventsOfVisits = ({ db, ownerId }: AccountWrite, visitIds: string[], groupIds: string[] = []) =>
  rows<VisitMember & { horseId: string }>(
    db,
    `SELECT id, horse_id AS "horseId", visit_id AS "visitId", status, scheduled_at AS "scheduledAt", all_day AS "allDay",
       cost, cost_group_id AS "costGroupId"
     FROM (SELECT * FROM care_events WHERE visit_id = ANY($2) OR cost_group_id = ANY($3) OFFSET 0) AS wanted
     WHERE owner_id = $1`,
    [ownerId, visitIds, groupIds],
  );

const findVisits = ({ db, ownerId }: AccountWrite, ids: string[]) =>
  rows<VisitRecord>(
    db,
    `SELECT id, day, time, zone, shared_cost AS "sharedCost", is_done AS "isDone"
     FROM (SELECT * FROM visits WHERE id = ANY($2) OFFSET 0) AS wanted WHERE owner_id = $1`,
    [ownerId, ids],
  );

/** Brings the events of these visits into line with them. A visit goes when its last event does. */
export async function settleVisits(
  write: AccountWrite,
  ids: string[],
  { written = [], signature }: { written?: MemberChange[]; signature?: Signature },
) {
  const groupIds = uniq(
    compact(written.flatMap(({ before, after }) => [before?.costGroupId, after?.costGroupId])),
  );
  if (ids.length + groupIds.length === 0) return;
  const visits = await findVisits(write, ids);
  const members = await eventsOfVisits(write, ids, groupIds);
  const { events, stopped } = settleCare(visits, members, written, write);
  const byId = keyBy(members, ({ id }) => id);
  const changed = events.map(({ id, changes }) => ({ member: byId[id]!, changes }));
  await saveMembers(write, changed);
  if (signature) await signMoves(write, changed, signature);
  await stopSharing(write, stopped);
  await followMember(write, visits, members);
  await forgetSharesOfDeleted(write, written, members);
  const attended = new Set(members.map(({ visitId }) => visitId));
  await deleteVisits(
    write,
    visits.flatMap(({ id }) => (written.length > 0 && !attended.has(id) ? id : [])),
  );
}

export const settleVisitsOf = (write: AccountWrite, written: MemberChange[]) =>
  settleVisits(write, uniq(written.flatMap(visitIdsOf)), { written });
