import { addToDay } from '@licol/domain/common/time';
import { stableSheetSchema } from '@licol/domain/history/stableSheet';
import { careLinkSchema, type CareLink } from '@licol/domain/sharing/careLink';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { careLinksApi } from '../../api/careLinks';
import { useOwnerPhone } from '../health/usePrintForm';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';

const QUERY_KEY = ['careLinks'];

export function useCareLinks() {
  const { api } = useStores();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: careLinksApi(api).list,
    staleTime: 0,
    meta: { saved: true },
  });
}

export function useCareLinkForm(horseId: string) {
  const navigation = useAppNavigation();
  const { api, queries, horseFiles, checkServer } = useStores();
  const today = useToday();
  return useAppForm({
    schema: careLinkSchema.safeExtend({ phone: stableSheetSchema.shape.phone }),
    defaultValues: {
      name: '',
      horseIds: [horseId],
      firstDay: today,
      lastDay: addToDay(today, { days: 6 }),
      zone: useFormat().zone,
      phone: useOwnerPhone(horseId),
    },
    async onSubmit({ phone, ...terms }, edited) {
      if (phone || 'phone' in edited) await horseFiles.savePhone(terms.horseIds, phone);
      // The page shows what the server has.
      await checkServer();
      const link = await careLinksApi(api).create(terms);
      queries.setQueryData<CareLink[]>(QUERY_KEY, (links = []) => [...links, link]);
      navigation.replace('CareLink', { linkId: link.id });
    },
  });
}

export function useWithdrawCareLink(linkId: string) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const { api, queries } = useStores();
  const { confirm, done } = useFeedback();
  return useAction(async () => {
    const question = { title: t('link.withdrawTitle'), body: t('link.withdrawBody'), label: t('withdraw') };
    if (!(await confirm({ ...question, icon: 'unlink', destructive: true }))) return;
    await careLinksApi(api).withdraw(linkId);
    navigation.goBack();
    queries.setQueryData<CareLink[]>(QUERY_KEY, (links) => links?.filter(({ id }) => id !== linkId));
    done(t('link.withdrawn'));
  });
}
