import { sortBy, uniqBy } from 'es-toolkit/array';
import { addToDay, type Day } from '../common/time';
import type { RuleSet } from './competitionProfile';
import { VACCINATION_RULES, type DatedLimits } from './vaccinationRules';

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
}

export interface DoseWindow {
  step: Course['next'];
  from: Day | null;
  suggested: Day;
  until: Day;
  /** After this day the course starts again. */
  possibleUntil: Day;
}

const inForce = (limits: DatedLimits, day: Day) => limits.find(({ from }) => !from || from <= day)!;

/** The window of a course's next dose, under the rules for a dose given on `day`. */
export function windowOf(ruleSet: RuleSet, { next, startedOn, lastDose }: Course, day: Day): DoseWindow {
  const rules = VACCINATION_RULES[ruleSet];
  const { sure, possible } =
    next === 'second'
      ? inForce(rules.secondDose, startedOn)
      : inForce(next === 'third' ? rules.thirdDose : rules.booster, day);
  const until = addToDay(lastDose, sure);
  return {
    step: next,
    from: next === 'second' ? addToDay(lastDose, rules.secondDoseAfter) : null,
    suggested: addToDay(lastDose, rules.suggested[next]),
    until,
    possibleUntil: possible ? addToDay(lastDose, possible) : until,
  };
}

/** The course as it stands on `day`, or nothing once its limit has been missed. */
function carriedTo(ruleSet: RuleSet, course: Course, day: Day): Course[] {
  const { until, possibleUntil } = windowOf(ruleSet, course, day);
  return day > possibleUntil ? [] : [{ ...course, doubtful: course.doubtful || day > until }];
}

function withDose(ruleSet: RuleSet, course: Course, dose: Day): Course {
  const rules = VACCINATION_RULES[ruleSet];
  if (course.next !== 'second') return { ...course, next: 'booster', lastDose: dose };
  if (dose < addToDay(course.lastDose, rules.secondDoseAfter)) return course;
  return { ...course, next: course.startedOn < rules.thirdDoseFrom ? 'booster' : 'third', lastDose: dose };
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
      .map((course) => withDose(ruleSet, course, dose));
    courses = uniqBy(
      [begun('second', dose), ...continued],
      ({ next, lastDose, doubtful }) => `${next} ${lastDose} ${doubtful}`,
    );
    wasProven ||= courses.some(isProven);
  }
  const current = bestOf(courses.flatMap((course) => carriedTo(ruleSet, course, day)));
  return { latest: bestOf(courses), current, wasProven };
}
