import { DAY } from '@licol/domain/common/time';
import { outsideUsual, SCALES, type Measurement } from '@licol/domain/history/measurement';
import { uniqBy } from 'es-toolkit/array';
import { useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { Badge, Card, ChoiceChips, Figure, Text } from '../kit';
import { MeasurementChart } from './MeasurementChart';

const SPAN_DAYS = { all: Infinity, year: 366, month: 31, week: 7 };
type Span = keyof typeof SPAN_DAYS;

/** The latest reading, how it has moved, and the chart. `series` is newest first and not empty. */
export function TrendCard({ series }: { series: readonly Measurement[] }) {
  const { t, format, reading } = useWording();
  const [span, setSpan] = useState<Span>('all');
  const [latest, previous] = [series[0]!, series[1]];
  const { kind } = latest;
  const { usual } = SCALES[kind];
  const outside = outsideUsual(latest);
  const change = previous ? latest.value - previous.value : 0;

  const within = (each: Span) =>
    series.filter(({ takenAt }) => Date.parse(latest.takenAt) - Date.parse(takenAt) <= SPAN_DAYS[each] * DAY);
  const spans = uniqBy(Object.keys(SPAN_DAYS) as Span[], (each) => within(each).length).filter(
    (each) => within(each).length > 1,
  );
  const shown = spans.includes(span) ? span : 'all';

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Figure large label={format.date(latest.takenAt)} value={reading(latest)} />
        {previous && (
          <Text variant="strong" color="subtle">
            {t(change ? 'measurements.change' : 'measurements.steady', {
              change: `${change > 0 ? '+' : '−'}${reading({ ...latest, value: Math.abs(change) })}`,
              day: format.date(previous.takenAt),
            })}
          </Text>
        )}
        {outside && <Badge tone="warning" icon="warning" label={t(`measurements.${outside}`)} />}
      </View>
      <MeasurementChart series={within(shown)} />
      {spans.length > 1 && (
        <ChoiceChips
          label={t('timeline.filters.period')}
          options={spans.map((value) => ({ value, label: t(`measurements.spans.${value}`) }))}
          value={shown}
          onChange={setSpan}
        />
      )}
      {usual && kind !== 'weight' && kind !== 'other' && (
        <Text variant="caption">
          {t(`measurements.usual.${kind}`, {
            low: format.number(usual[0], 1),
            high: reading({ kind, value: usual[1] }),
          })}
        </Text>
      )}
    </Card>
  );
}
