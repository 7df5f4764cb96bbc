import { dayOf, type Day } from '@licol/domain/common/time';
import { doseDays, doseStatus, phaseOn } from '@licol/domain/health/doses';
import { plusDays } from '@licol/domain/health/schedule';
import type { Treatment } from '@licol/domain/health/steps';
import type { Dose } from '@licol/domain/health/treatment';
import { useMemo, useState } from 'react';
import { useNow } from '../useNow';
import { useDevices } from '../useStores';
import { useTicks } from './useTreatments';

const ROWS_AHEAD = 3;
const MORE_ROWS_AHEAD = 14;
/** A tablet for life has years of days, which are worked out this many at a time. */
const DAYS_BACK = 120;
const HORIZON_DAYS = 10 * 365;

function daysAround(
  today: Day,
  treatment: Treatment,
  ticks: readonly Dose[],
  { rowsAhead, daysBack }: { rowsAhead: number; daysBack: number },
) {
  const isFinished = phaseOn(treatment, today) === 'finished';
  const aheadFrom = isFinished ? plusDays(today, 1) : today;
  const from = plusDays((isFinished && treatment.lastDay) || today, -daysBack);
  const next = [];
  for (const each of doseDays(treatment, ticks, aheadFrom, plusDays(today, HORIZON_DAYS)))
    if (next.push(each) > rowsAhead) break;
  return {
    past: [...doseDays(treatment, ticks, from, plusDays(aheadFrom, -1))].reverse(),
    ahead: next,
    hasEarlier: treatment.firstDay < from,
  };
}

/** A treatment's days with doses: those behind, newest first, and the next ones. */
export function useDoseLog(treatment: Treatment) {
  const now = useNow();
  const zone = useDevices().clock.zone();
  const today = dayOf(now, zone);
  const ticks = useTicks(treatment);
  const [rowsAhead, setRowsAhead] = useState(ROWS_AHEAD);
  const [daysBack, setDaysBack] = useState(DAYS_BACK);

  const { past, ahead, hasEarlier } = useMemo(
    () => daysAround(dayOf(now, zone), treatment, ticks, { rowsAhead, daysBack }),
    [now, zone, treatment, ticks, rowsAhead, daysBack],
  );

  return {
    now,
    today,
    past,
    ahead: ahead.slice(0, rowsAhead),
    missed: [...past]
      .reverse()
      .flatMap(({ doses }) => doses.filter((dose) => doseStatus(dose, now, zone) === 'missed')),
    showMoreAhead: ahead.length > rowsAhead ? () => setRowsAhead(rowsAhead + MORE_ROWS_AHEAD) : undefined,
    showEarlier: hasEarlier ? () => setDaysBack(daysBack + 3 * DAYS_BACK) : undefined,
  };
}
