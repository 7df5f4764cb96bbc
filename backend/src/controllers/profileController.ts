import { profileChangesSchema } from '@licol/domain/account/account';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { deleteAccount } from '../deleteAccount';
import { memberId } from '../middleware/auth';
import { writeAsOwner } from '../models/recordChanges';
import { changeProfile } from '../models/recordProfile';
import { findUser } from '../models/users';
import { republishRides } from '../rides/runRideJob';
import type { Services } from '../services';
import { renameMemberships } from '../sharing/memberships';
import { found } from '../utils/httpError';

export function profileController(services: Services) {
  const { db, clock } = services;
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
      await deleteAccount(services, memberId(response));
      response.sendStatus(204);
    },
  };
}
