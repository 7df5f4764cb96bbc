import type { Tags } from '@licol/domain/paths/way';
import { windowed } from 'es-toolkit';
import { isWooded } from './ground';
import { chance, CORNERS, isOnPaper, pick, trace } from './land';
import { HORSE_ROUTE, NAMED_PATHS, OBSTACLES, RIVER_ROW, ROADS, type Course, type Spot } from './plan';
import type { Sheet } from './sheet';

const TRACKS: Tags[] = [
  ...['gravel', 'gravel', 'compacted', 'dirt', 'dirt', 'ground', 'grass', 'grass', 'sand'].map((surface) => ({
    highway: 'track',
    surface,
  })),
  ...['grade2', 'grade3', 'grade4'].map((tracktype) => ({ highway: 'track', tracktype })),
  { highway: 'track' },
  { highway: 'path' },
  { highway: 'path', surface: 'ground' },
  { highway: 'bridleway', surface: 'sand' },
  { highway: 'track', surface: 'grass', horse: 'yes' },
  { highway: 'track', surface: 'dirt', horse: 'designated' },
  { highway: 'track', surface: 'gravel', horse: 'permit' },
  { highway: 'path', surface: 'ground', horse: 'no' },
];
const NAMES =
  'Genêts,Sabotiers,Charbonniers,Alouettes,Noisetiers,Étangs,Chevreuils,Muletiers,Sources,Bouleaux,Vignes,Trois Bornes,Ajoncs,Lièvres,Châtaigniers,Perdrix,Meuniers,Sablons,Bergers,Ormes'.split(
    ',',
  );

type Side = [Spot, Spot];

/** A side or a diagonal is known by its middle, so no square gets both diagonals. */
const keyOf = ([from, to]: Side) => String([(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
const sidesOf = ({ through }: Course) => windowed(trace(through, 1), 2) as Side[];
const FORDS = new Set(OBSTACLES.filter(({ tags }) => tags.ford).map(({ at }) => String(at)));

/** Three sides in a row share their tags, so that they join into one path. */
function trackOn([[u, v], [nextU, nextV]]: Side): Tags | null {
  const [line, along] = v === nextV ? [v, u] : [u + 0.5 + (nextU - u) * (0.25 - v), v];
  const run = [line, Math.floor((along + 3 * chance(line)) / 3)];
  const isDiagonal = u !== nextU && v !== nextV;
  const share = (isDiagonal ? 0.13 : 0.68) + (isWooded([u, v]) ? 0.15 : 0);
  if (chance(...run, 1) > share || chance(u, v, line) < 0.08) return null;
  return {
    ...pick(TRACKS, ...run, 2),
    ...(chance(...run, 3) < 0.15 && { name: `Chemin des ${pick(NAMES, ...run, 4)}` }),
  };
}

export function drawWays(sheet: Sheet) {
  const wayIds = new Map<string, number>();
  function draw(side: Side, tags: Tags | null) {
    if (tags && !wayIds.has(keyOf(side))) wayIds.set(keyOf(side), sheet.line(trace(side), tags));
  }

  for (const road of ROADS)
    for (const side of sidesOf(road)) draw(side, { ...road.tags, surface: 'asphalt' });
  for (const path of NAMED_PATHS) for (const side of sidesOf(path)) draw(side, path.tags);
  for (const side of sidesOf(HORSE_ROUTE)) draw(side, { highway: 'track', surface: 'grass' });
  for (const [u, v] of CORNERS) {
    for (const next of [
      [u + 1, v],
      [u, v + 1],
      [u + 1, v + 1],
      [u - 1, v + 1],
    ] as Spot[]) {
      const side: Side = [[u, v], next];
      if (FORDS.has(keyOf(side))) draw(side, TRACKS[0]!);
      else if (isOnPaper(next) && (v !== RIVER_ROW || next[1] === v)) draw(side, trackOn(side));
    }
  }
  for (const { at, tags } of OBSTACLES) sheet.point(at, tags);

  return {
    horseRoute: {
      id: -1,
      tags: HORSE_ROUTE.tags,
      wayIds: sidesOf(HORSE_ROUTE).map((side) => wayIds.get(keyOf(side))!),
    },
    isCrossed: ([u, v]: Spot) => wayIds.has(String([u + 0.5, v + 0.5])),
  };
}
