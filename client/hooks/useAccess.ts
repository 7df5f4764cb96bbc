import { useCallback } from 'react';
import { useRecords } from './useRecords';
import { useStores } from './useStores';

/** Gives the rider's role for any horse. The function is a new one whenever a role may have changed. */
export function useAccessTo() {
  const { records } = useStores();
  const horses = useRecords('horses');
  return useCallback((horseId?: string | null) => horses && records.accessTo(horseId), [records, horses]);
}

export const useAccess = (horseId?: string | null) => useAccessTo()(horseId);
