import { isKept } from '@licol/domain/care/horse';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { byName } from '../../utils/byName';
import { useRecord, useRecords } from '../useRecords';

export function useHorses() {
  const all = useRecords('horses');
  return useMemo(() => {
    const [horses, archived] = partition(byName(all), isKept);
    return { horses, archived };
  }, [all]);
}

export const useHorseName = (horseId: string | undefined) => useRecord('horses', horseId)?.name;
