import type { Language } from '@licol/domain/common/language';
import type { ContactLink } from '@licol/domain/safety/contact';
import { row, rows, type Queryable } from '../config/db';

const LINKS = 'contact_links link JOIN emergency_contacts contact ON contact.id = link.contact_id';
const LINK = 'contact.id AS "contactId", link.user_id AS "linkedUserId", users.display_name AS "displayName"';

export const linkedContactsOf = (db: Queryable, riderId: string) =>
  rows<ContactLink & { language: Language }>(
    db,
    `SELECT ${LINK}, users.language FROM ${LINKS} JOIN users ON users.id = link.user_id WHERE contact.owner_id = $1`,
    [riderId],
  );

export const ridersLinkedTo = (db: Queryable, userId: string) =>
  rows<ContactLink>(
    db,
    `SELECT ${LINK} FROM ${LINKS} JOIN users ON users.id = contact.owner_id
     WHERE link.user_id = $1 ORDER BY users.display_name`,
    [userId],
  );

/** Either end may undo a link. */
export const deleteLink = (db: Queryable, userId: string, contactId: string) =>
  row(
    db,
    `DELETE FROM contact_links link USING emergency_contacts contact
     WHERE link.contact_id = $2 AND contact.id = $2 AND $1 IN (link.user_id, contact.owner_id) RETURNING 1`,
    [userId, contactId],
  );

export const insertInvitation = (
  db: Queryable,
  riderId: string,
  { contactId, tokenHash, expiresAt }: { contactId: string; tokenHash: string; expiresAt: string },
) =>
  row(
    db,
    `INSERT INTO contact_invitations
     SELECT $3, id, $4 FROM emergency_contacts WHERE owner_id = $1 AND id = $2 FOR KEY SHARE RETURNING 1`,
    [riderId, contactId, tokenHash, expiresAt],
  );

export const findInvitation = (db: Queryable, tokenHash: string, now: string) =>
  row<{ contactId: string; riderId: string; riderName: string }>(
    db,
    `SELECT contact.id AS "contactId", users.id AS "riderId", users.display_name AS "riderName"
     FROM contact_invitations JOIN emergency_contacts contact ON contact.id = contact_id
     JOIN users ON users.id = contact.owner_id WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );

/** Uses up all of the contact's invitations. Gives nothing when someone else was first. */
export const linkContact = (db: Queryable, contactId: string, userId: string) =>
  row(
    db,
    `WITH used AS (DELETE FROM contact_invitations WHERE contact_id = $1 RETURNING contact_id)
     INSERT INTO contact_links SELECT contact_id, $2 FROM used LIMIT 1 ON CONFLICT DO NOTHING RETURNING 1`,
    [contactId, userId],
  );

export async function contactNumbersOf(db: Queryable, riderId: string) {
  const contacts = await rows<{ id: string; phone: string }>(
    db,
    'SELECT id, phone_e_164 AS phone FROM emergency_contacts WHERE owner_id = $1',
    [riderId],
  );
  return Object.fromEntries(contacts.map(({ id, phone }) => [id, phone]));
}

const OF_RIDER = 'contact_id IN (SELECT id FROM emergency_contacts WHERE owner_id = $1)';

export const deleteInvitationsOf = (db: Queryable, riderId: string) =>
  rows(db, `DELETE FROM contact_invitations WHERE ${OF_RIDER}`, [riderId]);

export const deleteLinksOf = (db: Queryable, riderId: string) =>
  rows(db, `DELETE FROM contact_links WHERE ${OF_RIDER}`, [riderId]);
