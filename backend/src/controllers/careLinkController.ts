import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import { careLinkSchema, careLinkUrl, type CareLink } from '@licol/domain/sharing/careLink';
import type { Request, Response } from 'express';
import { memberId } from '../middleware/auth';
import {
  careLinksOf,
  deleteCareLink,
  deleteCareLinksOf,
  insertCareLink,
  type StoredCareLink,
} from '../models/careLinks';
import { writeAsOwner } from '../models/recordChanges';
import type { Services } from '../services';
import { checkOffer } from '../sharing/offers';
import { found, HttpError } from '../utils/httpError';
import { idParam } from '../utils/request';

const MOST_OPEN = 50;
const TOO_MANY_OPEN = bilingual(
  `${MOST_OPEN} links are open. Withdraw some first.`,
  `${MOST_OPEN} liens sont ouverts. Retirez-en d’abord quelques-uns.`,
);

/** The owner's side of a care link. */
export function careLinkController(services: Services) {
  const { db, clock, publicUrl, accountEvents } = services;
  const withUrl = ({ token, ...link }: StoredCareLink): CareLink => ({
    ...link,
    url: careLinkUrl(publicUrl, token),
  });

  accountEvents.on('passwordReset', ({ userId }) => deleteCareLinksOf(db, userId));

  return {
    async create(request: Request, response: Response) {
      const [ownerId, terms] = [memberId(response), parseInput(careLinkSchema, request.body)];
      await checkOffer(services, ownerId, terms);
      const link = await writeAsOwner(db, ownerId, async (write) => {
        if ((await careLinksOf(write.db, ownerId, clock.now())).length >= MOST_OPEN)
          throw new HttpError(409, 'limit_reached', TOO_MANY_OPEN);
        return found(await insertCareLink(write.db, ownerId, terms));
      });
      response.status(201).json(withUrl(link));
    },

    async list(_request: Request, response: Response) {
      response.json({ items: (await careLinksOf(db, memberId(response), clock.now())).map(withUrl) });
    },

    async withdraw(request: Request, response: Response) {
      found(await deleteCareLink(db, memberId(response), idParam(request)));
      response.sendStatus(204);
    },
  };
}
