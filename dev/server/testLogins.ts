import type { Session } from '@licol/domain/account/account';
import type { Db } from '../../backend/src/config/db';
import { findCredentials } from '../../backend/src/models/users';
import { apiCaller } from './apiCaller';
import { addSampleHorses } from './sampleHorses';
import { addSampleRides } from './sampleRides';
import { shareSampleHorse } from './sampleSharing';

const PASSWORD = 'sample-password';
const RIDER = { email: 'rider@sample.example', displayName: 'Sample rider' };
const FRIEND = { email: 'friend@sample.example', displayName: 'Sample friend' };

/** Creates the test logins if they are missing, and returns the lines that tell of them. */
export async function createTestLogins(serverUrl: string, db: Db): Promise<string[]> {
  async function signUpIfMissing(account: typeof RIDER) {
    if (await findCredentials(db, account.email)) return null;
    const { token } = await apiCaller(serverUrl).call<Session>('POST', 'auth/sign-up', {
      ...account,
      password: PASSWORD,
    });
    return apiCaller(serverUrl, token);
  }

  const rider = await signUpIfMissing(RIDER);
  const friend = await signUpIfMissing(FRIEND);
  const horses = rider && (await addSampleHorses(rider));
  if (horses && friend) {
    await addSampleRides(rider, friend);
    await shareSampleHorse(rider, friend, horses.veteran);
  }
  return [
    `  Test logins, with the password ${PASSWORD}`,
    `  ${RIDER.email}   four sample horses`,
    `  ${FRIEND.email}  looks after one of them`,
  ];
}
