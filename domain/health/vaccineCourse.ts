import { sortBy, uniqBy } from 'es-toolkit/array';
import { addToDay, daysBetween, type Day } from '../common/time';
import type { RuleSet } from './competitionProfile';
import { VACCINATION_RULES } from './vaccinationRules';

const STEPS = ['booster', 'third', 'second'] as const;

/** One way to read the doses so far as an unbroken course. */
export interface Course {
  next: (typeof STEPS)[number];
  startedOn: Day;
  lastDose: Day;
  /** One of its intervals is allowed by some sources only. */
  doubtful: boolean;
}

export interface VaccineHistory {
  ruleSet: RuleSet;
  /** Oldest first, each day once. */
  doses: Day[];
  attestedOn: Day | null;
  /** No course came before these doses. */
  isComplete: boolean;
}

export interface DoseWindow {
  step: Course['next'];
  from: Day | null;
  suggested: Day;
  until: Day;
  /** After this day the course starts again. */
  possibleUntil: Day;
}

/** The limit for a course's next dose, under the rules for a dose given on `day`. */
function limitOf(ruleSet: RuleSet, { next, startedOn }: Course, day: Day) {
  const datedBy = next === 'second' ? startedOn : day;
  return VACCINATION_RULES[ruleSet][next].find(({ from }) => !from || from <= datedBy)!;
}

export function windowOf(ruleSet: RuleSet, course: Course, day: Day): DoseWindow {
  const rules = VACCINATION_RULES[ruleSet];
  const { next, lastDose } = course;
  const { sure, possible } = limitOf(ruleSet, course, day);
  const until = addToDay(lastDose, sure);
  const wait = { second: rules.secondDoseAfter, third: { days: rules.thirdDoseAfter.sure }, booster: null }[
    next
  ];
  return {
    step: next,
    from: wait && addToDay(lastDose, wait),
    suggested: addToDay(lastDose, rules.suggested[next]),
    until,
    possibleUntil: possible ? addToDay(lastDose, possible) : until,
  };
}

/** The course as it stands on `day`, or nothing once its limit has been missed. */
function carriedTo(ruleSet: RuleSet, course: Course, day: Day): Course[] {
  const { months = 0, days = 0 } = limitOf(ruleSet, course, day).sure;
  // Most doses are in time even if every month were February, which spares the calendar sums.
  if (daysBetween(course.lastDose, day) <= months * 28 + days) return [course];
  const { until, possibleUntil } = windowOf(ruleSet, course, day);
  return day > possibleUntil ? [] : [{ ...course, doubtful: course.doubtful || day > until }];
}

/** A dose that comes too soon leaves the course, and its deadline, as they were. */
function withDose(ruleSet: RuleSet, course: Course, dose: Day): Course[] {
  const { secondDoseAfter, thirdDoseAfter, thirdDoseFrom } = VACCINATION_RULES[ruleSet];
  const boosted: Course = { ...course, next: 'booster', lastDose: dose };
  if (course.next === 'booster') return [boosted];
  const gap = daysBetween(course.lastDose, dose);
  if (course.next === 'third') {
    if (gap >= thirdDoseAfter.sure) return [boosted];
    return gap >= thirdDoseAfter.possible ? [course, { ...boosted, doubtful: true }] : [course];
  }
  if (gap < secondDoseAfter.days) return [course];
  return [course.startedOn < thirdDoseFrom ? boosted : { ...boosted, next: 'third' }];
}

export const isProven = (course: Course) => course.next !== 'second';

const bestOf = (courses: Course[]): Course | undefined =>
  sortBy(courses, [(course) => !isProven(course), 'doubtful', ({ next }) => STEPS.indexOf(next)])[0];

/**
 * Any dose may be the first of a course, so every reading is followed and the best one wins.
 * `latest` is the best at the last dose, and `current` the best whose limit has not passed by `day`.
 */
export function coursesOn({ ruleSet, doses, attestedOn }: VaccineHistory, day: Day) {
  const begun = (next: Course['next'], on: Day) => ({ next, startedOn: on, lastDose: on, doubtful: false });
  const attested = attestedOn && attestedOn <= day ? attestedOn : '';
  let courses: Course[] = attested ? [begun('booster', attested)] : [];
  let wasProven = !!attested;
  for (const dose of doses.filter((each) => each > attested && each <= day)) {
    const continued = courses
      .flatMap((course) => carriedTo(ruleSet, course, dose))
      .flatMap((course) => withDose(ruleSet, course, dose));
    courses = uniqBy(
      [begun('second', dose), ...continued],
      ({ next, lastDose, doubtful }) => `${next} ${lastDose} ${doubtful}`,
    );
    wasProven ||= courses.some(isProven);
  }
  const current = bestOf(courses.flatMap((course) => carriedTo(ruleSet, course, day)));
  return { latest: bestOf(courses), current, wasProven };
}
