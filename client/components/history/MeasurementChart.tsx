import { axisTicks } from '@licol/domain/history/axis';
import { SCALES, type Measurement } from '@licol/domain/history/measurement';
import { Circle, Polyline, Rect } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { useWording } from '../../hooks/history/useWording';
import { AxisLabel, ChartFrame } from './ChartFrame';

const EDGE = 9;
const MOST_DOTS = 30;

/** `series` is of one kind, newest first, and not empty. */
export function MeasurementChart({ series }: { series: readonly Measurement[] }) {
  const { t, format, reading } = useWording();
  const [latest, oldest] = [series[0]!, series.at(-1)!];
  const { usual, step } = SCALES[latest.kind];
  const values = [...series.map(({ value }) => value), ...(usual ?? [])].sort((a, b) => a - b);
  const start = Date.parse(oldest.takenAt);
  const span = Date.parse(latest.takenAt) - start;
  const when = span > 0 && format.date(start) === format.date(latest.takenAt) ? format.time : format.date;

  function draw(width: number, yOf: (value: number) => number) {
    const points = series.map(({ id, takenAt, value }) => ({
      id,
      cx: EDGE + (span ? (Date.parse(takenAt) - start) / span : 1) * (width - 2 * EDGE),
      cy: yOf(value),
    }));
    return (
      <>
        {usual && (
          <Rect
            y={yOf(usual[1])}
            width={width}
            height={yOf(usual[0]) - yOf(usual[1])}
            fill={colors.success}
            opacity={0.12}
          />
        )}
        <Polyline
          points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={colors.ink}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.length <= MOST_DOTS &&
          points.map(({ id, ...centre }) => <Circle key={id} {...centre} r={3.5} fill={colors.ink} />)}
        <Circle
          cx={points[0]!.cx}
          cy={points[0]!.cy}
          r={6.5}
          fill={colors.brand}
          stroke={colors.ink}
          strokeWidth={2.5}
        />
      </>
    );
  }

  return (
    <ChartFrame
      label={t('measurements.chart', { first: reading(oldest), last: reading(latest) })}
      ticks={axisTicks(values[0]!, values.at(-1)!, step)}
      draw={draw}
      footer={
        <>
          <AxisLabel>{span ? when(start) : ''}</AxisLabel>
          <AxisLabel>{when(latest.takenAt)}</AxisLabel>
        </>
      }
    />
  );
}
