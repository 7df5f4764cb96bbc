import { DAY } from '@licol/domain/common/time';
import {
  anchorsOf,
  checkRecord,
  parseChanges,
  parseRecord,
  refuseFuture,
  type CollectionName,
  type Fields,
} from '@licol/domain/records/collections';
import { rulesOf, type Stamps } from '@licol/domain/records/edit';
import { merge, type Merged, type Stamped } from '@licol/domain/records/merge';
import { canWrite, hiddenFields, setsHiddenCost, withoutHidden } from '@licol/domain/sharing/can';
import { signatureAfter, signatureBy, signatureRestored } from '@licol/domain/sharing/signature';
import { mapValues, omit, uniq } from 'es-toolkit';
import { beyondRole, found, notFound } from '../utils/httpError';
import { originOf, type SentEdit, type Writer } from './editOrigin';
import { adoptFiles, filesAdded, mayAttachFiles } from './horseFiles';
import { deletedAmong, refuseOthers, type AccountWrite } from './recordChanges';
import { deleteForGood } from './recordDeletions';
import { SERVER_EXTRAS } from './recordExtras';
import { findStamped, saveRecords } from './records';
import { admitRestoredMember, applyWaitingTerms } from './restoredMembers';
import { keepLosses } from './syncPhones';

type Write = Exclude<SentEdit, { action: 'delete' | 'expect' }>;

function parsed(edit: Write, stored: Stamped | undefined): Write {
  const name = edit.collection;
  if (edit.action !== 'update') return { ...edit, fields: parseRecord(name, edit.fields) };
  const { fields } = found(stored);
  const was = edit.was && parseChanges(name, fields, edit.was);
  return { ...edit, fields: parseChanges(name, fields, edit.fields), was };
}

/** Leaves out what a member's phone never saw, and stamps so far ahead that no later edit could pass them. */
function withinSight({ role, now }: Writer, edit: Write, stored: Fields | undefined): Write {
  const fields = withoutHidden(role, edit.collection, edit.fields, stored);
  const bounded = (stamps: Stamps) => mapValues(stamps, (stamp) => Math.min(stamp, (now + DAY) * 1000));
  if (edit.action === 'create') return { ...edit, fields };
  const hidden = hiddenFields(role, edit.collection);
  if (edit.action === 'restore') return { ...edit, fields, stamps: bounded(omit(edit.stamps, hidden)) };
  return {
    ...edit,
    fields,
    was: edit.was && omit(edit.was, hidden),
    seen: edit.seen && bounded(omit(edit.seen, hidden)),
  };
}

function mergeSigned(writer: Writer, sent: Write, before: Stamped | undefined) {
  const { role, author, now } = writer;
  const name = sent.collection;
  const memberId = role === 'owner' ? undefined : author.id;
  const edit = parsed(sent, before);
  if (edit.action !== 'restore') {
    refuseFuture(name, edit.fields, now);
    if (memberId && setsHiddenCost(role, name, edit.fields)) throw beyondRole();
  }
  const origin = originOf(edit, writer);
  const after = merge(
    rulesOf(name),
    before,
    memberId ? withinSight(writer, edit, before?.fields) : edit,
    origin,
  );
  const signature =
    edit.action === 'restore'
      ? signatureRestored(name, before?.fields, after.fields, sent.fields, memberId)
      : signatureAfter(name, before?.fields, after.fields, signatureBy(author, origin.at));
  Object.assign(after.fields, signature, { id: sent.id });
  // A hidden field is always unseen. It has lost only if one that it goes with has too.
  if (memberId && after.losses.every(({ field }) => hiddenFields(role, name).includes(field)))
    after.losses = [];
  return after;
}

async function refusalOf(
  writer: Writer,
  { collection, action }: Write,
  before: Fields | undefined,
  after: Fields,
) {
  const { write, role, author } = writer;
  const isAllowed =
    collection === 'horseMembers' && action === 'restore' && role === 'owner'
      ? await admitRestoredMember(write, before, after)
      : canWrite(role, collection, before, after, author.id);
  if (!isAllowed) return beyondRole;
  return role === 'owner' || (await mayAttachFiles(writer, collection, before, after)) ? undefined : notFound;
}

/** Those of the records that were deleted, or hang on one that was. */
async function deadAmong(write: AccountWrite, name: CollectionName, records: Fields[]) {
  const dead = await deletedAmong(
    write,
    name,
    records.map(({ id }) => id),
  );
  for (const { field, parent } of anchorsOf(name)) {
    const deadParents = await deletedAmong(write, parent, uniq(records.map((record) => record[field])));
    for (const record of records) if (deadParents.has(record[field])) dead.add(record.id);
  }
  return [...dead] as string[];
}

/** Merges creations and changes of one collection, within the writer's role. */
export async function applyWrites(writer: Writer, edits: SentEdit[]) {
  const name = edits[0]!.collection;
  const isRestoring = edits[0]!.action === 'restore';
  const write = { ...writer.write, isRestoring };
  const ids = uniq(edits.map(({ id }) => id));
  const read = async () =>
    new Map((await findStamped(write.db, [write.ownerId], name, ids)).map((each) => [each.fields.id, each]));
  let living = await read();
  const merged = new Map<string, Merged & { id: string }>();
  const returning: Fields[] = [];

  for (const edit of edits) {
    if (edit.wasApplied || edit.action === 'delete' || edit.action === 'expect') continue;
    const before = merged.get(edit.id) ?? living.get(edit.id);
    const after = mergeSigned(writer, edit, before);
    if (isRestoring && !before) after.fields.createdAt = edit.createdAt;
    const refusal = await refusalOf(writer, edit, before?.fields, after.fields);
    if (refusal && isRestoring) continue;
    if (refusal) throw refusal();
    if (before) checkRecord(name, after.fields);
    else if (isRestoring) returning.push(after.fields);
    after.losses.push(...(merged.get(edit.id)?.losses ?? []));
    merged.set(edit.id, { ...after, id: edit.id });
  }

  const dead = returning.length > 0 ? await deadAmong(write, name, returning) : [];
  await deleteForGood(write, name, dead);
  for (const id of dead) merged.delete(id);

  const results = [...merged.values()];
  const records = results.map(({ id, fields }) => ({ ...fields, id }));
  if (writer.role !== 'owner') await adoptFiles(writer, name, records);
  // After a restore, a member may have sent the file first. Naming it shows nothing until it is the owner's.
  else if (!isRestoring)
    await refuseOthers(
      write,
      'media',
      records.flatMap((after) => filesAdded(name, living.get(after.id)?.fields, after)),
    );
  const isTyped = !isRestoring && !!writer.phoneId;
  const saved = await saveRecords(
    write,
    name,
    records,
    results.map(({ stamps, typists }) => ({ stamps, typists, isTyped })),
  );
  await keepLosses(write, name, results);
  if (isRestoring && name === 'horses') await applyWaitingTerms(write);
  const { afterWrite } = SERVER_EXTRAS[name] ?? {};
  if (afterWrite) {
    // A copy that comes back is nobody's action on the stored record, so it is passed on as new.
    await afterWrite(
      write,
      saved.map((after) => ({ before: isRestoring ? undefined : living.get(after.id)?.fields, after })),
      isRestoring ? undefined : signatureBy(writer.author, originOf(edits.at(-1)!, writer).at),
    );
    living = await read();
  } else for (const fields of saved) living.set(fields.id, { fields, stamps: merged.get(fields.id)!.stamps });
  return { living: [...living.values()], gone: dead };
}
