import type { Due } from '@licol/domain/care/due';
import type { RoutineKind } from '@licol/domain/care/routine';
import type { Visit } from '@licol/domain/care/visit';
import { dayOf, daysBetween, type Day } from '@licol/domain/common/time';
import type { DoseSlot } from '@licol/domain/health/doses';
import type { Reminder } from '@licol/domain/health/reminders/plan';
import { keyOf, type TaskKey } from '@licol/domain/health/reminders/tasks';
import { groupBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { Notice, ScheduledNotice } from '../../device/notifications';
import { dotted } from '../../utils/dotted';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import type { Core } from '../core';

type Wording = Pick<Notice, 'title' | 'body' | 'link' | 'actions'>;

export const isReminder = (notice: Notice) => notice.data?.tasks !== undefined;
export const keysIn = (notice: Notice) => JSON.parse(notice.data?.tasks ?? '[]') as TaskKey[];

/** Puts reminders into words. It remembers phrases, so each language needs its own. */
export function reminderWriter({ i18n, records }: Core, zone: string) {
  const t = i18n.getFixedT(null, ['health', 'care']);
  const format = createFormat(languageOf(i18n), zone);
  const snooze = { id: 'snooze', title: t('notice.snooze') };
  const actions = [{ id: 'done', title: t('notice.done') }, snooze];

  const kindName = memoize((kind: RoutineKind) => t(`care:kinds.${kind}`));
  const horsesOf = (owners: { horseId: string }[]) =>
    uniq(owners.map(({ horseId }) => horseId))
      .map((id) => records.get('horses', id)?.name)
      .sort()
      .join(', ');

  function ofVisit({ lead, events }: Visit, at: number): Wording {
    const day = dayOf(lead.scheduledAt, zone);
    const when = (['today', 'tomorrow'] as const)[daysBetween(dayOf(at, zone), day)] ?? 'later';
    const time = t(`notice.${when}`, {
      day: format.day(day, 'weekday'),
      time: format.time(lead.scheduledAt),
    });
    const practitioner = records.get('practitioners', lead.practitionerId)?.name ?? lead.practitionerName;
    return {
      title: dotted(t(`care:types.${lead.type}`), horsesOf(events)),
      body: dotted(time, practitioner),
      link: `care-events/${lead.id}`,
      actions,
    };
  }

  const overdueBy = memoize((count: number) =>
    count > 0 ? t('care:due.late', { count }) : t('care:due.today'),
  );
  const lateness = (dueOn: Day, day: Day) =>
    day < dueOn
      ? t('notice.dueSoon', { day: format.day(dueOn, 'weekday') })
      : overdueBy(daysBetween(dueOn, day));

  function ofDues(dues: Due[], day: Day): Wording {
    const lines = Object.values(groupBy(dues, ({ routine, dueOn }) => routine.kind + dueOn)).map((alike) => ({
      title: dotted(kindName(alike[0]!.routine.kind), horsesOf(alike.map(({ routine }) => routine))),
      state: lateness(alike[0]!.dueOn, day),
    }));
    const horseIds = uniq(dues.map(({ routine }) => routine.horseId));
    const link = horseIds.length === 1 ? `horses/${horseIds[0]}` : 'agenda';
    if (lines.length > 1) {
      // One tap must not log several kinds of care, so a list has no Done.
      const body = lines.map(({ title, state }) => dotted(title, state)).join('\n');
      return { title: t('notice.toBook'), body, link, actions: [snooze] };
    }
    const { title, state } = lines[0]!;
    const wasBooked = dues.every(({ booking, unconfirmed }) => booking ?? unconfirmed);
    return { title, body: t(wasBooked ? 'notice.unconfirmed' : 'notice.unbooked', { state }), link, actions };
  }

  function ofDoses(doses: DoseSlot[]): Wording {
    const { treatment, time } = doses[0]!;
    if (doses.length === 1) {
      return {
        title: dotted(treatment.product, horsesOf([treatment])),
        body: dotted(time, treatment.dose, t(`routes.${treatment.route}`)),
        link: `treatments/${treatment.id}`,
        actions,
      };
    }
    const lines = doses.map((each) =>
      dotted(horsesOf([each.treatment]), each.treatment.product, each.treatment.dose),
    );
    return {
      title: t('notice.doses', { count: doses.length }),
      body: lines.sort().join('\n'),
      link: 'doses',
      actions,
    };
  }

  function wordingOf({ tasks, at }: Reminder): Wording {
    const [first] = tasks;
    if (!first) return { title: t('notice.topUpTitle'), body: t('notice.topUpBody') };
    if (first.kind === 'visit') return ofVisit(first.visit, at);
    const dues = tasks.flatMap((task) => (task.kind === 'due' ? task.due : []));
    if (dues.length > 0) return ofDues(dues, dayOf(at, zone));
    return ofDoses(tasks.flatMap((task) => (task.kind === 'dose' ? task.dose : [])));
  }

  return (reminder: Reminder): ScheduledNotice => ({
    ...wordingOf(reminder),
    id: reminder.id,
    at: reminder.at,
    channel: reminder.tasks[0]?.kind === 'dose' ? 'doses' : 'care',
    data: { tasks: JSON.stringify(reminder.tasks.map(keyOf)) },
  });
}
