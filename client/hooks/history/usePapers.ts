import { InvalidInput } from '@licol/domain/common/validation';
import { MAX_PAPER_TITLE, paperSchema, type Paper } from '@licol/domain/history/paper';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { usePhotoPicker } from '../usePhotoPicker';
import { useStores } from '../useStores';

const FILE_TYPES = {
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

const startsAsPdf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

const titleFrom = (fileName: string) =>
  fileName
    .replace(/\.pdf$/i, '')
    .slice(0, MAX_PAPER_TITLE)
    .replace(/[\ud800-\udbff]$/, '');

/** Saves the file as soon as it is picked, then offers to name it. */
export function useAddPaper(place: { horseId: string; careEventId?: string; episodeId?: string }) {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useAppNavigation();
  const { records, media, devices } = useStores();
  const { ask } = useFeedback();
  const pickPhoto = usePhotoPicker();

  return useAction(async () => {
    const source = await ask({
      title: t('papers.add'),
      icon: 'attach',
      choices: [
        { answer: 'camera', label: t('common:photo.camera') },
        { answer: 'library', label: t('common:photo.library') },
        { answer: 'pdf', label: t('papers.choosePdf') },
      ],
    });
    if (!source) return;
    const isPdf = source === 'pdf';
    const file = await (isPdf ? devices.pickers.document([FILE_TYPES.pdf.mimeType]) : pickPhoto(source));
    if (!file) return;
    if (isPdf && !startsAsPdf(await file.bytes())) throw new InvalidInput(t('papers.notPdf'));
    const paperId = await records.create('papers', {
      ...place,
      mediaId: await media.add(file, 'document'),
      ...(isPdf ? { format: 'pdf', title: titleFrom(file.name) } : { format: 'image', kind: 'photo' }),
    });
    navigation.navigate('PaperForm', { paperId });
  });
}

const formSchema = paperSchema.pick({ kind: true, title: true });

export function usePaperForm(paperId: string, paper?: Paper) {
  const navigation = useAppNavigation();
  const { records } = useStores();
  return useAppForm({
    schema: formSchema,
    defaultValues: { kind: paper?.kind, title: paper?.title ?? '' },
    onSubmit: (_values, edited) => records.update('papers', paperId, edited).then(navigation.goBack),
  });
}

export function usePaperActions({ id, mediaId, format }: Paper, title: string) {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useAppNavigation();
  const { records, media, devices } = useStores();
  const { confirmDeletion } = useFeedback();
  const { extension, mimeType } = FILE_TYPES[format];

  return useAction(async (action: 'openFile' | 'shareFile' | 'delete') => {
    if (action !== 'delete')
      return devices.sharing[action]({
        name: `${title}.${extension}`,
        mimeType,
        content: await media.bytes(mediaId),
      });
    const question = { title: t('papers.deleteTitle'), body: t('papers.deleteBody') };
    if (!(await confirmDeletion(question))) return;
    await records.remove('papers', id);
    navigation.goBack();
    await media.forget(mediaId);
  });
}
