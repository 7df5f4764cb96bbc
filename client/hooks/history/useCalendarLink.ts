import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { historyApi } from '../../api/history';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';
import { useOpenLink } from '../useOpenLink';
import { useStores } from '../useStores';

const QUERY_KEY = ['calendarLink'];

export function useCalendarLink() {
  const { t } = useTranslation('history');
  const { api, devices, queries } = useStores();
  const { confirm, done } = useFeedback();
  const openLink = useOpenLink();
  const { calendarLink, openCalendarLink, withdrawCalendarLink } = historyApi(api);
  const { data: url } = useQuery({ queryKey: QUERY_KEY, queryFn: calendarLink, meta: { saved: true } });

  async function withdraw() {
    const question = { title: t('calendar.withdrawTitle'), body: t('calendar.withdrawBody') };
    if (!(await confirm({ ...question, label: t('calendar.withdrawNow'), destructive: true }))) return;
    await withdrawCalendarLink();
    queries.setQueryData(QUERY_KEY, null);
    done(t('calendar.withdrawn'));
  }

  const action = useAction(async (what: 'subscribe' | 'share' | 'withdraw') => {
    if (what === 'withdraw') return withdraw();
    // Asked each time, since another phone may have withdrawn the one on screen.
    const current = await openCalendarLink(devices.clock.zone());
    queries.setQueryData(QUERY_KEY, current);
    if (what === 'share') return devices.sharing.shareText(current);
    // Under its web address, a phone would take one copy and not follow it.
    openLink(current.replace(/^https?:/, 'webcal:'));
  });

  return { url, ...action };
}
