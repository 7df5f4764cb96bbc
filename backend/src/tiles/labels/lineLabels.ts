import type { Tile, WorldPoint } from '@licol/domain/common/mercator';
import { range } from 'es-toolkit';
import type { MapFeature } from '../../models/mapFeatures';
import { lengthOf } from '../../utils/segments';
import { pointsPerUnit } from '../frame';
import { isDrawable, setInType, type Lettering, type Phrase } from './lettering';
import type { Label } from './placement';
import { joinLines, type Track } from './tracks';
import { LINE_TYPE } from './typefaces';

const KINDS = Object.keys(LINE_TYPE);
const REPEAT_EVERY = 300;
/** Where to try a name on its stretch of line, as shares of the room to spare. */
const TRIES = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];
/** From one word to the next, in radians. */
const MAX_TURN = 0.5;
/** A word's chord, as a share of the line under it. */
const MIN_STRAIGHTNESS = 0.97;

/** Each word is straight, and the name bends between words. Nothing where the line winds too much. */
function writeAlong(track: Track, from: number, { text, widthOf }: Lettering): Phrase[] | undefined {
  const width = widthOf(text);
  const runsEast = track.pointAt(from + width).x >= track.pointAt(from).x;
  const pointAt = (offset: number) => track.pointAt(from + (runsEast ? offset : width - offset));
  const phrases: Phrase[] = [];
  let offset = 0;
  // A short word goes with the next.
  for (const [word] of text.matchAll(/(\S{1,3} )?\S+ */g)) {
    const wordWidth = widthOf(word.trimEnd());
    const start = pointAt(offset);
    const middle = pointAt(offset + wordWidth / 2);
    const end = pointAt(offset + wordWidth);
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    if (lengthOf(end.x - start.x, end.y - start.y) < MIN_STRAIGHTNESS * wordWidth) return undefined;
    if (Math.abs(angle - (phrases.at(-1)?.angle ?? angle)) > MAX_TURN) return undefined;
    const centre = (axis: keyof WorldPoint) => (start[axis] + 2 * middle[axis] + end[axis]) / 4;
    phrases.push({ text: word.trimEnd(), x: centre('x'), y: centre('y'), angle });
    offset += widthOf(word);
  }
  return phrases;
}

function labelsAlong(track: Track, lettering: Lettering, kindRank: number): Label[] {
  const width = lettering.widthOf(lettering.text);
  const count = Math.ceil(track.length / REPEAT_EVERY);
  const stretch = track.length / count;
  if (stretch < width) return [];
  const room = 0.85 * lettering.size;
  const steps = Math.ceil(width / lettering.size);
  return range(count).flatMap((index) => {
    for (const share of TRIES) {
      const from = index * stretch + share * (stretch - width);
      const phrases = writeAlong(track, from, lettering);
      if (!phrases) continue;
      const boxes = range(steps + 1).map((step) => {
        const { x, y } = track.pointAt(from + (step / steps) * width);
        return { minX: x - room, minY: y - room, maxX: x + room, maxY: y + room };
      });
      return {
        ...track.pointAt(from + width / 2),
        lettering,
        phrases,
        rank: kindRank + 1 / track.length,
        boxes,
      };
    }
    return [];
  });
}

/** Names for the roads, paths and rivers that are long and straight enough to carry them. */
export function lineLabels({ z }: Tile, features: MapFeature[]): Label[] {
  return features.flatMap(({ kind, name, shapes }) => {
    if (!isDrawable(name)) return [];
    const lettering = setInType(name, LINE_TYPE[kind]!, z);
    // Only a row's own shapes are joined: which other rows are at hand differs from tile to tile.
    return joinLines(shapes, pointsPerUnit(z)).flatMap((track) =>
      labelsAlong(track, lettering, KINDS.indexOf(kind)),
    );
  });
}
