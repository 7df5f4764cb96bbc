import { newestFirst, rationOn } from '@licol/domain/health/ration';
import { useTranslation } from 'react-i18next';
import { RationCard } from '../../../components/health/RationCard';
import { Button, GoneScreen, IconButton, List, Screen } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

export function RationsScreen({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const today = useToday();
  const horse = useRecord('horses', horseId);
  const rations = useRecordsWhere('rations', 'horseId', horseId);
  const { has } = useAccess(horseId);
  if (!horse) return <GoneScreen title={t('ration.title')} />;

  const current = rationOn(rations, today);
  return (
    <Screen
      title={t('ration.title')}
      subtitle={horse.name}
      scroll={false}
      action={
        <IconButton
          icon="print-outline"
          label={t('ration.print')}
          onPress={() => navigate(has('manage') ? 'StableSheet' : 'Export', { horseId })}
        />
      }
      footer={
        has('manage') && (
          <Button
            icon="add"
            label={t(rations.length > 0 ? 'ration.change' : 'ration.add')}
            onPress={() => navigate('RationForm', { horseId })}
          />
        )
      }
    >
      <List
        items={newestFirst(rations)}
        keyOf={({ id }) => id}
        renderItem={(ration) => (
          <RationCard
            ration={ration}
            phase={ration === current ? 'current' : ration.firstDay > today ? 'upcoming' : 'past'}
          />
        )}
        empty={
          <NothingLogged
            horseId={horseId}
            right="manage"
            icon="barley"
            title={t('ration.emptyTitle')}
            body={t('ration.emptyBody', { name: horse.name })}
          />
        }
      />
    </Screen>
  );
}
