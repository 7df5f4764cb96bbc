import { DAY } from './when';

export async function addHealthSamples(add, ids) {
  const horseId = ids.horses;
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
  await add('treatmentSteps', {
    treatmentId: ids.treatments,
    startsAt: `${DAY}T12:00`,
    dose: '½',
    times: ['20:00'],
    schedule: { kind: 'weekdays', weekdays: [1, 4] },
    stockPerDose: 0.5,
  });
  await add('rations', { horseId, firstDay: DAY, morning: 'Sample pellets' });
  await add('reminderSettings', { dueTime: '18:30' });
  await add('doses', { treatmentId: ids.treatments, day: DAY, time: '08:00', state: 'given' });
}
