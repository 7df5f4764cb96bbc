import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useAddPaper } from '../../hooks/history/usePapers';
import { useAccess } from '../../hooks/useAccess';
import { useRecordsWhere } from '../../hooks/useRecords';
import { Button, Notice, Section } from '../kit';
import { PaperCard } from './PaperCard';

export function EventPapers({ eventId, horseId }: { eventId: string; horseId: string }) {
  const { t } = useTranslation('history');
  const papers = useRecordsWhere('papers', 'careEventId', eventId);
  const add = useAddPaper({ horseId, careEventId: eventId });
  const mayAdd = useAccess(horseId).has('log');
  if (!mayAdd && papers.length === 0) return null;
  return (
    <Section title={t('papers.title')}>
      {sortBy(papers, ['createdAt']).map((paper) => (
        <PaperCard key={paper.id} paper={paper} />
      ))}
      <Notice message={add.error} />
      {mayAdd && <Button small variant="quiet" icon="attach" label={t('papers.add')} onPress={add.run} />}
    </Section>
  );
}
