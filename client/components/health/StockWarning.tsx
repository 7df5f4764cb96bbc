import type { Treatment } from '@licol/domain/health/steps';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useStockLevel, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useRecords';
import { useSingleTap } from '../../hooks/useSingleTap';
import { CareRow, RowAction } from '../care/CareRow';
import { Card } from '../kit';
import { Allowed } from '../sharing/Allowed';

/** Nothing while there is enough. */
export function StockWarning({ treatment, named }: { treatment: Treatment; named: boolean }) {
  const { t } = useTranslation('health');
  const { navigate } = useAppNavigation();
  const words = useTreatmentWords();
  const { addBox } = useDoseActions();
  const level = useStockLevel(treatment);
  const horse = useRecord('horses', treatment.horseId);
  const onPress = useSingleTap(() => addBox(treatment));
  if (!level || level.state === 'enough') return null;
  return (
    <Card flush>
      <CareRow
        icon="cube"
        tone={level.state === 'empty' ? 'danger' : 'warning'}
        title={t('stock.of', { name: treatment.product })}
        detail={named ? horse?.name : undefined}
        status={words.stockOutlook(level) ?? undefined}
        onPress={() => navigate('Treatment', { treatmentId: treatment.id })}
      >
        <Allowed to="manage" horseId={treatment.horseId}>
          <RowAction icon="add" label={t('stock.newBox')} subject={treatment.product} onPress={onPress} />
        </Allowed>
      </CareRow>
    </Card>
  );
}
