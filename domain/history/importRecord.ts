import { z } from 'zod';
import { id, text, whole } from '../common/fields';

/** One import of a spreadsheet, kept so that it can be undone. What it added is known by its ids: see import/ids.ts. */
export const importSchema = z.object({
  fileName: text(1, 300),
  /** The same for the same file on every phone. */
  fingerprint: id,
  added: whole(0, 1_000_000),
  completed: whole(0, 1_000_000),
  undone: z.boolean().default(false),
});

export const COMPLETED_FIELDS = [
  'status',
  'cost',
  'notes',
  'practitionerName',
  'diseases',
  'product',
  'batch',
] as const;

const fieldValues = z.partialRecord(
  z.enum(COMPLETED_FIELDS),
  z.union([text(1, 5000), z.array(text(1, 20)).max(10)]).nullable(),
);

/** The blanks that an import filled in on care that was already logged. */
export const importChangeSchema = z.object({
  importId: id,
  careEventId: id,
  before: fieldValues,
  filled: fieldValues,
});

export type Import = z.output<typeof importSchema> & { id: string; createdAt: string };
export type ImportChange = z.output<typeof importChangeSchema> & { id: string };
