import { createRequire } from 'node:module';
import { TILE_POINTS, type Tile, type WorldPoint } from '@licol/domain/common/mercator';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { memoize } from 'es-toolkit';
import { atZoom } from '../style';
import type { Label, Lettering } from './label';
import { FACES, HALO, type Typeface } from './typefaces';

/** From the middle of a line of text down to its baseline, in ems. */
const BASELINE = 0.34;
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

export const isDrawable = (name: string | null): name is string => name !== null && DRAWABLE.test(name);

export function setInType(name: string, type: Typeface, zoom: number): Lettering {
  const size = Math.round(atZoom(type.size, zoom) * 2) / 2;
  const letterWidth = letterWidths(type.face);
  const spacing = type.spacedCapitals ? CAPITAL_SPACING : 0;
  function widthOf(text: string) {
    let ems = 0;
    for (const letter of text) ems += letterWidth(letter) + spacing;
    return ems * size;
  }
  return { text: type.spacedCapitals ? name.toUpperCase() : name, type, size, widthOf };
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
  function at({ x, y, angle = 0 }: WorldPoint & { angle?: number }, draw: () => void) {
    context.save();
    context.translate(x - tile.x * TILE_POINTS, y - tile.y * TILE_POINTS);
    context.rotate(angle);
    draw();
    context.restore();
  }

  context.setLineDash([]);
  context.strokeStyle = HALO;
  context.lineWidth = HALO_WIDTH;
  context.lineJoin = 'round';
  context.textAlign = 'center';
  for (const label of labels) {
    const { type, size } = label.lettering;
    context.font = fontOf(type.face, size);
    context.letterSpacing = `${type.spacedCapitals ? CAPITAL_SPACING * size : 0}px`;
    context.fillStyle = type.ink;
    if (label.mark) at(label, () => drawMark(context, label.mark));
    for (const phrase of label.phrases) at(phrase, () => context.strokeText(phrase.text, 0, BASELINE * size));
    for (const phrase of label.phrases) at(phrase, () => context.fillText(phrase.text, 0, BASELINE * size));
  }
}
