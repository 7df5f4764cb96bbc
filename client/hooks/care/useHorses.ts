import { fold } from '@licol/domain/common/text';
import { partition, sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';

export const byName = <Named extends { name: string }>(list: readonly Named[]) =>
  sortBy(
    list.map((item) => ({ item, key: fold(item.name) })),
    ['key'],
  ).map(({ item }) => item);

export function useHorses() {
  const all = useRecords('horses');
  return useMemo(() => {
    const [horses, archived] = partition(byName(all), ({ archiveReason }) => !archiveReason);
    return { horses, archived };
  }, [all]);
}
