import { z } from 'zod';
import { id, instant, optional, text } from '../common/fields';
import { toInstant } from '../common/time';
import { parseInput } from '../common/validation';
import type { CollectionName, Fields } from '../records/collections';
import { sharingOf } from './declarations';

export const signatureSchema = z.object({
  addedBy: optional(id),
  /** An account or a link. Null, like the name, once that account is deleted. */
  doneBy: optional(id),
  doneByName: optional(text(1, 120)),
  doneAt: optional(instant),
});

/** Who added a record, and who did what it reports. No request sets it, and records of release 1.0.0 have none. */
export type Signature = Partial<z.output<typeof signatureSchema>>;

export const UNSIGNED = signatureSchema.parse({});
export const SIGNATURE_FIELDS = Object.keys(UNSIGNED);

export interface Author {
  id: string;
  name: string;
}

/** What a record reports as done or decided, if anything. */
export function deedOf(name: CollectionName, record: Fields | undefined): unknown {
  const signed = sharingOf(name)?.signed;
  if (!signed || !record) return undefined;
  return signed === true || signed(record);
}

export const signatureBy = ({ id: authorId, name }: Author, at: number): Signature => ({
  addedBy: authorId,
  doneBy: authorId,
  doneByName: name,
  doneAt: toInstant(at),
});

/** A record takes the writer's signature when what it reports changes, and keeps its own through other edits. */
export function signatureAfter(
  name: CollectionName,
  before: Fields | undefined,
  after: Fields,
  writer: Signature,
): Signature {
  if (!sharingOf(name)?.signed) return {};
  const deed = deedOf(name, after);
  const doer: Signature = !deed ? UNSIGNED : before && deed === deedOf(name, before) ? before : writer;
  const { doneBy = null, doneByName = null, doneAt = null } = doer;
  return { addedBy: ((before ?? writer) as Signature).addedBy ?? null, doneBy, doneByName, doneAt };
}

/** A copy that comes back after a restore brings its signature. A member's copy is believed only about that member. */
export function signatureRestored(
  name: CollectionName,
  before: Fields | undefined,
  after: Fields,
  copy: Fields,
  memberId?: string,
): Signature {
  if (!sharingOf(name)?.signed) return {};
  const claimed = parseInput(signatureSchema, copy);
  const kept = signatureAfter(name, before, after, { addedBy: memberId ?? claimed.addedBy });
  const deed = deedOf(name, after);
  const isBelieved = !!deed && deed === deedOf(name, copy) && (!memberId || claimed.doneBy === memberId);
  return isBelieved && (claimed.doneAt ?? '') > (kept.doneAt ?? '')
    ? { ...claimed, addedBy: kept.addedBy }
    : kept;
}
