import { toInstant } from '@licol/domain/common/time';
import type { ContactDelivery, Delivery, NoticeKind, Push, SafetyNotice } from '@licol/domain/safety/notice';
import { row, rows, type Queryable } from '../config/db';

interface NewNotice extends Push {
  subjectId: string;
  kind: NoticeKind;
  contactId: string;
}

/** Returns the notice as it stands, which is `failed` until something takes it. Nothing if the link has just gone. */
export const fileNotice = (db: Queryable, now: number, notice: NewNotice) =>
  row<{ id: string; status: Delivery }>(
    db,
    `INSERT INTO safety_notices (subject_id, kind, contact_id, title, body, link, created_at)
     SELECT $1, $2, contact_id, $4, $5, $6, $7 FROM contact_links WHERE contact_id = $3 FOR KEY SHARE
     ON CONFLICT (subject_id, kind, contact_id) DO UPDATE SET link = $6 RETURNING id, status`,
    [notice.subjectId, notice.kind, notice.contactId, notice.title, notice.body, notice.link, toInstant(now)],
  );

export const recordDelivery = (db: Queryable, id: string, status: Delivery) =>
  rows(db, `UPDATE safety_notices SET status = $2 WHERE id = $1 AND status = 'failed'`, [id, status]);

export const deliveriesOf = (db: Queryable, alertId: string, kind: NoticeKind) =>
  rows<ContactDelivery>(
    db,
    `SELECT contact_id AS "contactId", status FROM safety_notices WHERE subject_id = $1 AND kind = $2`,
    [alertId, kind],
  );

/** Alerts first. An all-clear takes the place of its alert, and a share leaves with its session. */
export const inboxOf = (db: Queryable, now: number, userId: string) =>
  rows<SafetyNotice>(
    db,
    `SELECT id, kind, title, body, link FROM safety_notices notice JOIN contact_links USING (contact_id)
     WHERE user_id = $1 AND NOT dismissed AND CASE kind
       WHEN 'all_clear' THEN true
       WHEN 'share' THEN EXISTS (
         SELECT FROM live_sessions WHERE id = notice.subject_id AND state = 'active' AND ends_at > $2)
       ELSE NOT EXISTS (SELECT FROM safety_notices WHERE subject_id = notice.subject_id AND kind = 'all_clear') END
     ORDER BY kind = 'fall' DESC, kind = 'late' DESC, created_at DESC LIMIT 50`,
    [userId, toInstant(now)],
  );

/** The accounts that still show a card about one of these sessions. */
export async function followersOf(db: Queryable, sessionIds: string[]) {
  const followers = await rows<{ userId: string }>(
    db,
    `SELECT DISTINCT user_id AS "userId" FROM safety_notices JOIN contact_links USING (contact_id)
     WHERE subject_id = ANY($1) AND kind = 'share' AND NOT dismissed`,
    [sessionIds],
  );
  return followers.map(({ userId }) => userId);
}

/** Whoever dismisses a notice has seen it, so it now counts as delivered. */
export const dismissNotice = (db: Queryable, userId: string, id: string) =>
  row(
    db,
    `UPDATE safety_notices notice SET dismissed = true, status = 'delivered' FROM contact_links link
     WHERE id = $2 AND link.contact_id = notice.contact_id AND user_id = $1 RETURNING 1`,
    [userId, id],
  );
