import type { Day, Period } from '../common/time';
import type { RuleSet } from './competitionProfile';

// From national federations and vet practices, not from the rulebooks: the passport and the vet decide.

/** Past `sure` and up to `possible` the sources disagree, and the answer is "check". */
interface Limit {
  sure: Period;
  possible?: Period;
}

/** Newest first. The oldest has no start. */
type DatedLimits = (Limit & { from?: Day })[];

interface Rules {
  secondDoseAfter: { days: number };
  /** Dated by the course's first dose. */
  second: DatedLimits;
  /** Days from the second dose. Sooner than `possible`, a dose is not the third. */
  thirdDoseAfter: { sure: number; possible: number };
  /** Dated by the third dose itself. */
  third: DatedLimits;
  /** A course begun before this day needs no third dose. */
  thirdDoseFrom: Day;
  booster: DatedLimits;
  /** To compete, the last dose is no older than this... */
  competeWithin: Period;
  /** ...and at least this old. */
  competeAfter: Limit;
  /** When a routine falls due, which leaves time to book the vet. */
  suggested: Record<'second' | 'third' | 'booster', Period>;
}

export const VACCINATION_RULES: Record<RuleSet, Rules> = {
  fei: {
    secondDoseAfter: { days: 21 },
    second: [{ from: '2024-01-01', sure: { days: 60 } }, { sure: { days: 92 } }],
    thirdDoseAfter: { sure: 21, possible: 21 },
    third: [{ from: '2024-01-01', sure: { months: 6, days: 21 } }, { sure: { months: 7 } }],
    thirdDoseFrom: '2005-01-01',
    booster: [{ sure: { months: 12 } }],
    competeWithin: { months: 6, days: 21 },
    competeAfter: { sure: { days: 7 } },
    suggested: { second: { days: 28 }, third: { months: 5 }, booster: { months: 6 } },
  },
  ffe: {
    secondDoseAfter: { days: 21 },
    second: [{ sure: { days: 60 }, possible: { days: 92 } }],
    thirdDoseAfter: { sure: 120, possible: 21 },
    third: [{ sure: { months: 6 }, possible: { months: 7 } }],
    thirdDoseFrom: '2013-01-01',
    booster: [{ sure: { months: 12 } }],
    competeWithin: { months: 12 },
    competeAfter: { sure: { days: 8 }, possible: { days: 7 } },
    suggested: { second: { days: 28 }, third: { months: 5 }, booster: { months: 11 } },
  },
};
