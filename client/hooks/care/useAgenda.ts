import { agendaOf } from '@licol/domain/care/agenda';
import { dayOfEvent, type CareEvent, type CareType } from '@licol/domain/care/careEvent';
import { doneCare } from '@licol/domain/care/log';
import { careFor } from '@licol/domain/care/routine';
import { addToDay } from '@licol/domain/common/time';
import { useMemo } from 'react';
import { useYard } from './useYard';

export interface AgendaFilter {
  horseId?: string;
  type?: CareType;
}

/** All that is booked or due. Given a month (`YYYY-MM`), each item is on its own day and that month's done care is added. */
export function useAgenda({ horseId, type }: AgendaFilter, month?: string) {
  const { zone, events, planned, dues, watchedIds } = useYard();
  return useMemo(() => {
    // An egg count is found where the form offers it, under worming.
    const matches = (care: Pick<CareEvent, 'horseId' | 'type' | 'subtype'>) =>
      (!horseId || care.horseId === horseId) &&
      (!type || (care.subtype === 'egg_count' ? 'deworming' : care.type) === type);
    const wanted = dues.filter(({ routine }) => matches({ ...routine, ...careFor(routine.kind) }));
    if (!month) return agendaOf(planned.filter(matches), wanted, zone, { watchedIds });

    // Comparing strings first spares working out the day of every event in the log.
    const from = addToDay(`${month}-01`, { days: -1 });
    const until = addToDay(`${month}-01`, { months: 1, days: 1 });
    const near = events.filter(({ scheduledAt }) => scheduledAt >= from && scheduledAt < until);
    const done = doneCare(near).filter((event) => dayOfEvent(event, zone).startsWith(month));
    return agendaOf([...done, ...planned].filter(matches), wanted, zone, { byDay: true, watchedIds });
  }, [horseId, type, month, zone, events, planned, dues, watchedIds]);
}
