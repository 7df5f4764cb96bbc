import type { CareKind } from '@licol/domain/care/careEvent';
import type { IconName } from '../kit';

/** A trade has the icon of the care that it gives. */
export const CARE_ICONS: Record<CareKind, IconName> = {
  vet: 'stethoscope',
  farrier: 'horseshoe',
  osteopath: 'bone',
  dentist: 'tooth-outline',
  vaccination: 'needle',
  deworming: 'bug-outline',
  other: 'heart-outline',
  egg_count: 'flask-outline',
  show: 'trophy-outline',
  covering: 'male-female-outline',
  scan: 'pulse-outline',
  found_empty: 'remove-circle-outline',
  foaling: 'horse-variant',
};
