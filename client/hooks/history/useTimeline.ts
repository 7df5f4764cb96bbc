import { searchTimeline, timelineOf, type Entry, type TimelineFilter } from '@licol/domain/history/timeline';
import { useDeferredValue, useMemo } from 'react';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';
import { useWording } from './useWording';

/** Each month's name comes before its entries. */
function withMonths(entries: readonly Entry[]) {
  const rows: (Entry | string)[] = [];
  let month;
  for (const entry of entries) {
    if (entry.month !== month) rows.push((month = entry.month));
    rows.push(entry);
  }
  return rows;
}

export function useTimeline(filter: TimelineFilter, typed: string) {
  const wording = useWording();
  const { zone } = wording.format;
  const today = useToday();
  const query = useDeferredValue(typed);
  const careEvents = useRecords('careEvents');
  const treatments = useRecords('treatments');
  const measurements = useRecords('measurements');
  const papers = useRecords('papers');

  const all = useMemo(
    () => timelineOf({ careEvents, treatments, measurements, papers }, today, zone),
    [careEvents, treatments, measurements, papers, today, zone],
  );
  return useMemo(() => {
    const found = searchTimeline(all, filter, query, wording);
    return { all, count: found.length, rows: withMonths(found) };
  }, [all, filter, query, wording]);
}
