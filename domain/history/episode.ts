import { z } from 'zod';
import { day, id, optional, text } from '../common/fields';
import { bilingual } from '../common/language';
import { daysBetween, type Day } from '../common/time';

export const ENDS_BEFORE_START = bilingual(
  'The end cannot be before the start.',
  'La fin ne peut pas précéder le début.',
);

/** An illness or an injury. Notes, visits, treatments, readings and papers join it through their `episodeId`. */
export const episodeSchema = z.object({
  horseId: id,
  title: text(1, 120),
  startedOn: day,
  /** Null while it is open. */
  endedOn: optional(day),
  notes: optional(text(1, 2000)),
});

export type Episode = z.output<typeof episodeSchema> & { id: string; createdAt: string };

/** Deleting an episode keeps what it gathered. */
export const IN_EPISODE = { episodeId: { collection: 'episodes', onDelete: 'clear' } } as const;

export const checkEpisode = ({ startedOn, endedOn }: { startedOn: Day; endedOn: Day | null }) =>
  endedOn && endedOn < startedOn ? { endedOn: ENDS_BEFORE_START } : undefined;

/** 1 on its first day, and null before it. */
export const episodeDayOf = ({ startedOn }: Episode, on: Day) =>
  on < startedOn ? null : daysBetween(startedOn, on) + 1;

/** Open ones first, then the newest. */
export const sortEpisodes = (episodes: readonly Episode[]) =>
  [...episodes].sort(
    (a, b) => Number(!!a.endedOn) - Number(!!b.endedOn) || (a.startedOn + a.id < b.startedOn + b.id ? 1 : -1),
  );
