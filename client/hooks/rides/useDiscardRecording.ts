import { useTranslation } from 'react-i18next';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';

/** Asks first, and resolves to whether the recording was discarded. */
export function useDiscardRecording() {
  const { t } = useTranslation('rides');
  const { recorder } = useStores();
  const { confirmDeletion } = useFeedback();
  return async (why: 'tooShort' | 'unwanted') => {
    const agreed = await confirmDeletion({
      title: t(`discard.${why}Title`),
      body: t(`discard.${why}Body`),
      label: t('discard.confirm'),
      cancelLabel: t(`discard.${why}Keep`),
    });
    if (agreed) await recorder.discard();
    return agreed;
  };
}
