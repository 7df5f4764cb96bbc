import { duesOf, lastDoneOn } from '@licol/domain/care/due';
import type { RoutineKind } from '@licol/domain/care/routine';
import { useMemo } from 'react';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecord, useRecords, useRecordsWhere } from '../useRecords';

export function useHorseCare(horseId: string) {
  const horse = useRecord('horses', horseId);
  const routines = useRecordsWhere('routines', 'horseId', horseId);
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const profiles = useRecords('competitionProfiles');
  const today = useToday();
  const { zone } = useFormat();
  const dues = useMemo(
    () => duesOf({ horses: horse ? [horse] : [], routines, events, profiles }, today, zone),
    [horse, routines, events, profiles, today, zone],
  );
  return { routines, events, dues };
}

export function useLastDoneOn(horseId: string, kind: RoutineKind) {
  const routines = useRecordsWhere('routines', 'horseId', horseId);
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const [profile] = useRecordsWhere('competitionProfiles', 'horseId', horseId);
  const { zone } = useFormat();
  return useMemo(
    () => lastDoneOn(kind, { routines, events, profile }, zone),
    [kind, routines, events, profile, zone],
  );
}
