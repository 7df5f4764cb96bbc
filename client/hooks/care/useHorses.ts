import { isKept } from '@licol/domain/care/horse';
import type { Right } from '@licol/domain/sharing/roles';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import { byName } from '../../utils/byName';
import { useAccessTo } from '../useAccess';
import { useRecord, useRecords, useRecordsWhere } from '../useRecords';
import { useUser } from '../useStores';

/** Those for which the rider has a right. */
export function useHorses(right: Right = 'read') {
  const all = useRecords('horses');
  const accessTo = useAccessTo();
  return useMemo(() => {
    const allowed = all.filter(({ id }) => accessTo(id).has(right));
    const [horses, archived] = partition(byName(allowed), isKept);
    return { horses, archived };
  }, [all, accessTo, right]);
}

/** With no horse, the rider's own name. */
export function useOwnerName(horseId?: string) {
  const [member] = useRecordsWhere('horseMembers', 'horseId', horseId ?? '');
  const user = useUser();
  return member?.ownerName ?? user?.displayName ?? '';
}

export const useHorseName = (horseId: string | undefined) => useRecord('horses', horseId)?.name;
