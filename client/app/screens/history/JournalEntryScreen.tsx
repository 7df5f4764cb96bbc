import type { JournalEntry } from '@licol/domain/history/journal';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { EpisodeField } from '../../../components/history/EpisodeField';
import { JournalEntryView } from '../../../components/history/JournalEntryView';
import { MomentFields } from '../../../components/history/MomentFields';
import { PhotoFrame } from '../../../components/history/PhotoFrame';
import { Button, FormScreen, FormText, GoneScreen, IconButton, Notice } from '../../../components/kit';
import { SignedBy } from '../../../components/sharing/SignedBy';
import { useJournalEntryForm, type JournalPlace } from '../../../hooks/history/useJournal';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useRecord } from '../../../hooks/useRecords';

const PHOTO_BUTTONS = [
  ['openFile', 'expand-outline', 'papers.open'],
  ['shareFile', 'share-outline', 'papers.share'],
  ['remove', 'close', 'common:photo.remove'],
] as const;

function JournalEntryForm({ place, saved }: { place: JournalPlace; saved?: JournalEntry }) {
  const { t, horse } = useWording();
  const { form, photo, remove } = useJournalEntryForm(place, saved);
  const { control } = form;
  const mediaId = useWatch({ control, name: 'mediaId' });
  return (
    <FormScreen
      title={t('journal.title')}
      subtitle={horse(place)}
      form={form}
      action={remove && <IconButton icon="trash-outline" label={t('common:delete')} onPress={remove} />}
    >
      {saved && <SignedBy records={[saved]} />}
      {!!mediaId && (
        <View>
          <PhotoFrame mediaId={mediaId} label={t('journal.photo')} fit="contain" className="aspect-[4/3]" />
          <View className="absolute bottom-2 right-2 flex-row gap-2">
            {PHOTO_BUTTONS.map(([action, icon, label]) => (
              <IconButton
                key={action}
                variant="floating"
                icon={icon}
                label={t(label)}
                onPress={() => photo.run(action)}
              />
            ))}
          </View>
        </View>
      )}
      <Notice message={photo.error} />
      <FormText
        control={control}
        name="notes"
        label={t('journal.note')}
        placeholder={t('journal.example')}
        autoFocus={!saved}
        multiline
      />
      {!mediaId && (
        <Button
          small
          variant="quiet"
          icon="camera-outline"
          label={t('common:photo.add')}
          onPress={() => photo.run('pick')}
        />
      )}
      <EpisodeField control={control} name="episodeId" horseIds={[place.horseId]} />
      <MomentFields control={control} />
    </FormScreen>
  );
}

export function JournalEntryScreen({ entryId, ...place }: JournalPlace & { entryId?: string }) {
  const { t } = useWording();
  const saved = useRecord('journalEntries', entryId);
  const { can } = useAccess(place.horseId);
  if (entryId && !saved) return <GoneScreen title={t('journal.title')} />;
  if (saved && !can('journalEntries', 'update', saved)) return <JournalEntryView entry={saved} />;
  return <JournalEntryForm place={place} saved={saved} />;
}
