import type { CompassPoint } from '@licol/domain/common/geo';
import type { MapCategory } from '@licol/domain/map/nearby';
import { isBlocking, isOwn, isWarning, type MapNote, type NoteKind } from '@licol/domain/map/pathNote';
import type { SavedPlace } from '@licol/domain/map/savedPlace';
import type { Access, Obstacle } from '@licol/domain/paths/way';
import type { RouteMark, Stretch } from '@licol/domain/routing/route';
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

interface LineLook {
  color: Color;
  width: number;
  dash?: number[];
}

/** A road has markings down its middle, so that colour alone does not tell it from a path. */
export const ROUTE_LINES: Record<Stretch['kind'], LineLook & { middle?: LineLook }> = {
  path: { color: 'info', width: 5 },
  road: { color: 'edge', width: 6, middle: { color: 'white', width: 1.5, dash: [4, 4] } },
  busy_road: { color: 'danger', width: 7, middle: { color: 'white', width: 1.5 } },
  straight: { color: 'warning', width: 5, dash: [3, 4] },
};

export const MARK_LOOKS: Record<RouteMark['kind'], { icon: IconName; color: Color }> = {
  gate: { icon: 'gate', color: 'subtle' },
  ford: { icon: 'waves', color: 'subtle' },
  crossing: { icon: 'car', color: 'danger' },
};

export const ARROW_ICONS: Record<CompassPoint, IconName> = {
  n: 'arrow-up-thick',
  ne: 'arrow-top-right-thick',
  e: 'arrow-right-thick',
  se: 'arrow-bottom-right-thick',
  s: 'arrow-down-thick',
  sw: 'arrow-bottom-left-thick',
  w: 'arrow-left-thick',
  nw: 'arrow-top-left-thick',
};

export const NOTE_ICONS: Record<NoteKind, IconName> = {
  tree: 'pine-tree',
  locked_gate: 'lock-closed',
  mud: 'shoe-print',
  hunting: 'target',
  water: 'water',
  parking: 'truck-trailer',
  other: 'chatbubble-ellipses',
};

export const noteLook = (note: MapNote): { icon: IconName; color: Color } => ({
  icon: NOTE_ICONS[note.kind],
  color: isOwn(note) && isBlocking(note) ? 'danger' : isWarning(note) ? 'warning' : 'success',
});
