import { memoize } from 'es-toolkit/function';
import { FixedOffsetZone, Info } from 'luxon';
import { DAY, MINUTE, momentAt, toInstant, type Day } from '../common/time';

/** No zone changes its clocks twice within the longest of these. */
const SPANS = [14 * DAY, DAY];

const dayText = memoize((days: number) => toInstant(days * DAY).slice(0, 10));
const timeText = memoize((minutes: number) => toInstant(minutes * MINUTE).slice(11, 16));

/** A zone's clocks, for thousands of instants. Asking Intl is slow, so it is asked only at the ends of a span. */
export const wallClock = memoize((zoneName: string) => {
  const zone = Info.normalizeZone(zoneName);
  const offsetOnDay = memoize((days: number) => zone.offset(days * DAY));
  const nameOf = memoize((offset: number) => FixedOffsetZone.instance(offset).name);

  function offsetAt(moment: number) {
    for (const span of SPANS) {
      const start = Math.floor(moment / span) * span;
      const offset = offsetOnDay(start / DAY);
      if (offset === offsetOnDay((start + span) / DAY)) return offset;
    }
    return zone.offset(moment);
  }

  function read(instant: string) {
    const moment = Date.parse(instant);
    const shown = moment + offsetAt(moment) * MINUTE;
    const days = Math.floor(shown / DAY);
    return { day: dayText(days), time: timeText(Math.floor((shown - days * DAY) / MINUTE)) };
  }

  return {
    read,
    momentAt(day: Day, time: string) {
      const shown = Date.parse(`${day}T${time}:00Z`);
      const offset = offsetAt(shown - DAY);
      return offset === offsetAt(shown + DAY) ? shown - offset * MINUTE : momentAt(day, time, zoneName);
    },
    /** As in "UTC+2". */
    offsetName: (instant: string) => nameOf(offsetAt(Date.parse(instant))),
    /** `YYYY-MM` */
    month(instant: string) {
      const date = instant.slice(8, 10);
      const isSameEverywhere = date > '01' && date < '28';
      return (isSameEverywhere ? instant : read(instant).day).slice(0, 7);
    },
  };
});
