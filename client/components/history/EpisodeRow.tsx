import type { Episode } from '@licol/domain/history/episode';
import { useWording } from '../../hooks/history/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../kit';
import { KIND_ICONS } from './icons';

export function EpisodeRow({ episode }: { episode: Episode }) {
  const { episodeSpan } = useWording();
  const { navigate } = useAppNavigation();
  return (
    <SettingsRow
      icon={KIND_ICONS.episode}
      tone={episode.endedOn ? 'neutral' : 'warning'}
      label={episode.title}
      detail={episodeSpan(episode)}
      onPress={() => navigate('Episode', { episodeId: episode.id })}
    />
  );
}
