import { lengthOf } from '@licol/domain/common/grid';
import type { Tile, WorldBox, WorldPoint } from '@licol/domain/common/mercator';
import { range } from 'es-toolkit';
import type { MapFeature } from '../../models/mapFeatures';
import { overlaps, pointsPerUnit, tileBox, worldPoints } from '../frame';
import type { Lettering, Phrase, Label } from './label';
import { isDrawable, setInType } from './lettering';
import { LINE_LABEL_REACH } from './placement';
import { joinLines, Track } from './tracks';
import { LINE_TYPE } from './typefaces';

const KINDS = Object.keys(LINE_TYPE);
const REPEAT_EVERY = 300;
/** Where to try a name on its stretch of line, as shares of the room to spare. */
const TRIES = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];
/** From one word to the next, in radians. */
const MAX_TURN = 0.45;
/** A word's chord, as a share of the line under it. */
const MIN_STRAIGHTNESS = 0.97;
const GUIDE_STEPS = 8;

const angleOf = (from: WorldPoint, to: WorldPoint) => Math.atan2(to.y - from.y, to.x - from.x);

/** Squares along a phrase, which follow its slant as one box could not. */
function roomFor({ text, x, y, angle }: Phrase, { size, widthOf }: Lettering): WorldBox[] {
  const steps = Math.ceil(widthOf(text) / size);
  const half = 0.85 * size;
  return range(steps + 1).map((step) => {
    const along = (step / steps - 0.5) * widthOf(text);
    const [atX, atY] = [x + along * Math.cos(angle), y + along * Math.sin(angle)];
    return { minX: atX - half, minY: atY - half, maxX: atX + half, maxY: atY + half };
  });
}

/** The line that a name follows, read from the west and lifted off the way if its type says so. */
function guideLine(track: Track, from: number, width: number, rise = 0): Track {
  const points = range(GUIDE_STEPS + 1).map((step) => track.pointAt(from + (width * step) / GUIDE_STEPS));
  if (points.at(-1)!.x < points[0]!.x) points.reverse();
  const angle = angleOf(points[0]!, points.at(-1)!);
  return new Track(
    points.map(({ x, y }) => ({ x: x + rise * Math.sin(angle), y: y - rise * Math.cos(angle) })),
  );
}

/** Each word is straight, and the name bends between words. Nothing where the line winds too much. */
function writeAlong(track: Track, from: number, { text, type, widthOf }: Lettering): Phrase[] | undefined {
  const guide = guideLine(track, from, widthOf(text), type.rise);
  if (guide.length < MIN_STRAIGHTNESS * widthOf(text)) return undefined;
  const phrases: Phrase[] = [];
  let offset = 0;
  // A short word goes with the next.
  for (const [spaced] of text.matchAll(/(\S{1,3} )?\S+ */g)) {
    const word = spaced.trimEnd();
    const start = guide.pointAt(offset);
    const end = guide.pointAt(offset + widthOf(word));
    const angle = angleOf(start, end);
    if (lengthOf(end.x - start.x, end.y - start.y) < MIN_STRAIGHTNESS * widthOf(word)) return undefined;
    if (Math.abs(angle - (phrases.at(-1)?.angle ?? angle)) > MAX_TURN) return undefined;
    phrases.push({ text: word, x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, angle });
    offset += widthOf(spaced);
  }
  return phrases;
}

function labelsAlong(track: Track, lettering: Lettering, kindRank: number, surroundings: WorldBox): Label[] {
  const width = lettering.widthOf(lettering.text);
  const count = Math.max(1, Math.round(track.length / REPEAT_EVERY));
  const stretch = track.length / count;
  if (stretch < width) return [];
  return range(count).flatMap((index) => {
    const { x, y } = track.pointAt((index + 0.5) * stretch);
    const half = stretch / 2;
    if (!overlaps({ minX: x - half, minY: y - half, maxX: x + half, maxY: y + half }, surroundings))
      return [];
    for (const share of TRIES) {
      const from = index * stretch + share * (stretch - width);
      const phrases = writeAlong(track, from, lettering);
      if (!phrases) continue;
      const boxes = phrases.flatMap((phrase) => roomFor(phrase, lettering));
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
export function lineLabels(tile: Tile, features: MapFeature[]): Label[] {
  const { z } = tile;
  const surroundings = tileBox(tile, LINE_LABEL_REACH, worldPoints(z));
  return features.flatMap(({ kind, name, shapes }) => {
    if (!isDrawable(name)) return [];
    const lettering = setInType(name, LINE_TYPE[kind]!, z);
    // Only a row's own shapes are joined: which other rows are at hand differs from tile to tile.
    return joinLines(shapes, pointsPerUnit(z)).flatMap((track) =>
      labelsAlong(track, lettering, KINDS.indexOf(kind), surroundings),
    );
  });
}
