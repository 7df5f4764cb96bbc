import { readingsOf } from '@licol/domain/history/measurement';
import { useMemo } from 'react';
import { useRecordsWhere } from '../useRecords';

export function useReadings(horseId: string) {
  const measurements = useRecordsWhere('measurements', 'horseId', horseId);
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  return useMemo(() => readingsOf(measurements, events), [measurements, events]);
}
