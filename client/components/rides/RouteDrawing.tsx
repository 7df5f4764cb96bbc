import type { Position } from '@licol/domain/common/geo';
import { worldX, worldY } from '@licol/domain/common/mercator';
import { boxOf } from '@licol/domain/map/camera';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { colors } from '../../constants/tokens';

const SIDE = 100;
const DRAWN_SIDE = 68;

/** The shape of a route in gold, filling its parent. */
export function RouteDrawing({ outline }: { outline: Position[][] }) {
  const { minX, minY, maxX, maxY } = boxOf(outline.flat());
  const scale = DRAWN_SIDE / (Math.max(maxX - minX, maxY - minY) || 1);
  const place = ([lng, lat]: Position) => [
    SIDE / 2 + (worldX(lng) - (minX + maxX) / 2) * scale,
    SIDE / 2 + (worldY(lat) - (minY + maxY) / 2) * scale,
  ];
  const [cx, cy] = place(outline[0]![0]!);
  return (
    <Svg viewBox={`0 0 ${SIDE} ${SIDE}`} width="100%" height="100%">
      {outline.map((line, index) => (
        <Polyline
          key={index}
          points={line.map(place).join(' ')}
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle cx={cx} cy={cy} r={4.5} fill={colors.white} stroke={colors.ink} strokeWidth={2} />
    </Svg>
  );
}
