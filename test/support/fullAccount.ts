import { randomUUID } from 'node:crypto';
import { collectionNames } from '@licol/domain/records/collections';
import { kebabCase } from 'es-toolkit';
import { pathFrom, samplePhoto, segmentAlong, YARD } from './rides';

const AT = '2027-01-05T09:00:00.000Z';
const DAY = '2027-01-05';

const LOOP = {
  geometry: {
    type: 'LineString',
    coordinates: [
      [2, 48],
      [2.01, 48],
      [2, 48.01],
      [2, 48],
    ],
  },
  ...{ distanceM: 3200, durationS: 1900, approachM: 0, roadShare: 0.1, unstatedShare: 0.9, repeatedShare: 0 },
  ...{ surfaces: [], busyRoadM: 0, difficultM: 0, gates: 1, fords: 0, busyCrossings: 0, wayIds: [1] },
};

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

  const horseId = (
    await add('horses', {
      name: 'Comète',
      sex: 'mare',
      birthDate: '2015-04-01',
      microchipNumber: '250259600123456',
      heightCm: 165,
      photoUrl: `/api/media/${mediaId}`,
    })
  ).id;
  const practitionerId = (
    await add('practitioners', {
      name: 'Sample vet',
      trade: 'vet',
      phone: '02 61 91 00 01',
      email: 'vet@sample.example',
    })
  ).id;
  await add('usualPractitioners', { horseId, practitionerId, trade: 'vet' });
  await add('careEvents', {
    horseId,
    practitionerId,
    type: 'vaccination',
    scheduledAt: AT,
    status: 'done',
    cost: '85.50',
    reminderMinutes: 60,
    extraReminderMinutes: [1440],
    diseases: ['influenza'],
    notes: 'Sample note',
  });
  await add('routines', { horseId, kind: 'farrier', every: 6, unit: 'weeks', startedOn: DAY });
  await add('competitionProfiles', { horseId, ruleSet: 'fei', influenzaAttestedOn: DAY });
  await add('treatments', {
    horseId,
    product: 'Sample tablet',
    dose: '1',
    times: ['08:00'],
    firstDay: DAY,
    lastDay: DAY,
    withdrawalDays: 3,
  });
  await add('doses', { treatmentId: ids.treatments, day: DAY, time: '08:00', state: 'given' });
  await add('measurements', { horseId, kind: 'weight', takenAt: AT, value: 540 });
  await add('papers', { horseId, careEventId: ids.careEvents, mediaId, format: 'image' });
  await add('stableSheets', { horseId });
  await add('savedPlaces', { name: 'Sample yard', ...YARD });
  await add('savedLoops', { name: 'Sample loop', loop: LOOP });
  await add('emergencyContacts', { name: 'Sample contact', phoneE164: '+33639980002' });
  const missing = collectionNames.filter((name) => !ids[name]);
  if (missing.length > 0) throw new Error(`fullAccount has no sample of ${missing.join()}.`);

  await add('rides', {
    title: 'Sample ride',
    horseId,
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
