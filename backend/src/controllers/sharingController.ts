import { bilingual } from '@licol/domain/common/language';
import { DAY, toInstant } from '@licol/domain/common/time';
import { parseInput } from '@licol/domain/common/validation';
import { INVITATION_DAYS, invitationUrl } from '@licol/domain/safety/contact';
import {
  handOverSchema,
  invitationSchema,
  type InvitationLink,
  type InvitationPreview,
} from '@licol/domain/sharing/invitation';
import { accessEndsAt } from '@licol/domain/sharing/member';
import { uniq } from 'es-toolkit';
import type { Request, Response } from 'express';
import type { Queryable } from '../config/db';
import { callerOf, memberId } from '../middleware/auth';
import { undoDeletion } from '../models/deletedCopies';
import {
  deleteHorseInvitation,
  deleteHorseInvitationsOf,
  findHorseInvitation,
  insertHorseInvitation,
  openInvitationsOf,
  takeOutOfInvitations,
  type HorseInvitation,
} from '../models/horseInvitations';
import { writeAsOwner } from '../models/recordChanges';
import type { Services } from '../services';
import { handOver } from '../sharing/handOver';
import { endAllSharing, joinHorses } from '../sharing/memberships';
import { checkOffer } from '../sharing/offers';
import { writeShared } from '../sharing/sharedWrites';
import { found, HttpError } from '../utils/httpError';
import { idParam } from '../utils/request';
import { hashToken, randomToken } from '../utils/tokens';
import { contactLinkController } from './contactLinkController';

const MOST_OPEN = 200;
const TOO_MANY_OPEN = bilingual(
  `${MOST_OPEN} invitations are waiting for an answer. Withdraw some first.`,
  `${MOST_OPEN} invitations attendent une réponse. Retirez-en d’abord quelques-unes.`,
);
const OWN_INVITATION = bilingual(
  'This is your own invitation. Send it to the person it is for.',
  'C’est votre propre invitation. Envoyez-la à la personne concernée.',
);

export function sharingController(services: Services) {
  const { db, clock, publicUrl, heavyReads, accountEvents } = services;
  // One address serves a horse's invitations and an emergency contact's.
  const contacts = contactLinkController(services);
  const invitationIn = ({ params }: Request, reader: Queryable = db) =>
    findHorseInvitation(reader, hashToken(String(params.token)), toInstant(clock.now()));

  accountEvents.on('passwordReset', ({ userId, wasConfirmed }) =>
    wasConfirmed ? deleteHorseInvitationsOf(db, userId) : endAllSharing(services, userId),
  );

  async function issue(response: Response, terms: Omit<HorseInvitation, 'id' | 'ownerId' | 'expiresAt'>) {
    const [ownerId, now, token] = [memberId(response), clock.now(), randomToken()];
    await checkOffer(services, ownerId, terms);
    const expiresAt = toInstant(Math.min(now + INVITATION_DAYS * DAY, accessEndsAt(terms)));
    const { id } = await writeAsOwner(db, ownerId, async (write) => {
      // A horse has one buyer.
      if (terms.role === 'owner') await takeOutOfInvitations(write.db, ownerId, terms.horseIds[0]!, 'owner');
      if ((await openInvitationsOf(write.db, ownerId, toInstant(now))).length >= MOST_OPEN)
        throw new HttpError(409, 'limit_reached', TOO_MANY_OPEN);
      return found(await insertHorseInvitation(write.db, hashToken(token), { ...terms, ownerId, expiresAt }));
    });
    response
      .status(201)
      .json({ id, token, url: invitationUrl(publicUrl, token), expiresAt } satisfies InvitationLink);
  }

  return {
    invite(request: Request, response: Response) {
      const { otherHorseIds, ...terms } = parseInput(invitationSchema, request.body);
      return issue(response, {
        ...terms,
        horseIds: uniq([idParam(request), ...otherHorseIds]),
        choices: null,
      });
    },

    offerHorse(request: Request, response: Response) {
      const { zone, ...choices } = parseInput(handOverSchema, request.body ?? {});
      return issue(response, { horseIds: [idParam(request)], role: 'owner', lastDay: null, zone, choices });
    },

    async listInvitations(_request: Request, response: Response) {
      response.json({ items: await openInvitationsOf(db, memberId(response), toInstant(clock.now())) });
    },

    async withdraw(request: Request, response: Response) {
      found(await deleteHorseInvitation(db, memberId(response), idParam(request)));
      response.sendStatus(204);
    },

    async preview(request: Request, response: Response) {
      const invitation = await heavyReads.run(callerOf(response), (reader) => invitationIn(request, reader));
      if (!invitation) return contacts.readInvitation(request, response);
      const { ownerName: riderName, horseNames, role, lastDay } = invitation;
      response
        .set('Cache-Control', 'no-store')
        .json({ riderName, horseNames, role, lastDay } satisfies InvitationPreview);
    },

    async accept(request: Request, response: Response) {
      const invitation = await invitationIn(request);
      if (!invitation) return contacts.accept(request, response);
      const [callerId, { id, ownerId, role }] = [memberId(response), invitation];
      if (callerId === ownerId) throw new HttpError(409, 'own_invitation', OWN_INVITATION);
      await writeShared(services, { callerId, otherIds: [ownerId] }, async (caller, others) => {
        const used = { ...invitation, ...found(await deleteHorseInvitation(caller.db, ownerId, id)) };
        const owner = others.get(ownerId)!;
        await (role === 'owner'
          ? handOver(services, owner, caller, used)
          : joinHorses(owner, caller, used, clock.now()));
      });
      await accountEvents.emit('recordsChanged', { userIds: [callerId, ownerId] });
      response.sendStatus(204);
    },

    async undoDeletion(request: Request, response: Response) {
      const id = idParam(request);
      await writeShared(services, { callerId: memberId(response) }, (write) => undoDeletion(write, id));
      response.sendStatus(204);
    },
  };
}
