import { dayOfEvent, hasPassed, timeOfEvent } from '@licol/domain/care/careEvent';
import type { Due } from '@licol/domain/care/due';
import { careName, routineName } from '@licol/domain/care/names';
import type { Visit } from '@licol/domain/care/visit';
import { dayOf, daysBetween, HOUR, type Day } from '@licol/domain/common/time';
import type { DoseSlot } from '@licol/domain/health/doses';
import { horseIdsOf, type Shortage, type Task } from '@licol/domain/health/reminders/tasks';
import { groupBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { Notice } from '../../device/notifications';
import { dotted } from '../../utils/dotted';
import { createFormat } from '../../utils/format';
import { treatmentWords } from '../../utils/health/treatmentWords';
import { languageOf } from '../../utils/i18n';
import type { Core } from '../core';

/** Until then, a visit may still be going on. */
const VISIT_OVER_AFTER = 2 * HOUR;

type Wording = Pick<Notice, 'title' | 'body' | 'link' | 'actions'>;
export type ReminderWords = ReturnType<typeof reminderWords>;

const byKind = (tasks: Task[]) => ({
  visits: tasks.flatMap((task) => (task.kind === 'visit' ? task.visit : [])),
  dues: tasks.flatMap((task) => (task.kind === 'due' ? task.due : [])),
  doses: tasks.flatMap((task) => (task.kind === 'dose' ? task.dose : [])),
  shortages: tasks.flatMap((task) => (task.kind === 'stock' ? task.shortage : [])),
});

const asLine = ({ title, body }: Wording) => dotted(title, body);

/** Puts tasks into words that are true at `at`. It remembers phrases, so each language needs its own. */
export function reminderWords({ i18n, records }: Pick<Core, 'i18n' | 'records'>, zone: string) {
  const language = languageOf(i18n);
  const t = i18n.getFixedT(language, ['health', 'care']);
  const format = createFormat(language, zone);
  const treatments = treatmentWords(i18n, format);
  const snooze = { id: 'snooze', title: t('notice.snooze'), opensApp: true };
  const actions = [{ id: 'done', title: t('notice.done'), opensApp: true }, snooze];

  const dayName = memoize((day: Day) => format.day(day, 'weekday'));
  const horseName = ({ horseId }: { horseId: string }) => records.get('horses', horseId)?.name;
  const horsesOf = (owners: { horseId: string }[]) => uniq(owners.map(horseName)).sort().join(', ');

  function ofVisit({ lead, events }: Visit, at: number): Wording {
    const day = dayOfEvent(lead, zone);
    const time = timeOfEvent(lead, zone);
    const near = (['today', 'tomorrow'] as const)[daysBetween(dayOf(at, zone), day)];
    const date = near ? t(`doses.days.${near}`) : t('notice.onDay', { day: dayName(day) });
    const when = time ? t('notice.atTime', { day: date, time }) : date;
    const isOver = hasPassed(lead, lead.allDay ? at : at - VISIT_OVER_AFTER, zone);
    // A foal comes when it likes, and its birth is logged with more than a tap.
    const isFoaling = lead.subtype === 'foaling';
    const key = isFoaling ? 'notice.term' : isOver ? 'notice.unconfirmed' : null;
    const practitioner = records.get('practitioners', lead.practitionerId)?.name ?? lead.practitionerName;
    return {
      title: dotted(careName(lead, language), horsesOf(events)),
      body: key ? t(key, { state: when }) : dotted(when, practitioner),
      link: `care-events/${lead.id}`,
      actions: isFoaling ? [snooze] : actions,
    };
  }

  const overdueBy = memoize((count: number) =>
    count > 0 ? t('care:due.late', { count }) : t('care:due.today'),
  );
  const dueSoon = memoize((dueOn: Day) => t('notice.dueSoon', { day: dayName(dueOn) }));

  function standingOf({ state, dueOn }: Due, day: Day) {
    if (state === 'unknown') return t('vaccines.verdicts.unknown');
    return day < dueOn ? dueSoon(dueOn) : overdueBy(daysBetween(dueOn, day));
  }

  const dueLines = (dues: Due[], day: Day): Wording[] =>
    Object.values(
      groupBy(dues, (due) => `${standingOf(due, day)} ${routineName(due.routine, language)}`),
    ).map((alike) => ({
      title: dotted(routineName(alike[0]!.routine, language), horsesOf(alike.map(({ routine }) => routine))),
      body: standingOf(alike[0]!, day),
    }));

  function ofDues(dues: Due[], day: Day): Wording {
    const lines = dueLines(dues, day);
    const horseIds = uniq(dues.map(({ routine }) => routine.horseId));
    const link = horseIds.length === 1 ? `horses/${horseIds[0]}` : 'agenda';
    // One tap must not log several kinds of care, so a list has no Done.
    if (lines.length > 1)
      return { title: t('notice.toBook'), body: lines.map(asLine).join('\n'), link, actions: [snooze] };
    const { title, body: state } = lines[0]!;
    if (dues[0]!.state === 'unknown')
      return {
        title,
        body: t('notice.unknown'),
        link: `horses/${horseIds[0]}/vaccinations`,
        actions: [snooze],
      };
    const wasBooked = dues.every(({ booking, unconfirmed }) => booking ?? unconfirmed);
    return { title, body: t(wasBooked ? 'notice.unconfirmed' : 'notice.unbooked', { state }), link, actions };
  }

  const roundTitle = memoize((count: number) => t('notice.doses', { count }));

  function ofDoses(doses: DoseSlot[], today: Day): Wording {
    const { treatment, step, day, time } = doses[0]!;
    const earlierDay = day !== today && dayName(day);
    if (doses.length === 1) {
      return {
        title: dotted(treatment.product, horseName(treatment)),
        body: dotted(earlierDay, time, step.dose, treatments.route(treatment)),
        link: `treatments/${treatment.id}`,
        actions,
      };
    }
    const lines = doses.map((each) =>
      dotted(horseName(each.treatment), each.treatment.product, each.step.dose),
    );
    return {
      title: dotted(roundTitle(doses.length), earlierDay),
      body: lines.sort().join('\n'),
      link: 'doses',
      actions,
    };
  }

  const ofShortage = ({ treatment, level: { lastDoseOn } }: Shortage, day: Day): Wording => ({
    title: dotted(treatment.product, horseName(treatment)),
    body:
      lastDoseOn && lastDoseOn >= day ? t('notice.runsOut', { day: dayName(lastDoseOn) }) : t('stock.empty'),
    link: `treatments/${treatment.id}`,
    actions: [snooze],
  });

  /** `tasks` are all of one kind. */
  function reminder(tasks: Task[], at: number): Wording {
    const [first] = tasks;
    if (!first) return { title: t('notice.topUpTitle'), body: t('notice.topUpBody') };
    if (first.kind === 'visit') return ofVisit(first.visit, at);
    const day = dayOf(at, zone);
    if (first.kind === 'stock') return ofShortage(first.shortage, day);
    const { dues, doses } = byKind(tasks);
    return first.kind === 'due' ? ofDues(dues, day) : ofDoses(doses, day);
  }

  /** It has no Done, since one tap must not vouch for days of care. */
  function summary(tasks: Task[], at: number): Wording {
    const { visits, dues, doses, shortages } = byKind(tasks);
    const day = dayOf(at, zone);
    const [since] = doses.map((dose) => dose.day).sort();
    const lines = [
      ...visits.map((visit) => ofVisit(visit, at)),
      ...dueLines(dues, day),
      ...shortages.map((shortage) => ofShortage(shortage, day)),
    ].map(asLine);
    if (since) lines.unshift(t('doses.catchUp.since', { count: doses.length, day: dayName(since) }));
    return { title: t('notice.summary'), body: lines.join('\n'), link: since ? 'doses' : 'agenda' };
  }

  /** Someone who may only look at a horse gets no Done. */
  function withinRole(tasks: Task[], at: number): Wording {
    const wording = reminder(tasks, at);
    const mayLog = tasks.flatMap(horseIdsOf).every((id) => records.accessTo(id).has('log'));
    return mayLog ? wording : { ...wording, actions: [snooze] };
  }

  return { reminder: withinRole, summary };
}
