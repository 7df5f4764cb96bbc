import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../device/pickers';
import { useFeedback } from './useFeedback';
import { useDevices } from './useStores';

/** Asks camera or library, and deals with a refused permission. Null means that nothing was picked. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { pickers, system } = useDevices();
  const { ask, confirm } = useFeedback();

  return async (from?: 'camera' | 'library'): Promise<PickedFile | null> => {
    const choices = (['camera', 'library'] as const).map((answer) => ({
      answer,
      label: t(`photo.${answer}`),
    }));
    const source = from ?? (await ask({ title: t('photo.add'), icon: 'camera', choices }));
    const picked = source && (await pickers.photo(source));
    if (picked !== 'denied') return picked;
    const denied = { title: t('photo.deniedTitle'), body: t('photo.deniedBody'), label: t('openSettings') };
    if (await confirm({ ...denied, icon: 'camera' })) await system.openSettings();
    return null;
  };
}
