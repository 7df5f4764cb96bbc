import { sortBy } from 'es-toolkit/array';
import { dayOfEvent, type CareType } from '../care/careEvent';
import { isKept } from '../care/horse';
import { doneCare } from '../care/log';
import { dayOf } from '../common/time';
import { givenSteps } from '../health/given';
import type { Treatment } from '../health/steps';
import type { Dose } from '../health/treatment';
import type { CareLog } from './yard';

const MEDICAL_CARE: CareType[] = ['vet', 'vaccination', 'deworming'];

export interface RegisterSources extends Pick<CareLog, 'horses' | 'careEvents'> {
  treatments: readonly Treatment[];
  ticksOf(treatment: Treatment): readonly Dose[];
}

/** What a keeper's register records of one year, oldest first. It holds nothing that is still to come. */
export function registerOf(sources: RegisterSources, year: string, now: number, zone: string) {
  const horses = new Map(sources.horses.map((horse) => [horse.id, horse]));
  const given = sources.treatments.flatMap((treatment) => {
    const horse = horses.get(treatment.horseId);
    if (!horse) return [];
    return givenSteps(treatment, sources.ticksOf(treatment), now, zone)
      .filter(({ firstDay, lastDay }) => firstDay.slice(0, 4) <= year && (lastDay ?? dayOf(now, zone)) > year)
      .map((each) => ({ ...each, treatment, horseId: horse.id }));
  });
  const visits = doneCare(sources.careEvents).filter(
    (event) =>
      horses.has(event.horseId) &&
      MEDICAL_CARE.includes(event.type) &&
      dayOfEvent(event, zone).startsWith(year),
  );
  const cared = new Set([...given, ...visits].map(({ horseId }) => horseId));
  return {
    horses: sources.horses.filter((horse) => isKept(horse) || cared.has(horse.id)),
    given: sortBy(given, ['firstDay']),
    visits: sortBy(visits, ['scheduledAt']),
  };
}
