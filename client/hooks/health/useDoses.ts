import { addToDay, dayOf } from '@licol/domain/common/time';
import { dosesOn, doseStatus, type DoseSlot, type DoseStatus } from '@licol/domain/health/doses';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useNow } from '../useNow';
import { useRecords, useRecordsWhere } from '../useRecords';
import { useDevices } from '../useStores';

export interface ShownDose extends DoseSlot {
  status: DoseStatus;
}

/** Today's doses and those missed yesterday, for one horse or for all that are not archived. */
export function useDoses(horseId?: string) {
  const now = useNow();
  const zone = useDevices().clock.zone();
  const today = dayOf(now, zone);
  const yesterday = addToDay(today, { days: -1 });
  const horses = useRecords('horses');
  const treatments = useRecords('treatments');
  const todaysTicks = useRecordsWhere('doses', 'day', today);
  const yesterdaysTicks = useRecordsWhere('doses', 'day', yesterday);

  return useMemo(() => {
    const shown = horses.filter(({ id, archiveReason }) => !archiveReason && (!horseId || id === horseId));
    const horseIds = new Set(shown.map(({ id }) => id));
    const theirs = sortBy(
      treatments.filter((each) => horseIds.has(each.horseId)),
      ['horseId', 'product'],
    );
    const on = (day: string, ticks: typeof todaysTicks) =>
      sortBy(
        theirs.flatMap((treatment) => dosesOn(treatment, day, ticks)),
        ['time'],
      ).map((dose): ShownDose => ({ ...dose, status: doseStatus(dose, now, zone) }));
    return {
      todays: on(today, todaysTicks),
      missedYesterday: on(yesterday, yesterdaysTicks).filter(({ status }) => status === 'missed'),
    };
  }, [horses, horseId, treatments, today, yesterday, todaysTicks, yesterdaysTicks, now, zone]);
}
