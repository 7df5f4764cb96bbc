import type { Ration } from '@licol/domain/health/ration';
import type { FieldsOf } from '@licol/domain/records/collections';
import { newSharedId, type Sources } from '../care/sources';

type Fields = FieldsOf<'rations'>;

export const createRations = ({ records, devices }: Sources) => ({
  /** A ration that begins on the same day as another replaces it, whichever phone entered that one. */
  add(fields: Fields) {
    const sameDay = records
      .where('rations', 'horseId', fields.horseId)
      .find(({ firstDay }) => firstDay === fields.firstDay);
    const id =
      sameDay?.id ?? newSharedId({ records, devices }, 'rations', 'ration', fields.horseId, fields.firstDay);
    return records.create('rations', fields, id);
  },
  correct: ({ id }: Ration, edited: Partial<Fields>) => records.update('rations', id, edited),
  remove: ({ id }: Ration) => records.saveUndoable((batch) => batch.remove('rations', id)),
});
