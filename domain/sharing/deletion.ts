import { z } from 'zod';
import { id, text, whole } from '../common/fields';
import { bilingual } from '../common/language';

export const DELETION_DAYS = 30;

export const UNDO_PARENT_FIRST = bilingual(
  'What this belonged to was deleted too. Undo that deletion first.',
  'L’élément dont ceci dépendait a aussi été supprimé. Annulez d’abord cette suppression-là.',
);

/** Tells an owner what a member deleted. The server keeps the records, so that it can be undone. */
export const deletionSchema = z.object({
  horseId: id,
  collection: text(1, 60),
  fields: z.record(z.string(), z.unknown()),
  /** How many records hung on it, and went with it. */
  attached: whole(0, 1_000_000),
});
