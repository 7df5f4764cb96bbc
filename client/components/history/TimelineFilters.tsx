import { ENTRY_KINDS, type Entry, type TimelineFilter } from '@licol/domain/history/timeline';
import { compact, uniq } from 'es-toolkit/array';
import { memo } from 'react';
import { useWording } from '../../hooks/history/useWording';
import { useCareLog } from '../../hooks/history/useCareLog';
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
  const { horses } = useCareLog();
  const periods = () =>
    compact(
      uniq([filter.period?.includes('-') && filter.period, ...entries.map(({ month }) => month.slice(0, 4))]),
    );

  const chips = (field: keyof TimelineFilter, options: Option<string | undefined>[]) => (
    <ChoiceChips
      scroll
      label={t(`timeline.filters.${field}`)}
      options={[{ value: undefined, label: t(`timeline.any.${field}`) }, ...options]}
      value={filter[field]}
      onChange={(value) => onChange({ ...filter, [field]: value })}
    />
  );

  return (
    <>
      {chips(
        'kind',
        ENTRY_KINDS.map((value) => ({ value, label: kind(value), icon: KIND_ICONS[value] })),
      )}
      {expanded &&
        chips(
          'horseId',
          horses.map(({ id, name }) => ({ value: id, label: name })),
        )}
      {expanded &&
        chips(
          'period',
          periods().map((value) => ({ value, label: period(value) })),
        )}
    </>
  );
});
