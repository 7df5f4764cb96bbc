import { collections, parentsFirst } from '@licol/domain/records/collections';
import type { Edit } from '@licol/domain/records/edit';
import type { ConfirmedRecords } from './confirmedRecords';
import type { HorseAccess } from './horseAccess';

/** All that the phone holds, as edits. */
export const editsRestoring = (confirmed: ConfirmedRecords, { sharedHorseOf }: HorseAccess): Edit[] =>
  parentsFirst.flatMap((collection) => {
    const { records, stamps, deleted } = confirmed.of(collection);
    const deletions = [...deleted].map(([id, sharedHorseId]): Edit => ({
      action: 'delete',
      collection,
      id,
      sharedHorseId,
      isRepeat: true,
    }));
    const copies = [...records.values()].map((record): Edit => {
      const { id, createdAt, ...fields } = record;
      const sharedHorseId = sharedHorseOf(collection, record);
      return { action: 'restore', collection, id, sharedHorseId, createdAt, fields, stamps: stamps.get(id)! };
    });
    // Deleting first could empty a group, such as a visit, that a newer record belongs to.
    const needsRoom = records.size + deleted.size > collections[collection].limit;
    return needsRoom ? deletions.concat(copies) : copies.concat(deletions);
  });
