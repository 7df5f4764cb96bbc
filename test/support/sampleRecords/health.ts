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
  await add('doses', { treatmentId: ids.treatments, day: DAY, time: '08:00', state: 'given' });
}
