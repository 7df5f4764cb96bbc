import { duesOf } from '@licol/domain/care/due';
import { bookedCare } from '@licol/domain/care/log';
import { useMemo } from 'react';
import { useAccessTo } from '../useAccess';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

/** Where every horse's care stands. */
export function useYard() {
  const horses = useRecords('horses');
  const routines = useRecords('routines');
  const events = useRecords('careEvents');
  const profiles = useRecords('competitionProfiles');
  const accessTo = useAccessTo();
  const today = useToday();
  const { zone } = useFormat();
  return useMemo(() => {
    const planned = bookedCare(events, horses);
    const dues = duesOf({ horses, routines, events, profiles }, today, zone);
    const watchedIds = horses.map(({ id }) => id).filter((id) => !accessTo(id).has('log'));
    return { today, zone, events, planned, dues, watchedIds };
  }, [horses, accessTo, routines, events, profiles, today, zone]);
}
