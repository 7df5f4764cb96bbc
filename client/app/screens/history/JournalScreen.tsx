import { sortEpisodes } from '@licol/domain/history/episode';
import { View } from 'react-native';
import { EntryList } from '../../../components/history/EntryList';
import { EpisodeRow } from '../../../components/history/EpisodeRow';
import { KIND_ICONS } from '../../../components/history/icons';
import { Button, GoneScreen, IconButton, Screen, SettingsRow } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useJournalActions } from '../../../hooks/history/useJournal';
import { useEntries } from '../../../hooks/history/useTimeline';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRecord, useRecordsWhere } from '../../../hooks/useRecords';

export function JournalScreen({ horseId }: { horseId: string }) {
  const { t } = useWording();
  const { navigate } = useAppNavigation();
  const horse = useRecord('horses', horseId);
  const episodes = useRecordsWhere('episodes', 'horseId', horseId);
  const entries = useEntries({ journalEntries: useRecordsWhere('journalEntries', 'horseId', horseId) });
  const { writeNote, takePhoto } = useJournalActions({ horseId });
  const { has } = useAccess(horseId);
  if (!horse) return <GoneScreen title={t('journal.title')} />;

  const header = (
    <>
      {sortEpisodes(episodes).map((episode) => (
        <EpisodeRow key={episode.id} episode={episode} />
      ))}
      {has('log') && (
        <SettingsRow
          icon="add"
          tone="brand"
          label={t('episodes.start')}
          detail={episodes.length === 0 ? t('episodes.purpose') : undefined}
          onPress={() => navigate('EpisodeForm', { horseId })}
        />
      )}
    </>
  );
  const footer = (
    <View className="flex-row items-center gap-2">
      <Button icon="create-outline" label={t('journal.writeNote')} onPress={writeNote} className="flex-1" />
      <IconButton icon="camera-outline" label={t('journal.takePhoto')} onPress={takePhoto} />
    </View>
  );
  return (
    <Screen title={t('journal.title')} subtitle={horse.name} scroll={false} footer={has('log') && footer}>
      <EntryList
        entries={entries}
        horseId={horseId}
        header={header}
        empty={
          <NothingLogged
            horseId={horseId}
            right="log"
            icon={KIND_ICONS.journal}
            title={t('journal.emptyTitle')}
            body={t('journal.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
