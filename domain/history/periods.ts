import { dayOf } from '../common/time';

// Only an instant near a period's edge needs a look at the zone, which counts over years of care.
const MONTH_EDGE = /-(?:01|2[89]|3.)T/;
const YEAR_EDGE = /-(?:01-01|12-31)T/;

/** `YYYY-MM` */
export const monthOf = (instant: string, zone: string) =>
  (MONTH_EDGE.test(instant) ? dayOf(instant, zone) : instant).slice(0, 7);

export const yearOf = (instant: string, zone: string) =>
  (YEAR_EDGE.test(instant) ? dayOf(instant, zone) : instant).slice(0, 4);
