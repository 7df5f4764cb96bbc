import type { CareEvent } from '@licol/domain/care/careEvent';
import { dayOf, type Day } from '@licol/domain/common/time';
import { ruledDiseases, standingOn, vaccineHistory } from '@licol/domain/health/vaccination';
import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useDevices } from '../useStores';

/** A horse's injections, newest first, and its course for each disease that its rules ask for. */
export function useVaccinations(horseId: string, withoutEventId?: string) {
  const today = useToday();
  const zone = useDevices().clock.zone();
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  const [profile] = useRecordsWhere('competitionProfiles', 'horseId', horseId);

  return useMemo(() => {
    const all = orderBy(
      events.filter(({ id, type }) => type === 'vaccination' && id !== withoutEventId),
      ['scheduledAt'],
      ['desc'],
    );
    const isGiven = ({ status }: CareEvent) => status === 'done';
    const isBooked = ({ status, scheduledAt }: CareEvent) =>
      status === 'planned' && dayOf(scheduledAt, zone) >= today;
    const courses = ruledDiseases(profile).map((disease) => {
      const historyOf = (counts: typeof isGiven) => vaccineHistory(disease, all, profile, zone, counts)!;
      return {
        disease,
        standing: standingOn(historyOf(isGiven), today),
        bookedOn: historyOf(isBooked).doses[0] as Day | undefined,
        /** As it will be once the booked doses are given. */
        expected: historyOf((event) => isGiven(event) || isBooked(event)),
      };
    });
    return { profile, given: all.filter(isGiven), courses };
  }, [events, withoutEventId, profile, today, zone]);
}

export type RuledCourse = ReturnType<typeof useVaccinations>['courses'][number];
