import { collections, parentsFirst } from '@licol/domain/records/collections';
import type { Edit } from '@licol/domain/records/edit';
import type { ConfirmedRecords } from './confirmedRecords';
import type { HorseAccess } from './horseAccess';

/** All that the phone holds, as edits. */
export function editsRestoring(
  confirmed: ConfirmedRecords,
  { sharedHorseOf, membershipOf }: HorseAccess,
): Edit[] {
  const through = (sharedHorseId?: string) =>
    sharedHorseId && { sharedHorseId, heldAs: membershipOf(sharedHorseId)?.role };

  return parentsFirst.flatMap((collection) => {
    const { records, stamps, deleted } = confirmed.of(collection);
    const deletions = [...deleted].map(([id, horseId]): Edit => ({
      action: 'delete',
      collection,
      id,
      isRepeat: true,
      ...through(horseId),
    }));
    const copies = [...records.values()].map((record): Edit => {
      const { id, createdAt, ...fields } = record;
      const shared = through(sharedHorseOf(collection, record));
      return { action: 'restore', collection, id, createdAt, fields, stamps: stamps.get(id)!, ...shared };
    });
    // Deleting first could empty a group, such as a visit, that a newer record belongs to.
    const needsRoom = records.size + deleted.size > collections[collection].limit;
    return needsRoom ? deletions.concat(copies) : copies.concat(deletions);
  });
}
