import type { ReactNode } from 'react';
import { useRefresh } from '../../hooks/useOutbox';
import { Card, List, Section } from '../kit';

interface Entry {
  key: string;
  type: string;
  render(): ReactNode;
}

export const block = (key: string, content: ReactNode): Entry => ({ key, type: key, render: () => content });

/** A heading and a card for each item, or nothing when there are none. */
export function section<Item>(
  title: string,
  items: readonly Item[],
  keyOf: (item: Item) => string,
  row: (item: Item) => ReactNode,
): Entry[] {
  if (items.length === 0) return [];
  return [
    { key: title, type: 'heading', render: () => <Section title={title} /> },
    ...items.map((item) => ({ key: keyOf(item), type: 'row', render: () => <Card flush>{row(item)}</Card> })),
  ];
}

export function SectionedList({
  entries,
  ...parts
}: {
  entries: Entry[];
  header: ReactNode;
  empty?: ReactNode;
}) {
  return (
    <List
      {...parts}
      {...useRefresh()}
      items={entries}
      keyOf={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ render }) => render()}
    />
  );
}
