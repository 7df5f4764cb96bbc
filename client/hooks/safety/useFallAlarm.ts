import { SECOND } from '@licol/domain/common/time';
import { contactStatus, wasReached } from '@licol/domain/safety/notice';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Alarm } from '../../stores/safety/fallAlarm';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useContacts } from './useContacts';

/** The alarm to show. One that was cancelled before anyone heard of it leaves with a toast. */
export function useCurrentAlarm() {
  const { t } = useTranslation('safety');
  const { fallAlarm, fallWatch } = useStores();
  const { done } = useFeedback();
  const alarm = useStore(fallAlarm.state, fallAlarm.shown);
  const cameToNothing =
    alarm?.answer?.state === 'cancelled' && alarm.answer.sentTo.length === 0 && !alarm.composer;

  useEffect(() => {
    if (!cameToNothing) return;
    void fallAlarm.dismiss();
    fallWatch.uncover();
    done(t('alarm.nothingSent'));
  }, [cameToNothing, fallAlarm, fallWatch, done, t]);

  return cameToNothing ? null : alarm;
}

export function useAlarmAside() {
  const { state, bringBack } = useStores().fallAlarm;
  return { isAside: useStore(state, ({ current }) => !!current?.aside), bringBack };
}

export function useAlarmActions({ id }: Alarm) {
  const { raise, cancel, dismiss, amend } = useStores().fallAlarm;
  return { raise, cancel, dismiss, openComposer: () => amend(id, { composer: 'waiting' }) };
}

/** Who has got the alert or, once it is cancelled, the all-clear. */
export function useAlarmOutcome({ id, phase, answer, composer }: Alarm) {
  const { fallAlarm } = useStores();
  useQuery({
    queryKey: ['fall-alert', id],
    queryFn: () => fallAlarm.refresh(id),
    enabled: !!answer,
    refetchInterval: 2 * SECOND,
    gcTime: 0,
  });

  const isCancelled = phase === 'cancelled';
  const isSettled = !!answer && (isCancelled ? answer.state === 'cancelled' : answer.state !== 'countdown');
  const sentTo = isSettled ? answer[isCancelled ? 'allClearTo' : 'sentTo'] : null;
  const recipients = useContacts()
    .filter((contact) => composer || answer?.sentTo.some(({ contactId }) => contactId === contact.id))
    .map((contact) => ({ ...contact, status: contactStatus(contact.id, sentTo, composer ?? 'failed') }));

  function headline() {
    if (isCancelled) return isSettled ? 'cancelled' : 'cancelling';
    if (!isSettled) return 'unsent';
    const reached = recipients.filter(({ status }) => wasReached(status)).length;
    if (reached === 0) return 'failed';
    return reached === recipients.length ? 'sent' : 'partlySent';
  }

  return { recipients, headline: headline() } as const;
}
