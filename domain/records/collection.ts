import type { z } from 'zod';
import type { FieldMessages } from '../common/validation';

export interface Reference {
  collection: string;
  /** What becomes of this record when the one it points to is deleted. */
  onDelete: 'delete' | 'clear';
  /** Fields that this record takes from the one it points to, and loses with it. */
  copies?: readonly string[];
}

export const OF_HORSE = { horseId: { collection: 'horses', onDelete: 'delete' } } as const;

/** An edit that meets a record which has changed since its phone saw it. */
export interface Conflict<Fields> {
  /** The record as that phone saw it. Null when both phones created it. */
  base: Fields | null;
  /** What the other phone left. */
  stored: Fields;
  /** `base` with the edit. */
  incoming: Fields;
  /** The result field by field. */
  merged: Fields;
}

/** A kind of record that belongs to one account, lives on its phones and syncs. */
export interface Collection<Schema extends z.ZodObject = z.ZodObject> {
  /** Every field but `id` and `createdAt`. Each is a column of the table named after the collection. */
  schema: Schema;
  /** The most that one account may hold. */
  limit: number;
  references?: Record<string, Reference>;
  /** Days and years that cannot be in the future. */
  past?: string[];
  /** Fields that name uploaded files, by id or by address. */
  files?: string[];
  /** Whether every phone downloads a record's files before they are opened. */
  fetchesFilesAhead?: true | { field: string; oneOf: readonly unknown[] };
  /** Fields that win or lose a conflict as one. */
  together?: string[][];
  /** Rules that span fields, checked on the whole record. */
  check?(fields: z.output<Schema>): FieldMessages | undefined;
  /** Overrides fields of a conflict's result. It must give the same when `stored` and `incoming` swap. */
  resolve?(conflict: Conflict<z.output<Schema>>): Partial<z.output<Schema>> | undefined;
}

export const defineCollection = <Schema extends z.ZodObject>(collection: Collection<Schema>) => collection;
