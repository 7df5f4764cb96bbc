import { dayOfEvent, hasPassed, type CareEvent } from '@licol/domain/care/careEvent';
import { shownCare } from '@licol/domain/care/log';
import { dayOf } from '@licol/domain/common/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useRecord } from '../useRecords';

const TONES = {
  planned: 'info',
  today: 'info',
  unconfirmed: 'warning',
  done: 'success',
  cancelled: 'neutral',
  suspended: 'neutral',
} as const;

function standingOf(event: CareEvent, now: number, zone: string): keyof typeof TONES {
  if (event.status !== 'planned') return event.status;
  if (hasPassed(event, now, zone)) return 'unconfirmed';
  return dayOfEvent(event, zone) === dayOf(now, zone) ? 'today' : 'planned';
}

export function useEventStanding(event: CareEvent) {
  const { t } = useTranslation('care');
  const horse = useRecord('horses', event.horseId);
  const byTime = standingOf(event, useNow(), useFormat().zone);
  const standing = horse && shownCare([event], [horse]).length === 0 ? 'suspended' : byTime;
  const label = t(`statuses.${standing === 'today' ? 'planned' : standing}`);
  return { standing, tone: TONES[standing], label };
}
