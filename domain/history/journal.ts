import { z } from 'zod';
import { id, instant, optional, text } from '../common/fields';
import { bilingual } from '../common/language';

const EMPTY = bilingual('Write a note, or add a photo.', 'Écrivez une note ou ajoutez une photo.');

export const journalEntrySchema = z.object({
  horseId: id,
  episodeId: optional(id),
  notedAt: instant,
  notes: optional(text(1, 5000)),
  mediaId: optional(id),
});

export type JournalEntry = z.output<typeof journalEntrySchema> & { id: string; createdAt: string };

export const checkJournalEntry = ({ notes, mediaId }: Pick<JournalEntry, 'notes' | 'mediaId'>) =>
  notes || mediaId ? undefined : { notes: EMPTY };

export type JournalPhoto = JournalEntry & { mediaId: string };

/** Oldest first. */
export const photosAmong = (entries: readonly JournalEntry[]) =>
  entries
    .filter((entry): entry is JournalPhoto => !!entry.mediaId)
    .sort((a, b) => (a.notedAt < b.notedAt ? -1 : 1));
