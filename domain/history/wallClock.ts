import { memoize } from 'es-toolkit/function';
import { FixedOffsetZone, Info } from 'luxon';
import { DAY, MINUTE, toInstant } from '../common/time';

const FORTNIGHT = 14 * DAY;

/** Reads a zone's clocks for thousands of instants. Asking Intl is slow, so it is asked once a fortnight. */
export const wallClock = memoize((zoneName: string) => {
  const zone = Info.normalizeZone(zoneName);
  const offsetOfFortnight = memoize((fortnight: number) => zone.offset(fortnight * FORTNIGHT));

  function offsetAt(moment: number) {
    const fortnight = Math.floor(moment / FORTNIGHT);
    const offset = offsetOfFortnight(fortnight);
    return offset === offsetOfFortnight(fortnight + 1) ? offset : zone.offset(moment);
  }

  function read(instant: string) {
    const moment = Date.parse(instant);
    const shown = toInstant(moment + offsetAt(moment) * MINUTE);
    return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
  }

  return {
    read,
    /** As in "UTC+2". */
    offsetName: (instant: string) => FixedOffsetZone.instance(offsetAt(Date.parse(instant))).name,
    /** `YYYY-MM` */
    month(instant: string) {
      const date = instant.slice(8, 10);
      const isSameEverywhere = date > '01' && date < '28';
      return (isSameEverywhere ? instant : read(instant).day).slice(0, 7);
    },
  };
});
