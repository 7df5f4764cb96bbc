import type { WorldBox, WorldPoint } from '@licol/domain/common/mercator';
import type { Typeface } from './typefaces';

/** A name and the type it is set in. Sizes are in points. */
export interface Lettering {
  text: string;
  type: Typeface;
  size: number;
  widthOf(text: string): number;
}

/** A straight run of text, by its centre. */
export interface Phrase extends WorldPoint {
  text: string;
  angle: number;
}

/** Positions are in points from the corner of the whole map, so that every tile works out the very same label. */
export interface Label extends WorldPoint {
  lettering: Lettering;
  phrases: Phrase[];
  /** Drawn at the position, with the text above it. */
  mark?: 'dot' | 'summit';
  /** The lowest wins. */
  rank: number;
  /** The room it needs. */
  boxes: WorldBox[];
}
