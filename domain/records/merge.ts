import { mapValues, pick, pickBy } from 'es-toolkit/object';
import type { Fields } from './collections';
import { groupOf, isSame, type Change, type MergeRules, type Stamps } from './edit';
import { correctedTime } from './editTime';

const REST = '*';
/** An implied value only just passes the one it replaces, so any entry made since then beats it. */
const IMPLIED_STEP = 20;
const DERIVED_STEP = 1;
const OWN_STEP = 1000;

/** For each field, the phone on which its value was typed. `*` is as in `Stamps`. */
export type Typists = Record<string, string | null>;

export interface Stamped<Values extends Fields = Fields> {
  fields: Values;
  stamps: Stamps;
  /** Known to the server alone. */
  typists?: Typists;
}

export interface Merged extends Required<Stamped> {
  /** Typed values that lost to one which their rider had not seen. */
  losses: { phoneId: string; field: string; value: unknown }[];
}

/** Where a change comes from, and when it was made, in milliseconds on the server's clock. */
export interface Origin {
  at: number;
  phoneId?: string;
}

function noteOn<Note>(rules: MergeRules, fields: Fields, notes: Record<string, Note>, field: string) {
  if (field in notes) return notes[field];
  return isSame(fields[field], rules.defaults[field]) ? undefined : notes[REST];
}

/** A default has 0. A value from before stamps were kept is older than any edit. */
const stampOf = (rules: MergeRules, { fields, stamps }: Stamped, field: string) =>
  noteOn(rules, fields, { [REST]: OWN_STEP, ...stamps }, field) ?? 0;

const typistOf = (rules: MergeRules, { fields, typists = {} }: Stamped, field: string) =>
  noteOn(rules, fields, typists, field) ?? null;

/** Gives an update the stamps of the values that it replaces, as far as `known` still has those values. */
export function withSeen<Kind extends Change>(rules: MergeRules, known: Stamped | undefined, change: Kind) {
  if (change.action !== 'update' || !known) return change;
  const { was = known.fields } = change;
  const seen = mapValues(change.fields, (_, field) =>
    isSame(was[field], known.fields[field]) ? (change.seen?.[field] ?? stampOf(rules, known, field)) : 0,
  );
  return { ...change, seen };
}

/**
 * Fixes those stamps as the update is made, since another phone may enter the same value anew before it leaves.
 * A value that is itself `unsent` has no stamp yet.
 */
export function withSeenNow<Kind extends Change>(
  rules: MergeRules,
  known: Stamped | undefined,
  change: Kind,
  unsent: readonly { action: string; fields?: Fields }[],
) {
  if (change.action !== 'update' || !known) return change;
  const settled = pickBy(change.fields, (_, field) => !unsent.some(({ fields = {} }) => field in fields));
  return { ...change, seen: mapValues(settled, (_, field) => stampOf(rules, known, field)) };
}

function stamp(rules: MergeRules, change: Change, { at, phoneId }: Origin): Required<Stamped> {
  const { fields } = change;
  if (change.action === 'restore') return { fields, stamps: change.stamps, typists: {} };
  const stamps: Stamps = {};
  const typists: Typists = {};
  const { implied = [] } = change;
  const listed =
    change.action === 'update'
      ? Object.keys(fields)
      : [REST, ...implied.filter((field) => !isSame(fields[field], rules.defaults[field]))];
  for (const field of listed) {
    const seen = (change.action === 'update' && change.seen?.[field]) || 0;
    const isImplied = implied.includes(field);
    stamps[field] = isImplied ? seen + IMPLIED_STEP : Math.max(Math.round(at) * 1000, seen + OWN_STEP);
    typists[field] = isImplied ? null : (phoneId ?? null);
  }
  return { fields, stamps, typists };
}

/** A plain PUT or PATCH replaces what differs, whatever its stamp. */
function overriding(rules: MergeRules, stored: Stamped, { fields }: Change): Change {
  const differing = Object.keys(fields).filter((field) => !isSame(fields[field], stored.fields[field]));
  return withSeen(rules, stored, { action: 'update', fields: pick(fields, differing), was: stored.fields });
}

/** The one rule for what a change makes of a record, on the server and on the phone. */
export function merge(rules: MergeRules, stored: Stamped | undefined, asked: Change, origin: Origin): Merged {
  if (!stored) return { ...stamp(rules, asked, origin), losses: [] };
  const change = asked.action === 'restore' || asked.made ? asked : overriding(rules, stored, asked);
  const incoming = stamp(rules, change, origin);
  const result: Merged = {
    fields: { ...stored.fields },
    stamps: { ...stored.stamps },
    typists: { ...stored.typists },
    losses: [],
  };

  const sent = rules.fields.filter((field) => field in change.fields);
  for (const field of sent) {
    const group = groupOf(rules, field).filter((each) => sent.includes(each));
    const latest = (side: Stamped) => Math.max(...group.map((each) => stampOf(rules, side, each)));
    const isUnchanged = isSame(incoming.fields[field], stored.fields[field]);
    const lead = latest(incoming) - latest(stored);
    if (lead < 0 || (lead === 0 && isUnchanged)) continue;
    result.fields[field] = incoming.fields[field];
    result.stamps[field] = latest(incoming);
    result.typists[field] =
      typistOf(rules, incoming, field) ?? (isUnchanged ? typistOf(rules, stored, field) : null);
  }
  if (change.action === 'restore') return result;

  const { was, seen = {} } = change.action === 'update' ? change : { was: undefined };
  const base = was ? { ...stored.fields, ...was } : null;
  const wanted = { ...(base ?? stored.fields), ...change.fields };
  const unseen = rules.fields.filter((field) =>
    field in seen
      ? seen[field] !== stampOf(rules, stored, field)
      : !base || !isSame(base[field], stored.fields[field]),
  );
  if (unseen.length === 0) return result;

  const overrides = rules.resolve?.({ base, stored: stored.fields, incoming: wanted, merged: result.fields });
  for (const [field, value] of Object.entries(overrides ?? {})) {
    if (value === undefined || isSame(value, result.fields[field])) continue;
    result.stamps[field] = stampOf(rules, result, field) + IMPLIED_STEP;
    result.typists[field] = null;
    result.fields[field] = value;
  }

  for (const field of rules.fields) {
    const [kept, theirs, ours] = [result.fields[field], stored.fields[field], wanted[field]];
    if (isSame(theirs, ours)) continue;
    const [theirPhone, ourPhone] = [typistOf(rules, stored, field), typistOf(rules, incoming, field)];
    if (ourPhone && isSame(kept, theirs)) result.losses.push({ phoneId: ourPhone, field, value: ours });
    if (theirPhone && theirPhone !== origin.phoneId && unseen.includes(field) && isSame(kept, ours))
      result.losses.push({ phoneId: theirPhone, field, value: theirs });
  }
  return result;
}

/** Stamps values that the server worked out itself, so that they come back after a restore. `was` has the old ones. */
export const stampDerived = (rules: MergeRules, was: Stamped, isNews: boolean) => ({
  stamps: {
    ...was.stamps,
    ...mapValues(was.fields, (_, field) => stampOf(rules, was, field) + (isNews ? DERIVED_STEP : 0)),
  },
  typists: { ...was.typists, ...mapValues(was.fields, () => null) },
});

/** A deletion always wins. These are the values that were typed since its phone saw the record. */
export const lossesToDeletion = (
  rules: MergeRules,
  stored: Stamped,
  seen: Stamps,
  deleterId?: string,
): Merged['losses'] =>
  rules.fields.flatMap((field) => {
    const phoneId = typistOf(rules, stored, field);
    const wasSeen = stampOf(rules, stored, field) === (seen[field] ?? seen[REST]);
    return phoneId && phoneId !== deleterId && !wasSeen
      ? { phoneId, field, value: stored.fields[field] }
      : [];
  });

/** What the server will make of an unsent change, as far as the phone can tell. */
export const foresee = (rules: MergeRules, known: Stamped | undefined, change: Change): Stamped =>
  merge(rules, known, withSeen(rules, known, change), {
    at: change.action !== 'restore' && change.made ? correctedTime(change.made) : 0,
  });
