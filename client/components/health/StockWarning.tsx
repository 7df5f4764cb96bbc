import type { Treatment } from '@licol/domain/health/steps';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useStockLevel, useTreatmentWords } from '../../hooks/health/useTreatments';
import { useRecord } from '../../hooks/useRecords';
import { useSingleTap } from '../../hooks/useSingleTap';
import { dotted } from '../../utils/dotted';
import { Notice } from '../kit';

/** Nothing while there is enough. */
export function StockWarning({ treatment, named }: { treatment: Treatment; named: boolean }) {
  const { t } = useTranslation('health');
  const words = useTreatmentWords();
  const { addBox } = useDoseActions();
  const level = useStockLevel(treatment);
  const horse = useRecord('horses', treatment.horseId);
  const onPress = useSingleTap(() => addBox(treatment));
  if (!level || level.state === 'enough') return null;
  return (
    <Notice
      tone="warning"
      icon="cube"
      message={`${dotted(treatment.product, named && horse?.name)}\n${words.stockOutlook(level)}`}
      action={{ label: t('stock.newBox'), onPress }}
    />
  );
}
