import {
  MEASUREMENT_KINDS,
  outsideUsual,
  seriesOf,
  type Measurement,
  type MeasurementKind,
} from '@licol/domain/history/measurement';
import { useMemo, useState } from 'react';
import { MEASUREMENT_ICONS } from '../../../components/history/icons';
import { RecordCard } from '../../../components/history/RecordCard';
import { TrendCard } from '../../../components/history/TrendCard';
import { Button, EmptyState, GoneScreen, List, Screen, Segments } from '../../../components/kit';
import { useWording } from '../../../hooks/history/useWording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';
import { dotted } from '../../../utils/dotted';

export function MeasurementsScreen({
  horseId,
  kind: openedKind = 'weight',
}: {
  horseId: string;
  kind?: MeasurementKind;
}) {
  const { t, format, reading } = useWording();
  const { navigate } = useAppNavigation();
  const [kind, setKind] = useState(openedKind);
  const horse = useRecord('horses', horseId);
  const measurements = useRecordsWhere('measurements', 'horseId', horseId);
  const series = useMemo(() => seriesOf(measurements, kind), [measurements, kind]);
  const openForm = (measurementId?: string) => navigate('MeasurementForm', { horseId, kind, measurementId });

  function renderReading(measurement: Measurement) {
    const outside = outsideUsual(measurement);
    return (
      <RecordCard
        icon={MEASUREMENT_ICONS[kind]}
        title={reading(measurement)}
        caption={dotted(format.date(measurement.takenAt), format.time(measurement.takenAt))}
        notes={measurement.notes}
        warning={outside && t(`measurements.${outside}`)}
        onPress={() => openForm(measurement.id)}
      />
    );
  }

  if (!horse) return <GoneScreen title={t('measurements.title')} />;
  return (
    <Screen
      title={t('measurements.title')}
      subtitle={horse.name}
      scroll={false}
      footer={<Button icon="add" label={t(`measurements.add.${kind}`)} onPress={openForm} />}
    >
      <List
        items={series}
        keyOf={({ id }) => id}
        renderItem={renderReading}
        header={
          <>
            <Segments
              options={MEASUREMENT_KINDS.map((value) => ({ value, label: t(`measurements.tabs.${value}`) }))}
              value={kind}
              onChange={setKind}
            />
            {series.length > 0 && <TrendCard key={kind} series={series} />}
          </>
        }
        empty={
          <EmptyState
            icon={MEASUREMENT_ICONS[kind]}
            title={t('measurements.emptyTitle')}
            body={t(`measurements.empty.${kind}`)}
          />
        }
      />
    </Screen>
  );
}
