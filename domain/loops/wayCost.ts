import type { Obstacle, WayFacts, WayKind } from '../paths/way';
import type { LoopMode } from './loop';

const COST_PER_METRE: Record<WayKind, number> = {
  bridleway: 1,
  track: 1,
  path: 1.1,
  footway: 1.2,
  pedestrian: 1.5,
  cycleway: 1.5,
  steps: 2,
  service: 2.5,
  quiet_road: 3.5,
  busy_road: 12,
};
const PAVEMENT_COST = 3;
const PAVED_PATH_EXTRA = 0.3;
const DEMANDING_EXTRA = 2.5;

export const accessFor = (facts: WayFacts, mode: LoopMode) =>
  mode === 'horse' ? facts.horseAccess : facts.footAccess;

export const blocks = (obstacle: Obstacle, mode: LoopMode) =>
  mode === 'horse' ? obstacle.blocksHorse : obstacle.blocksFoot;

/** How many metres of good track one metre of this way is worth going round. Null where a loop may not go. */
export function wayCost(
  { facts, isPath }: { facts: WayFacts; isPath: boolean },
  mode: LoopMode,
): number | null {
  const access = accessFor(facts, mode);
  if (access === 'forbidden' || access === 'restricted') return null;
  if (facts.terrain === 'dangerous') return mode === 'horse' ? null : COST_PER_METRE.busy_road;
  if (facts.kind === 'footway' && !isPath) return PAVEMENT_COST;
  return (
    COST_PER_METRE[facts.kind] +
    (isPath && facts.surface === 'paved' ? PAVED_PATH_EXTRA : 0) +
    (mode === 'horse' && facts.terrain === 'demanding' ? DEMANDING_EXTRA : 0)
  );
}
