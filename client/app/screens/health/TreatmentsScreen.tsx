import { phaseOn } from '@licol/domain/health/doses';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { Button, EmptyState, GoneScreen, List, Screen } from '../../../components/kit';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

export function TreatmentsScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const today = useToday();
  const horse = useRecord('horses', horseId);
  const treatments = useRecordsWhere('treatments', 'horseId', horseId);
  if (!horse) return <GoneScreen title={t('treatments.title')} />;

  const add = () => navigation.navigate('TreatmentForm', { horseId });
  return (
    <Screen
      title={t('treatments.title')}
      subtitle={horse.name}
      scroll={false}
      footer={<Button icon="add" label={t('treatments.add')} onPress={add} />}
    >
      <List
        items={orderBy(
          treatments,
          [(each) => phaseOn(each, today) === 'finished', 'firstDay'],
          ['asc', 'desc'],
        )}
        keyOf={({ id }) => id}
        renderItem={(treatment) => (
          <TreatmentCard
            treatment={treatment}
            onPress={() => navigation.navigate('Treatment', { treatmentId: treatment.id })}
          />
        )}
        empty={
          <EmptyState
            icon="pill"
            title={t('treatments.emptyTitle')}
            body={t('treatments.emptyBody', { name: horse.name })}
          />
        }
      />
    </Screen>
  );
}
