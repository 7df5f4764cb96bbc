import { axisTicks } from '@licol/domain/history/axis';
import { Rect } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { useWording } from '../../hooks/history/useWording';
import { AxisLabel, ChartFrame } from './ChartFrame';

const BAR_SHARE = 0.64;
const SHORTEST_BAR = 3;

/** A year's costs, with the dearest month in gold. */
export function MonthBars({ byMonth }: { byMonth: ReadonlyMap<string, number> }) {
  const { t, format, period, cents } = useWording();
  const months = [...byMonth];
  const [dearestMonth, dearest] = months.reduce((most, each) => (each[1] > most[1] ? each : most));
  return (
    <ChartFrame
      label={t('costs.chart', { month: period(dearestMonth), amount: cents(dearest) })}
      ticks={axisTicks(0, dearest / 100, 1)}
      footer={months.map(([month]) => (
        <AxisLabel key={month} className="flex-1 text-center">
          {format.day(`${month}-01`, 'month').charAt(0).toUpperCase()}
        </AxisLabel>
      ))}
      draw={(width, yOf) =>
        months.map(([month, spent], index) => {
          const slot = width / months.length;
          const height = Math.max(SHORTEST_BAR, yOf(0) - yOf(spent / 100));
          return (
            spent > 0 && (
              <Rect
                key={month}
                x={slot * (index + (1 - BAR_SHARE) / 2)}
                y={yOf(0) - height}
                width={slot * BAR_SHARE}
                height={height}
                rx={2.5}
                fill={month === dearestMonth ? colors.brand : colors.ink}
                stroke={colors.ink}
                strokeWidth={1.5}
              />
            )
          );
        })
      }
    />
  );
}
