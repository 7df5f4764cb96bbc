import type { MapCategory } from '@licol/domain/map/nearby';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import type { Access, Obstacle } from '@licol/domain/paths/way';
import type { Color } from '../../constants/tokens';
import { CARE_ICONS } from '../care/icons';
import type { IconName, Tone } from '../kit';

export const ACCESS_LINES: Record<Access, { color: Color & Tone; width: number; dash?: number[] }> = {
  allowed: { color: 'success', width: 4 },
  unstated: { color: 'info', width: 2.5, dash: [10, 2.5] },
  restricted: { color: 'warning', width: 2.5, dash: [9, 3, 3, 3] },
  forbidden: { color: 'danger', width: 2, dash: [2, 3] },
};

export const ACCESS_ICONS: Record<Access, IconName> = {
  allowed: 'checkmark-circle',
  unstated: 'help-circle',
  restricted: 'warning',
  forbidden: 'ban',
};

export const CATEGORY_ICONS: Record<MapCategory, IconName> = {
  ...CARE_ICONS,
  paths: 'trail-sign',
  boarding: 'barn',
  stable: 'horse-variant',
  instructor: 'school',
  store: 'storefront',
};

export const SAVED_PLACE_ICONS: Record<SavedPlace['kind'], IconName> = {
  home: 'home',
  yard: 'barn',
  other: 'bookmark',
};

export const MODE_ICONS = { horse: 'horse-human', foot: 'walk' } as const;

export const obstacleLook = ({ kind, blocksHorse }: Obstacle): { icon: IconName; color: Color } => ({
  icon: kind === 'ford' ? 'waves' : blocksHorse ? 'close' : 'gate',
  color: blocksHorse ? 'danger' : 'ink',
});
