import { shownCare } from '@licol/domain/care/log';
import { entriesOf, type Sources } from '@licol/domain/history/timeline';
import { searchTimeline, type TimelineFilter } from '@licol/domain/history/timelineSearch';
import { useDeferredValue, useMemo } from 'react';
import { useTreatments } from '../health/useTreatments';
import { useToday } from '../useNow';
import { useRecords, useRecordsWhere } from '../useRecords';
import { useDevices } from '../useStores';
import { useWording } from './useWording';

/** In no order. */
export function useEntries(sources: Sources, { withPlans = false } = {}) {
  const { careEvents, treatments, episodes, journalEntries, measurements, papers, expenses, horses } =
    sources;
  const zone = useDevices().clock.zone();
  const today = useToday();
  // Care is by far the most, and stays as it is when anything else is saved.
  const care = useMemo(
    () => entriesOf({ careEvents }, today, zone, withPlans),
    [careEvents, today, zone, withPlans],
  );
  return useMemo(
    () =>
      care.concat(
        entriesOf(
          { treatments, episodes, journalEntries, measurements, papers, expenses, horses },
          today,
          zone,
          withPlans,
        ),
      ),
    [
      care,
      treatments,
      episodes,
      journalEntries,
      measurements,
      papers,
      expenses,
      horses,
      today,
      zone,
      withPlans,
    ],
  );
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
  const all = useEntries({
    careEvents: useRecords('careEvents'),
    treatments: useTreatments(),
    episodes: useRecords('episodes'),
    journalEntries: useRecords('journalEntries'),
    measurements: useRecords('measurements'),
    papers: useRecords('papers'),
    expenses: useRecords('expenses'),
    horses: useRecords('horses'),
  });
  return {
    all,
    found: useMemo(() => searchTimeline(all, filter, query, wording), [all, filter, query, wording]),
  };
}
