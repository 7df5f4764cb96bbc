import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './Column';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'onRefresh' | 'refreshing' | 'getItemType'
> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactNode;
  /** Drawn edge to edge above the header. */
  hero?: ReactNode;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
}

/** A long list in the page's column. Only the rows in view are drawn. */
export function List<Item>({ items, keyOf, renderItem, hero, header, empty, footer, ...list }: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top would arrive out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <Column className="pb-3">{renderItem(item)}</Column>}
      ListHeaderComponent={
        <>
          {hero}
          <Column className={`gap-3 pt-4 ${header ? 'pb-3' : ''}`}>{header}</Column>
        </>
      }
      ListEmptyComponent={<Column>{empty}</Column>}
      ListFooterComponent={
        <Column className="gap-3" style={{ paddingBottom: 24 + bottom }}>
          {footer}
        </Column>
      }
    />
  );
}
