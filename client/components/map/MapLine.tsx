import type { Position } from '@licol/domain/common/geo';
import { memo } from 'react';
import { colors, type Color } from '../../constants/tokens';
import { useDevices } from '../../hooks/useStores';

const CASING_WIDTH = 4;

interface Props {
  /** Keep the same array between renders, or the line is sent to the map again. */
  points: readonly Position[];
  color?: Color;
  width?: number;
  dash?: readonly number[];
  /** An outline that lifts the line off the map. */
  casing?: Color;
  /** A higher one is drawn over a lower. iOS ignores it, and draws the line mounted last on top. */
  layer?: number;
}

export const MapLine = memo(function MapLine({
  points,
  color = 'info',
  width = 5,
  dash,
  casing,
  layer = 0,
}: Props) {
  const { Stroke } = useDevices().map!;
  if (points.length < 2) return null;
  return (
    <>
      {casing && (
        <Stroke points={points} color={colors[casing]} width={width + CASING_WIDTH} layer={2 * layer} />
      )}
      <Stroke points={points} color={colors[color]} width={width} dash={dash} layer={2 * layer + 1} />
    </>
  );
});
