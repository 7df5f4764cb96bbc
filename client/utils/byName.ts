import { fold } from '@licol/domain/common/text';
import { sortBy } from 'es-toolkit/array';

export const byName = <Named extends { name: string }>(list: readonly Named[]) =>
  sortBy(
    list.map((item) => ({ item, key: fold(item.name) })),
    ['key'],
  ).map(({ item }) => item);
