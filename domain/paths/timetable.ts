import type { Day } from '../common/time';
import { isPassable, taggedAccess } from './access';
import { coverageOn, isIrrelevant } from './condition';
import { TRAVEL_MODES, type Tags, type Timetable, type Timetables, type TravelMode } from './way';

/** A semicolon between two rules, and not within the brackets of one. */
const BETWEEN_RULES = /;(?![^(]*\))/;

/** Reads `no @ (Oct-Mar); destination @ Su`. A rule with no value is taken to close. */
const rulesIn = (tag = '') =>
  tag
    .split(BETWEEN_RULES)
    .filter((rule) => rule.trim())
    .map((rule) => {
      const at = rule.indexOf('@');
      return { value: at < 0 ? 'no' : rule.slice(0, at).trim(), when: rule.slice(at + 1).trim() };
    });

/** What the conditional tags say. `isOpen` judges the way or the gate under plain tags. */
export function timetablesOf(tags: Tags, isOpen: (tags: Tags, mode: TravelMode) => boolean) {
  let timetables: Timetables | undefined;
  const general = tags['access:conditional'];
  for (const mode of TRAVEL_MODES) {
    const own = tags[mode === 'horse' ? 'horse:conditional' : 'foot:conditional'];
    if (!general && !own) continue;
    // A general closure holds even beside `horse=yes`, since that is how mappers close a bridleway for the winter.
    const rulesOf = (key: string, tag?: string) =>
      rulesIn(tag).map(({ value, when }) => ({
        open: isPassable(taggedAccess(value)) && isOpen({ ...tags, [key]: value }, mode),
        when,
      }));
    const rules = [...rulesOf('access', general), ...rulesOf(mode, own)];
    timetables = {
      ...timetables,
      [mode]: { usuallyOpen: isOpen(tags, mode), rules: rules.filter(({ when }) => !isIrrelevant(when)) },
    };
  }
  return timetables;
}

export const variesByDay = (timetable?: Timetable) =>
  timetable?.rules.some(({ open }) => open !== timetable.usuallyOpen) ?? false;

/** The hour of a ride is not known. So any part of the day closes a way, and only the whole day opens one. */
export function isOpenOn({ usuallyOpen, rules }: Timetable, day: Day): boolean {
  const rule = rules.findLast(({ open, when }) =>
    open ? coverageOn(when, day) === 'whole' : coverageOn(when, day) !== 'none',
  );
  return rule?.open ?? usuallyOpen;
}
