/** Where a segment from the origin comes nearest to a point: 0 at its start, 1 at its end. */
export const nearestShare = (x: number, y: number, stepX: number, stepY: number) =>
  Math.min(1, Math.max(0, (x * stepX + y * stepY) / (stepX * stepX + stepY * stepY) || 0));

/** Several times faster than Math.hypot. */
export const lengthOf = (x: number, y: number) => Math.sqrt(x * x + y * y);
