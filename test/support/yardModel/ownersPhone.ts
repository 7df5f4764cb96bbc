import { dayOfEvent } from '@licol/domain/care/careEvent';
import { routineFormSchema, visitOutcomeSchema } from '@licol/domain/care/forms';
import { keptIds } from '@licol/domain/care/horse';
import { dayOf, toInstant } from '@licol/domain/common/time';
import { missedDoses, roundsOf, yardDosesOn } from '@licol/domain/health/rounds';
import { stepOn } from '@licol/domain/health/steps';
import { stockFormSchema } from '@licol/domain/health/stock';
import { draftOf, treatmentFormSchema } from '@licol/domain/health/treatmentForm';
import { expenseFormSchema } from '@licol/domain/history/expense';
import { readWorkbook } from '@licol/domain/history/import/workbook';
import { archiveHorse, bringHorseBack } from '../../../client/stores/care/horses';
import { finishVisit, markRoutineDone } from '../../../client/stores/care/markDone';
import { findRoutine, saveRoutine } from '../../../client/stores/care/routines';
import { eventsOfVisit, sharedCostOf } from '../../../client/stores/care/visitMembers';
import { removeEvents, setStatus } from '../../../client/stores/care/visits';
import { tickReaders } from '../../../client/stores/health/doses';
import { keysIn } from '../../../client/stores/health/reminderNotice';
import { treatmentsIn } from '../../../client/stores/health/treatments';
import { addExpense, changeExpense } from '../../../client/stores/history/expenses';
import { previewImport, saveImport, undoImport } from '../../../client/stores/history/imports';
import { openYard } from '../openYard';
import { ZONE } from './yard';

/** A headless phone that does the model's calls as the screens do them. */
export async function openOwnersPhone(server, rider, state) {
  const { app, run, book, edit } = await openYard(server, rider, state);
  const records = () => app.stores.records;
  const today = () => dayOf(app.now(), ZONE);
  const horseId = (horse: string) => rider.yard.horses.find(({ name }) => name === horse).id;
  const horseName = (id: string) => records().get('horses', id).name;
  const eventOf = (id: string) => records().get('careEvents', id);
  const rowOf = (id: string) =>
    eventOf(id).status === 'done' ? [eventOf(id)] : eventsOfVisit(records(), eventOf(id));
  const routineOf = ({ horse, kind, title }) => findRoutine(records(), horseId(horse), kind, title);
  const inYard = () => [...keptIds(records().list('horses'))];
  const treatments = () => treatmentsIn(records()).filter((each) => inYard().includes(each.horseId));
  const treatmentOf = (product: string) => treatments().find((each) => each.product === product);
  const dosesOn = (day: string) => yardDosesOn(treatments(), day, tickReaders(records()).ticksOn(day));
  const missed = () => missedDoses(treatments(), tickReaders(records()).ticksOn, app.now(), ZONE);
  const routineForm = (fields) =>
    routineFormSchema(today()).parse({
      unit: 'days',
      ...fields,
      isFixed: !!fields.fixedOn,
      isPaused: !!fields.pausedUntil,
    });

  const calls = {
    addCare: (horses, fields) => book({ ...fields, horseIds: horses.map(horseId) }),
    editVisit: (id, changes) => edit(changes, eventOf(id)),
    setHorses: (id, horses) => edit({ horseIds: horses.map(horseId) }, eventOf(id)),
    setStatus: (id, status) => run(setStatus, rowOf(id), status),
    removeVisit: (id) => run(removeEvents, rowOf(id)),
    finishVisit(id, seenIds, isCostShared) {
      const events = rowOf(id);
      const sharedCost = sharedCostOf(records(), events);
      const outcome = visitOutcomeSchema(today()).parse({
        day: [dayOfEvent(events[0], ZONE), today()].sort()[0],
        seenIds,
        isCostShared,
        sharedCost: sharedCost ?? '',
        costs: Object.fromEntries(events.map((event) => [event.id, event.cost ?? ''])),
      });
      return run(finishVisit, events, { ...outcome, product: undefined, batch: undefined });
    },
    archive: (horse) => run(archiveHorse, horseId(horse), 'sold'),
    bringBack: (horse) => run(bringHorseBack, records().get('horses', horseId(horse))),

    addRoutine: (routine) => run(saveRoutine, horseId(routine.horse), routineForm(routine)),
    pauseRoutine(named, pausedUntil) {
      const routine = routineOf(named);
      const edited = { routine, changes: { pausedUntil } };
      return run(saveRoutine, routine.horseId, routineForm({ ...routine, pausedUntil }), edited);
    },
    async finishRoutine(named) {
      const before = new Set(
        records()
          .list('careEvents')
          .map(({ id }) => id),
      );
      await run(markRoutineDone, routineOf(named).id);
      return records()
        .list('careEvents')
        .find(({ id }) => !before.has(id))?.id;
    },

    prescribe({ horse, every, weekdays, steps, ...fields }) {
      const schedule = weekdays ? { kind: 'weekdays', weekdays } : { kind: 'days', every };
      const drafts = steps.map(({ from, amount, times }) => ({
        dose: amount,
        times,
        schedule,
        startsOn: from.slice(0, 10),
      }));
      return app.stores.treatments.add(
        treatmentFormSchema.parse({ ...fields, horseId: horseId(horse), steps: drafts }),
      );
    },
    changeStep(product, changes) {
      const shown = treatmentOf(product);
      const steps = shown.steps.map((step) => ({
        ...draftOf(step),
        ...(step === stepOn(shown, today()) && changes),
      }));
      return app.stores.treatments.change(shown, treatmentFormSchema.parse({ ...shown, steps }), {});
    },
    stop: (product) => app.stores.treatments.stop(treatmentOf(product)),
    countStock(product, left, boxSize) {
      const treatment = treatmentOf(product);
      const uses = treatment.steps.map(({ id }) => ({ stepId: id, stockPerDose: 1 }));
      return app.stores.stock.count(treatment, stockFormSchema.parse({ left, boxSize, uses }));
    },
    addBox: (product) => app.stores.stock.addBox(treatmentOf(product)),
    markDoses(keys, mark) {
      const isNamed = ({ treatment, day, time }) =>
        keys.some(({ product, at }) => product === treatment.product && at === `${day} ${time}`);
      return app.stores.doses.mark(dosesOn(today()).filter(isNamed), mark);
    },
    tickFirstRound: () =>
      app.stores.doses.mark(
        roundsOf(dosesOn(today()))[0].filter((dose) => dose.state === 'open'),
        'given',
      ),
    catchUp: (mark) => app.stores.doses.mark(missed(), mark),
    pressReminder: app.tapNotification,

    addExpense({ horses, isWeekly, ...fields }, amount) {
      const typed = { ...fields, amount, category: 'board', repeat: isWeekly ? 'weekly' : null };
      const form = expenseFormSchema.parse({ ...typed, horseIds: horses.map(horseId) });
      return records().save((batch) => addExpense(batch, records(), form));
    },
    raisePrice(title, { from, amount }) {
      const saved = records()
        .list('expenses')
        .find((each) => each.title === title);
      const form = expenseFormSchema.parse({ ...saved, amount, changeFrom: from, horseIds: [] });
      return records().save((batch) => changeExpense(batch, records(), saved, form, { amount: form.amount }));
    },
    writeNote: ({ horse, text }) =>
      records().create('journalEntries', {
        horseId: horseId(horse),
        notes: text,
        notedAt: toInstant(app.now()),
      }),
    async importRows(rows) {
      const lines = rows.map(({ horse, title, day, cost }) => [horse, title, day, cost].join(';'));
      const sheets = await readWorkbook(Buffer.from(['\ufeffHorse;Care;Date;Cost', ...lines].join('\n')));
      const plan = await previewImport(app.stores, sheets, { language: 'en' });
      await saveImport(app.stores, plan, 'sample.csv');
      const added = plan.added.map(({ id, fields }) => [horseName(fields.horseId), id]);
      return { importId: plan.id, eventIds: Object.fromEntries(added) };
    },
    undoImport: (importId) => undoImport(app.stores, importId),
  };

  const dosesIn = (notice) =>
    keysIn(notice)
      .filter(([kind]) => kind === 'dose')
      .map(([, id, day, time]) => ({
        product: records().get('treatments', id).product,
        at: `${day} ${time}`,
      }));
  const dosesInTray = () =>
    app.phone
      .getState()
      .fired.filter(({ dismissed }) => !dismissed)
      .map((notice) => ({ ...notice, hasButtons: !!notice.actions, doses: dosesIn(notice) }))
      .filter(({ doses }) => doses.length > 0);

  return { app, calls, today, horseId, horseName, inYard, treatments, dosesOn, missed, dosesInTray };
}
