import { deleteFilesOfDeletedAccounts } from './cleanUp';
import { deleteUser } from './models/users';
import type { Services } from './services';
import { leaveEveryHorse } from './sharing/memberships';

export async function deleteAccount(services: Services, userId: string) {
  const { db, live, accountEvents } = services;
  await live.endSessionsOf(userId);
  await leaveEveryHorse(services, userId);
  await accountEvents.emit('sessionsEnded', { userId, tokenHashes: await deleteUser(db, userId) });
  await deleteFilesOfDeletedAccounts(services);
}
