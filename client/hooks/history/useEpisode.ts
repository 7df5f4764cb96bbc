import { spentOn } from '@licol/domain/history/costs';
import type { Episode } from '@licol/domain/history/episode';
import { photosAmong } from '@licol/domain/history/journal';
import { episodeIdOf } from '@licol/domain/history/timeline';
import { useMemo } from 'react';
import { printedPhotos } from '../../stores/history/printedPhotos';
import { episodeReport } from '../../print/episodeReport';
import { useOwnerName } from '../care/useHorses';
import { useAccess } from '../useAccess';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useDeleteAndLeave } from './useDeleteAndLeave';
import type { Output } from './useExports';
import { useAddPaper } from './usePapers';
import { useEntries, useEpisodeParts } from './useTimeline';
import { useWording } from './useWording';

const ADDITIONS = ['visit', 'treatment', 'reading', 'paper', 'logged'] as const;

export function useEpisode(episode: Episode) {
  const { id: episodeId, horseId, startedOn } = episode;
  const wording = useWording();
  const { t } = wording;
  const { navigate } = useAppNavigation();
  const { records, media, devices } = useStores();
  const { ask, failed } = useFeedback();
  const today = useToday();
  const owner = useOwnerName(horseId);
  const { can } = useAccess(horseId);
  const addPaper = useAddPaper({ horseId, episodeId });

  const parts = useEpisodeParts(horseId);
  const ofHorse = useEntries(parts, { withPlans: true });
  const entries = useMemo(() => {
    const ids = new Set<unknown>(
      ofHorse.filter((entry) => episodeIdOf(entry) === episodeId).map(({ record }) => record.id),
    );
    return ofHorse.filter(
      ({ kind, record }) => ids.has(record.id) || (kind === 'paper' && ids.has(record.careEventId)),
    );
  }, [ofHorse, episodeId]);
  const photos = photosAmong(parts.journalEntries.filter((entry) => entry.episodeId === episodeId));

  return {
    entries,
    photos,
    cost: spentOn(parts.careEvents.filter((event) => event.episodeId === episodeId)),
    remove: useDeleteAndLeave('episodes', episodeId, t('episodes.deleted'))!,
    addError: addPaper.error,
    async add() {
      const barred = [
        !can('treatments', 'create') && 'treatment',
        !can('episodes', 'update', episode) && 'logged',
      ];
      const choices = ADDITIONS.filter((each) => !barred.includes(each)).map((answer) => ({
        answer,
        label: t(`episodes.additions.${answer}`),
      }));
      const answer = await ask({ title: t('episodes.addTitle'), icon: 'add', choices });
      if (answer === 'visit') navigate('CareEventForm', { horseIds: [horseId], episodeId });
      if (answer === 'treatment') navigate('TreatmentForm', { horseId, episodeId });
      if (answer === 'reading') navigate('MeasurementForm', { horseId, episodeId });
      if (answer === 'logged') navigate('EpisodeForm', { horseId, episodeId });
      if (answer === 'paper') await addPaper.run();
    },
    setEnded(isEnded: boolean) {
      // It may have been started in a zone where the day had already turned.
      const endedOn = today < startedOn ? startedOn : today;
      return records.update('episodes', episodeId, { endedOn: isEnded ? endedOn : null }).catch(failed);
    },
    async report(output: Output) {
      const horse = records.get('horses', horseId)!;
      const file = { horse, episode, entries, photos: await printedPhotos(media, photos) };
      const html = episodeReport(file, { ...wording, today, owner });
      await devices.sharing[output]({ name: `${horse.name} ${episode.title}.pdf`, html });
    },
  };
}
