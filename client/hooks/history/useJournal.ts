import { journalEntrySchema, type JournalEntry } from '@licol/domain/history/journal';
import { useTranslation } from 'react-i18next';
import { addJournalPhoto, soleOpenEpisodeId } from '../../stores/history/journal';
import { useAction } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { usePhotoPicker } from '../usePhotoPicker';
import { useStores } from '../useStores';
import { useDeleteAndLeave } from './useDeleteAndLeave';
import { useMomentFields } from './useMomentFields';

export interface JournalPlace {
  horseId: string;
  episodeId?: string;
}

export function useJournalActions({ horseId, episodeId }: JournalPlace) {
  const { navigate } = useAppNavigation();
  const stores = useStores();
  const { failed } = useFeedback();
  const pickPhoto = usePhotoPicker();

  // The photo is saved at the shutter. The form that follows only adds to it.
  async function takePhoto() {
    const photo = await pickPhoto('camera');
    if (!photo) return;
    const entryId = await addJournalPhoto(stores, photo, horseId, episodeId);
    navigate('JournalEntry', { horseId, entryId });
  }

  return {
    writeNote: () => navigate('JournalEntry', { horseId, episodeId }),
    takePhoto: useAction(() => takePhoto().catch(failed)).run,
  };
}

const schema = journalEntrySchema.omit({ horseId: true, notedAt: true });

export function useJournalEntryForm({ horseId, episodeId }: JournalPlace, saved?: JournalEntry) {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const { records, media, devices } = useStores();
  const { done } = useFeedback();
  const pickPhoto = usePhotoPicker();
  const moment = useMomentFields(saved?.notedAt);

  const form = useAppForm({
    schema: schema.extend(moment.shape),
    defaultValues: {
      ...moment.defaults,
      notes: saved?.notes ?? '',
      mediaId: saved?.mediaId ?? null,
      episodeId: saved ? saved.episodeId : (episodeId ?? soleOpenEpisodeId(records, horseId)),
    },
    async onSubmit(values, edited) {
      const notedAt = moment.instantOf(values, edited);
      if (saved) await records.update('journalEntries', saved.id, { ...edited, notedAt });
      else await records.create('journalEntries', { ...values, horseId, notedAt });
      navigation.goBack();
      done(t('journal.saved'));
    },
  });

  const photo = useAction(async (action: 'pick' | 'remove' | 'openFile' | 'shareFile') => {
    const setPhoto = (mediaId: string | null) => form.setValue('mediaId', mediaId, { shouldDirty: true });
    if (action === 'remove') return setPhoto(null);
    if (action !== 'pick') {
      const { day, mediaId } = form.getValues();
      const name = `${records.get('horses', horseId)?.name} ${day}.jpg`;
      return devices.sharing[action]({
        name,
        mimeType: 'image/jpeg',
        content: await media.bytes(mediaId!),
      });
    }
    const picked = await pickPhoto();
    if (!picked) return;
    setPhoto(await media.add(picked));
    form.clearErrors('notes');
  });

  return { form, photo, remove: useDeleteAndLeave('journalEntries', saved?.id, t('journal.deleted')) };
}
