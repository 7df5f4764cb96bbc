import { randomUUID } from 'node:crypto';
import { usualPractitionerId } from '../../domain/care/usualPractitioner';
import { parseRecord } from '../../domain/records/collections';

/** A sample record with its defaults filled in. */
export const sample = (collection, fields): any => ({
  ...parseRecord(collection, fields),
  id: randomUUID(),
  createdAt: '2026-01-01T00:00:00.000Z',
});

/** Gives an account a sample mare with the care of 2026, and a second horse. Returns the mare. */
export async function addSampleHistory(rider) {
  const horse = await rider.create('horses', {
    name: 'Comète',
    sex: 'mare',
    birthDate: '2015-04-01',
    breed: 'Selle Français',
    colour: 'Alezan',
    microchipNumber: '250259600123456',
    registryId: '15123456A',
    ueln: '25000115123456A',
    heightCm: 166,
    allergies: 'Pénicilline',
  });
  const horseId = horse.id;
  await rider.create('horses', { name: 'Quartz du Moulin de la Grande Écurie', sex: 'gelding' });
  const vet = await rider.create('practitioners', {
    name: 'Dr Hélène Exemple',
    trade: 'vet',
    phone: '+33 1 99 00 12 34',
  });
  await rider.put(`/api/usual-practitioners/${usualPractitionerId(horseId, 'vet')}`, {
    horseId,
    trade: 'vet',
    practitionerId: vet.id,
  });
  const shoeings = ['01-12', '02-24', '04-08', '05-20', '07-01', '08-12', '09-23', '11-04'];
  const done = [
    ...shoeings.map((day) => `Comète;farrier;2026-${day};Paul Exemple;92;`),
    'Comète;flu + tetanus vaccine;2026-03-14;Dr Hélène Exemple;78,40;;Vaccin exemple;A412B01',
    'Comète;vet;2026-10-18;Dr Hélène Exemple;264,90;Abcès à l’antérieur gauche, <b>œdème</b> jusqu’au boulet',
    'Comète;worming;2026-11-10;;18,50;;Pâte exemple',
    'Comète;dentist;2025-09-02;;85;',
    'Quartz du Moulin de la Grande Écurie;osteopath;2026-11-06;;1 200,00 €;',
  ];
  const rows = [
    'status;horse;type;date;practitioner;cost;notes;product;batch',
    ...done.map((row) => `done;${row}`),
    'booked;Comète;farrier;2026-12-16 09:30;Paul Exemple',
  ];
  await rider.post('/api/care-events/import', rows.join('\n'));
  const treatment = { horseId, dose: '1 sachet', times: ['08:00', '19:00'], firstDay: '2026-10-18' };
  await rider.create('treatments', {
    ...treatment,
    product: 'Anti-inflammatoire',
    lastDay: '2026-10-22',
    withdrawalDays: 28,
    prescription: 'N° 2026-418',
    givenBy: 'Sample rider',
  });
  await rider.create('treatments', {
    ...treatment,
    product: 'Biotine',
    dose: '20 g',
    times: ['08:00'],
    notes: 'Dans la ration',
  });
  const readings = [
    ...[538, 544, 561, 572, 566, 552].map((value, index) => [
      'weight',
      new Date(Date.UTC(2026, 2 * index, 15, 9)),
      value,
    ]),
    ...[37.6, 39.2, 38.8, 38.1, 37.7].map((value, index) => [
      'temperature',
      `2026-10-${17 + index}T07:00:00Z`,
      value,
    ]),
    ['temperature', '2026-10-01T07:00:00Z', 37.5],
  ];
  for (const [kind, takenAt, value] of readings)
    await rider.create('measurements', { horseId, kind, takenAt, value });
  return horse;
}
