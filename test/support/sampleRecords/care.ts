import { AT, DAY } from './when';

export async function addCareSamples(add, { media: mediaId }) {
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
  await add('visits', { day: DAY, time: '10:00', zone: 'Europe/Paris', sharedCost: '100.00' });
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
}
