import { LANGUAGES } from '@licol/domain/common/language';
import { fold } from '@licol/domain/common/text';
import { homeOf } from '@licol/domain/map/savedPlace';
import type { FieldsOf } from '@licol/domain/records/collections';
import type { Core } from '../core';
import type { Batch } from '../sync/records';

type Fields = FieldsOf<'savedPlaces'>;

/** Keeps to one home, and the account's `homeLat` and `homeLng` on it. */
export function createSavedPlaces({ records, profile, i18n }: Pick<Core, 'records' | 'profile' | 'i18n'>) {
  const home = () => homeOf(records.list('savedPlaces'));

  async function save<Result>(describe: (batch: Batch) => Result) {
    const before = home();
    const result = await records.save(describe);
    const after = home();
    if (after?.lat !== before?.lat || after?.lng !== before?.lng)
      await profile.change({ homeLat: after?.lat ?? null, homeLng: after?.lng ?? null });
    return result;
  }

  function moveHouse(batch: Batch, newHomeId: string) {
    const wordsForHome = LANGUAGES.map((lng) => fold(i18n.t('map:saved.kinds.home', { lng })));
    for (const { id, name } of records.where('savedPlaces', 'kind', 'home')) {
      const renamed = wordsForHome.includes(fold(name)) ? i18n.t('map:saved.formerHome') : name;
      if (id !== newHomeId) batch.update('savedPlaces', id, { kind: 'other', name: renamed });
    }
  }

  return {
    create: (fields: Fields) =>
      save((batch) => {
        const id = batch.create('savedPlaces', fields);
        if (fields.kind === 'home') moveHouse(batch, id);
        return id;
      }),
    update: (id: string, changes: Partial<Fields>) =>
      save((batch) => {
        batch.update('savedPlaces', id, changes);
        if (changes.kind === 'home') moveHouse(batch, id);
      }),
    remove: (id: string) => save((batch) => batch.remove('savedPlaces', id)),
  };
}
