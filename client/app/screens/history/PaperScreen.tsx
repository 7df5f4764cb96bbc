import type { Paper } from '@licol/domain/history/paper';
import { ScrollView, View } from 'react-native';
import {
  Button,
  EmptyState,
  GoneScreen,
  IconButton,
  MediaImage,
  Notice,
  Screen,
} from '../../../components/kit';
import { usePaperActions } from '../../../hooks/history/usePapers';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { useRecord } from '../../../hooks/useRecords';
import { useOnline } from '../../../hooks/useStores';

function PaperView({ paper }: { paper: Paper }) {
  const wording = useWording();
  const { t } = wording;
  const { navigate } = useAppNavigation();
  const title = wording.paperTitle(paper);
  const { run, busy, error } = usePaperActions(paper, title);
  const { can } = useAccess(paper.horseId);
  const isOnPhone = !!useMediaUri(paper.mediaId);
  const showsImage = isOnPhone && paper.format === 'image';
  const awaited = useOnline() ? 'fetching' : 'needsSignal';

  const footer = (
    <>
      <Notice message={error} />
      <View className="flex-row items-center gap-2">
        {can('papers', 'delete', paper) && (
          <IconButton icon="trash-outline" label={t('common:delete')} onPress={() => run('delete')} />
        )}
        <IconButton icon="share-outline" label={t('papers.share')} onPress={() => run('shareFile')} />
        <Button
          icon="open-outline"
          label={t('papers.open')}
          onPress={() => run('openFile')}
          disabled={busy}
          className="flex-1"
        />
      </View>
    </>
  );
  return (
    <Screen
      title={title}
      scroll={!showsImage}
      footer={footer}
      action={
        can('papers', 'update', paper) && (
          <IconButton
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigate('PaperForm', { paperId: paper.id })}
          />
        )
      }
    >
      {showsImage ? (
        // An iPhone zooms here with two fingers. On Android, Open leads to a viewer that does.
        <ScrollView maximumZoomScale={5} className="bg-ink" contentContainerClassName="grow">
          <MediaImage mediaId={paper.mediaId} label={title} fit="contain" />
        </ScrollView>
      ) : (
        <EmptyState
          icon={isOnPhone ? 'file-pdf-box' : 'cloud-download-outline'}
          title={wording.paper(paper.kind)}
          body={t(`papers.${isOnPhone ? 'kept' : awaited}`)}
        />
      )}
    </Screen>
  );
}

export function PaperScreen({ paperId }: { paperId: string }) {
  const { t } = useWording();
  const paper = useRecord('papers', paperId);
  return paper ? <PaperView paper={paper} /> : <GoneScreen title={t('papers.title')} />;
}
