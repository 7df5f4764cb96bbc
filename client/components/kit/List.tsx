import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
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

/** A row can report its size after the list has shrunk. FlashList would throw, where no error boundary can catch it. */
function Cell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return <View {...view} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />;
}

/** A long list in the page's column. Only the rows in view are drawn. */
export function List<Item>({ items, keyOf, renderItem, hero, header, empty, footer, ...list }: Props<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={keyOf}
      CellRendererComponent={Cell}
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
