import { withSteps } from '@licol/domain/health/steps';
import { parseRecord } from '@licol/domain/records/collections';

const TABLET = parseRecord('treatments', {
  horseId: crypto.randomUUID(),
  product: 'Sample tablet',
  dose: '1 tablet',
  times: ['08:00'],
  firstDay: '2027-01-01',
});

/** A treatment as the rules read it. Each later step is the first but for what it names. */
export function sampleTreatment(fields = {}, ...later: object[]) {
  const record: any = { ...TABLET, id: 'treatment', ...fields };
  const steps = later.map((step, index) => ({
    ...record,
    id: `step${index + 1}`,
    treatmentId: record.id,
    ...step,
  }));
  return withSteps([record], steps)[0];
}
