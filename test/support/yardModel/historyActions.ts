import { removeEvents } from './careActions';
import { all, dayOf, keptHorses, plusDays, whenIs } from './yard';

const OLD_ROWS = [
  { horse: 'Comète', kind: 'farrier', title: 'Trim', day: '2027-02-15', cost: 45 },
  { horse: 'Nougat', kind: 'deworming', title: 'Equest', day: '2027-02-26', cost: 21 },
];

const claiming = (events, aspect: string) => Object.fromEntries(events.map(({ visit }) => [visit, aspect]));

export const historyActions = {
  addExpense(known, choose, name) {
    const horses = choose([keptHorses(known), [choose(keptHorses(known))]]);
    const day = plusDays(dayOf(known.now), choose([0, -8, 2]));
    const expense = { title: `Bill ${name}`, horses, day, isWeekly: choose([true, true, false]) };
    return {
      call: ['addExpense', expense, 90],
      apply: (yard) => (yard.expenses[expense.title] = { ...expense, prices: [{ from: day, amount: 90 }] }),
    };
  },

  raisePrice(known, choose) {
    const expense = choose(all(known.expenses).filter(({ isWeekly }) => isWeekly));
    if (!expense) return undefined;
    const price = { from: dayOf(known.now), amount: expense.prices.at(-1).amount + 6 };
    return {
      claims: { [expense.title]: 'price' },
      call: ['raisePrice', expense.title, price],
      apply: (yard) => yard.expenses[expense.title].prices.push(price),
    };
  },

  writeNote(known, choose, name) {
    const note = { horse: choose(keptHorses(known)), day: dayOf(known.now), text: `Note ${name}` };
    return { call: ['writeNote', note], apply: (yard) => yard.notes.push(note) };
  },

  /** The same sheet each time, so a row is added only while its event is not there. */
  importOldSheet(known) {
    const isMissing = (yard, row) => !all(yard.events).some((event) => event.row === row);
    const rows = OLD_ROWS.filter((row) => isMissing(known, row));
    return {
      claims: { sheet: 'import' },
      call: ['importRows', OLD_ROWS],
      apply(yard, { importId, eventIds }) {
        for (const row of rows.filter((each) => isMissing(yard, each))) {
          const [id, done] = [eventIds[row.horse], { day: row.day, time: null }];
          yard.visits[id] = { ...done };
          yard.events[id] = { ...row, id, visit: id, status: 'done', done, row, importId };
          yard.imports[importId] = { importId };
        }
      },
    };
  },

  /** A row about a past farrier's visit marks it done and fills in its cost, and adds nothing. */
  importKnownRow(known, choose) {
    const trims = all(known.events).filter(
      ({ kind, status }) => kind === 'farrier' && status !== 'cancelled',
    );
    const isAlike = (a, b) => a.horse === b.horse && whenIs(known, a).day === whenIs(known, b).day;
    const event = choose(
      trims.filter(
        (each) =>
          each.status === 'planned' &&
          whenIs(known, each).day < dayOf(known.now) &&
          trims.every((other) => other === each || !isAlike(each, other)),
      ),
    );
    if (!event) return undefined;
    const { day, time, shared } = whenIs(known, event);
    const cost = event.cost || shared ? null : 36;
    return {
      claims: { sheet: 'match', ...claiming([event], 'split') },
      call: ['importRows', [{ horse: event.horse, title: 'Farrier', day, cost }]],
      apply(yard, { importId }) {
        Object.assign(yard.events[event.id], { status: 'done', done: { day, time } }, cost && { cost });
        yard.imports[importId] = { importId, completedId: event.id, cost };
      },
    };
  },

  undoImport(known, choose) {
    const { importId, completedId, cost } = choose(all(known.imports)) ?? {};
    if (!importId) return undefined;
    const added = all(known.events).filter((event) => event.importId === importId);
    const completed = all(known.events).filter(({ id }) => id === completedId);
    return {
      claims: { sheet: 'undo', ...claiming([...added, ...completed], 'remove') },
      call: ['undoImport', importId],
      apply(yard) {
        delete yard.imports[importId];
        removeEvents(yard, added);
        const event = yard.events[completedId];
        if (event?.status === 'done') event.status = 'planned';
        if (cost && event?.cost === cost) event.cost = null;
      },
    };
  },
};
