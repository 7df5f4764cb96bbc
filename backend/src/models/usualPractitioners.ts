import type { AnyRecord, Fields } from '@licol/domain/records/collections';
import { rows } from '../config/db';
import { logDerived, type AccountWrite } from './recordChanges';

type Changed = { after?: AnyRecord }[];

/** A new name or number in the book reaches the horses whose usual practitioner this is. */
export async function copyToUsualPractitioners(write: AccountWrite, changed: Changed) {
  const updated = await rows<{ id: string; was: Fields }>(
    write.db,
    `UPDATE usual_practitioners AS usual SET name = book.name, phone = book.phone
     FROM practitioners AS book, usual_practitioners AS was
     WHERE book.id = ANY($1) AND was.practitioner_id = book.id AND usual.id = was.id
       AND (was.name, was.phone) IS DISTINCT FROM (book.name, book.phone)
     RETURNING usual.id, json_build_object('name', was.name, 'phone', was.phone) AS was`,
    [changed.flatMap(({ after }) => after?.id ?? [])],
  );
  if (updated.length > 0) await logDerived(write, 'usualPractitioners', updated);
}

/** A member can only name the horse's usual practitioner. The owner finds that care under them in the book. */
export async function linkToUsualPractitioners({ db, onlyHorseId }: AccountWrite, changed: Changed) {
  const ids = changed.flatMap(({ after }) =>
    after?.practitionerName && !after.practitionerId ? after.id : [],
  );
  if (!onlyHorseId || ids.length === 0) return;
  await rows(
    db,
    `UPDATE care_events SET practitioner_id = usual.practitioner_id FROM usual_practitioners AS usual
     WHERE care_events.id = ANY($1) AND usual.horse_id = $2 AND usual.name = practitioner_name`,
    [ids, onlyHorseId],
  );
}
