import { phaseOn } from '@licol/domain/health/doses';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { RationRow } from '../../../components/health/RationRow';
import { TreatmentCard } from '../../../components/health/TreatmentCard';
import { Button, GoneScreen, IconButton, List, Screen } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useTreatments } from '../../../hooks/health/useTreatments';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

export function TreatmentsScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const navigation = useAppNavigation();
  const today = useToday();
  const horse = useRecord('horses', horseId);
  const treatments = useTreatments(horseId);
  const { has } = useAccess(horseId);
  if (!horse) return <GoneScreen title={t('treatments.title')} />;

  const add = () => navigation.navigate('TreatmentForm', { horseId });
  return (
    <Screen
      title={t('treatments.title')}
      subtitle={horse.name}
      scroll={false}
      action={
        treatments.length > 0 && (
          <IconButton
            icon="calendar"
            label={t('doses.byDay')}
            onPress={() => navigation.navigate('Doses', { horseId })}
          />
        )
      }
      footer={has('manage') && <Button icon="add" label={t('treatments.add')} onPress={add} />}
    >
      <List
        header={<RationRow horseId={horseId} />}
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
          <NothingLogged
            horseId={horseId}
            right="manage"
            icon="pill"
            title={t('treatments.emptyTitle')}
            body={t('treatments.emptyBody', { name: horse.name })}
          />
        }
      />
    </Screen>
  );
}
