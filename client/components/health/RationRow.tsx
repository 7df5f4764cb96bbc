import { rationOn } from '@licol/domain/health/ration';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useRecordsWhere } from '../../hooks/useRecords';
import { SettingsRow } from '../kit';

export function RationRow({ horseId }: { horseId: string }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const rations = useRecordsWhere('rations', 'horseId', horseId);
  const ration = rationOn(rations, useToday()) ?? rations[0];
  if (!useAccess(horseId).has('manage') && !ration) return null;
  return (
    <SettingsRow
      icon="barley"
      label={t('ration.title')}
      detail={ration ? t('treatments.from', { first: format.day(ration.firstDay) }) : t('ration.offer')}
      onPress={() => navigate('Rations', { horseId })}
    />
  );
}
