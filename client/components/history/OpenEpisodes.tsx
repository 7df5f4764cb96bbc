import { sortEpisodes } from '@licol/domain/history/episode';
import { useRecordsWhere } from '../../hooks/useRecords';
import { EpisodeRow } from './EpisodeRow';

export function OpenEpisodes({ horseId }: { horseId: string }) {
  const open = useRecordsWhere('episodes', 'horseId', horseId).filter(({ endedOn }) => !endedOn);
  return sortEpisodes(open).map((episode) => <EpisodeRow key={episode.id} episode={episode} />);
}
