import type { Access, AccessReason, Tags, WayKind } from './way';

const TAGGED_ACCESS = new Map<string | undefined, Access>([
  ['yes', 'allowed'],
  ['designated', 'allowed'],
  ['permissive', 'allowed'],
  ['official', 'allowed'],
  ['public', 'allowed'],
  ['no', 'forbidden'],
  ['private', 'forbidden'],
  ['military', 'forbidden'],
  ['unknown', 'unstated'],
  [undefined, 'unstated'],
]);

/** Any other value (destination, permit, forestry, dismount…) sets a condition. */
export const taggedAccess = (value: string | undefined): Access => TAGGED_ACCESS.get(value) ?? 'restricted';

export const isPassable = (access: Access) => access === 'allowed' || access === 'unstated';

/** The tag that settles it, if one does. A general `access=yes` says nothing of horses, so it settles nothing. */
export function decidingKey<Mode extends 'horse' | 'foot'>(tags: Tags, mode: Mode): Mode | 'access' | null {
  if (taggedAccess(tags[mode]) !== 'unstated') return mode;
  return isPassable(taggedAccess(tags.access)) ? null : 'access';
}

const MADE_FOR_WALKERS: readonly WayKind[] = ['footway', 'pedestrian', 'steps'];

function usualHorseAccess(kind: WayKind): Access {
  if (kind === 'bridleway') return 'allowed';
  return kind === 'cycleway' || MADE_FOR_WALKERS.includes(kind) ? 'forbidden' : 'unstated';
}

export function horseAccessOf(tags: Tags, kind: WayKind, onHorseRoute: boolean): [Access, AccessReason] {
  const key = decidingKey(tags, 'horse');
  if (key) return [taggedAccess(tags[key]), { rule: 'tag', key, value: tags[key]! }];
  const usual = usualHorseAccess(kind);
  return usual === 'unstated' && onHorseRoute
    ? ['allowed', { rule: 'horse_route' }]
    : [usual, { rule: 'default', kind }];
}

export function footAccessOf(tags: Tags, kind: WayKind): Access {
  const key = decidingKey(tags, 'foot');
  if (key) return taggedAccess(tags[key]);
  return MADE_FOR_WALKERS.includes(kind) ? 'allowed' : 'unstated';
}
