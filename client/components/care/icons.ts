import type { CareType } from '@licol/domain/care/careEvent';
import type { IconName } from '../kit';

/** A trade has the icon of the care that it gives. */
export const CARE_ICONS: Record<CareType, IconName> = {
  vet: 'stethoscope',
  farrier: 'horseshoe',
  osteopath: 'bone',
  dentist: 'tooth-outline',
  vaccination: 'needle',
  deworming: 'bug-outline',
  other: 'heart-outline',
};
