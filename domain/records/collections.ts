import { memoize } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { kebabCase } from 'es-toolkit/string';
import { z } from 'zod';
import { careCollections } from '../care/collections';
import { mediaIdOf } from '../common/media';
import { DAY, toInstant } from '../common/time';
import { invalidFields, NOT_YET, parseInput } from '../common/validation';
import { healthCollections } from '../health/collections';
import { historyCollections } from '../history/collections';
import { mapCollections } from '../map/collections';
import { safetyCollections } from '../safety/collections';
import { sharingCollections } from '../sharing/collections';
import type { Signature } from '../sharing/signature';
import type { Collection } from './collection';

const declared = {
  ...sharingCollections,
  ...careCollections,
  ...healthCollections,
  ...historyCollections,
  ...mapCollections,
  ...safetyCollections,
};

export type CollectionName = keyof typeof declared;
export type InputOf<Name extends CollectionName> = z.input<(typeof declared)[Name]['schema']>;
export type FieldsOf<Name extends CollectionName> = z.output<(typeof declared)[Name]['schema']>;
export type RecordOf<Name extends CollectionName> = FieldsOf<Name> &
  Signature & { id: string; createdAt: string };

export type Fields = Record<string, unknown>;
export type AnyRecord = Fields & { id: string; createdAt: string };

export const collections: Record<CollectionName, Collection> = declared;
export const collectionNames = Object.keys(declared) as CollectionName[];
export const collectionPath = (name: CollectionName) => `/api/${kebabCase(name)}`;

export const referencesOf = memoize((name: CollectionName) =>
  Object.entries(collections[name].references ?? {}).map(
    ([field, { collection, onDelete, copies = [] }]) => ({
      field,
      parent: collection as CollectionName,
      onDelete,
      copies,
      /** What the record's fields become once the one it points to is gone. */
      cleared: Object.fromEntries([field, ...copies].map((each) => [each, null])),
    }),
  ),
);

/** The references to what a record cannot be without. */
export const anchorsOf = memoize((name: CollectionName) =>
  referencesOf(name).filter(({ onDelete }) => onDelete === 'delete'),
);

function depthOf(name: CollectionName, below: CollectionName[] = []): number {
  const parents = below.includes(name) ? [] : referencesOf(name);
  return Math.max(0, ...parents.map(({ parent }) => 1 + depthOf(parent, [...below, name])));
}

/** Each collection after those that it points to. */
export const parentsFirst = [...collectionNames].sort((a, b) => depthOf(a) - depthOf(b));

export const fieldNamesOf = memoize((name: CollectionName) => Object.keys(collections[name].schema.shape));

/** The value of each field that a request may leave out. */
export const defaultsOf = memoize((name: CollectionName): Fields => {
  const parsed = Object.entries<z.ZodType>(collections[name].schema.shape).map(
    ([field, schema]) => [field, schema.safeParse(undefined).data] as const,
  );
  return Object.fromEntries(parsed.filter(([, value]) => value !== undefined));
});

const defaultedFieldsOf = memoize((name: CollectionName) => Object.keys(defaultsOf(name)));

/** Gives a record from an older release the fields added since. */
export function withDefaults<Stored extends Fields>(name: CollectionName, record: Stored): Stored {
  for (const field of defaultedFieldsOf(name))
    if (record[field] === undefined) return { ...defaultsOf(name), ...record };
  return record;
}

export const fileIdsOf = (name: CollectionName, record: Fields): string[] =>
  (collections[name].files ?? [])
    .flatMap((field) => (record[field] as string | string[] | null) ?? [])
    .map((file) => (file.startsWith('/') ? mediaIdOf(file) : file));

export function checkRecord(name: CollectionName, fields: Fields): Fields {
  const faults = collections[name].check?.(fields);
  if (faults) throw invalidFields(faults);
  return fields;
}

export const parseRecord = (name: CollectionName, input: unknown): Fields =>
  checkRecord(name, parseInput(collections[name].schema, input));

/** A day's grace, since only the phone knows what day it is there. */
export function refuseFuture(name: CollectionName, record: Fields, now: number) {
  for (const field of collections[name].past ?? [])
    if (String(record[field] ?? '') > toInstant(now + DAY)) throw invalidFields({ [field]: NOT_YET });
}

const changesSchema = z.record(z.string(), z.unknown());

/** Parses the fields given. Rules that span fields are left to `checkRecord`. */
export function parseChanges(name: CollectionName, current: Fields, input: unknown): Fields {
  const changes = parseInput(changesSchema, input);
  return pick(parseInput(collections[name].schema, { ...current, ...changes }), Object.keys(changes));
}
