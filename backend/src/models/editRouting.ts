import { id as idSchema } from '@licol/domain/common/fields';
import { anchorsOf } from '@licol/domain/records/collections';
import { sharingOf } from '@licol/domain/sharing/declarations';
import {
  ACCESS_ENDED,
  NO_LONGER_SHARED,
  NOT_THERE_YET,
  WAITS_FOR_RECORD,
} from '@licol/domain/sharing/member';
import { hasRight, outranks, type Right } from '@licol/domain/sharing/roles';
import { compact, uniq } from 'es-toolkit';
import { rows } from '../config/db';
import { beyondRole, HttpError, idTaken, notFound } from '../utils/httpError';
import { isSentAgain, type SentEdit, type Writer } from './editOrigin';
import type { WaitingCopy } from './waitingCopies';

/** Someone who sends edits: what they are in their own account, and for each horse that is shared with them. */
export interface Sender {
  own: Writer;
  byHorse: Map<string, Writer>;
}

/** Where a record is, or was. */
interface Place {
  ownerId: string;
  horseId: string | null;
  needs: Right | null;
  deleted: boolean;
}

function parentIdOf(edit: SentEdit) {
  const [anchor] = anchorsOf(edit.collection);
  const named = anchor && edit.action !== 'delete' && edit.action !== 'update' && edit.fields?.[anchor.field];
  return named ? idSchema.safeParse(named).data : undefined;
}

/** The records that tell whose accounts these edits reach. */
export const idsNamedBy = (edits: SentEdit[]) =>
  uniq(compact(edits.flatMap((edit) => [edit.id, parentIdOf(edit), edit.sharedHorseId])));

/** A member's copy brings back a record that they added. Anyone else's must come from a phone that can vouch for it. */
function awaitedBy(edit: SentEdit, userId: string) {
  const isOthers =
    edit.action === 'restore' && sharingOf(edit.collection)?.signed && edit.fields.addedBy !== userId;
  return (!isOthers && parentIdOf(edit)) || edit.id;
}

/** Who applies an edit. Otherwise it waits, is passed over, or is refused. */
function destinationOf(
  { own, byHorse }: Sender,
  edit: SentEdit,
  stored?: Place,
  parent?: Place,
): { writer?: Writer; waiting?: WaitingCopy } {
  const { sharedHorseId, heldAs } = edit;
  if (edit.action === 'create' && own.phoneId && stored && parent && stored.ownerId !== parent.ownerId)
    throw idTaken();
  const place = stored ?? parent;
  const writer = byHorse.get(place?.horseId ?? '');
  if (!writer && (!sharedHorseId || place?.ownerId === own.author.id)) return { writer: own };

  const awaitedId = stored ? edit.id : awaitedBy(edit, own.author.id);
  const isReadable = writer && hasRight(writer.role, place!.needs!);
  const applying = isReadable && (stored || awaitedId !== edit.id) ? writer : undefined;
  // What the present role allows is done now, and the rest once the owner's phone has put the higher one back.
  if (writer && heldAs && isSentAgain(edit) && outranks(heldAs, writer.role))
    return { writer: applying, waiting: { edit, horseId: place!.horseId!, awaitedId, awaitedRole: heldAs } };
  if (applying) return { writer };
  if (edit.wasApplied || edit.hasWaited || edit.action === 'expect') return {};

  const horseId = place ? place.horseId : sharedHorseId;
  const hasAccess = !!writer || byHorse.has(sharedHorseId!);
  if (isSentAgain(edit) || (edit.action === 'delete' && hasAccess && (!place || place.deleted)))
    return horseId && !place?.deleted && !(writer && stored) ? { waiting: { edit, horseId, awaitedId } } : {};
  if (!hasAccess) throw new HttpError(404, ACCESS_ENDED, NO_LONGER_SHARED);
  if (!place) throw new HttpError(404, NOT_THERE_YET, WAITS_FOR_RECORD);
  throw writer && sharedHorseId ? beyondRole() : notFound();
}

/** Sorts edits of one collection by who applies them. A stranger's fall to their own account, which refuses them. */
export async function routeEdits(sender: Sender, edits: SentEdit[]) {
  const name = edits[0]!.collection;
  const groups = new Map<Writer, SentEdit[]>();
  const waiting: WaitingCopy[] = [];
  const reachesOthers = sender.byHorse.size > 0 || edits.some(({ sharedHorseId }) => sharedHorseId);
  if (!sharingOf(name) || !reachesOthers) return { groups: groups.set(sender.own, edits), waiting };

  const logged = await rows<Place & { key: string }>(
    sender.own.write.db,
    `SELECT collection || record_id AS key, owner_id AS "ownerId", horse_id AS "horseId", needs, deleted
     FROM record_changes WHERE record_id = ANY($1)`,
    [idsNamedBy(edits)],
  );
  const places = new Map(logged.map((place) => [place.key, place]));
  for (const edit of edits) {
    const parent = places.get(`${anchorsOf(name)[0]?.parent}${parentIdOf(edit)}`);
    const destination = destinationOf(sender, edit, places.get(name + edit.id), parent);
    if (destination.waiting) waiting.push(destination.waiting);
    if (!destination.writer) continue;
    if (!groups.has(destination.writer)) groups.set(destination.writer, []);
    groups.get(destination.writer)!.push(edit);
  }
  return { groups, waiting };
}
