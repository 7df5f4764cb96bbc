import type { CollectionName, RecordOf } from '@licol/domain/records/collections';
import { useSyncExternalStore } from 'react';
import type { Records } from '../stores/sync/records';
import { useStores } from './useStores';

function useRead<Value>(read: (records: Records) => Value): Value {
  const { records } = useStores();
  return useSyncExternalStore(records.subscribe, () => read(records));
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
