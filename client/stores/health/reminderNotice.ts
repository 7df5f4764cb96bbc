import type { Due } from '@licol/domain/care/due';
import type { Visit } from '@licol/domain/care/visit';
import { dayOf, daysBetween } from '@licol/domain/common/time';
import type { DoseSlot } from '@licol/domain/health/doses';
import type { Reminder } from '@licol/domain/health/reminders/plan';
import { keyOf, type TaskKey } from '@licol/domain/health/reminders/tasks';
import { compact, groupBy, uniq } from 'es-toolkit/array';
import type { Notice, ScheduledNotice } from '../../device/notifications';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import type { Core } from '../core';

type Wording = Pick<Notice, 'title' | 'body' | 'link' | 'actions'>;

export const isReminder = (notice: Notice) => notice.data?.tasks !== undefined;
export const keysIn = (notice: Notice) => JSON.parse(notice.data?.tasks ?? '[]') as TaskKey[];

/** Puts reminders into the rider's language. */
export function reminderWriter({ i18n, records }: Core, zone: string) {
  const t = i18n.getFixedT(null, ['health', 'care']);
  const format = createFormat(languageOf(i18n), zone);
  const snooze = { id: 'snooze', title: t('notice.snooze') };
  const actions = [{ id: 'done', title: t('notice.done') }, snooze];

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
      title: `${t(`care:types.${lead.type}`)} · ${horsesOf(events)}`,
      body: compact([time, practitioner]).join(' · '),
      link: `care-events/${lead.id}`,
      actions,
    };
  }

  function ofDues(dues: Due[], at: number): Wording {
    const day = dayOf(at, zone);
    const lines = Object.values(groupBy(dues, ({ routine, dueOn }) => routine.kind + dueOn)).map((alike) => {
      const { routine, dueOn } = alike[0]!;
      const daysLeft = daysBetween(day, dueOn);
      const values = { count: Math.abs(daysLeft), day: format.day(dueOn, 'weekday') };
      return {
        title: `${t(`care:kinds.${routine.kind}`)} · ${horsesOf(alike.map((due) => due.routine))}`,
        state:
          daysLeft === 0
            ? t('notice.dueToday')
            : t(daysLeft > 0 ? 'notice.dueSoon' : 'notice.overdue', values),
      };
    });
    const horseIds = uniq(dues.map(({ routine }) => routine.horseId));
    const link = horseIds.length === 1 ? `horses/${horseIds[0]}` : undefined;
    if (lines.length === 1)
      return { title: lines[0]!.title, body: t('notice.unbooked', lines[0]!), link, actions };
    // One tap must not log several kinds of care, so a list has no Done.
    const body = lines.map(({ title, state }) => `${title} · ${state}`).join('\n');
    return { title: t('notice.toBook'), body, link, actions: [snooze] };
  }

  function ofDoses(doses: DoseSlot[]): Wording {
    const { treatment, time } = doses[0]!;
    if (doses.length === 1) {
      return {
        title: `${treatment.product} · ${horsesOf([treatment])}`,
        body: [time, treatment.dose, t(`routes.${treatment.route}`)].join(' · '),
        link: `treatments/${treatment.id}`,
        actions,
      };
    }
    const lines = doses.map((each) =>
      [horsesOf([each.treatment]), each.treatment.product, each.treatment.dose].join(' · '),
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
    if (first.kind === 'due')
      return ofDues(
        tasks.flatMap((task) => (task.kind === 'due' ? task.due : [])),
        at,
      );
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
