import { minBy } from 'es-toolkit/array';
import { toRadians, type LatLng, type Position } from '../common/geo';
import { isUnpaved } from './path';
import type { Obstacle, WayFacts } from './way';

/** A footbridge or a concrete ramp this short does not cut a dirt track in three. */
const SHORT_STRETCH_M = 60;

/** One OpenStreetMap way of a path. */
export interface Piece {
  id: number;
  facts: WayFacts;
  line: Position[];
  lengthM: number;
  obstacles: (Obstacle & LatLng)[];
  dataDate: string | null;
  fetchedAt: string;
  sample: boolean;
}

export type Chain = { piece: Piece; reversed: boolean }[];

interface End {
  piece: Piece;
  isStart: boolean;
  /** Of the piece as it leaves this end. */
  heading: number;
  /** Every end at this spot, this one included. */
  junction: End[];
}

function isSamePath(one: Piece, other: Piece): boolean {
  const [a, b] = [one.facts, other.facts];
  return (
    a.name === b.name &&
    a.horseAccess === b.horseAccess &&
    (a.footAccess === 'forbidden') === (b.footAccess === 'forbidden') &&
    (a.terrain === 'dangerous') === (b.terrain === 'dangerous') &&
    (isUnpaved(a) === isUnpaved(b) || Math.min(one.lengthM, other.lengthM) < SHORT_STRETCH_M)
  );
}

const straightestFrom = (end: End) =>
  minBy(
    end.junction.filter(({ piece }) => piece !== end.piece && isSamePath(piece, end.piece)),
    ({ heading }) => Math.cos(heading - end.heading),
  );

/** Two ends join when each is the other's best. That depends on their junction alone, so every search agrees. */
function continuationOf(end: End): End | undefined {
  const best = straightestFrom(end);
  return best && straightestFrom(best) === end ? best : undefined;
}

/** Joins pieces into whole paths, as more of them become known. */
export function createPathNetwork() {
  const junctions = new Map<string, End[]>();
  const endsOf = new Map<number, [start: End, finish: End]>();

  function addEnd(piece: Piece, isStart: boolean): End {
    const [lng, lat] = piece.line.at(isStart ? 0 : -1)!;
    const next = piece.line.at(isStart ? 1 : -2)!;
    const heading = Math.atan2((next[0] - lng) * Math.cos(toRadians(lat)), next[1] - lat);
    const key = `${Math.round(lng * 1e6)} ${Math.round(lat * 1e6)}`;
    const end = { piece, isStart, heading, junction: junctions.get(key) ?? [] };
    end.junction.push(end);
    junctions.set(
      key,
      end.junction.sort((a, b) => a.piece.id - b.piece.id),
    );
    return end;
  }

  /** The ends by which the following pieces are entered. */
  function follow(from: End): End[] {
    const entered = [];
    let end = continuationOf(from);
    while (end && end.piece !== from.piece) {
      entered.push(end);
      end = continuationOf(endsOf.get(end.piece.id)![end.isStart ? 1 : 0]);
    }
    return entered;
  }

  function chainThrough(piece: Piece): Chain {
    const [start, finish] = endsOf.get(piece.id)!;
    const after = follow(finish).map((end) => ({ piece: end.piece, reversed: !end.isStart }));
    const before = follow(start).map((end) => ({ piece: end.piece, reversed: end.isStart }));
    const isRing = before[0]?.piece === after.at(-1)?.piece;
    const chain = [...(isRing ? [] : before.reverse()), { piece, reversed: false }, ...after];
    // The lowest id sets the direction, and the start of a ring.
    const lowest = minBy(chain, (link) => link.piece.id)!.piece;
    return lowest === piece ? chain : chainThrough(lowest);
  }

  return {
    add: (piece: Piece) => void endsOf.set(piece.id, [addEnd(piece, true), addEnd(piece, false)]),

    joinedTo: ({ id }: Piece) => endsOf.get(id)!.flatMap((end) => continuationOf(end)?.piece ?? []),

    /** Each chain that holds one of these pieces, once. */
    chainsThrough(pieces: readonly Piece[]): Chain[] {
      const chained = new Set<Piece>();
      return pieces.flatMap((piece) => {
        if (chained.has(piece)) return [];
        const chain = chainThrough(piece);
        for (const link of chain) chained.add(link.piece);
        return [chain];
      });
    },
  };
}
