import { savedLoopSchema } from '@licol/domain/map/savedLoop';
import { useTranslation } from 'react-i18next';
import { Button, FormScreen, FormText, Notice } from '../../../components/kit';
import { useAction } from '../../../hooks/useAction';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecord } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

const schema = savedLoopSchema.pick({ name: true });

export function SavedLoopFormScreen({ loopId }: { loopId: string }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const { savedLoops } = useStores();
  const { done } = useFeedback();
  const saved = useRecord('savedLoops', loopId);
  const form = useAppForm({
    schema,
    defaultValues: { name: saved?.name },
    guarded: !!saved,
    onSubmit: (values) => savedLoops.update(loopId, values).then(navigation.goBack),
  });

  const remove = useAction(async () => {
    done(t('loop.deleted'), await savedLoops.remove(loopId));
    navigation.pop(2);
  });

  return (
    <FormScreen title={t('loop.edit')} form={form}>
      <FormText control={form.control} name="name" label={t('saved.name')} />
      <Notice message={remove.error} />
      <Button variant="destructive" icon="trash-outline" label={t('loop.delete')} onPress={remove.run} />
    </FormScreen>
  );
}
