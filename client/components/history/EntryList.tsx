import { entryKey, newestFirst, type Entry } from '@licol/domain/history/timeline';
import { useMemo, type ReactNode } from 'react';
import { useShownCount } from '../../hooks/history/useShownCount';
import { useWording } from '../../hooks/history/useWording';
import { List, Section } from '../kit';
import { EntryCard } from './EntryCard';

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

interface Props {
  entries: readonly Entry[];
  /** The one horse that the entries are about. */
  horseId?: string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

export function EntryList({ entries, horseId, ...list }: Props) {
  const wording = useWording();
  const { shown, showMore } = useShownCount(entries.length);
  const rows = useMemo(() => withMonths(newestFirst(entries, shown)), [entries, shown]);
  return (
    <List
      {...list}
      items={rows}
      keyOf={(row) => (typeof row === 'string' ? row : entryKey(row))}
      getItemType={(row) => typeof row}
      onEndReached={showMore}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <Section title={wording.period(row)} />
        ) : (
          <EntryCard entry={row} wording={wording} horseId={horseId} />
        )
      }
    />
  );
}
