import { bilingual } from '@licol/domain/common/language';
import { DAY, toInstant } from '@licol/domain/common/time';
import { INVITATION_DAYS, invitationUrl, type ContactLinks } from '@licol/domain/safety/contact';
import { omit } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { Queryable } from '../config/db';
import { callerOf, memberId } from '../middleware/auth';
import {
  deleteLink,
  findInvitation,
  insertInvitation,
  linkContact,
  linkedContactsOf,
  ridersLinkedTo,
} from '../models/contactLinks';
import type { Services } from '../services';
import { found, HttpError } from '../utils/httpError';
import { idParam } from '../utils/request';
import { hashToken, randomToken } from '../utils/tokens';

const ownInvitation = () =>
  new HttpError(
    409,
    'own_invitation',
    bilingual(
      'This is your own invitation. Send it to your contact.',
      'C’est votre propre invitation. Envoyez-la à votre contact.',
    ),
  );

export function contactLinkController({ db, clock, mailer, publicUrl, heavyReads }: Services) {
  const invitationIn = async ({ params }: Request, reader: Queryable = db) =>
    found(await findInvitation(reader, hashToken(String(params.token)), toInstant(clock.now())));

  return {
    async list(_request: Request, response: Response<ContactLinks>) {
      const userId = memberId(response);
      response.json({
        contacts: (await linkedContactsOf(db, userId)).map((link) => omit(link, ['language'])),
        riders: await ridersLinkedTo(db, userId),
        sendsEmail: !!mailer,
      });
    },

    async unlink(request: Request, response: Response) {
      found(await deleteLink(db, memberId(response), idParam(request)));
      response.sendStatus(204);
    },

    /** The rider passes the link on, so the server is never asked who has an account. */
    async invite(request: Request, response: Response) {
      const token = randomToken();
      const expiresAt = toInstant(clock.now() + INVITATION_DAYS * DAY);
      const invitation = { contactId: idParam(request), tokenHash: hashToken(token), expiresAt };
      found(await insertInvitation(db, memberId(response), invitation));
      response.status(201).json({ token, url: invitationUrl(publicUrl, token), expiresAt });
    },

    async readInvitation(request: Request, response: Response) {
      const { riderName } = await heavyReads.run(callerOf(response), (reader) =>
        invitationIn(request, reader),
      );
      response.set('Cache-Control', 'no-store').json({ riderName });
    },

    async accept(request: Request, response: Response) {
      const { contactId, riderId } = await invitationIn(request);
      if (riderId === memberId(response)) throw ownInvitation();
      found(await linkContact(db, contactId, memberId(response)));
      response.sendStatus(204);
    },
  };
}
