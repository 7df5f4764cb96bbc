import { kebabCase } from 'es-toolkit/string';
import { z } from 'zod';
import { careCollections } from '../care/collections';
import { DAY, toInstant } from '../common/time';
import { invalidFields, NOT_YET, parseInput } from '../common/validation';
import { healthCollections } from '../health/collections';
import { historyCollections } from '../history/collections';
import { mapCollections } from '../map/collections';
import { safetyCollections } from '../safety/collections';
import type { Collection } from './collection';

const declared = {
  ...careCollections,
  ...healthCollections,
  ...historyCollections,
  ...mapCollections,
  ...safetyCollections,
};

export type CollectionName = keyof typeof declared;
export type InputOf<Name extends CollectionName> = z.input<(typeof declared)[Name]['schema']>;
export type FieldsOf<Name extends CollectionName> = z.output<(typeof declared)[Name]['schema']>;
export type RecordOf<Name extends CollectionName> = FieldsOf<Name> & { id: string; createdAt: string };

export type Fields = Record<string, unknown>;
export type AnyRecord = Fields & { id: string; createdAt: string };

export const collections: Record<CollectionName, Collection> = declared;
export const collectionNames = Object.keys(declared) as CollectionName[];
export const collectionPath = (name: CollectionName) => `/api/${kebabCase(name)}`;

export const referencesOf = (name: CollectionName) =>
  Object.entries(collections[name].references ?? {}).map(([field, { collection, onDelete }]) => ({
    field,
    parent: collection as CollectionName,
    onDelete,
  }));

export function parseRecord(name: CollectionName, input: unknown): Fields {
  const fields = parseInput(collections[name].schema, input);
  const faults = collections[name].check?.(fields);
  if (faults) throw invalidFields(faults);
  return fields;
}

/** A day's grace, since only the phone knows what day it is there. */
export function refuseFuture(name: CollectionName, record: Fields, now: number) {
  for (const field of collections[name].past ?? [])
    if (String(record[field] ?? '') > toInstant(now + DAY)) throw invalidFields({ [field]: NOT_YET });
}

const changesSchema = z.record(z.string(), z.unknown());

/** Checks the record as it would be after the changes, and returns the fields that would differ. */
export function parseChanges(name: CollectionName, current: Fields, input: unknown): Fields {
  const changes = parseInput(changesSchema, input);
  const changed = Object.entries(parseRecord(name, { ...current, ...changes })).filter(
    ([field, value]) => field in changes && JSON.stringify(value) !== JSON.stringify(current[field]),
  );
  return Object.fromEntries(changed);
}

/** What changed in an account since a cursor. */
export interface SyncPage {
  records: Partial<Record<CollectionName, AnyRecord[]>>;
  deleted: { collection: CollectionName; id: string }[];
  /** True when the account's own profile changed. */
  profileChanged: boolean;
  cursor: string;
  more: boolean;
}
