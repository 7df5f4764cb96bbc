import { z } from 'zod';
import { derivedId } from '../common/derivedId';
import { id, optional, text } from '../common/fields';

/** What the owner adds to the page for whoever looks after the horse. */
export const stableSheetSchema = z.object({
  horseId: id,
  phone: optional(text(1, 40)),
  instructions: optional(text(1, 1000)),
});

export const stableSheetId = (horseId: string) => derivedId('stable-sheet', horseId);
