import { entryDay, type Entry } from '@licol/domain/history/timeline';
import { memo } from 'react';
import { useOpenEntry } from '../../hooks/history/useOpenEntry';
import { dotted } from '../../utils/dotted';
import { entryWords } from '../../utils/history/entryWords';
import type { Wording } from '../../utils/history/wording';
import { SignedBy } from '../sharing/SignedBy';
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
  const openEntry = useOpenEntry();
  const { entry, wording } = props;
  return (
    <RecordCard {...entryLook(props, 'short')} onPress={() => openEntry(entry)}>
      <SignedBy records={[entry.record]} day={entryDay(entry, wording.format.zone)} />
    </RecordCard>
  );
});
