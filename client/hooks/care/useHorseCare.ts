import { duesOf } from '@licol/domain/care/due';
import { useMemo } from 'react';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecords, useRecordsWhere } from '../useRecords';

export function useHorseCare(horseId: string) {
  const horses = useRecords('horses');
  const routines = useRecordsWhere('routines', 'horseId', horseId);
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const profiles = useRecords('competitionProfiles');
  const today = useToday();
  const { zone } = useFormat();
  const dues = useMemo(
    () => duesOf({ horses, routines, events, profiles }, today, zone),
    [horses, routines, events, profiles, today, zone],
  );
  return { routines, events, dues };
}
