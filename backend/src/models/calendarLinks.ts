import type { Language } from '@licol/domain/common/language';
import { row, rows, type Queryable } from '../config/db';
import { randomToken } from '../utils/tokens';

export const calendarTokenOf = async (db: Queryable, userId: string) =>
  (await row<{ token: string }>(db, 'SELECT token FROM calendar_links WHERE user_id = $1', [userId]))?.token;

/** An account keeps one token until it withdraws it. A null zone leaves the link's own as it is. */
export async function openCalendarLink(
  db: Queryable,
  userId: string,
  zone: string | null,
  firstZone: string,
) {
  const link = await row<{ token: string }>(
    db,
    `INSERT INTO calendar_links AS link VALUES ($1, $2, coalesce($3, $4))
     ON CONFLICT (user_id) DO UPDATE SET zone = coalesce($3, link.zone) RETURNING token`,
    [userId, randomToken(), zone, firstZone],
  );
  return link!.token;
}

export const deleteCalendarLink = (db: Queryable, userId: string) =>
  rows(db, 'DELETE FROM calendar_links WHERE user_id = $1', [userId]);

export const findCalendarLink = (db: Queryable, token: string) =>
  row<{ userId: string; zone: string; language: Language }>(
    db,
    `SELECT user_id AS "userId", link.zone, language
     FROM calendar_links AS link JOIN users ON users.id = user_id WHERE token = $1`,
    [token],
  );
