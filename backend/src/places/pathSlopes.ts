import { distancesAlong, metresPerUnitAt } from '@licol/domain/common/grid';
import type { Chain } from '@licol/domain/paths/pathNetwork';
import { heightsFrom } from '@licol/domain/terrain/heights';
import { profileOf, slopeOf, type Slope } from '@licol/domain/terrain/profile';
import type { Queryable } from '../config/db';
import { patchesIn } from '../models/terrain';
import { boundsOf, toShape } from '../utils/shapes';

/** Where two pieces meet, the vertex comes twice. */
const lineOf = (chain: Chain) =>
  toShape(chain.flatMap(({ piece, reversed }) => (reversed ? piece.line.toReversed() : piece.line)));

export async function slopesOf(db: Queryable, chains: Chain[]): Promise<(Slope | null)[]> {
  const lines = chains.map(lineOf);
  const patches = await patchesIn(db, boundsOf(lines));
  const heightAt = heightsFrom(patches);
  return lines.map((line, index) => {
    if (patches.length === 0) return null;
    const structures = chains[index]!.flatMap(({ piece }) => piece.line.map(() => piece.facts.structure));
    const distancesM = distancesAlong(line, metresPerUnitAt(line[1]!));
    const profile = profileOf(line, distancesM, heightAt, (vertex) => structures[vertex] !== undefined);
    return profile && slopeOf(profile);
  });
}
