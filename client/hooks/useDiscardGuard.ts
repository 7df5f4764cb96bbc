import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useAccountId, useRuntime } from './useStores';

/** Asks before a screen with unsaved work is left. The function that it returns runs a save, which may leave unasked. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { unsavedForms } = useRuntime();
  const isUnsaved = !!useAccountId() && hasChanges;
  const saving = useRef(false);

  useEffect(() => (isUnsaved ? unsavedForms.add() : undefined), [isUnsaved, unsavedForms]);
  usePreventRemove(isUnsaved, async ({ data }) => {
    const question = { title: t('discard.title'), body: t('discard.body'), cancelLabel: t('discard.keep') };
    if (saving.current || (await confirm({ ...question, label: t('discard.confirm'), destructive: true })))
      navigation.dispatch(data.action);
  });

  return async (save: () => unknown) => {
    saving.current = true;
    try {
      await save();
    } finally {
      saving.current = false;
    }
  };
}
