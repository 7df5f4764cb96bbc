import { ARCHIVE_REASONS, type Horse } from '@licol/domain/care/horse';
import { useTranslation } from 'react-i18next';
import {
  archiveHorse,
  bringHorseBack,
  deleteHorse,
  endedByArchiving,
  sharedWithoutIt,
} from '../../stores/care/horses';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Asks first, and resolves to whether the record was deleted. `dropEdits` spares its form a second question. */
export function useDelete(collection: 'horses' | 'practitioners') {
  const { t } = useTranslation(['care', 'common']);
  const stores = useStores();
  const { confirm, failed } = useFeedback();
  return async ({ id, name }: { id: string; name: string }, dropEdits: () => void) => {
    const question = {
      title: t('deletion.title', { name }),
      body: t(`deletion.${collection}`),
      label: t('common:delete'),
    };
    if (!(await confirm({ ...question, icon: 'trash', destructive: true }))) return false;
    dropEdits();
    return stores.records
      .save((batch) =>
        collection === 'horses' ? deleteHorse(batch, stores, id) : batch.remove(collection, id),
      )
      .then(() => true, failed);
  };
}

export function useArchive(horse: Horse) {
  const { id, name } = horse;
  const { t } = useTranslation('care');
  const stores = useStores();
  const { ask, failed } = useFeedback();
  return {
    async restore() {
      const question = {
        title: t('archive.back.question', { name }),
        body: t('archive.back.body'),
        choices: (['away', 'mistake'] as const).map((answer) => ({
          answer,
          label: t(`archive.back.${answer}`),
        })),
      };
      const hasEndedAny = [...endedByArchiving(stores, horse), ...sharedWithoutIt(stores, horse)].length > 0;
      const answer = hasEndedAny ? await ask({ ...question, icon: 'archive' }) : 'mistake';
      const wasAway = answer === 'away';
      if (answer)
        await stores.records.save((batch) => bringHorseBack(batch, stores, horse, { wasAway })).catch(failed);
    },
    async archive() {
      const choices = ARCHIVE_REASONS.map((answer) => ({ answer, label: t(`archive.reasons.${answer}`) }));
      const reason = await ask({
        title: t('archive.question', { name }),
        body: t('archive.effect'),
        icon: 'archive',
        choices,
      });
      if (reason) await stores.records.save((batch) => archiveHorse(batch, stores, id, reason)).catch(failed);
    },
  };
}
