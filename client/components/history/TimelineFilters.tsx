import { ENTRY_KINDS, type Entry } from '@licol/domain/history/timeline';
import type { TimelineFilter } from '@licol/domain/history/timelineSearch';
import { compact, uniq } from 'es-toolkit/array';
import { memo, useMemo } from 'react';
import { useWording } from '../../hooks/history/useWording';
import { useRecords } from '../../hooks/useRecords';
import { byName } from '../../utils/byName';
import { ChoiceChips, type Option } from '../kit';
import { KIND_ICONS } from './icons';

interface Props {
  entries: readonly Entry[];
  filter: TimelineFilter;
  onChange(filter: TimelineFilter): void;
  /** Adds the horses and the years to the kinds. */
  expanded: boolean;
}

export const TimelineFilters = memo(function TimelineFilters({ entries, filter, onChange, expanded }: Props) {
  const { t, kind, period } = useWording();
  const horses = useRecords('horses');
  const kindsLogged = useMemo(() => new Set(entries.map((entry) => entry.kind)), [entries]);
  const periods = () =>
    compact(uniq([filter.period, ...entries.map(({ month }) => month.slice(0, 4))]))
      .sort()
      .reverse();

  const chips = (field: 'kind' | 'horseId' | 'period', options: Option<string | undefined>[]) => (
    <ChoiceChips
      scroll
      label={t(`timeline.filters.${field}`)}
      options={[{ value: undefined, label: t(`timeline.any.${field}`) }, ...options]}
      value={filter[field]}
      onChange={(value) =>
        onChange({ ...filter, [field]: value, ...(field === 'kind' && { category: undefined }) })
      }
    />
  );

  return (
    <>
      {chips(
        'kind',
        ENTRY_KINDS.filter((value) => kindsLogged.has(value) || value === filter.kind).map((value) => ({
          value,
          label: kind(value),
          icon: KIND_ICONS[value],
        })),
      )}
      {expanded &&
        chips(
          'horseId',
          byName(horses).map(({ id, name }) => ({ value: id, label: name })),
        )}
      {expanded &&
        chips(
          'period',
          periods().map((value) => ({ value, label: period(value) })),
        )}
    </>
  );
});
