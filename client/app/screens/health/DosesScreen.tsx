import { useTranslation } from 'react-i18next';
import { DosesToday } from '../../../components/health/DosesToday';
import { EmptyState, Screen } from '../../../components/kit';
import { useHorseName } from '../../../hooks/care/useHorses';
import { useDoses } from '../../../hooks/health/useDoses';

export function DosesScreen({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('health');
  const { todays, missedYesterday } = useDoses(horseId);
  return (
    <Screen title={t('treatments.log')} subtitle={useHorseName(horseId)}>
      <DosesToday horseId={horseId} most={Infinity} />
      {todays.length + missedYesterday.length === 0 && (
        <EmptyState icon="pill" title={t('doses.emptyTitle')} body={t('doses.emptyBody')} />
      )}
    </Screen>
  );
}
