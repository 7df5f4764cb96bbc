import type { MeasurementKind } from '@licol/domain/history/measurement';
import type { EntryKind } from '@licol/domain/history/timeline';
import { CARE_ICONS } from '../care/icons';
import type { IconName } from '../kit';

export const KIND_ICONS: Record<EntryKind, IconName> = {
  ...CARE_ICONS,
  treatment: 'pill',
  measurement: 'analytics-outline',
  paper: 'document-attach-outline',
};

export const MEASUREMENT_ICONS: Record<MeasurementKind, IconName> = {
  weight: 'scale-outline',
  temperature: 'thermometer-outline',
  egg_count: 'microscope',
};
