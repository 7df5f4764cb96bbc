import type { CollectionName, RecordOf } from '@licol/domain/records/collections';
import { NavigationContext } from '@react-navigation/native';
import { debounce } from 'es-toolkit/function';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { Records } from '../stores/sync/records';
import { useStores } from './useStores';

const COVERED_DELAY = 500;
const behind = new Set<() => void>();
const catchUpSoon = debounce(() => {
  for (const redraw of behind) redraw();
  behind.clear();
}, COVERED_DELAY);

/** A covered screen follows a change a moment later, so that the screen in front shows it first. */
export function useRead<Value>(read: (records: Records) => Value): Value {
  const { records } = useStores();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopFocus = screen?.addListener('focus', redraw);
      const stopChanges = records.subscribe(() => {
        if (!screen || screen.isFocused()) return redraw();
        behind.add(redraw);
        catchUpSoon();
      });
      return () => {
        stopFocus?.();
        stopChanges();
        behind.delete(redraw);
      };
    },
    [records, screen],
  );
  return useSyncExternalStore(subscribe, () => read(records));
}

export const useRecords = <Name extends CollectionName>(name: Name) =>
  useRead((records) => records.list(name));

export const useRecord = <Name extends CollectionName>(name: Name, id: string | null | undefined) =>
  useRead((records) => records.get(name, id));

export const useRecordsWhere = <Name extends CollectionName, Field extends keyof RecordOf<Name> & string>(
  name: Name,
  field: Field,
  value: RecordOf<Name>[Field],
) => useRead((records) => records.where(name, field, value));

export const useHasSynced = () => useRead((records) => records.hasSynced());
