import { minBy } from 'es-toolkit/array';
import { z } from 'zod';
import { day, decimal, id, latitude, longitude, optional, text } from '../common/fields';
import { haversineM, METRES_PER_DEGREE, type LatLng } from '../common/geo';
import { addToDay, type Day } from '../common/time';
import { REQUIRED, type FieldMessages } from '../common/validation';
import { weekdayOf } from '../health/schedule';

export const NOTE_KINDS = ['tree', 'locked_gate', 'mud', 'hunting', 'water', 'parking', 'other'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

const BLOCKING_KINDS: readonly NoteKind[] = ['tree', 'locked_gate', 'hunting'];
const HELPFUL_KINDS: readonly NoteKind[] = ['water', 'parking'];

const WARN_WITHIN_M = 200;

export const MAX_NOTE_TEXT = 280;
/** How long others see a shared note, from the day on which anyone last saw the thing. */
export const SHARED_FOR_DAYS: Record<NoteKind, number> = {
  tree: 60,
  locked_gate: 180,
  mud: 21,
  hunting: 180,
  water: 365,
  parking: 365,
  other: 30,
};
/** So that no one account can take a warning off the map. */
export const GONE_AFTER_VOTES = 2;
export const HIDDEN_AFTER_REPORTS = 3;
export const MAX_SHARED_NOTES = 500;
/** In one answer, so that nobody can crowd out the others. */
export const MAX_SHARED_BY_ONE_RIDER = 50;
export const SHARED_NOTES_RADIUS_M = 20_000;

export const pathNoteSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  lat: latitude,
  lng: longitude,
  text: optional(text(1, MAX_NOTE_TEXT)),
  seenOn: day,
  /** Whether its author's routes keep away. Null leaves that to its kind. */
  blocks: z.boolean().nullable().default(null),
  shared: z.boolean().default(false),
  /** 1 is Monday. None means every day. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).default([]),
  /** A season, which comes back each year. */
  firstDay: optional(day),
  lastDay: optional(day),
});

export type NoteFields = z.output<typeof pathNoteSchema>;
export type PathNote = NoteFields & { id: string };

export function checkNote({ kind, text: typed, firstDay, lastDay }: NoteFields): FieldMessages | undefined {
  if (kind === 'other' && !typed) return { text: REQUIRED };
  return !firstDay === !lastDay ? undefined : { [firstDay ? 'lastDay' : 'firstDay']: REQUIRED };
}

export const NOTE_VERDICTS = ['there', 'gone', 'reported'] as const;
export const noteVoteSchema = z.object({ noteId: id, verdict: z.enum(NOTE_VERDICTS), day });
export type NoteVote = z.output<typeof noteVoteSchema>;

export const sharedNotesQuery = z.object({
  lat: latitude,
  lng: longitude,
  radius: decimal(1, SHARED_NOTES_RADIUS_M).default(SHARED_NOTES_RADIUS_M),
});

export interface SharedNote extends Omit<NoteFields, 'blocks' | 'shared'> {
  /** Not the id of its author's record. */
  id: string;
  /** That record's id, told to its author alone. */
  ownId: string | null;
  /** The last day on which it shows. */
  shownUntil: Day;
  confirmations: number;
  /** Since it was last seen. */
  goneVotes: number;
}

export type MapNote = PathNote | SharedNote;

export const isOwn = (note: MapNote): note is PathNote => !('ownId' in note);

export const isWarning = ({ kind }: MapNote) => !HELPFUL_KINDS.includes(kind);

export const isBlocking = ({ kind, blocks }: Pick<NoteFields, 'kind' | 'blocks'>) =>
  blocks ?? BLOCKING_KINDS.includes(kind);

export function appliesOn({ weekdays, firstDay, lastDay }: MapNote, on: Day): boolean {
  if (weekdays.length > 0 && !weekdays.includes(weekdayOf(on))) return false;
  if (!firstDay || !lastDay) return true;
  const [first, last, date] = [firstDay.slice(5), lastDay.slice(5), on.slice(5)];
  const isInSeason = first <= last ? first <= date && date <= last : first <= date || date <= last;
  return isInSeason || (firstDay <= on && on <= lastDay);
}

/** The rider's own notes, and those of others that have not expired and that the rider has neither put away nor copied. */
export function notesShown(
  own: readonly PathNote[],
  shared: readonly SharedNote[],
  votes: readonly NoteVote[],
  today: Day,
): MapNote[] {
  const voteOn = new Map(votes.map((vote) => [vote.noteId, vote]));
  const ownAt = new Map(own.map(({ lat, lng }) => [lat, lng]));
  function isPutAway({ id: noteId, seenOn, lat, lng }: SharedNote) {
    const vote = voteOn.get(noteId);
    if (vote?.verdict === 'reported' || ownAt.get(lat) === lng) return true;
    return vote?.verdict === 'gone' && vote.day >= seenOn;
  }
  return [...own, ...shared.filter((note) => !note.ownId && note.shownUntil >= today && !isPutAway(note))];
}

/** A form's first guess: from September, or today if that is earlier, to the end of February. */
export function usualHuntingSeason(today: Day) {
  const year = Number(today.slice(0, 4)) - Number(today.slice(5) < '03');
  const firstDay = `${year}-09-01`;
  return {
    firstDay: today < firstDay ? today : firstDay,
    lastDay: addToDay(`${year + 1}-03-01`, { days: -1 }),
  };
}

/** The nearest hazard close to a rider, unless they noted it themselves today. */
export function warningNear(rider: LatLng, notes: MapNote[], today: Day) {
  const near = notes
    .filter(({ lat }) => Math.abs(lat - rider.lat) * METRES_PER_DEGREE <= WARN_WITHIN_M)
    .filter((note) => isWarning(note) && appliesOn(note, today) && !(isOwn(note) && note.seenOn === today))
    .map((note) => ({ note, distanceM: haversineM(rider, note) }))
    .filter(({ distanceM }) => distanceM <= WARN_WITHIN_M);
  return minBy(near, ({ distanceM }) => distanceM);
}
