import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Asks first, and resolves to whether the recording was discarded. */
export function useDiscardRecording() {
  const { t } = useTranslation('rides');
  const { recorder } = useStores();
  const { confirm } = useFeedback();
  return async (why: 'tooShort' | 'unwanted') => {
    const agreed = await confirm({
      title: t(`discard.${why}Title`),
      body: t(`discard.${why}Body`),
      label: t('discard.confirm'),
      cancelLabel: t(`discard.${why}Keep`),
      icon: 'trash',
      destructive: true,
    });
    if (agreed) await recorder.discard();
    return agreed;
  };
}
