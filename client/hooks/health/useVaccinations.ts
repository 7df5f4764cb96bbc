import { dayOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import type { Day } from '@licol/domain/common/time';
import { ruledDiseases, standingOn, vaccineHistory, worstVerdict } from '@licol/domain/health/vaccination';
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
    const isBooked = (event: CareEvent) => event.status === 'planned' && dayOfEvent(event, zone) >= today;
    const courses = ruledDiseases(profile).map((disease) => {
      const historyOf = (counts: typeof isGiven) => vaccineHistory(disease, all, profile, zone, counts)!;
      return {
        disease,
        standing: standingOn(historyOf(isGiven), today),
        lastGivenOn: historyOf(isGiven).doses.at(-1),
        bookedOn: historyOf(isBooked).doses[0] as Day | undefined,
        /** As it will be once the booked doses are given. */
        expected: historyOf((event) => isGiven(event) || isBooked(event)),
      };
    });
    return { profile, given: all.filter(isGiven), courses };
  }, [events, withoutEventId, profile, today, zone]);
}

export type RuledCourse = ReturnType<typeof useVaccinations>['courses'][number];

/** Whether a horse may compete on a day, once its booked doses are given. Nothing for a horse with no rules. */
export function useShowVerdict(horseId: string, day: Day) {
  const { courses } = useVaccinations(horseId);
  return useMemo(
    () => worstVerdict(courses.map(({ expected }) => standingOn(expected, day))),
    [courses, day],
  );
}
