import type { DoseSlot } from '@licol/domain/health/doses';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useTickable } from '../../hooks/health/useDoses';
import { useFormat } from '../../hooks/useFormat';
import { CareRow, RowAction } from '../care/CareRow';
import { Card } from '../kit';

/** `missed` is oldest first. */
export function CatchUpRow({ missed, onChoose }: { missed: DoseSlot[]; onChoose?(): unknown }) {
  const { t } = useTranslation('health');
  const { catchUp } = useDoseActions();
  const format = useFormat();
  const tickable = useTickable(missed);
  if (!missed[0]) return null;
  const title = t('doses.catchUp.count', { count: missed.length });
  const ask = tickable.length > 0 ? () => catchUp(tickable, onChoose) : undefined;
  return (
    <Card flush>
      <CareRow
        icon="time"
        tone="warning"
        title={title}
        status={t('treatments.since', { first: format.day(missed[0].day, 'weekday') })}
        onPress={onChoose ?? ask}
      >
        {ask && (
          <RowAction icon="checkmark-done" label={t('doses.catchUp.action')} subject={title} onPress={ask} />
        )}
      </CareRow>
    </Card>
  );
}
