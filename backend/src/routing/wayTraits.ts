import { distancesAlong, metresPerUnitAt } from '@licol/domain/common/grid';
import type { WayTraits } from '@licol/domain/routing/wayCost';
import { sumBy } from 'es-toolkit';
import type { Way } from '../models/ways';

/** A shorter one is an underpass, with daylight at both ends. */
const LONG_TUNNEL_M = 100;

const endsOf = ({ line }: Way) => [line.subarray(0, 2).join(), line.subarray(-2).join()];
const metresOf = ({ line }: Way) => distancesAlong(line, metresPerUnitAt(line[1]!)).at(-1)!;

/** A tunnel may be mapped as several ways, each of them short. */
function longRoadTunnels(ways: Way[]): Set<Way> {
  const tunnels = ways.filter(({ facts, isPath }) => facts.structure === 'tunnel' && !isPath);
  const byEnd = new Map<string, Way[]>();
  for (const way of tunnels) for (const end of endsOf(way)) byEnd.set(end, [...(byEnd.get(end) ?? []), way]);
  return new Set(
    tunnels.filter((way) => {
      const whole = new Set([way]);
      for (const part of whole) {
        if (sumBy([...whole], metresOf) >= LONG_TUNNEL_M) return true;
        for (const end of endsOf(part)) byEnd.get(end)!.forEach((next) => whole.add(next));
      }
      return false;
    }),
  );
}

/** A table of what routing knows of these ways, and a function that gives a way's place in it. */
export function tabulateTraits(ways: Way[]) {
  const tunnels = longRoadTunnels(ways);
  const table: WayTraits[] = [];
  const indexes = new Map<string, number>();

  function indexOf(way: Way, isOnHorseRoute: boolean): number {
    const { kind, horseAccess, footAccess, surface, terrain, timetables, structure, oneWay } = way.facts;
    const traits: WayTraits = {
      kind,
      horseAccess,
      footAccess,
      surface,
      terrain,
      timetables,
      structure,
      oneWay,
      isPath: way.isPath,
      isLongRoadTunnel: tunnels.has(way),
      isOnHorseRoute,
    };
    const key = JSON.stringify(traits);
    if (!indexes.has(key)) indexes.set(key, table.push(traits) - 1);
    return indexes.get(key)!;
  }

  return { table, indexOf };
}
