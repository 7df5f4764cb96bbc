import { episodeDayOf, type Episode } from '@licol/domain/history/episode';
import { View } from 'react-native';
import { DocumentCard } from '../../../components/history/DocumentCard';
import { EntryList } from '../../../components/history/EntryList';
import { EpisodePhotos } from '../../../components/history/EpisodePhotos';
import { KIND_ICONS } from '../../../components/history/icons';
import { JournalButtons } from '../../../components/history/JournalButtons';
import { Button, Figure, GoneScreen, IconButton, Notice, Screen, Text } from '../../../components/kit';
import { NothingLogged } from '../../../components/sharing/NothingLogged';
import { useEpisode } from '../../../hooks/history/useEpisode';
import { useWording } from '../../../hooks/history/useWording';
import { useAccess } from '../../../hooks/useAccess';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';

function EpisodePage({ episode }: { episode: Episode }) {
  const { t, horse, cents, episodeSpan } = useWording();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const { id: episodeId, horseId, endedOn } = episode;
  const { entries, photos, cost, add, addError, setEnded, report, remove } = useEpisode(episode);
  const { has, can } = useAccess(horseId);
  const mayChange = can('episodes', 'update', episode);
  const days = episodeDayOf(episode, endedOn ?? today);

  const header = (
    <>
      <View className="gap-3 rounded-3xl bg-ink p-4">
        <View className="gap-1">
          <Text variant="title" color="brand" role="heading">
            {episode.title}
          </Text>
          <Text variant="caption" color="skeleton">
            {episodeSpan(episode)}
          </Text>
        </View>
        {!!episode.notes && <Text color="white">{episode.notes}</Text>}
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          {!!days && (
            <Figure onDark label={t('episodes.length')} value={t('episodes.days', { count: days })} />
          )}
          {cost > 0 && <Figure onDark label={t('episodes.cost')} value={cents(cost)} />}
          {mayChange && (
            <Button
              small
              variant="quietOnDark"
              label={t(endedOn ? 'episodes.reopen' : 'episodes.end')}
              onPress={() => setEnded(!endedOn)}
            />
          )}
        </View>
      </View>
      <EpisodePhotos episode={episode} photos={photos} />
      {entries.length > 0 && (
        <DocumentCard
          icon="document-text-outline"
          title={t('episodes.report')}
          purpose={t('episodes.reportPurpose')}
          onOutput={report}
        />
      )}
    </>
  );
  const footer = (
    <>
      <Notice message={addError} />
      <View className="flex-row items-center gap-2">
        <Button icon="add" label={t('episodes.add')} onPress={add} className="flex-1" />
        <JournalButtons horseId={horseId} episodeId={episodeId} />
      </View>
    </>
  );
  return (
    <Screen
      title={t('episodes.title')}
      subtitle={horse(episode)}
      scroll={false}
      footer={has('log') && footer}
      action={
        mayChange && (
          <IconButton
            icon="pencil"
            label={t('common:edit')}
            onPress={() => navigate('EpisodeForm', { horseId, episodeId })}
          />
        )
      }
    >
      <EntryList
        entries={entries}
        horseId={horseId}
        header={header}
        empty={
          <NothingLogged
            horseId={horseId}
            right="log"
            icon={KIND_ICONS.episode}
            title={t('episodes.emptyTitle')}
            body={t('episodes.emptyBody')}
          />
        }
        footer={
          can('episodes', 'delete', episode) && (
            <Button small variant="destructive" label={t('episodes.delete')} onPress={remove} />
          )
        }
      />
    </Screen>
  );
}

export function EpisodeScreen({ episodeId }: { episodeId: string }) {
  const { t } = useWording();
  const episode = useRecord('episodes', episodeId);
  return episode ? <EpisodePage episode={episode} /> : <GoneScreen title={t('episodes.title')} />;
}
