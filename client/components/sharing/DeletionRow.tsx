import type { CollectionName, RecordOf } from '@licol/domain/records/collections';
import { DELETION_DAYS } from '@licol/domain/sharing/deletion';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useHorseName } from '../../hooks/care/useHorses';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { dotted } from '../../utils/dotted';
import { CareRow, RowAction } from '../care/CareRow';
import { useRecordLook } from './DeedRow';
import { SignedBy } from './SignedBy';

/** What a member deleted, for the owner to put back. */
export function DeletionRow({ deletion }: { deletion: RecordOf<'deletions'> }) {
  const { t } = useTranslation('sharing');
  const { sharing, records } = useStores();
  const { ask, done, failed } = useFeedback();
  const { id, horseId, attached } = deletion;
  const look = useRecordLook(deletion.collection as CollectionName, { ...deletion.fields, horseId });
  const title = t('deletion.title', { what: look.title });
  const restore = useAction(() =>
    sharing.undoDeletion(id).then(() => done(t('deletion.restored')), failed),
  ).run;

  async function choose() {
    const answer = await ask({
      icon: 'trash',
      title,
      body: compact([
        look.detail,
        attached > 0 && t('deletion.attached', { count: attached }),
        t('deletion.kept', { days: DELETION_DAYS }),
      ]).join('\n'),
      choices: [
        { answer: 'restore', label: t('deletion.restore') },
        { answer: 'confirm', label: t('deletion.confirm'), destructive: true },
      ],
    });
    if (answer === 'restore') await restore();
    else if (answer) await records.remove('deletions', id).catch(failed);
  }

  return (
    <CareRow
      icon="trash"
      tone="danger"
      title={title}
      detail={dotted(useHorseName(horseId), look.detail)}
      note={<SignedBy records={[deletion]} day={useToday()} />}
      onPress={choose}
    >
      <RowAction icon="arrow-undo" label={t('deletion.restore')} subject={look.title} onPress={restore} />
    </CareRow>
  );
}
