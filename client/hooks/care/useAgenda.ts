import { agendaOf } from '@licol/domain/care/agenda';
import type { CareEvent, CareType } from '@licol/domain/care/careEvent';
import { careFor } from '@licol/domain/care/routine';
import { addToDay, momentAt, toInstant, type Day } from '@licol/domain/common/time';
import { useMemo } from 'react';
import { useYard } from './useYard';

export interface AgendaFilter {
  horseId?: string;
  type?: CareType;
}

/** All that is booked or due. Given a month (`YYYY-MM`), each item is on its own day and that month's done care is added. */
export function useAgenda({ horseId, type }: AgendaFilter, month?: string) {
  const { zone, events, planned, dues } = useYard();
  return useMemo(() => {
    const matches = (care: Pick<CareEvent, 'horseId' | 'type'>) =>
      (!horseId || care.horseId === horseId) && (!type || care.type === type);
    const wanted = dues.filter(({ routine }) => matches({ ...routine, ...careFor(routine.kind) }));
    if (!month) return agendaOf(planned.filter(matches), wanted, zone);

    const startOf = (day: Day) => toInstant(momentAt(day, '00:00', zone));
    const from = startOf(`${month}-01`);
    const until = startOf(addToDay(`${month}-01`, { months: 1 }));
    const done = events.filter(
      ({ status, scheduledAt }) => status === 'done' && scheduledAt >= from && scheduledAt < until,
    );
    return agendaOf([...done, ...planned].filter(matches), wanted, zone, { byDay: true });
  }, [horseId, type, month, zone, events, planned, dues]);
}
