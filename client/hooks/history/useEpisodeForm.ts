import { dayUpTo } from '@licol/domain/care/forms';
import { id, optional } from '@licol/domain/common/fields';
import { episodeSchema, type Episode } from '@licol/domain/history/episode';
import { entryDay, episodeIdOf, newestFirst } from '@licol/domain/history/timeline';
import { difference } from 'es-toolkit/array';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { EPISODE_PARTS, setEpisodeOf } from '../../stores/history/journal';
import { useAccess } from '../useAccess';
import { useAppForm } from '../useAppForm';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useEntries, useEpisodeParts } from './useTimeline';

const MOST_OFFERED = 30;

export function useEpisodeForm(horseId: string, saved?: Episode) {
  const navigation = useAppNavigation();
  const { records, devices } = useStores();
  const today = useToday();
  const { can } = useAccess(horseId);
  const entries = useEntries(useEpisodeParts(horseId), { withPlans: true }).filter(({ record }) =>
    EPISODE_PARTS.some((name) => records.get(name, record.id) && can(name, 'update', record)),
  );
  const [firstIds] = useState(() =>
    entries.filter((entry) => saved && episodeIdOf(entry) === saved.id).map(({ record }) => record.id),
  );

  const form = useAppForm({
    schema: episodeSchema.pick({ title: true, notes: true }).extend({
      startedOn: dayUpTo(today),
      endedOn: optional(dayUpTo(today)),
      recordIds: z.array(id),
    }),
    defaultValues: {
      title: saved?.title ?? '',
      notes: saved?.notes ?? '',
      startedOn: saved?.startedOn ?? today,
      endedOn: saved?.endedOn ?? '',
      recordIds: firstIds,
    },
    async onSubmit(values, edited) {
      const episodeId = await records.save((batch) => {
        const savedId = saved?.id ?? batch.create('episodes', { ...values, horseId });
        if (saved) batch.update('episodes', savedId, edited);
        setEpisodeOf(batch, records, difference(values.recordIds, firstIds), savedId);
        setEpisodeOf(batch, records, difference(firstIds, values.recordIds), null);
        return savedId;
      });
      if (saved) navigation.goBack();
      else navigation.replace('Episode', { episodeId });
    },
  });

  const [startedOn, endedOn, recordIds] = useWatch({
    control: form.control,
    name: ['startedOn', 'endedOn', 'recordIds'],
  });
  const ofThoseDays = newestFirst(
    entries.filter((entry) => {
      if (episodeIdOf(entry) || entry.month < startedOn.slice(0, 7)) return false;
      const day = entryDay(entry, devices.clock.zone());
      return day >= startedOn && (!endedOn || day <= endedOn);
    }),
  ).slice(-MOST_OFFERED);
  const listedIds = new Set([...firstIds, ...recordIds, ...ofThoseDays.map(({ record }) => record.id)]);

  return {
    form,
    /** What the episode holds, and what was logged over its days and is in no other. */
    offered: newestFirst(entries.filter(({ record }) => listedIds.has(record.id))).reverse(),
  };
}
