import { z } from 'zod';
import { id, optional, text } from '../common/fields';

export const PAPER_KINDS = ['invoice', 'prescription', 'passport', 'report', 'photo', 'other'] as const;
export const MAX_PAPER_TITLE = 120;

export const paperSchema = z.object({
  horseId: id,
  careEventId: optional(id),
  episodeId: optional(id),
  mediaId: id,
  format: z.enum(['image', 'pdf']),
  kind: z.enum(PAPER_KINDS).default('other'),
  title: optional(text(1, MAX_PAPER_TITLE)),
});

export type Paper = z.output<typeof paperSchema> & { id: string; createdAt: string };
