import { createRequire } from 'node:module';
import { TILE_POINTS, type Tile } from '@licol/domain/common/mercator';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { memoize, minBy, sumBy } from 'es-toolkit';
import { atZoom } from '../style';
import type { Label } from './placement';
import { FACES, HALO, type Typeface } from './typefaces';

/** A name set in type. Sizes are in points. */
export interface Lettering {
  text: string;
  lines: string[];
  type: Typeface;
  size: number;
  width: number;
  height: number;
}

/** From a mark's centre to the foot of its text. */
export const MARK_GAP = 4;
const LINE_HEIGHT = 1.15;
const CAPITAL_SPACING = 0.08;
const HALO_WIDTH = 2.4;
const MEASURING_SIZE = 100;
/** Inter has no other scripts, and would draw them as empty boxes. */
const DRAWABLE = /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{N}\p{P}\p{M}\p{Lm}\p{Sk}\p{Sm}\s°]+$/u;

for (const face of FACES) {
  const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
  GlobalFonts.registerFromPath(file, `Inter${face}`);
}

const fontOf = (face: Typeface['face'], size: number) => `${size}px Inter${face}`;

// A tile weighs hundreds of names to show a few, so widths are summed by letter, without kerning.
const letterWidths = memoize((face: Typeface['face']) => {
  const ruler = createCanvas(1, 1).getContext('2d');
  ruler.font = fontOf(face, MEASURING_SIZE);
  return memoize((letter: string) => ruler.measureText(letter).width / MEASURING_SIZE);
});

/** Breaks after the space or hyphen nearest the middle. */
function inTwoLines(text: string): string[] {
  const breaks = [...text.matchAll(/[ -](?=.)/g)].map((match) => match.index + 1);
  const at = minBy(breaks, (index) => Math.abs(index - text.length / 2));
  return at ? [text.slice(0, at).trim(), text.slice(at)] : [text];
}

export const isDrawable = (name: string | null): name is string => name !== null && DRAWABLE.test(name);

export function setInType(name: string, type: Typeface, zoom: number, wrapAtEms = Infinity): Lettering {
  const size = Math.round(atZoom(type.size, zoom) * 2) / 2;
  const text = type.spacedCapitals ? name.toUpperCase() : name;
  const widthOf = letterWidths(type.face);
  const spacing = type.spacedCapitals ? CAPITAL_SPACING : 0;
  const ems = (line: string) => sumBy([...line], (letter) => widthOf(letter) + spacing);
  const lines = ems(text) > wrapAtEms ? inTwoLines(text) : [text];
  return {
    text,
    lines,
    type,
    size,
    width: Math.max(...lines.map(ems)) * size,
    height: lines.length * size * LINE_HEIGHT,
  };
}

function drawMark(context: SKRSContext2D, mark: Label['mark']) {
  context.beginPath();
  if (mark === 'dot') {
    context.arc(0, 0, 1.9, 0, 2 * Math.PI);
  } else {
    context.moveTo(0, -3);
    context.lineTo(3.2, 2.4);
    context.lineTo(-3.2, 2.4);
    context.closePath();
  }
  context.stroke();
  context.fill();
}

export function drawLabels(context: SKRSContext2D, tile: Tile, labels: Label[]) {
  context.setLineDash([]);
  context.strokeStyle = HALO;
  context.lineWidth = HALO_WIDTH;
  context.lineJoin = 'round';
  context.textAlign = 'center';
  for (const { x, y, angle, mark, lettering } of labels) {
    const { lines, type, size, height } = lettering;
    context.save();
    context.translate(x - tile.x * TILE_POINTS, y - tile.y * TILE_POINTS);
    context.rotate(angle);
    context.font = fontOf(type.face, size);
    context.letterSpacing = `${type.spacedCapitals ? CAPITAL_SPACING * size : 0}px`;
    context.fillStyle = type.ink;
    if (mark) drawMark(context, mark);
    const top = mark ? -MARK_GAP - height : -height / 2;
    const baseline = (index: number) => top + (index * LINE_HEIGHT + 0.9) * size;
    lines.forEach((line, index) => context.strokeText(line, 0, baseline(index)));
    lines.forEach((line, index) => context.fillText(line, 0, baseline(index)));
    context.restore();
  }
}
