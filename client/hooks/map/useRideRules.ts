import { haversineM, toLatLng } from '@licol/domain/common/geo';
import type { Day } from '@licol/domain/common/time';
import type { LoopMode } from '@licol/domain/loops/loop';
import { ownPace, WALKING_PACE } from '@licol/domain/loops/pace';
import type { Paces } from '@licol/domain/map/loopWish';
import { steeringOn, type AvoidedPath } from '@licol/domain/map/steering';
import type { Ride } from '@licol/domain/rides/ride';
import type { RideRules } from '@licol/domain/routing/query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useOwnRides } from '../rides/useRides';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** Work in an arena says nothing of the pace on a path. */
const LEFT_THE_YARD_M = 300;

const isTimedHack = ({ activity, durationEstimated, outline, startLat: lat, startLng: lng }: Ride) =>
  activity === 'horse' &&
  !durationEstimated &&
  outline.some((line) => line.some((point) => haversineM({ lat, lng }, toLatLng(point)) > LEFT_THE_YARD_M));

/** A pace set by hand, else that of the rider's own rides, else a walk. */
export function usePaces() {
  const byHand = useStore(useStores().loopChoices, ({ paces }) => paces);
  const { rides } = useOwnRides();
  const ridden = useMemo(() => ownPace(rides.filter(isTimedHack)), [rides]);
  const usual: Paces = { ...WALKING_PACE, horse: ridden ?? WALKING_PACE.horse };
  return { paces: { ...usual, ...byHand }, usual, byHand, isFromRides: ridden !== null };
}

export interface RidePlan {
  mode: LoopMode;
  /** Today, unless it is a later day. */
  day?: Day;
  /** For this ride alone. */
  avoid?: AvoidedPath[];
}

export function useRideRules({ mode, day, avoid }: RidePlan): RideRules {
  const today = useToday();
  const notes = useRecords('pathNotes');
  const alwaysAvoided = useRecords('avoidedPaths');
  const pace = usePaces().paces[mode];
  const on = day && day > today ? day : today;
  return useMemo(
    () => ({ mode, pace, ...steeringOn(on, notes, [...alwaysAvoided, ...(avoid ?? [])]) }),
    [mode, pace, on, notes, alwaysAvoided, avoid],
  );
}
