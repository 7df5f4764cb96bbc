import { haversineM, nearestOnLine, toLatLng, type LatLng, type Position } from '../common/geo';

const OFF_ROUTE_M = 50;
/** Nearer than the limit, so that riding along it does not vibrate again and again. */
const BACK_ON_ROUTE_M = 35;
const TURNED_ROUND_M = 150;

export interface RouteToFollow {
  title: string;
  lines: Position[][];
}

export interface Guidance {
  leftM: number;
  awayM: number;
  isOff: boolean;
}

/** Follows a rider along a route, in either direction. */
export function createGuide(lines: Position[][]) {
  let totalM = 0;
  const legs = lines.flatMap((line) =>
    line.slice(1).map((end, index) => {
      const leg = { ends: [line[index]!, end], start: toLatLng(line[index]!), startM: totalM };
      totalM += haversineM(leg.start, toLatLng(end));
      return leg;
    }),
  );
  let alongM = 0;
  let furthestM = 0;
  let direction = 1;
  let isOff = false;

  /** Where the route passes a spot twice, the passage just ahead is the likelier one. */
  function locate(position: LatLng) {
    let awayM = Infinity;
    let best = { doubt: Infinity, atM: alongM };
    for (const { ends, start, startM } of legs) {
      const { point, distanceM } = nearestOnLine(position, ends);
      awayM = Math.min(awayM, distanceM);
      if (distanceM > OFF_ROUTE_M) continue;
      const atM = startM + haversineM(start, point);
      const aheadM = (atM - alongM) * direction;
      const doubt = distanceM + (aheadM > 0 ? aheadM / 10 : -aheadM / 2);
      if (doubt < best.doubt) best = { doubt, atM };
    }
    return { awayM, atM: best.atM };
  }

  return (position: LatLng): Guidance => {
    const { awayM, atM } = locate(position);
    alongM = atM;
    if ((furthestM - alongM) * direction > TURNED_ROUND_M) direction = -direction;
    if ((alongM - furthestM) * direction > 0) furthestM = alongM;
    isOff = awayM > (isOff ? BACK_ON_ROUTE_M : OFF_ROUTE_M);
    return { leftM: direction > 0 ? totalM - alongM : alongM, awayM, isOff };
  };
}
