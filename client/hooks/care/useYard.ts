import { duesOf } from '@licol/domain/care/due';
import { useMemo } from 'react';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';

/** Where every horse's care stands. */
export function useYard() {
  const horses = useRecords('horses');
  const routines = useRecords('routines');
  const events = useRecords('careEvents');
  const profiles = useRecords('competitionProfiles');
  const today = useToday();
  const { zone } = useFormat();
  return useMemo(() => {
    const archivedIds = horses.filter(({ archiveReason }) => archiveReason).map(({ id }) => id);
    const planned = events.filter(
      ({ status, horseId }) => status === 'planned' && !archivedIds.includes(horseId),
    );
    const dues = duesOf({ horses, routines, events, profiles }, today, zone);
    return { today, zone, events, planned, dues };
  }, [horses, routines, events, profiles, today, zone]);
}
