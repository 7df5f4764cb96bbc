import { phaseOn } from '@licol/domain/health/doses';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { Button, EmptyState, GoneScreen, List, Screen, Section } from '../../../components/kit';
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

  const add = {
    label: t('treatments.add'),
    onPress: () => navigation.navigate('TreatmentForm', { horseId }),
  };
  const hasSome = treatments.length > 0;
  return (
    <Screen title={t('treatments.title')} scroll={false} footer={hasSome && <Button icon="add" {...add} />}>
      <List
        items={orderBy(
          treatments,
          [(each) => phaseOn(each, today) === 'finished', 'firstDay'],
          ['asc', 'desc'],
        )}
        keyOf={({ id }) => id}
        header={hasSome && <Section title={horse.name} />}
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
            action={add}
          />
        }
      />
    </Screen>
  );
}
