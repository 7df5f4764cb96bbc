import { lineLengthM, toLatLng, toPosition, type LatLng } from '@licol/domain/common/geo';
import { SECOND } from '@licol/domain/common/time';
import { timeAtWalkS } from '@licol/domain/loops/pace';
import { retrace } from '@licol/domain/map/retrace';
import { toFollow } from '@licol/domain/map/savedLoop';
import { chosenRoute, type Homeward } from '@licol/domain/rides/guidance';
import type { RideRules } from '@licol/domain/routing/query';
import type { Router } from '@licol/domain/routing/router';
import { wayHomeQuery } from '@licol/domain/routing/wayHome';
import { withTimeout } from 'es-toolkit/promise';
import { logIfFault } from '../../utils/errors';
import type { Core } from '../core';
import { isAccurate, type Recorder } from '../rides/recorder';

/** Past this, a rider with one bar of signal is given the trail. The search goes on, so asking again may find a way. */
const LONGEST_WAIT = 8 * SECOND;

/** Leads a ride under way back to where it began. */
export function createWayHome(
  { i18n, devices }: Pick<Core, 'i18n' | 'devices'>,
  recorder: Pick<Recorder, 'state' | 'follow' | 'segments'>,
  router: Router,
) {
  /** From the ride's first fix to where the rider is, who may have moved during a pause. */
  async function trailSoFar() {
    const { trail, lastFix } = recorder.state.getState();
    const start = recorder.segments()[0]?.[0];
    const fix = lastFix ?? (await devices.location.current());
    const here = fix && isAccurate(fix) ? fix : recorder.segments().at(-1)?.at(-1);
    return start && here ? [toPosition(start), ...trail.flat(), toPosition(here)] : null;
  }

  async function byWays(trail: LatLng[], rules: RideRules) {
    const search = () => router.route(wayHomeQuery(trail, trail[0]!, rules));
    const answer = await withTimeout(search, LONGEST_WAIT).catch((error: unknown) =>
      logIfFault('wayHome.search', error),
    );
    return answer?.route ?? (answer?.missing.length === 0 ? 'no_way' : 'no_map');
  }

  return {
    /** Follows the best open way, or the trail where there is none. False before the ride has a position. */
    async start(by: Homeward['by'], rules: RideRules) {
      const { rideId } = recorder.state.getState();
      const trail = await trailSoFar();
      if (!trail) return false;
      const found = by === 'ways' ? await byWays(trail.map(toLatLng), rules) : undefined;
      const { follow, ...now } = recorder.state.getState();
      if (now.rideId !== rideId) return true;

      const title = i18n.t('map:home.title');
      const setAside = chosenRoute(follow);
      const level = timeAtWalkS(1000, rules.mode, rules.pace) / 1000;
      if (typeof found === 'object' && lineLengthM(found.geometry.coordinates) > 0) {
        const { durationS, distanceM, wrongWayM } = found;
        const homeward = { by, setAside, secondsPerM: durationS / distanceM || level, wrongWayM };
        await recorder.follow({ ...toFollow({ name: title, mode: rules.mode, loop: found }), homeward });
      } else {
        const noWay = typeof found === 'string' ? found : undefined;
        const homeward = { by: 'trail', setAside, secondsPerM: level, noWay } as const;
        await recorder.follow({ title, lines: [retrace(trail)], mode: rules.mode, homeward });
      }
      return true;
    },
    /** Goes back to the route that was being followed, if any. */
    async end() {
      const homeward = recorder.state.getState().follow?.homeward;
      if (homeward) await recorder.follow(homeward.setAside);
    },
  };
}
