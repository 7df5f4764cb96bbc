import { profileChangesSchema } from '@licol/domain/account/account';
import { mediaIdOf } from '@licol/domain/common/media';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { deleteFilesOfDeletedAccounts } from '../cleanUp';
import { memberId } from '../middleware/auth';
import { logChanges, refuseOthers, writeAsOwner } from '../models/recordChanges';
import { cutWithdrawnRides } from '../models/rideShapes';
import { deleteUser, findUser, updateProfile } from '../models/users';
import type { Services } from '../services';
import { found } from '../utils/httpError';

export function profileController(services: Services) {
  const { db, live, accountEvents } = services;
  return {
    async read(_request: Request, response: Response) {
      response.json(found(await findUser(db, memberId(response))));
    },

    async change(request: Request, response: Response) {
      const userId = memberId(response);
      const changes = parseInput(profileChangesSchema, request.body);
      const user = await writeAsOwner(db, userId, async (write) => {
        await refuseOthers(write, 'media', [changes.photoUrl && mediaIdOf(changes.photoUrl)]);
        await logChanges(write, 'profile', [userId]);
        return updateProfile(write.db, userId, { ...found(await findUser(write.db, userId)), ...changes });
      });
      await cutWithdrawnRides(db, { ownerId: userId });
      response.json(user);
    },

    async remove(_request: Request, response: Response) {
      const userId = memberId(response);
      await live.endSessionsOf(userId);
      await accountEvents.emit('sessionsEnded', { userId, tokenHashes: await deleteUser(db, userId) });
      await deleteFilesOfDeletedAccounts(services);
      response.sendStatus(204);
    },
  };
}
