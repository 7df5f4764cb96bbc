import { dayOf, type Day } from '@licol/domain/common/time';
import { doseStatus } from '@licol/domain/health/doses';
import { missedDoses, yardDosesOn } from '@licol/domain/health/rounds';
import { useMemo } from 'react';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';
import { useYardTreatments } from './useTreatments';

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
    const missed = [...earlier, ...todays].filter((dose) => doseStatus(dose, now, zone) === 'missed');
    return {
      treatments,
      now,
      zone,
      today,
      todays: todays.map((dose) => ({ ...dose, status: doseStatus(dose, now, zone) })),
      missedYesterday: earlier.map((dose) => ({ ...dose, status: doseStatus(dose, now, zone) })),
      earlier,
      missedCount: missed.length,
      dosesOn,
    };
  }, [records, treatments, ticks, now, zone]);
}
