import type { Ration } from '@licol/domain/health/ration';
import type { FieldsOf } from '@licol/domain/records/collections';
import type { Records } from '../sync/records';

type Fields = FieldsOf<'rations'>;

export const createRations = (records: Records) => ({
  /** A ration that begins on the same day as another replaces it. */
  add(fields: Fields) {
    const sameDay = records
      .where('rations', 'horseId', fields.horseId)
      .find(({ firstDay }) => firstDay === fields.firstDay);
    return records.create('rations', fields, sameDay?.id);
  },
  correct: ({ id }: Ration, edited: Partial<Fields>) => records.update('rations', id, edited),
  remove: ({ id }: Ration) => records.saveUndoable((batch) => batch.remove('rations', id)),
});
