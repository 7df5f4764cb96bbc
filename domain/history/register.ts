import { sortBy } from 'es-toolkit/array';
import type { CareType } from '../care/careEvent';
import type { Treatment } from '../health/treatment';
import { yearOf } from './periods';
import type { Yard } from './yard';

const MEDICAL_CARE: CareType[] = ['vet', 'vaccination', 'deworming'];

export type RegisterSources = Yard & { treatments: readonly Treatment[] };

/** One year of what a keeper's register records, oldest first. */
export function registerOf({ horses, careEvents, treatments }: RegisterSources, year: string, zone: string) {
  const horseIds = new Set(horses.map(({ id }) => id));
  const given = treatments.filter(
    ({ horseId, firstDay, lastDay }) =>
      horseIds.has(horseId) && firstDay.slice(0, 4) <= year && (!lastDay || lastDay > year),
  );
  const visits = careEvents.filter(
    ({ status, type, scheduledAt }) =>
      status === 'done' && MEDICAL_CARE.includes(type) && yearOf(scheduledAt, zone) === year,
  );
  const cared = new Set([...given, ...visits].map(({ horseId }) => horseId));
  return {
    horses: horses.filter(({ id, archiveReason }) => !archiveReason || cared.has(id)),
    treatments: sortBy(given, ['firstDay']),
    visits: sortBy(visits, ['scheduledAt']),
  };
}
