import { SECOND } from '@licol/domain/common/time';
import { headlineOf, recipientsOf, stageOf, type Alarm } from '@licol/domain/safety/alarm';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useContacts } from './useContacts';

/** The alarm whose card is up. One that was cancelled before anyone heard of it leaves with a toast. */
export function useAlarmOnCard() {
  const { t } = useTranslation('safety');
  const { alarms, fallWatch } = useStores();
  const { done } = useFeedback();
  const alarm = useStore(alarms.state, alarms.onCard);
  const withdrawnId = alarm && stageOf(alarm) === 'withdrawn' && alarm.id;

  useEffect(() => {
    if (!withdrawnId || alarms.onCard()?.id !== withdrawnId) return;
    void alarms.dismiss();
    fallWatch.uncover();
    done(t('alarm.nothingSent'));
  }, [withdrawnId, alarms, fallWatch, done, t]);

  return withdrawnId ? null : alarm;
}

export function useAlarmOnBar() {
  const { state, onBar, bringBack } = useStores().alarms;
  return { alarm: useStore(state, onBar), show: () => bringBack() };
}

export function useAlarmActions({ id }: Alarm) {
  const { alarms, fallAlarm, backBy } = useStores();
  return {
    raise: fallAlarm.raise,
    cancel: fallAlarm.cancel,
    extend: backBy.extend,
    dismiss: alarms.dismiss,
    openComposer: () => alarms.amend(id, { composer: 'waiting' }),
  };
}

/** Keeps asking the server while the card is up, since a contact may be reached at any moment. */
export function useAlarmOutcome(alarm: Alarm) {
  const { alarms } = useStores();
  const contacts = useContacts();
  const { kind, id } = alarm;
  useQuery({
    queryKey: ['alert', kind, id],
    queryFn: () => alarms.refresh({ kind, id }),
    enabled: !!alarm.answer,
    refetchInterval: 2 * SECOND,
    gcTime: 0,
  });
  return { recipients: recipientsOf(alarm, contacts), headline: headlineOf(alarm, contacts) } as const;
}
