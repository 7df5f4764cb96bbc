import { shownCare } from '@licol/domain/care/log';
import { careEntriesOf, entriesOf, type Sources } from '@licol/domain/history/timeline';
import { searchTimeline, type TimelineFilter } from '@licol/domain/history/timelineSearch';
import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useTreatments } from '../health/useTreatments';
import { useToday } from '../useNow';
import { useRecords, useRecordsWhere } from '../useRecords';
import { useDevices, useStores } from '../useStores';
import { useWording } from './useWording';

/** In no order. The same array until one of the lists changes. */
export function useEntries(sources: Sources, { withPlans = false } = {}) {
  const lists = useShallow((latest: Sources) => latest)(sources);
  const zone = useDevices().clock.zone();
  const today = useToday();
  return useMemo(() => entriesOf(lists, today, zone, withPlans), [lists, today, zone, withPlans]);
}

function useYardCareEntries() {
  const { records, devices } = useStores();
  const zone = devices.clock.zone();
  const today = useToday();
  const horses = useRecords('horses');
  const events = useRecords('careEvents');
  return useMemo(() => {
    const logs = events.length > 0 ? horses.map(({ id }) => records.where('careEvents', 'horseId', id)) : [];
    return careEntriesOf(logs, today, zone);
  }, [records, horses, events, today, zone]);
}

/** A horse's records of every kind that an episode can gather. */
export function useEpisodeParts(horseId: string) {
  const horses = useRecords('horses');
  const events = useRecordsWhere('careEvents', 'horseId', horseId);
  return {
    careEvents: useMemo(() => shownCare(events, horses), [events, horses]),
    treatments: useTreatments(horseId),
    journalEntries: useRecordsWhere('journalEntries', 'horseId', horseId),
    measurements: useRecordsWhere('measurements', 'horseId', horseId),
    papers: useRecordsWhere('papers', 'horseId', horseId),
  };
}

export function useTimeline(filter: TimelineFilter, typed: string) {
  const wording = useWording();
  const query = useDeferredValue(typed);
  const care = useYardCareEntries();
  const others = useEntries({
    treatments: useTreatments(),
    episodes: useRecords('episodes'),
    journalEntries: useRecords('journalEntries'),
    measurements: useRecords('measurements'),
    papers: useRecords('papers'),
    expenses: useRecords('expenses'),
    horses: useRecords('horses'),
  });
  const all = useMemo(() => care.concat(others), [care, others]);
  return {
    all,
    found: useMemo(() => searchTimeline(all, filter, query, wording), [all, filter, query, wording]),
  };
}
