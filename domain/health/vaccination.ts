import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { CareEvent, Disease } from '../care/careEvent';
import { addToDay, dayOf, type Day } from '../common/time';
import type { CompetitionProfile } from './competitionProfile';
import { VACCINATION_RULES } from './vaccinationRules';
import { coursesOn, isProven, windowOf, type DoseWindow, type VaccineHistory } from './vaccineCourse';

/** Worst first. */
export const VERDICTS = ['no', 'unknown', 'check', 'yes'] as const;
export type Verdict = (typeof VERDICTS)[number];

const VERDICT_FOR = {
  valid: 'yes',
  doubtfulInterval: 'check',
  lastRestDay: 'check',
  resting: 'no',
  needsBooster: 'no',
  needsSecond: 'no',
  lapsed: 'no',
  unproven: 'unknown',
  noDoses: 'unknown',
} as const satisfies Record<string, Verdict>;

export interface Standing {
  verdict: Verdict;
  reason: keyof typeof VERDICT_FOR;
  /** The days that the last dose covers, once a course is proven. */
  competes: { from: Day; until: Day } | null;
  /** Null when the next dose begins a course. */
  nextDose: DoseWindow | null;
}

export const ATTESTED_FIELD = { influenza: 'influenzaAttestedOn', ehv: 'ehvAttestedOn' } as const;
type RuledDisease = keyof typeof ATTESTED_FIELD;

export function ruledDiseases(profile?: Pick<CompetitionProfile, 'ruleSet' | 'needsEhv'>): RuledDisease[] {
  if (!profile?.ruleSet) return [];
  return profile.ruleSet === 'ffe' && profile.needsEhv ? ['influenza', 'ehv'] : ['influenza'];
}

/** The booster that the owner read in the passport, which need not be in the log. */
export const attestedOn = (kind: string, profile: CompetitionProfile | undefined): Day | null =>
  profile?.ruleSet && kind in ATTESTED_FIELD ? profile[ATTESTED_FIELD[kind as RuledDisease]] : null;

/** Null when the horse's rules say nothing of this disease. By default only doses that were given count. */
export function vaccineHistory(
  disease: Disease,
  horseEvents: readonly CareEvent[],
  profile: CompetitionProfile | undefined,
  zone: string,
  counts = (event: CareEvent) => event.status === 'done',
): VaccineHistory | null {
  if (!profile?.ruleSet || !ruledDiseases(profile).some((each) => each === disease)) return null;
  const days = horseEvents
    .filter((event) => event.type === 'vaccination' && event.diseases.includes(disease) && counts(event))
    .map(({ scheduledAt }) => dayOf(scheduledAt, zone));
  return { ruleSet: profile.ruleSet, doses: uniq(days).sort(), attestedOn: attestedOn(disease, profile) };
}

export function standingOn(history: VaccineHistory, day: Day): Standing {
  const { latest, current, wasProven } = coursesOn(history, day);
  const nextDose = current ? windowOf(history.ruleSet, current, day) : null;
  const because = (reason: Standing['reason'], competes: Standing['competes'] = null) => ({
    verdict: VERDICT_FOR[reason],
    reason,
    competes,
    nextDose,
  });
  if (!latest) return because('noDoses');
  if (!wasProven) return because('unproven');
  if (!current || !nextDose) return because('lapsed');
  if (!isProven(current)) return because('needsSecond');

  const { competeAfter, competeWithin } = VACCINATION_RULES[history.ruleSet];
  const coveredUntil = addToDay(current.lastDose, competeWithin);
  const competes = {
    from: addToDay(current.lastDose, competeAfter.sure),
    until: coveredUntil < nextDose.until ? coveredUntil : nextDose.until,
  };
  if (day > coveredUntil) return because('needsBooster', competes);
  if (day < addToDay(current.lastDose, competeAfter.possible ?? competeAfter.sure))
    return because('resting', competes);
  if (day < competes.from) return because('lastRestDay', competes);
  return because(current.doubtful ? 'doubtfulInterval' : 'valid', competes);
}

// Asked for every horse after each save, though a history seldom changes.
const suggestedAfter = memoize(
  (history: VaccineHistory): Day | null => {
    const lastDose = [history.doses.at(-1) ?? '', history.attestedOn ?? ''].sort()[1];
    return lastDose
      ? windowOf(history.ruleSet, coursesOn(history, lastDose).latest!, lastDose).suggested
      : null;
  },
  { getCacheKey: (history) => JSON.stringify(history) },
);

/** When the rules want the next dose. Null where they say nothing, or no dose is known. */
export function vaccineDueDay(
  disease: Disease,
  horseEvents: readonly CareEvent[],
  profile: CompetitionProfile | undefined,
  zone: string,
): Day | null {
  const history = vaccineHistory(disease, horseEvents, profile, zone);
  return history && suggestedAfter(history);
}

interface WindowFault {
  /** With a `gap` the course holds, but the horse may not compete for a while. */
  fault: 'early' | 'gap' | 'doubtful' | 'late';
  /** The day that the dose misses. */
  limit: Day;
}

/** What is wrong with giving the next dose on `day`, if anything. */
export function windowFault(history: VaccineHistory, day: Day): WindowFault | null {
  if (history.attestedOn && day <= history.attestedOn) return null;
  const earlier = { ...history, doses: history.doses.filter((dose) => dose < day) };
  const { latest, current = latest } = coursesOn(earlier, day);
  if (!current) return null;
  const { from, until, possibleUntil } = windowOf(history.ruleSet, current, day);
  if (from && day < from) return { fault: 'early', limit: from };
  if (day > possibleUntil) return { fault: 'late', limit: possibleUntil };
  if (day > until) return { fault: 'doubtful', limit: until };
  const coveredUntil = addToDay(current.lastDose, VACCINATION_RULES[history.ruleSet].competeWithin);
  return day > coveredUntil ? { fault: 'gap', limit: coveredUntil } : null;
}
