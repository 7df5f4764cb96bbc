import colors from './colors.json';

export { colors };
export type Color = keyof typeof colors;

/** A tablet centres a column of this width. */
export const COLUMN_WIDTH = 620;

export const shadows = {
  card: { boxShadow: `0 2px 8px ${colors.ink}0D` },
  floating: { boxShadow: `0 8px 24px ${colors.ink}26` },
};
