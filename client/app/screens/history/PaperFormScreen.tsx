import { PAPER_KINDS, paperSchema } from '@licol/domain/history/paper';
import { View } from 'react-native';
import { PaperThumbnail } from '../../../components/history/PaperCard';
import { FormChoice, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { useWording } from '../../../hooks/history/useWording';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useStores } from '../../../hooks/useStores';

const schema = paperSchema.pick({ kind: true, title: true });

export function PaperFormScreen({ paperId }: { paperId: string }) {
  const { t, horse, paper: labelOf } = useWording();
  const navigation = useAppNavigation();
  const { records } = useStores();
  const paper = useRecord('papers', paperId);
  const form = useAppForm({
    schema,
    defaultValues: { kind: paper?.kind, title: paper?.title ?? '' },
    onSubmit: (_values, edited) => records.update('papers', paperId, edited).then(navigation.goBack),
  });

  if (!paper) return <GoneScreen title={t('papers.title')} />;
  return (
    <FormScreen title={t('papers.describe')} form={form}>
      <View className="flex-row items-center gap-3">
        <PaperThumbnail paper={paper} />
        <Text color="subtle" className="flex-1">
          {t('papers.filed', { horse: horse(paper) })}
        </Text>
      </View>
      <FormChoice
        control={form.control}
        name="kind"
        label={t('papers.kind')}
        options={PAPER_KINDS.map((value) => ({ value, label: labelOf(value) }))}
      />
      <FormText
        control={form.control}
        name="title"
        label={t('papers.name')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
