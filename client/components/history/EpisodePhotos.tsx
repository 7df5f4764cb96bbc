import { dayOf } from '@licol/domain/common/time';
import type { Episode } from '@licol/domain/history/episode';
import type { JournalPhoto } from '@licol/domain/history/journal';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, IconButton, Text } from '../kit';
import { PhotoFrame } from './PhotoFrame';

interface Props {
  episode: Episode;
  /** Oldest first. */
  photos: readonly JournalPhoto[];
}

/** Until it is stepped, the left pane shows the first photo and the right one the latest. */
function Pane({ episode, photos, side }: Props & { side: 'left' | 'right' }) {
  const { t, format, episodeDay } = useWording();
  const { navigate } = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const photo = photos.find(({ id }) => id === chosenId) ?? photos.at(side === 'left' ? 0 : -1)!;
  const index = photos.indexOf(photo);
  const stepper = (direction: 'earlier' | 'later', to?: JournalPhoto) => (
    <IconButton
      icon={direction === 'earlier' ? 'chevron-back' : 'chevron-forward'}
      label={t(`episodes.${direction}.${side}`)}
      disabled={!to}
      onPress={() => setChosenId(to?.id)}
    />
  );
  return (
    <View className="flex-1 gap-2">
      <Pressable
        role="button"
        onPress={() => navigate('JournalEntry', { horseId: photo.horseId, entryId: photo.id })}
        className="items-center gap-0.5 active:opacity-70"
      >
        <PhotoFrame
          mediaId={photo.mediaId}
          className={`mb-1.5 w-full ${photos.length > 1 ? 'aspect-square' : 'aspect-[4/3]'}`}
        />
        <Text variant="value">{format.date(photo.notedAt, 'short')}</Text>
        <Text variant="label">{episodeDay(episode, dayOf(photo.notedAt, format.zone))}</Text>
      </Pressable>
      {photos.length > 2 && (
        <View className="flex-row justify-center gap-2">
          {stepper('earlier', photos[index - 1])}
          {stepper('later', photos[index + 1])}
        </View>
      )}
    </View>
  );
}

/** Any two photos of an episode, side by side. */
export function EpisodePhotos(props: Props) {
  if (props.photos.length === 0) return null;
  return (
    <Card flush className="flex-row gap-2 p-3">
      <Pane {...props} side="left" />
      {props.photos.length > 1 && <Pane {...props} side="right" />}
    </Card>
  );
}
