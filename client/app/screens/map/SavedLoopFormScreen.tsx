import { useTranslation } from 'react-i18next';
import { Button, FormScreen, FormText, Notice } from '../../../components/kit';
import { useSavedLoopForm } from '../../../hooks/map/useSavedLoops';

export function SavedLoopFormScreen({ loopId }: { loopId: string }) {
  const { t } = useTranslation('map');
  const { form, remove } = useSavedLoopForm(loopId);
  return (
    <FormScreen title={t('loop.edit')} form={form}>
      <FormText control={form.control} name="name" label={t('saved.name')} />
      <Notice message={remove.error} />
      <Button variant="destructive" icon="trash-outline" label={t('loop.delete')} onPress={remove.run} />
    </FormScreen>
  );
}
