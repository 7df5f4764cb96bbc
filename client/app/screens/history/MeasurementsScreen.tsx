import { dayOf } from '@licol/domain/common/time';
import {
  allSeriesOf,
  MEASUREMENT_KINDS,
  outsideUsual,
  seriesKey,
  type Measure,
  type Measurement,
} from '@licol/domain/history/measurement';
import { useMemo, useState } from 'react';
import { MEASUREMENT_ICONS } from '../../../components/history/icons';
import { RecordCard } from '../../../components/history/RecordCard';
import { TrendCard } from '../../../components/history/TrendCard';
import { Button, Chip, ChipRow, GoneScreen, List, Screen } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { SignedBy } from '../../../components/sharing/SignedBy';
import { useReadings } from '../../../hooks/history/useReadings';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

/** The chosen series, which moves to one that the owner has just named. */
function useChosenKey(keys: string[], opened: string) {
  const [state, setState] = useState({ keys, chosen: opened });
  if (state.keys.join() !== keys.join())
    setState({ keys, chosen: keys.find((key) => !state.keys.includes(key)) ?? state.chosen });
  return [state.chosen, (chosen: string) => setState({ keys, chosen })] as const;
}

export function MeasurementsScreen({
  horseId,
  series: opened = 'weight',
}: {
  horseId: string;
  series?: string;
}) {
  const { t, format, reading } = useWording();
  const { navigate } = useAppNavigation();
  const horse = useRecord('horses', horseId);
  const { has, can } = useAccess(horseId);
  const measurements = useReadings(horseId);
  const everySeries = useMemo(() => allSeriesOf(measurements), [measurements]);
  const measures: Measure[] = [
    ...MEASUREMENT_KINDS.map((kind) => ({ kind })),
    ...everySeries.map(([latest]) => latest!).filter(({ kind }) => kind === 'other'),
  ];
  const [key, setKey] = useChosenKey(measures.map(seriesKey), opened);
  const shown = measures.find((each) => seriesKey(each) === key) ?? measures[0]!;
  const series = everySeries.find(([latest]) => seriesKey(latest!) === seriesKey(shown)) ?? [];
  const { kind, name, unit } = shown;
  const openForm = (measurementId?: string) =>
    navigate('MeasurementForm', { horseId, kind, name, unit, measurementId });

  function renderReading(measurement: Measurement) {
    const { id, takenAt, careEventId } = measurement;
    const outside = outsideUsual(measurement);
    const open = () => (careEventId ? navigate('CareEvent', { eventId: careEventId }) : openForm(id));
    const opens = !!careEventId || can('measurements', 'update', measurement);
    return (
      <RecordCard
        icon={MEASUREMENT_ICONS[kind]}
        title={reading(measurement)}
        caption={dotted(format.date(takenAt), !careEventId && format.time(takenAt))}
        notes={measurement.notes}
        warning={outside && t(`measurements.${outside}`)}
        noteLines={opens ? undefined : 0}
        onPress={opens ? open : undefined}
      >
        <SignedBy records={[measurement]} day={dayOf(takenAt, format.zone)} />
      </RecordCard>
    );
  }

  if (!horse) return <GoneScreen title={t('measurements.title')} />;
  const header = (
    <>
      <ChipRow label={t('measurements.title')}>
        {measures.map((each) => (
          <Chip
            key={seriesKey(each)}
            role="radio"
            label={each.kind === 'other' ? each.name! : t(`measurements.tabs.${each.kind}`)}
            chosen={each === shown}
            onPress={() => setKey(seriesKey(each))}
          />
        ))}
        {has('log') && (
          <Chip
            icon="add"
            label={t('measurements.kinds.other')}
            onPress={() => navigate('MeasurementForm', { horseId, kind: 'other' })}
          />
        )}
      </ChipRow>
      {series.length > 0 && <TrendCard key={key} series={series} />}
    </>
  );
  return (
    <Screen
      title={t('measurements.title')}
      subtitle={horse.name}
      scroll={false}
      footer={has('log') && <Button icon="add" label={t(`measurements.add.${kind}`)} onPress={openForm} />}
    >
      <List
        items={series}
        keyOf={({ id }) => id}
        renderItem={renderReading}
        header={header}
        empty={
          kind !== 'other' && (
            <NothingLogged
              horseId={horseId}
              right="log"
              icon={MEASUREMENT_ICONS[kind]}
              title={t('measurements.emptyTitle')}
              body={t(`measurements.empty.${kind}`)}
            />
          )
        }
      />
    </Screen>
  );
}
