import { dayUpTo } from '@licol/domain/care/forms';
import { timeOfDay } from '@licol/domain/common/fields';
import { localTime, momentAt, toInstant, type Day } from '@licol/domain/common/time';
import { invalidFields, NOT_YET } from '@licol/domain/common/validation';
import { useToday } from '../useNow';
import { useDevices } from '../useStores';

interface Moment {
  day: Day;
  time: string;
}

/** The day and time of something that has happened. Left untouched, they mean `saved` or else the moment of saving. */
export function useMomentFields(saved?: string) {
  const { clock } = useDevices();
  const untouched = () => saved ?? toInstant(clock.now());
  return {
    shape: { day: dayUpTo(useToday()), time: timeOfDay },
    defaults: localTime(untouched(), clock.zone()),
    instantOf({ day, time }: Moment, edited: Partial<Moment>) {
      if (!edited.day && !edited.time) return untouched();
      const moment = momentAt(day, time, clock.zone());
      if (moment > clock.now()) throw invalidFields({ time: NOT_YET });
      return toInstant(moment);
    },
  };
}
