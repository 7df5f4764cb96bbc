import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../kit';

const HEIGHT = 168;
/** Half a label's height, so that the end labels sit level with their lines. */
const INSET = 9;

interface Props {
  /** What a screen reader says in place of the drawing. */
  label: string;
  /** Lowest first. */
  ticks: number[];
  /** The labels under the drawing. */
  footer: ReactNode;
  draw(width: number, yOf: (value: number) => number): ReactNode;
}

export function AxisLabel(props: { children: string; className?: string }) {
  return <Text variant="caption" allowFontScaling={false} {...props} />;
}

export function ChartFrame({ label, ticks, footer, draw }: Props) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [low, high] = [ticks[0]!, ticks.at(-1)!];
  const yOf = (value: number) => INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET);
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2">
      <View style={{ height: HEIGHT }} className="flex-col-reverse items-end justify-between">
        {ticks.map((tick) => (
          <AxisLabel key={tick}>{format.number(tick, 1)}</AxisLabel>
        ))}
      </View>
      <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map((tick) => (
            <Line key={tick} x1={0} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.line} />
          ))}
          {width > 0 && draw(width, yOf)}
        </Svg>
        <View className="flex-row justify-between">{footer}</View>
      </View>
    </View>
  );
}
