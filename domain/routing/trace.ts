import { haversineM, toLatLng, type Position } from '../common/geo';
import { fromGrid, type GridPoint } from '../common/grid';
import type { ObstacleKind } from '../paths/way';
import type { Pause } from './pause';
import type { RouteMark } from './route';
import type { Stride } from './stride';

/** The two halves of a dual carriageway are one crossing. */
const SAME_CROSSING_M = 50;
const STRIDES_BETWEEN_PAUSES = 64;

const MARKS: Partial<Record<ObstacleKind, RouteMark['kind']>> = {
  gate: 'gate',
  locked_gate: 'gate',
  kissing_gate: 'gate',
  ford: 'ford',
};

/** From one vertex to another along one way in one direction, all of it new or all of it ridden before. */
export interface Run extends Pick<Stride, 'way' | 'isBackward'> {
  from: number;
  to: number;
  repeated: boolean;
}

/** Strides laid end to end. */
export interface Trace {
  line: number[];
  /** These two are by vertex. */
  positions: Position[];
  distancesM: number[];
  runs: Run[];
  marks: RouteMark[];
  /** The vertex reached after each number of strides. */
  vertexAfter: number[];
}

/** Names a segment by its middle, which is the same both ways. */
const segmentKey = (line: number[], at: number) =>
  (line[at - 2]! + line[at]!) * 2 ** 22 + ((line[at - 1]! + line[at + 1]!) % 2 ** 22);

export async function traceStrides(start: GridPoint, strides: Stride[], pause: Pause): Promise<Trace> {
  const line = [start.x, start.y];
  const positions = [fromGrid(start.x, start.y)];
  const trace: Trace = { line, positions, distancesM: [0], runs: [], marks: [], vertexAfter: [0] };
  const ridden = new Set<number>();
  let here = toLatLng(positions[0]!);
  let soFarM = 0;
  let sinceBusyRoadM = Infinity;
  let run: Run | undefined;

  function follow({ line: part, way, isBackward }: Stride) {
    for (let at = 2; at < part.length; at += 2) {
      if (part[at] === part[at - 2] && part[at + 1] === part[at - 1]) continue;
      const position = fromGrid(part[at]!, part[at + 1]!);
      const key = segmentKey(part, at);
      const repeated = ridden.has(key);
      if (!run || run.way?.id !== way?.id || run.isBackward !== isBackward || run.repeated !== repeated) {
        trace.runs.push((run = { from: positions.length - 1, to: 0, way, isBackward, repeated }));
      }
      run.to = positions.length;
      ridden.add(key);
      line.push(part[at]!, part[at + 1]!);
      positions.push(position);
      soFarM += haversineM(here, (here = { lat: position[1], lng: position[0] }));
      trace.distancesM.push(soFarM);
    }
  }

  const mark = (kind?: RouteMark['kind']) =>
    kind && trace.marks.push({ kind, ...here, atM: Math.round(soFarM) });

  for (const stride of strides) {
    const beforeM = soFarM;
    follow(stride);
    mark(stride.endsAt && MARKS[stride.endsAt]);
    if (stride.way?.traits.kind !== 'busy_road') sinceBusyRoadM += soFarM - beforeM;
    if (stride.endsOnBusyRoad) {
      if (sinceBusyRoadM > SAME_CROSSING_M) mark('crossing');
      sinceBusyRoadM = 0;
    }
    if (trace.vertexAfter.push(positions.length - 1) % STRIDES_BETWEEN_PAUSES === 0) await pause();
  }
  if (positions.length > 1) return trace;
  // A line has two positions, even from a point to itself.
  return { ...trace, line: [...line, ...line], positions: [...positions, ...positions], distancesM: [0, 0] };
}
