import { newsOf, recentDeeds } from '@licol/domain/sharing/activity';
import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { section, SectionedList } from '../../../components/care/SectionedList';
import { EmptyState, OfflineBanner, Screen } from '../../../components/kit';
import { DeedRow } from '../../../components/sharing/DeedRow';
import { DeletionRow } from '../../../components/sharing/DeletionRow';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useDeeds } from '../../../hooks/sharing/useActivity';
import { useRecords } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

/** What other people did lately, for one horse or all. */
export function ActivityScreen({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('sharing');
  const { activity, devices } = useStores();
  // After a long absence, the list goes back to before it.
  const [lastVisitAt] = useState(() => activity.lastVisit.getState().at ?? devices.clock.now());
  const isListed = (record: { horseId: string }) => !horseId || record.horseId === horseId;
  const deletions = orderBy(useRecords('deletions').filter(isListed), ['doneAt'], ['desc']);
  const deeds = recentDeeds(useDeeds(), lastVisitAt).filter(
    ({ collection, record }) => collection !== 'deletions' && isListed(record),
  );
  return (
    <Screen title={t('activity.title')} subtitle={useHorseName(horseId)} scroll={false}>
      <SectionedList
        header={<OfflineBanner />}
        entries={[
          ...section(
            t('deletion.section'),
            deletions,
            ({ id }) => id,
            (deletion) => <DeletionRow deletion={deletion} />,
          ),
          ...section(
            t('activity.lately'),
            newsOf(deeds),
            ({ key }) => key,
            (deed) => <DeedRow deed={deed} />,
          ),
        ]}
        empty={
          <EmptyState icon="people-outline" title={t('activity.emptyTitle')} body={t('activity.emptyBody')} />
        }
      />
    </Screen>
  );
}
