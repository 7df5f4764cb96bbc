import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { dayOfEvent, type CareEvent, type Disease } from '../care/careEvent';
import { addToDay, type Day } from '../common/time';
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
  needsFirst: 'no',
  firstOnly: 'no',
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
export const LOG_COMPLETE_FIELD = { influenza: 'influenzaLogComplete', ehv: 'ehvLogComplete' } as const;
export type RuledDisease = keyof typeof ATTESTED_FIELD;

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
  const ruled = ruledDiseases(profile).find((each) => each === disease);
  if (!profile?.ruleSet || !ruled) return null;
  const days = horseEvents
    .filter((event) => event.type === 'vaccination' && event.diseases.includes(disease) && counts(event))
    .map((event) => dayOfEvent(event, zone));
  return {
    ruleSet: profile.ruleSet,
    doses: uniq(days).sort(),
    attestedOn: attestedOn(disease, profile),
    isComplete: profile[LOG_COMPLETE_FIELD[ruled]],
  };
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
  if (!latest) return because(history.isComplete ? 'needsFirst' : 'noDoses');
  if (!wasProven && !history.isComplete) return because('unproven');
  if (!current || !nextDose) return because('lapsed');
  if (!isProven(current)) return because(wasProven ? 'needsSecond' : 'firstOnly');

  const { competeAfter, competeWithin } = VACCINATION_RULES[history.ruleSet];
  const coveredUntil = addToDay(current.lastDose, competeWithin);
  // The rest follows any injection, even one that the course does not count.
  const injectedOn =
    history.doses.findLast((dose) => dose > current.lastDose && dose <= day) ?? current.lastDose;
  const competes = {
    from: addToDay(injectedOn, competeAfter.sure),
    until: coveredUntil < nextDose.until ? coveredUntil : nextDose.until,
  };
  if (day > coveredUntil) return because('needsBooster', competes);
  if (day < addToDay(injectedOn, competeAfter.possible ?? competeAfter.sure))
    return because('resting', competes);
  if (day < competes.from) return because('lastRestDay', competes);
  return because(current.doubtful ? 'doubtfulInterval' : 'valid', competes);
}

export const worstVerdict = (standings: Standing[]) =>
  VERDICTS.find((verdict) => standings.some((standing) => standing.verdict === verdict));

// Asked for every horse after each save, though a history seldom changes.
const outlookOf = memoize(
  (history: VaccineHistory): { isUnknown: boolean; dueOn: Day | null } => {
    const lastDose = [history.doses.at(-1) ?? '', history.attestedOn ?? ''].sort()[1];
    if (!lastDose) return { isUnknown: !history.isComplete, dueOn: null };
    const { verdict, nextDose } = standingOn(history, lastDose);
    return verdict === 'unknown'
      ? { isUnknown: true, dueOn: null }
      : { isUnknown: false, dueOn: nextDose!.suggested };
  },
  { getCacheKey: (history) => JSON.stringify(history) },
);

/** When the rules want the next dose. Null where they say nothing, or the status is unknown. */
export function vaccineDueDay(
  disease: Disease,
  horseEvents: readonly CareEvent[],
  profile: CompetitionProfile | undefined,
  zone: string,
): Day | null {
  const history = vaccineHistory(disease, horseEvents, profile, zone);
  return history && outlookOf(history).dueOn;
}

/** The rules ask for this vaccine, the log proves no course, and the owner has not said what came before it. */
export function isStatusUnknown(
  disease: Disease,
  horseEvents: readonly CareEvent[],
  profile: CompetitionProfile | undefined,
  today: Day,
  zone: string,
): boolean {
  const history = vaccineHistory(disease, horseEvents, profile, zone);
  return (
    !!history && outlookOf({ ...history, doses: history.doses.filter((dose) => dose <= today) }).isUnknown
  );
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
