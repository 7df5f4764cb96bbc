import type { Yard } from '@licol/domain/history/yard';
import { useMemo } from 'react';
import { byName } from '../../utils/byName';
import { useRecords } from '../useRecords';

/** Every horse and its care, or one horse's alone. */
export function useCareLog(horseId?: string): Yard {
  const horses = useRecords('horses');
  const practitioners = useRecords('practitioners');
  const careEvents = useRecords('careEvents');
  return useMemo(
    () => ({
      practitioners,
      horses: byName(horses.filter(({ id }) => !horseId || id === horseId)),
      careEvents: horseId ? careEvents.filter((event) => event.horseId === horseId) : careEvents,
    }),
    [horses, practitioners, careEvents, horseId],
  );
}
