import { toInstant } from '@licol/domain/common/time';
import type { InvitationLink } from '@licol/domain/sharing/invitation';
import type { ApiCaller } from './apiCaller';

/** The friend looks after one of the rider's horses, and has left a note. */
export async function shareSampleHorse(owner: ApiCaller, carer: ApiCaller, horseId: string) {
  const { token } = await owner.call<InvitationLink>('POST', `horses/${horseId}/invitations`, {
    role: 'carer',
  });
  await carer.call('POST', `invitations/${token}/accept`);
  await carer.create('journal-entries', {
    horseId,
    notedAt: toInstant(Date.now()),
    notes: 'Sample note: he left some of his hay.',
  });
}
