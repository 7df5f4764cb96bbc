import type { DoseSlot } from '@licol/domain/health/doses';
import { useTranslation } from 'react-i18next';
import { useDoseActions } from '../../hooks/health/useDoseActions';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../kit';

/** `missed` is oldest first. */
export function CatchUpNotice({ missed, onChoose }: { missed: DoseSlot[]; onChoose?(): unknown }) {
  const { t } = useTranslation('health');
  const { catchUp } = useDoseActions();
  const format = useFormat();
  return (
    <Notice
      tone="warning"
      icon="time"
      message={
        missed[0] &&
        t('doses.catchUp.since', { count: missed.length, day: format.day(missed[0].day, 'weekday') })
      }
      action={{ label: t('doses.catchUp.action'), onPress: () => catchUp(missed, onChoose) }}
    />
  );
}
