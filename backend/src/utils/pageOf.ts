import type { Page } from '@licol/domain/common/page';

/** `read` is asked for one row more than a page, to learn whether there is a next one. */
export async function pageOf<Item>(
  size: number,
  read: (limit: number) => Promise<{ cursor: string | number; item: Item }[]>,
): Promise<Page<Item>> {
  const found = await read(size + 1);
  const nextCursor = found.length > size ? String(found[size - 1]!.cursor) : null;
  return { items: found.slice(0, size).map(({ item }) => item), nextCursor };
}
