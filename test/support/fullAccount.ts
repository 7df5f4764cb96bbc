import { randomUUID } from 'node:crypto';
import { collectionNames } from '@licol/domain/records/collections';
import { can } from '@licol/domain/sharing/can';
import { kebabCase } from 'es-toolkit';
import { pathFrom, samplePhoto, segmentAlong, YARD } from './rides';
import { addCareSamples } from './sampleRecords/care';
import { addHealthSamples } from './sampleRecords/health';
import { addHistorySamples } from './sampleRecords/history';
import { addMapSamples } from './sampleRecords/map';
import { AT } from './sampleRecords/when';

/** The collections whose records a request can create. */
export const ENTERED = collectionNames.filter((name) => can('owner', name, 'create'));

/** A sample account with one of everything. `bodies` holds what was sent for each, and `ids` their ids. */
export async function fullAccount(server) {
  const account = await server.signUp();
  const { mediaId } = (await account.upload('/api/media', await samplePhoto())).body;
  const ids: any = { media: mediaId };
  const bodies: any = {};
  async function add(name: string, body: object, path = kebabCase(name)) {
    const record = await account.create(path, (bodies[name] = body));
    ids[name] = record.id;
    return record;
  }

  for (const addSamples of [addCareSamples, addHealthSamples, addHistorySamples, addMapSamples])
    await addSamples(add, ids);
  await add('emergencyContacts', { name: 'Sample contact', phoneE164: '+33639980002' });
  const missing = ENTERED.filter((name) => !ids[name]);
  if (missing.length > 0) throw new Error(`fullAccount has no sample of ${missing.join()}.`);

  await add('rides', {
    title: 'Sample ride',
    horseId: ids.horses,
    segments: [segmentAlong(pathFrom(YARD, [0, 0], [200, 0]))],
  });
  await add(
    'photos',
    { mediaId, takenAt: AT, ...YARD, caption: 'Sample caption' },
    `rides/${ids.rides}/photos`,
  );
  await add('comments', { body: 'Sample comment' }, `rides/${ids.rides}/comments`);
  const live = await add('liveSessions', { rideId: ids.rides, token: randomUUID().replaceAll('-', '') });
  bodies.positions = { positions: [{ ...YARD, at: new Date().toISOString() }] };
  await account.post(`/api/live-sessions/${live.id}/positions`, bodies.positions);
  await add('fallAlerts', {
    detectedAt: AT,
    ...YARD,
    state: 'cancelled',
    secondsLeft: 30,
    sessionId: live.id,
    zone: 'Europe/Paris',
  });
  return { ...account, ids, bodies, liveToken: live.token };
}

export const invitationFrom = async (rider) =>
  (await rider.post(`/api/emergency-contacts/${rider.ids.emergencyContacts}/invitations`)).body.token;

/** Makes `contact` the emergency contact of `rider`, a full account, and sends them its live link. */
export async function linkAndTell(rider, contact) {
  await contact.post(`/api/invitations/${await invitationFrom(rider)}/accept`);
  await rider.post(`/api/live-sessions/${rider.ids.liveSessions}/notices`, {
    contactIds: [rider.ids.emergencyContacts],
  });
}
