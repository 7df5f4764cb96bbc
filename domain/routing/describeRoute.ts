import { minBy, uniq } from 'es-toolkit/array';
import { range, round, sumBy } from 'es-toolkit/math';
import { haversineM, toLatLng, type LatLng } from '../common/geo';
import { fromGrid, lengthOf } from '../common/grid';
import { climbingTimeS, timeAtWalkS } from '../loops/pace';
import { heightsFrom } from '../terrain/heights';
import { climbOf, profileOf, steepestOf } from '../terrain/profile';
import type { Ground } from './openGraph';
import type { RideRules } from './query';
import { MAX_PROFILE_POINTS, type Route, type RouteClimb, type Stretch } from './route';
import { squaresAlong, type Square } from './square';
import type { Run, Trace } from './trace';
import { accessFor, isWrongWay, type WayTraits } from './wayCost';

const TOWN_WITHIN_M = 3000;

function climbAlong({ line, distancesM, runs }: Trace, squares: Square[]): RouteClimb {
  const isOffGround = new Uint8Array(distancesM.length);
  for (const { way, from, to } of runs) if (way?.traits.structure) isOffGround.fill(1, from, to);
  const profile = profileOf(line, distancesM, heightsFrom(squares), (vertex) => isOffGround[vertex] === 1);
  if (!profile) return { ascentM: null, descentM: null, profile: null, steepest: null };

  const { heightsM, points, stepM } = profile;
  const placeOf = (sample: number) => toLatLng(fromGrid(points[2 * sample]!, points[2 * sample + 1]!));
  const metresTo = (sample: number) => Math.round(sample * stepM);
  const shown = Math.min(heightsM.length, MAX_PROFILE_POINTS);
  const { from, to, percent } = steepestOf(profile);
  return {
    ...climbOf(profile),
    profile: range(shown).map((index) => {
      const sample = Math.round((index * (heightsM.length - 1)) / (shown - 1));
      return { atM: metresTo(sample), heightM: Math.round(heightsM[sample]!) || 0, ...placeOf(sample) };
    }),
    steepest: { percent, fromM: metresTo(from), toM: metresTo(to), ...placeOf((from + to) >> 1) },
  };
}

function townTowards({ line, positions }: Trace, squares: Square[]): string | null {
  const furthest = minBy(
    range(positions.length),
    (vertex) => -lengthOf(line[2 * vertex]! - line[0]!, line[2 * vertex + 1]! - line[1]!),
  )!;
  const distanceTo = (town: LatLng) => haversineM(town, toLatLng(positions[furthest]!));
  const town = minBy(
    squares.flatMap(({ towns }) => towns),
    distanceTo,
  );
  if (!town) return null;
  // The village that a ride starts from does not say where it goes.
  const fromStartM = haversineM(town, toLatLng(positions[0]!));
  return distanceTo(town) <= Math.min(TOWN_WITHIN_M, fromStartM) ? town.name : null;
}

function kindOf({ way }: Run): Stretch['kind'] {
  if (!way) return 'straight';
  return way.traits.isPath ? 'path' : way.traits.kind === 'busy_road' ? 'busy_road' : 'road';
}

const surfaceOf = ({ way }: Run) => way?.traits.surface ?? 'unknown';

/** `asked` is where the rider wanted it to start. */
export async function describeRoute(
  ground: Ground,
  trace: Trace,
  asked: LatLng,
  { mode, pace }: RideRules,
): Promise<Route> {
  const { positions, distancesM, runs, marks } = trace;
  const loaded = await Promise.all(squaresAlong(trace.line).map(ground.squareAt));
  const squares = loaded.filter((square) => square !== null);
  const climb = climbAlong(trace, squares);
  await ground.pause();

  const metresOf = ({ from, to }: Run) => distancesM[to]! - distancesM[from]!;
  const metresWhere = (isCounted: (run: Run) => boolean) =>
    Math.round(sumBy(runs.filter(isCounted), metresOf));
  const metresOn = (isCounted: (traits: WayTraits) => boolean) =>
    metresWhere(({ way }) => way !== null && isCounted(way.traits));
  const distanceM = Math.round(distancesM.at(-1)!);
  const share = (lengthM: number) => Math.min(1, round(lengthM / (distanceM || 1), 3));
  const count = (kind: string) => marks.filter((mark) => mark.kind === kind).length;

  return {
    geometry: { type: 'LineString', coordinates: positions },
    distanceM,
    durationS: timeAtWalkS(distanceM, mode, pace) + climbingTimeS(climb.ascentM),
    approachM: Math.round(haversineM(asked, toLatLng(positions[0]!))),
    roadShare: share(metresOn((way) => !way.isPath)),
    unstatedShare: share(metresOn((way) => way.isPath && accessFor(way, mode) === 'unstated')),
    repeatedShare: share(metresWhere((run) => run.repeated)),
    surfaces: uniq(runs.map(surfaceOf))
      .map((surface) => ({ surface, lengthM: metresWhere((run) => surfaceOf(run) === surface) }))
      .sort((a, b) => b.lengthM - a.lengthM),
    busyRoadM: metresOn((way) => way.kind === 'busy_road'),
    difficultM: metresOn((way) => way.terrain !== 'easy'),
    straightM: metresWhere(({ way }) => !way),
    wrongWayM: metresWhere(({ way, isBackward }) => way !== null && isWrongWay(way.traits, mode, isBackward)),
    gates: count('gate'),
    fords: count('ford'),
    busyCrossings: count('crossing'),
    wayIds: uniq(runs.flatMap(({ way }) => way?.id ?? [])),
    ...climb,
    stretches: runs.map((run) => ({
      from: run.from,
      to: run.to,
      lengthM: Math.round(metresOf(run)),
      kind: kindOf(run),
      wayId: run.way?.id ?? null,
      name: run.way?.name ?? null,
      repeated: run.repeated,
    })),
    marks,
    towards: townTowards(trace, squares),
  };
}
