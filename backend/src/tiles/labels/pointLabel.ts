import type { WorldPoint } from '@licol/domain/common/mercator';
import { minBy } from 'es-toolkit';
import { worldPoints } from '../frame';
import { atZoom } from '../style';
import type { Lettering, Label } from './label';
import { setInType } from './lettering';
import { LABEL_RADIUS } from './placement';
import type { Typeface } from './typefaces';

const WRAP_AT_EMS = 7.5;
const LINE_HEIGHT = 1.15;
/** From a mark's centre to the foot of its text. */
const MARK_GAP = 4;
const PADDING = { 3: 3, 7: 6 };
const WIDEST_LINE = 2 * (LABEL_RADIUS - PADDING[7]);

/** Breaks after the space or hyphen nearest the middle, and again if a half still would not fit a label. */
function wrap(text: string, widthOf: Lettering['widthOf'], maxWidth = WIDEST_LINE): string[] {
  if (widthOf(text) <= maxWidth) return [text];
  const breaks = [...text.matchAll(/[ -](?=.)/g)].map((match) => match.index + 1);
  const at = minBy(breaks, (index) => Math.abs(index - text.length / 2));
  return at ? [text.slice(0, at).trim(), text.slice(at)].flatMap((half) => wrap(half, widthOf)) : [text];
}

/** A level name, centred on a point of the unit square, or above the mark there. */
export function pointLabel(
  point: WorldPoint,
  zoom: number,
  name: string,
  type: Typeface,
  rank: number,
  mark?: Label['mark'],
): Label {
  const lettering = setInType(name, type, zoom);
  const { text, size, widthOf } = lettering;
  const lines = text.split('\n').flatMap((line) => wrap(line, widthOf, WRAP_AT_EMS * size));
  const x = point.x * worldPoints(zoom);
  const y = point.y * worldPoints(zoom);
  const height = lines.length * LINE_HEIGHT * size;
  const top = y - (mark ? height + MARK_GAP : height / 2);
  const padding = atZoom(PADDING, zoom);
  const aside = Math.max(...lines.map(widthOf)) / 2 + padding;
  return {
    x,
    y,
    lettering,
    mark,
    rank,
    phrases: lines.map((line, index) => ({
      text: line,
      x,
      y: top + (index + 0.5) * LINE_HEIGHT * size,
      angle: 0,
    })),
    boxes: [
      { minX: x - aside, minY: top - padding, maxX: x + aside, maxY: Math.max(y, top + height) + padding },
    ],
  };
}
