import type { CareEvent } from '@licol/domain/care/careEvent';
import { dayOf, toInstant } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';

const TONES = {
  planned: 'info',
  today: 'info',
  unconfirmed: 'warning',
  done: 'success',
  cancelled: 'neutral',
} as const;

function standingOf({ status, scheduledAt }: CareEvent, now: number, zone: string): keyof typeof TONES {
  if (status !== 'planned') return status;
  if (scheduledAt < toInstant(now)) return 'unconfirmed';
  return dayOf(scheduledAt, zone) === dayOf(now, zone) ? 'today' : 'planned';
}

export function useEventStanding(event: CareEvent) {
  const { t } = useTranslation('care');
  const standing = standingOf(event, useNow(), useFormat().zone);
  const label = standing === 'unconfirmed' ? t('event.markDoneQuestion') : t(`statuses.${event.status}`);
  return { standing, tone: TONES[standing], label };
}
