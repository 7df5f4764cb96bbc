import { dayOf, type Day } from '@licol/domain/common/time';
import { doseStatus, type DoseSlot } from '@licol/domain/health/doses';
import { missedDoses, yardDosesOn } from '@licol/domain/health/rounds';
import { plusDays } from '@licol/domain/health/schedule';
import { useMemo } from 'react';
import { useAccessTo } from '../useAccess';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { useYardTreatments } from './useTreatments';

/** More than this from yesterday are caught up together. */
const MOST_FROM_YESTERDAY = 2;

/** Those of these doses that the rider may tick. */
export function useTickable(doses: readonly DoseSlot[]) {
  const accessTo = useAccessTo();
  return doses.filter(({ treatment }) => accessTo(treatment.horseId).has('log'));
}

/** Today's doses and those missed before, for one horse or for all that are not archived. */
export function useDoses(horseId?: string) {
  const now = useNow();
  const { records, devices } = useStores();
  const zone = devices.clock.zone();
  const treatments = useYardTreatments(horseId);
  const ticks = useRecords('doses');

  return useMemo(() => {
    const ticksOn = (day: Day) => (ticks.length > 0 ? records.where('doses', 'day', day) : ticks);
    const dosesOn = (day: Day) => yardDosesOn(treatments, day, ticksOn(day));
    const today = dayOf(now, zone);
    const todays = dosesOn(today);
    const earlier = missedDoses(treatments, ticksOn, now, zone);
    const isBehind =
      earlier.length > MOST_FROM_YESTERDAY || earlier.some(({ day }) => day < plusDays(today, -1));
    const missed = [...(isBehind ? [] : earlier), ...todays].filter(
      (dose) => doseStatus(dose, now, zone) === 'missed',
    );
    return {
      treatments,
      now,
      zone,
      today,
      todays,
      earlier,
      isBehind,
      /** Doses to catch up together count as one thing to do. */
      missedCount: missed.length + Number(isBehind),
      dosesOn,
    };
  }, [records, treatments, ticks, now, zone]);
}
