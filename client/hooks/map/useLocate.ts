import type { LatLng } from '@licol/domain/common/geo';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useStores';
import { usePosition } from './usePosition';

/** Finds the rider, or tells them why it cannot. */
export function useLocate(onFound: (position: LatLng) => void) {
  const { t } = useTranslation(['map', 'common']);
  const { devices, feedback } = useRuntime();
  const { locate, openSettings } = usePosition();
  const { confirm } = useFeedback();
  return useAction(async () => {
    const position = await locate();
    if (position) return onFound(position);
    if ((await devices.location.permission('foreground')) === 'granted')
      return feedback.toast({ tone: 'error', message: t('location.notFound') });
    const question = {
      title: t('location.deniedTitle'),
      body: t('location.denied'),
      label: t('common:openSettings'),
    };
    if (await confirm({ ...question, icon: 'locate' })) await openSettings();
  });
}
