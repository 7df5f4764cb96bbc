import type { CareType } from '@licol/domain/care/careEvent';
import { TRADE_FOR, type Practitioner, type Trade } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import type { Batch, Records } from '../sync/records';

export function usualPractitioner(
  records: Records,
  horseId: string,
  type: CareType,
): Practitioner | undefined {
  const usual = records.get('usualPractitioners', usualPractitionerId(horseId, TRADE_FOR[type]));
  return records.get('practitioners', usual?.practitionerId);
}

export function setUsualPractitioner(
  batch: Batch,
  horseId: string,
  trade: Trade,
  practitionerId: string | null,
) {
  if (trade === 'other') return;
  batch.create('usualPractitioners', { horseId, trade, practitionerId }, usualPractitionerId(horseId, trade));
}
