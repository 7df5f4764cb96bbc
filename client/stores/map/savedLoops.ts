import { unusedName, type NamedLoop } from '@licol/domain/map/savedLoop';
import type { Core } from '../core';

export const createSavedLoops = ({ records }: Pick<Core, 'records'>) => ({
  create(loop: NamedLoop) {
    const taken = records.list('savedLoops').map(({ name }) => name);
    return records.create('savedLoops', { ...loop, name: unusedName(loop.name, taken) });
  },
  update: (id: string, changes: Partial<NamedLoop>) => records.update('savedLoops', id, changes),
  /** Returns its undo. */
  remove: (id: string) => records.saveUndoable((batch) => batch.remove('savedLoops', id)),
});
