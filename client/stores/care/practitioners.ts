import type { CareType } from '@licol/domain/care/careEvent';
import type { Practitioner } from '@licol/domain/care/practitioner';
import { usualPractitionerId } from '@licol/domain/care/usualPractitioner';
import type { Records } from '../sync/records';

/** Vaccinations go to the horse's vet. */
export function usualPractitioner(
  records: Records,
  horseId: string,
  type: CareType,
): Practitioner | undefined {
  const usual = records.get(
    'usualPractitioners',
    usualPractitionerId(horseId, type === 'vaccination' ? 'vet' : type),
  );
  return records.get('practitioners', usual?.practitionerId);
}
