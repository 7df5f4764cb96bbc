import type { LoopMode } from './loop';

const WALK_M_PER_HOUR: Record<LoopMode, number> = { horse: 6_000, foot: 4_000 };

export const timeAtWalkS = (distanceM: number, mode: LoopMode) =>
  Math.round((distanceM / WALK_M_PER_HOUR[mode]) * 3600);

export const distanceAtWalkM = (minutes: number, mode: LoopMode) =>
  Math.round((minutes / 60) * WALK_M_PER_HOUR[mode]);
