import { SetupError } from '../config/settings';
import type { Counts } from '../models/datasets';

const USUAL_LOSS = 0.2;
/** Relations come last in an extract, so any cut takes some, while a region's own number hardly ever falls. */
const USUAL_LOSS_OF_RELATIONS = 0.02;
/** Fewer say nothing about a small file. */
const FEWEST_LOST = 10;

/** A PBF file cut between two blocks, or a list cut between two rows, reads without an error. */
export function refuseShrinkage(before: Counts, after: Counts) {
  const losses = Object.entries(before).flatMap(([what, had]) => {
    const left = after[what] ?? 0;
    const usual = had * (what === 'relations' ? USUAL_LOSS_OF_RELATIONS : USUAL_LOSS);
    const isSuspicious = had - left > usual && (had - left >= FEWEST_LOST || left === 0);
    return isSuspicious && !what.startsWith('skipped') ? [`${what} fall from ${had} to ${left}`] : [];
  });
  if (losses.length > 0)
    throw new SetupError(
      `it seems cut, since ${losses.join(', ')}. If that is right, import it with --force.`,
    );
}
