import { decidingKey, taggedAccess } from './access';
import { tagTable } from './tagTable';
import { timetablesOf } from './timetable';
import type { Obstacle, ObstacleKind, Tags, TravelMode } from './way';

const BARRIERS = tagTable<ObstacleKind>({
  gate: 'gate lift_gate swing_gate sliding_gate hampshire_gate bump_gate wicket_gate chain rope',
  stile: 'stile',
  horse_stile: 'horse_stile',
  kissing_gate: 'kissing_gate',
  turnstile: 'turnstile full-height_turnstile',
  cycle_barrier: 'cycle_barrier motorcycle_barrier',
  cattle_grid: 'cattle_grid',
  barrier: 'fence wall hedge',
});

const STOPS: Record<TravelMode, readonly (ObstacleKind | undefined)[]> = {
  horse: ['locked_gate', 'barrier', 'stile', 'kissing_gate', 'turnstile', 'cycle_barrier', 'cattle_grid'],
  foot: ['locked_gate', 'barrier'],
};

export const FORD: Obstacle = { kind: 'ford', blocksHorse: false, blocksFoot: false };
export const isFord = (tags: Tags) => (tags.ford ?? 'no') !== 'no';

/** What a node puts in the way. A bollard or a kerb counts only when its own tags close the way. */
export function obstacleOf(tags: Tags): Obstacle | null {
  if (!tags.barrier && tags.locked !== 'yes') return isFord(tags) ? FORD : null;
  const kind = tags.locked === 'yes' ? 'locked_gate' : BARRIERS.get(tags.barrier);
  const letsThrough = (rights: Tags, mode: TravelMode) => {
    const key = decidingKey(rights, mode);
    return key ? taggedAccess(rights[key]) === 'allowed' : !STOPS[mode].includes(kind);
  };
  const timetables = timetablesOf(tags, letsThrough);
  const obstacle = {
    kind: kind ?? 'barrier',
    blocksHorse: !letsThrough(tags, 'horse'),
    blocksFoot: !letsThrough(tags, 'foot'),
    ...(timetables && { timetables }),
  };
  return kind || timetables || obstacle.blocksHorse || obstacle.blocksFoot ? obstacle : null;
}
