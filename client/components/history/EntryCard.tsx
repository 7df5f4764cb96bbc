import { seriesKey } from '@licol/domain/history/measurement';
import type { Entry } from '@licol/domain/history/timeline';
import { memo } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { dotted } from '../../utils/dotted';
import { entryWords } from '../../utils/history/entryWords';
import type { Wording } from '../../utils/history/wording';
import { CATEGORY_ICONS, KIND_ICONS, MEASUREMENT_ICONS } from './icons';
import { RecordCard, type RecordLook } from './RecordCard';

interface Props {
  entry: Entry;
  wording: Wording;
  /** The horse that the whole list is about, which no card then names. */
  horseId?: string;
}

function iconOf({ kind, record }: Entry) {
  if (kind === 'measurement') return MEASUREMENT_ICONS[record.kind];
  return kind === 'expense' ? CATEGORY_ICONS[record.category] : KIND_ICONS[kind];
}

export function entryLook({ entry, wording, horseId }: Props, dayStyle: 'short' | 'medium'): RecordLook {
  const { day, detail, value, cost, ...words } = entryWords(entry, wording, horseId);
  return {
    ...words,
    icon: iconOf(entry),
    mediaId: entry.kind === 'journal' ? entry.record.mediaId : null,
    figure: dotted(value, cost),
    caption: dotted(
      wording.format.day(day, dayStyle),
      entry.kind === 'journal' && wording.format.time(entry.at),
      !horseId && wording.horseOrYard(entry.record),
      detail,
    ),
    noteLines: entry.kind === 'journal' ? 6 : 3,
  };
}

export const EntryCard = memo(function EntryCard(props: Props) {
  const { navigate } = useAppNavigation();
  function open() {
    const { kind, record } = props.entry;
    switch (kind) {
      case 'treatment':
        return navigate('Treatment', { treatmentId: record.id });
      case 'episode':
        return navigate('Episode', { episodeId: record.id });
      case 'journal':
        return navigate('JournalEntry', { horseId: record.horseId, entryId: record.id });
      case 'measurement':
        return navigate('Measurements', { horseId: record.horseId, series: seriesKey(record) });
      case 'expense':
        return navigate('ExpenseForm', { expenseId: record.id });
      case 'paper':
        return navigate('Paper', { paperId: record.id });
      default:
        return navigate('CareEvent', { eventId: record.id });
    }
  }
  return <RecordCard {...entryLook(props, 'short')} onPress={open} />;
});
