import type { z } from 'zod';
import type { FieldMessages } from '../common/validation';

export interface Reference {
  collection: string;
  /** What becomes of this record when the one it points to is deleted. */
  onDelete: 'delete' | 'clear';
}

export const OF_HORSE = { horseId: { collection: 'horses', onDelete: 'delete' } } as const;

/** A kind of record that belongs to one account, lives on its phones and syncs. */
export interface Collection<Schema extends z.ZodObject = z.ZodObject> {
  /** Every field but `id` and `createdAt`. Each is a column of the table named after the collection. */
  schema: Schema;
  /** The most that one account may hold. */
  limit: number;
  references?: Record<string, Reference>;
  /** Days and years that cannot be in the future. */
  past?: string[];
  /** Rules that span fields, checked on the whole record. */
  check?(fields: z.output<Schema>): FieldMessages | undefined;
}

export const defineCollection = <Schema extends z.ZodObject>(collection: Collection<Schema>) => collection;
