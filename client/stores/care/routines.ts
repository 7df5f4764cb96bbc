import { allDayAt, dayOfEvent, scheduleAt, timeOfEvent, type CareEvent } from '@licol/domain/care/careEvent';
import type { RoutineChoice, RoutineForm } from '@licol/domain/care/forms';
import { careFor, MOST_FORMER_TITLES, routineId, type Care, type Routine } from '@licol/domain/care/routine';
import { bilingual } from '@licol/domain/common/language';
import { fold } from '@licol/domain/common/text';
import { dayOf, type Day } from '@licol/domain/common/time';
import { invalidFields, REQUIRED } from '@licol/domain/common/validation';
import { groupBy, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { Batch, Records } from '../sync/records';
import { routineDoneId } from './markDone';
import { newSharedId, type Sources } from './sources';
import { changingVisits } from './visitBatch';

const NAME_TAKEN = bilingual(
  'This horse already has that routine. Give this one another name.',
  'Ce cheval a déjà ce soin régulier. Donnez un autre nom à celui-ci.',
);

/** A horse's routine of this kind and title, running or not. */
export const findRoutine = (
  records: Records,
  horseId: string,
  kind: Routine['kind'],
  title: string | null = null,
) =>
  records
    .where('routines', 'horseId', horseId)
    .find((each) => each.kind === kind && fold(each.title ?? '') === fold(title ?? ''));

/** A "last done" is a done event, so that the log alone decides due days. */
function logLastDone(batch: Batch, sources: Sources, horseId: string, care: Care, day: Day) {
  batch.create(
    'careEvents',
    { ...care, horseId, status: 'done', allDay: true, scheduledAt: allDayAt(day) },
    routineDoneId(sources, horseId, care, day),
    { implied: ['allDay', 'scheduledAt'] },
  );
}

/** Sets up several of the usual routines at once. Vaccines of one day share an injection. */
export function saveRoutines(
  batch: Batch,
  sources: Sources,
  horseId: string,
  choices: readonly RoutineChoice[],
) {
  const { records, devices } = sources;
  const startedOn = dayOf(devices.clock.now(), devices.clock.zone());
  for (const choice of choices) {
    const known = findRoutine(records, horseId, choice.kind);
    if (known) batch.update('routines', known.id, { ...choice, ...(!known.active && { startedOn }) });
    else if (choice.active)
      batch.create('routines', { ...choice, horseId, startedOn }, routineId(horseId, choice.kind), {
        implied: ['startedOn'],
      });
  }

  const done = choices.flatMap(({ kind, active, lastDoneOn: day }) =>
    active && day ? { ...careFor(kind), day } : [],
  );
  for (const cares of Object.values(groupBy(done, ({ type, day }) => type + day))) {
    const { day, ...care } = cares[0]!;
    logLastDone(
      batch,
      sources,
      horseId,
      { ...care, diseases: cares.flatMap(({ diseases }) => diseases) },
      day,
    );
  }
}

/** The other vaccines of the same injection keep their day. */
function correctLastDone(batch: Batch, sources: Sources, event: CareEvent, given: Care, day: Day) {
  const zone = sources.devices.clock.zone();
  if (dayOfEvent(event, zone) === day) return;
  const diseases = event.diseases.filter((disease) => !given.diseases.includes(disease));
  changingVisits(batch, sources, (care) =>
    care.updateEvent(
      event.id,
      diseases.length > 0 ? { diseases } : scheduleAt(day, timeOfEvent(event, zone), zone),
    ),
  );
  if (diseases.length > 0) logLastDone(batch, sources, event.horseId, given, day);
}

interface RoutineEdit {
  routine: Routine;
  changes: Partial<RoutineForm>;
  /** The event whose day was wrong. Without it, a new "last done" is one more time that the care was given. */
  corrected?: CareEvent;
}

/** Done care keeps the name of its day, and still counts. */
function renameRoutine(batch: Batch, records: Records, routine: Routine, title: string | null) {
  if (!title || !routine.title) throw invalidFields({ title: REQUIRED });
  const formerTitles = uniq([...routine.formerTitles, routine.title]).slice(-MOST_FORMER_TITLES);
  batch.update('routines', routine.id, { title, formerTitles });
  for (const event of records.where('careEvents', 'horseId', routine.horseId))
    if (event.status === 'planned' && event.title === routine.title)
      batch.update('careEvents', event.id, { title }, { implied: true });
}

export function saveRoutine(
  batch: Batch,
  sources: Sources,
  horseId: string,
  form: RoutineForm,
  edit?: RoutineEdit,
) {
  const { records, devices } = sources;
  const { kind, title, every, unit, lastDoneOn } = form;
  const fixedOn = form.isFixed ? form.fixedOn : null;
  const pausedUntil = form.isPaused ? form.pausedUntil : null;
  const startedOn = dayOf(devices.clock.now(), devices.clock.zone());
  const twin = findRoutine(records, horseId, kind, title);
  if (twin?.active && twin.id !== edit?.routine.id && (!edit || 'title' in edit.changes))
    throw invalidFields({ title: NAME_TAKEN });

  if (edit) {
    const { routine, changes } = edit;
    const has = (...names: (keyof RoutineForm)[]) => names.some((name) => name in changes);
    if (has('title')) renameRoutine(batch, records, routine, title);
    batch.update('routines', routine.id, {
      ...pick(changes, ['every', 'unit']),
      // The form shows the next turn, from which a new rhythm counts.
      ...(has('isFixed', 'fixedOn', 'every', 'unit') && { fixedOn, ...(fixedOn && { startedOn }) }),
      ...(has('isPaused', 'pausedUntil') && { pausedUntil }),
    });
  } else {
    const id =
      twin?.id ??
      (title
        ? newSharedId(sources, 'routines', 'routine', horseId, kind, fold(title))
        : routineId(horseId, kind));
    const routine = { horseId, kind, title, every, unit, fixedOn, pausedUntil, startedOn };
    batch.create('routines', { ...routine, formerTitles: twin?.formerTitles }, id, {
      implied: ['startedOn'],
    });
  }

  if (!lastDoneOn || (edit && !edit.changes.lastDoneOn)) return;
  if (edit?.corrected) correctLastDone(batch, sources, edit.corrected, careFor(kind, title), lastDoneOn);
  else logLastDone(batch, sources, horseId, careFor(kind, title), lastDoneOn);
}

/** It is kept, since the id of a deleted record could not be used again. */
export const stopRoutine = (batch: Batch, id: string) => batch.update('routines', id, { active: false });
