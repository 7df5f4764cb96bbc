import { toInstant } from '@licol/domain/common/time';
import type { CollectionName, RecordOf } from '@licol/domain/records/collections';
import type { CareLinkTerms } from '@licol/domain/sharing/careLink';
import { daysToTick, type CarePageRecords } from '@licol/domain/sharing/carePage';
import { horseFieldOf } from '@licol/domain/sharing/declarations';
import { accessEndsAt } from '@licol/domain/sharing/member';
import { row, rows, type Queryable } from '../config/db';
import { randomToken } from '../utils/tokens';
import { quoted, tableOf } from './records';

export type StoredCareLink = CareLinkTerms & { id: string; token: string };
export type OpenedCareLink = StoredCareLink & { ownerId: string; ownerName: string };

const LINK = 'id, token, name, horse_ids AS "horseIds", first_day AS "firstDay", last_day AS "lastDay", zone';
const IS_OPEN = 'expires_at > $2 AND EXISTS (SELECT FROM horses WHERE id = ANY(horse_ids))';

export function insertCareLink(db: Queryable, ownerId: string, terms: CareLinkTerms) {
  const { name, horseIds, firstDay, lastDay, zone } = terms;
  return row<StoredCareLink>(
    db,
    `INSERT INTO care_links (owner_id, token, name, horse_ids, first_day, last_day, zone, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${LINK}`,
    [ownerId, randomToken(), name, horseIds, firstDay, lastDay, zone, toInstant(accessEndsAt(terms))],
  );
}

export const careLinksOf = (db: Queryable, ownerId: string, now: number) =>
  rows<StoredCareLink>(
    db,
    `SELECT ${LINK} FROM care_links WHERE owner_id = $1 AND ${IS_OPEN} ORDER BY first_day, name`,
    [ownerId, toInstant(now)],
  );

export const findCareLink = (db: Queryable, token: string, now: number) =>
  row<OpenedCareLink>(
    db,
    `SELECT ${LINK}, owner_id AS "ownerId", (SELECT display_name FROM users WHERE id = owner_id) AS "ownerName"
     FROM care_links WHERE token = $1 AND ${IS_OPEN}`,
    [token, toInstant(now)],
  );

export const deleteCareLink = (db: Queryable, ownerId: string, id: string) =>
  row(db, 'DELETE FROM care_links WHERE owner_id = $1 AND id = $2 RETURNING id', [ownerId, id]);

export const deleteCareLinksOf = (db: Queryable, ownerId: string) =>
  rows(db, 'DELETE FROM care_links WHERE owner_id = $1', [ownerId]);

export const takeOutOfCareLinks = (db: Queryable, ownerId: string, horseId: string) =>
  rows(db, 'UPDATE care_links SET horse_ids = array_remove(horse_ids, $2) WHERE owner_id = $1', [
    ownerId,
    horseId,
  ]);

/** Of the long histories, it reads only the part that the page can show. */
export async function carePageRecords(
  db: Queryable,
  link: OpenedCareLink,
  now: number,
): Promise<CarePageRecords> {
  function read<Name extends CollectionName>(name: Name, condition = 'true', ...values: unknown[]) {
    const { table, selection } = tableOf(name);
    return rows<RecordOf<Name>>(
      db,
      `SELECT ${selection} FROM ${table} WHERE owner_id = $1 AND ${quoted(horseFieldOf(name))} = ANY($2) AND ${condition}`,
      [link.ownerId, link.horseIds, ...values],
    );
  }
  return {
    horses: await read('horses'),
    treatments: await read('treatments'),
    treatmentSteps: await read('treatmentSteps'),
    doses: await read('doses', 'day = ANY($3)', daysToTick(link, now)),
    rations: await read('rations'),
    careEvents: await read('careEvents', `status = 'planned'`),
    journalEntries: await read('journalEntries', 'done_by = $3', link.id),
    stableSheets: await read('stableSheets'),
    usualPractitioners: await read('usualPractitioners'),
  };
}
