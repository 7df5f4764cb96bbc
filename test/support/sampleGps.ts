import { isWorthRecording } from '@licol/domain/rides/track';
import { range } from 'es-toolkit';
import { offset } from '../../dev/standIns/routeReplay';

const ARENA = { lat: 48, lng: 2 };

export const GAITS = { walk: 1.5, trot: 3.6, canter: 5.8 };

/** Each axis drifts by `driftM` and forgets in `memoryS`, with `jitterM` of noise on top. */
export const GPS_ERRORS = {
  'slow drift': { driftM: 3, memoryS: 60, jitterM: 0.3 },
  'quick drift': { driftM: 3, memoryS: 20, jitterM: 1 },
  'wide drift': { driftM: 5, memoryS: 60, jitterM: 1 },
};

export const seeded = (seed: number) => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

/** Metres north and east after riding so far round a track with rounded corners. */
const roundTrack = (widthM: number, lengthM: number, radiusM: number) => (metres: number) => {
  const straights = [lengthM - 2 * radiusM, widthM - 2 * radiusM];
  let left = metres % (2 * (straights[0] + straights[1] + Math.PI * radiusM));
  let [north, east] = [0, 0];
  for (let side = 0; left > 0; side++) {
    const heading = (side * Math.PI) / 2;
    const straightM = Math.min(left, straights[side % 2]);
    const turn = Math.min(Math.PI / 2, (left - straightM) / radiusM);
    north += straightM * Math.cos(heading) + radiusM * (Math.sin(heading + turn) - Math.sin(heading));
    east += straightM * Math.sin(heading) - radiusM * (Math.cos(heading + turn) - Math.cos(heading));
    left -= straightM + (radiusM * Math.PI) / 2;
  }
  return [north, east];
};

export const FIGURES = { '20 m circles': roundTrack(20, 20, 10), 'a 20 x 40 m track': roundTrack(20, 40, 3) };

/** A simulated fix each second along `figure`, for legs of `[seconds, metres a second]`. */
export function sampleFixes(
  figure,
  legs: number[][],
  { driftM, memoryS, jitterM },
  random,
  withSpeed = false,
) {
  const gauss = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / memoryS);
  let drift = [driftM * gauss(), driftM * gauss()];
  let metres = 0;
  return legs
    .flatMap(([seconds, speed]) => range(Math.round(seconds)).map(() => speed))
    .map((speed, second) => {
      drift = drift.map((each) => each * kept + driftM * Math.sqrt(1 - kept ** 2) * gauss());
      const [north, east] = figure((metres += speed)).map((m, axis) => m + drift[axis] + jitterM * gauss());
      return {
        ...offset(ARENA, north, east),
        at: second * 1000,
        ...(withSpeed && { speed: Math.hypot(speed + 0.2 * gauss(), 0.2 * gauss()) }),
      };
    });
}

export function asRecorded(fixes) {
  const kept = [];
  for (const fix of fixes) if (isWorthRecording(kept.at(-1), fix)) kept.push(fix);
  return kept;
}
