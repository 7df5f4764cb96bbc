import type { ExpenseCategory } from '@licol/domain/history/expense';
import type { MeasurementKind } from '@licol/domain/history/measurement';
import type { EntryKind } from '@licol/domain/history/timeline';
import { CARE_ICONS } from '../care/icons';
import type { IconName } from '../kit';

export const KIND_ICONS: Record<EntryKind, IconName> = {
  ...CARE_ICONS,
  treatment: 'pill',
  episode: 'bandage-outline',
  journal: 'book-outline',
  expense: 'wallet-outline',
  measurement: 'analytics-outline',
  paper: 'document-attach-outline',
};

export const MEASUREMENT_ICONS: Record<MeasurementKind, IconName> = {
  weight: 'scale-outline',
  temperature: 'thermometer-outline',
  egg_count: 'microscope',
  other: 'analytics-outline',
};

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  board: 'home-outline',
  feed: 'barley',
  insurance: 'shield-checkmark-outline',
  tack: 'bag-handle-outline',
  shows: 'ribbon-outline',
  lessons: 'school-outline',
  transport: 'truck-outline',
  other: 'wallet-outline',
};
