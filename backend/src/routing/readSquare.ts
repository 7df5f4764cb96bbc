import { TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import type { Queryable } from '../config/db';
import { horseRouteLinesIn } from '../models/horseRoutes';
import { patchesIn } from '../models/terrain';
import { townsIn } from '../models/towns';
import { waysIn, type Way } from '../models/ways';
import { tileBox } from '../tiles/frame';
import type { Shape } from '../utils/shapes';
import { buildSquare } from './buildSquare';
import { followedBy } from './followedWays';

/** Part of each cached square's name. Raise it with any change to what squares hold. */
export const SQUARE_VERSION = 2;

/** About 400 m, so that an edge across the border is known to its end, and costs the same in both squares. */
const MARGIN_POINTS = TILE_POINTS / 16;

const isWaymarkedForHorses = ({ facts }: Way) => facts.routes.some(({ kind }) => kind === 'horse');

export async function readSquare(db: Queryable, tile: Tile): Promise<Uint8Array> {
  const surroundings = tileBox(tile, MARGIN_POINTS);
  const [ways, patches, towns, horseRoutes] = await Promise.all([
    waysIn(db, surroundings),
    patchesIn(db, surroundings),
    townsIn(db, tileBox(tile, 0)),
    horseRouteLinesIn(db, surroundings),
  ]);
  const isFollowed = followedBy(horseRoutes);
  const isOnHorseRoute = (way: Way, stretch: Shape) => isWaymarkedForHorses(way) || isFollowed(stretch);
  return buildSquare(tile, { ways, patches, towns, isOnHorseRoute });
}
