import { groupBy, sortBy } from 'es-toolkit/array';
import { timesGiven } from '../health/doses';
import type { Dose } from '../health/treatment';
import type { Signature } from './signature';

export interface DoubleDose<Tick> extends Pick<Dose, 'treatmentId' | 'horseId' | 'day' | 'time'> {
  /** The same on every phone, and a new one if yet another person gave it. */
  key: string;
  /** Earliest first. */
  ticks: Tick[];
}

/** The doses that more than one person gave. A person has one tick for a dose, on however many phones. */
export function doubleDosesAmong<Tick extends Dose & Signature>(all: readonly Tick[]): DoubleDose<Tick>[] {
  const given = all.filter(({ state }) => state === 'given');
  return Object.values(groupBy(given, ({ treatmentId, day, time }) => `${treatmentId} ${day} ${time}`))
    .filter((ticks) => timesGiven({ ticks }) > 1)
    .map((together) => {
      const ticks = sortBy(together, ['markedAt', 'id']);
      const { treatmentId, horseId, day, time } = ticks[0]!;
      return { key: ticks.map(({ id }) => id).join(' '), treatmentId, horseId, day, time, ticks };
    });
}
