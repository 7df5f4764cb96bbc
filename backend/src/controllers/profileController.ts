import { profileChangesSchema } from '@licol/domain/account/account';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { deleteFilesOfDeletedAccounts } from '../cleanUp';
import { memberId } from '../middleware/auth';
import { writeAsOwner } from '../models/recordChanges';
import { changeProfile } from '../models/recordProfile';
import { deleteUser, findUser } from '../models/users';
import { republishRides } from '../rides/runRideJob';
import type { Services } from '../services';
import { leaveEveryHorse, renameMemberships } from '../sharing/memberships';
import { found } from '../utils/httpError';

export function profileController(services: Services) {
  const { db, clock, live, accountEvents } = services;
  return {
    async read(_request: Request, response: Response) {
      response.json(found(await findUser(db, memberId(response))));
    },

    async change(request: Request, response: Response) {
      const userId = memberId(response);
      const fields = parseInput(profileChangesSchema, request.body);
      const user = await writeAsOwner(db, userId, (write) => changeProfile(write, { fields }, clock.now()));
      await republishRides(services, userId);
      await renameMemberships(services, userId);
      response.json(user);
    },

    async remove(_request: Request, response: Response) {
      const userId = memberId(response);
      await live.endSessionsOf(userId);
      await leaveEveryHorse(services, userId);
      await accountEvents.emit('sessionsEnded', { userId, tokenHashes: await deleteUser(db, userId) });
      await deleteFilesOfDeletedAccounts(services);
      response.sendStatus(204);
    },
  };
}
