import { PAPER_KINDS } from '@licol/domain/history/paper';
import { View } from 'react-native';
import { PaperThumbnail } from '../../../components/history/PaperCard';
import { FormChoice, FormScreen, FormText, GoneScreen, Text } from '../../../components/kit';
import { usePaperForm } from '../../../hooks/history/usePapers';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useRecord } from '../../../hooks/useRecords';

export function PaperFormScreen({ paperId }: { paperId: string }) {
  const { t, horse, paper: labelOf } = useWording();
  const paper = useRecord('papers', paperId);
  const form = usePaperForm(paperId, paper);

  const { can } = useAccess(paper?.horseId);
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
        options={PAPER_KINDS.filter((kind) => can('papers', 'create', { kind })).map((value) => ({
          value,
          label: labelOf(value),
        }))}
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
