import { dayOf } from '@licol/domain/common/time';
import { dosesOn, doseStatus } from '@licol/domain/health/doses';
import { missedDoses, yardDosesOn } from '@licol/domain/health/rounds';
import { stockLevel } from '@licol/domain/health/stock';
import { draftOf, treatmentFormSchema } from '@licol/domain/health/treatmentForm';
import { afterAll, describe, expect, test } from 'vitest';
import { archiveHorse, bringHorseBack } from '../../client/stores/care/horses';
import { tickReaders } from '../../client/stores/health/doses';
import { treatmentsIn } from '../../client/stores/health/treatments';
import { startHeadlessApp } from '../support/headlessApp';
import { printsOf } from '../support/prints';
import { startTestServer } from '../support/server';

let serverTime = Date.parse('2027-03-01');
const server = await startTestServer({ clock: { now: () => serverTime } });
afterAll(() => server.close());

/** 1 March 2027 is a Monday. */
const march = (dayAndTime: string) => Date.parse(`2027-03-${dayAndTime}:00+01:00`);

async function openPhone(rider, horseId: string) {
  const app = await startHeadlessApp(server, {
    as: rider,
    now: march('01T07:00'),
    permissions: { notifications: 'granted' },
  });
  await app.sync();
  const treatments = () => treatmentsIn(app.stores.records);
  const ticks = () => tickReaders(app.stores.records);
  const zone = app.devices.clock.zone();
  const say = (doses) =>
    doses.map((dose) => `${dose.time} ${dose.step.dose} ${doseStatus(dose, app.now(), zone)}`);
  const todays = () =>
    yardDosesOn(treatments(), dayOf(app.now(), zone), ticks().ticksOn(dayOf(app.now(), zone)));
  return Object.assign(app, {
    prints: printsOf(app),
    treatment: () => treatments()[0],
    todays,
    today: () => say(todays()),
    log: (day: string) => say(dosesOn(treatments()[0], `2027-03-${day}`, ticks().ticksOf(treatments()[0]))),
    missed: () => missedDoses(treatments(), ticks().ticksOn, app.now(), zone),
    stock: () => stockLevel(treatments()[0], ticks().ticksOf(treatments()[0]), app.now(), zone),
    reminders: () => app.stores.reminders.replan().then(() => app.stores.reminders.state.getState().upcoming),
    prescribe: (steps: object[] = [{}], fields = {}) =>
      app.stores.treatments.add(
        treatmentFormSchema.parse({
          horseId,
          product: 'Sample powder',
          firstDay: dayOf(app.now(), zone),
          steps: steps.map((step) => ({ dose: '1 sachet', times: ['08:00', '20:00'], ...step })),
          ...fields,
        }),
      ),
    /** Opens the form, edits its steps and saves. */
    edit(editSteps, fields = {}) {
      const [shown] = treatments();
      const form = treatmentFormSchema.parse({
        ...shown,
        ...fields,
        steps: editSteps(shown.steps.map(draftOf)),
      });
      return app.stores.treatments.change(shown, form, fields);
    },
  });
}
const lastStep = (changes: object) => (steps) => [...steps.slice(0, -1), { ...steps.at(-1), ...changes }];

async function openYard(phoneCount = 1) {
  serverTime = march('01T07:00');
  const rider = await server.signUp();
  const { id: horseId } = await rider.create('horses', { name: 'Comète', sex: 'mare' });
  const phones = [];
  while (phones.length < phoneCount) phones.push(await openPhone(rider, horseId));
  const goTo = (when: string) => phones.forEach((phone) => phone.setClock((serverTime = march(when))));
  async function meet(...order) {
    for (const phone of [...order, ...phones, ...phones]) {
      phone.setOnline(true);
      await phone.sync();
    }
  }
  return { rider, horseId, app: phones[0], other: phones[1], goTo, meet };
}

describe('stopping', () => {
  test('a treatment stopped one morning and another added: every output asks for the new one alone', async () => {
    const { app, horseId, goTo } = await openYard();
    await app.prescribe();
    goTo('03T08:30');
    await app.stores.treatments.stop(app.treatment());
    await app.prescribe([{ dose: 'half a sachet' }]);
    expect(app.today()).toEqual(['08:00 half a sachet due', '20:00 half a sachet later']);
    const sheet = { horseIds: [horseId], firstDay: '2027-03-03', lastDay: '2027-03-09' };
    for (const output of [
      app.prints.stableSheet(horseId),
      app.prints.yardSheet(sheet),
      JSON.stringify(await app.reminders()),
    ]) {
      expect(output).toContain('half a sachet');
      expect(output).not.toContain('1 sachet');
    }
    expect(app.prints.register('2027')).toContain('1 sachet');
    expect(app.log('02')).toEqual(['08:00 1 sachet missed', '20:00 1 sachet missed']);
  });

  test('a horse that leaves on a treatment’s last day is given nothing more that day', async () => {
    const { app, horseId, goTo } = await openYard();
    await app.prescribe([{}], { lastDay: '2027-03-01' });
    await app.stores.records.save((batch) => archiveHorse(batch, app.stores, horseId, 'sold'));
    goTo('02T08:00');
    expect(app.prints.register('2027')).not.toContain('sachet');
  });

  test.each([
    { wasAway: true, doses: 0, boardEnds: '2027-03-03' },
    { wasAway: false, doses: 2, boardEnds: null },
  ])(
    'a horse brought back after two weeks, having been away: $wasAway',
    async ({ wasAway, doses, boardEnds }) => {
      const { app, horseId, goTo } = await openYard();
      const { records } = app.stores;
      await app.prescribe();
      await records.create('expenses', {
        horseId,
        category: 'board',
        amount: 80,
        day: '2027-03-01',
        repeat: 'weekly',
      });
      goTo('03T12:00');
      await records.save((batch) => archiveHorse(batch, app.stores, horseId, 'other'));
      goTo('17T07:00');
      await records.save((batch) =>
        bringHorseBack(batch, app.stores, records.get('horses', horseId), { wasAway }),
      );
      expect([app.log('02'), app.log('10'), app.today()].map(({ length }) => length)).toEqual([
        2,
        doses,
        doses,
      ]);
      expect(records.list('expenses')).toMatchObject([{ lastDay: boardEnds }]);
    },
  );

  test('it silences a snoozed dose, and Undo brings the dose back', async () => {
    const { app, goTo } = await openYard();
    await app.prescribe();
    const [first] = await app.reminders();
    goTo('01T08:00');
    await app.tapNotification(first.id, 'snooze');
    const undo = await app.stores.treatments.stop(app.treatment());
    expect([await app.reminders(), app.today(), app.log('01')]).toEqual([[], [], []]);
    await undo();
    expect(app.today()).toEqual(['08:00 1 sachet due', '20:00 1 sachet later']);
  });
});

describe('changing', () => {
  test('a third time added on day 3 leaves days 1 and 2 their two doses and their marks', async () => {
    const { app, goTo } = await openYard();
    await app.prescribe();
    await app.stores.doses.mark([app.todays()[0]], 'given');
    goTo('03T09:00');
    await app.edit(lastStep({ times: ['08:00', '14:00', '20:00'] }));
    await app.reopen();
    expect(app.log('01')).toEqual(['08:00 1 sachet given', '20:00 1 sachet missed']);
    expect(app.log('02')).toEqual(['08:00 1 sachet missed', '20:00 1 sachet missed']);
    expect(app.today()).toEqual(['08:00 1 sachet due', '14:00 1 sachet later', '20:00 1 sachet later']);
  });

  test('a new dose after the morning’s is a step of the same treatment, and a correction is not', async () => {
    const { app, horseId, goTo } = await openYard();
    await app.prescribe();
    goTo('03T08:10');
    await app.stores.doses.mark([app.todays()[0]], 'given');
    await app.edit(lastStep({ dose: 'haf' }));
    goTo('04T07:00');
    await app.edit(lastStep({ dose: 'half' }), { correctsPast: true });
    expect(app.log('03')).toEqual(['08:00 1 sachet given', '20:00 half missed']);
    expect(app.treatment().steps).toHaveLength(2);
    expect(app.prints.stableSheet(horseId)).not.toContain('1 sachet');
    expect(app.prints.register('2027')).toMatch(
      /1 Mar 2027 3 Mar 2027 Comète.*1 sachet.* 3 Mar 2027 Ongoing Comète.*Half/,
    );
  });

  test('a time added the morning after a change of dose adds nothing to the day before', async () => {
    const { app, goTo } = await openYard();
    await app.prescribe([{ times: ['08:00'] }]);
    goTo('02T12:00');
    await app.edit(lastStep({ dose: '2 sachets' }));
    goTo('03T07:00');
    await app.edit(lastStep({ times: ['08:00', '20:00'] }));
    expect(app.log('02')).toEqual(['08:00 1 sachet missed']);
    expect(app.today()).toEqual(['08:00 2 sachets later', '20:00 2 sachets later']);
  });

  test('a planned step can be moved, removed and planned again for the same day', async () => {
    const { app, meet } = await openYard();
    const half = { dose: 'half', times: ['08:00'], startsOn: '2027-03-04' };
    const starts = () => app.treatment().steps.map(({ firstDay, dose }) => `${firstDay.slice(8)} ${dose}`);
    await app.prescribe([{}, half]);
    await app.edit(([first, second]) => [
      first,
      { ...half, dose: 'most' },
      { ...second, startsOn: '2027-03-06' },
    ]);
    expect(starts()).toEqual(['01 1 sachet', '04 most', '06 half']);
    await app.edit(([first]) => [first]);
    await meet();
    await app.edit(([first]) => [first, half]);
    await meet();
    expect(starts()).toEqual(['01 1 sachet', '04 half']);
  });
});

test('a week away is caught up in one action, which can be undone', async () => {
  const { app, goTo } = await openYard();
  await app.prescribe();
  await app.prescribe([{ dose: null, times: ['18:00'], schedule: { kind: 'days', every: 2 } }], {
    product: 'Poultice',
  });
  goTo('08T07:00');
  expect(app.missed()).toHaveLength(18);
  const undo = await app.stores.doses.mark(app.missed(), 'given');
  expect(app.missed()).toEqual([]);
  await undo();
  expect(app.missed()).toHaveLength(18);
});

describe.each(['first', 'last'])('two phones, with the offline one arriving %s', (arrives) => {
  async function apart() {
    const yard = await openYard(2);
    await yard.app.prescribe();
    await yard.meet();
    for (const phone of [yard.app, yard.other]) phone.setOnline(false);
    return { ...yard, meet: () => yard.meet(arrives === 'first' ? yard.app : yard.other) };
  }

  test('A ticks a dose and B then stops the treatment: it stays given', async () => {
    const { app, other, goTo, meet } = await apart();
    await app.stores.doses.mark([app.todays()[0]], 'given');
    goTo('01T07:30');
    await other.stores.treatments.stop(other.treatment());
    goTo('01T07:45');
    await meet();
    for (const phone of [app, other]) expect(phone.log('01')).toEqual(['08:00 1 sachet given']);
  });

  test('A ticks a dose and B, who does not know, then skips it: it stays given', async () => {
    const { app, other, goTo, meet } = await apart();
    await app.stores.doses.mark([app.todays()[0]], 'given');
    goTo('01T12:00');
    await other.stores.doses.mark([other.todays()[0]], 'skipped');
    await meet();
    for (const phone of [app, other]) expect(phone.today()[0]).toBe('08:00 1 sachet given');
  });

  test('Monday’s change of dose does not replace Wednesday’s, and each dose keeps the amount that was ticked', async () => {
    const { app, other, goTo, meet } = await apart();
    goTo('01T12:00');
    await app.edit(lastStep({ dose: 'Monday’s' }));
    goTo('02T08:00');
    await other.stores.doses.mark([other.todays()[0]], 'given');
    goTo('03T07:00');
    await other.edit(lastStep({ dose: 'Wednesday’s' }));
    await meet();
    for (const phone of [app, other]) {
      expect(phone.log('02')).toEqual(['08:00 1 sachet given', '20:00 Monday’s missed']);
      expect(phone.today()).toEqual(['08:00 Wednesday’s later', '20:00 Wednesday’s later']);
    }
  });

  test('A gives a first dose whose amount B then replaces: the log and the register keep what was given', async () => {
    const { app, other, goTo, meet } = await apart();
    goTo('01T08:00');
    await app.stores.doses.mark([app.todays()[0]], 'given');
    goTo('01T08:30');
    await other.edit(lastStep({ dose: '½ sachet' }));
    await meet();
    for (const phone of [app, other]) {
      expect(phone.today()).toEqual(['08:00 1 sachet given', '20:00 ½ sachet later']);
      expect(phone.prints.register('2027').match(/\S+ sachet/g)).toEqual(['1 sachet']);
    }
  });

  test('of two corrections Wednesday’s wins, and Monday’s rider is told', async () => {
    const { app, other, goTo, meet } = await apart();
    goTo('01T12:00');
    await app.edit(lastStep({ dose: 'Monday’s' }), { correctsPast: true });
    goTo('03T07:00');
    await other.edit(lastStep({ dose: 'Wednesday’s' }), { correctsPast: true });
    await meet();
    for (const phone of [app, other])
      expect(phone.treatment().steps).toMatchObject([{ dose: 'Wednesday’s' }]);
    const isTold = (phone) => JSON.stringify(phone.stores.lostEntries.state.getState()).includes('Monday’s');
    expect([isTold(app), isTold(other)]).toEqual([true, false]);
  });
});

test('a stock warns two weeks ahead, and one new box entered on two phones tops it up once', async () => {
  const { app, other, goTo, meet } = await openYard(2);
  await app.prescribe([{ dose: '½ tablet', times: ['08:00'] }], { reminds: false });
  const uses = [{ stepId: app.treatment().id, stockPerDose: 0.5 }];
  await app.stores.stock.count(app.treatment(), { left: 10, unit: 'tablets', boxSize: 60, uses });
  expect((await app.reminders())[0]).toMatchObject({
    at: march('06T09:00'),
    title: 'Sample powder · Comète',
    body: 'Time to order more: the last dose is on Sat 20 Mar',
  });
  await meet();
  goTo('11T07:00');
  for (const phone of [app, other]) await phone.stores.stock.addBox(phone.treatment());
  goTo('11T07:10');
  await meet();
  expect(other.stock()).toMatchObject({ left: 65, state: 'enough' });
  await app.reminders();
  expect(app.phone.getState().fired.filter(({ dismissed }) => !dismissed)).toEqual([]);
});

test('the sheets carry the ration of their days, with a box for each meal and dose', async () => {
  const { app, horseId } = await openYard();
  await app.stores.rations.add({ horseId, firstDay: '2027-01-01', morning: 'Winter mash' });
  await app.stores.rations.add({ horseId, firstDay: '2027-02-01', morning: 'Oats' });
  await app.stores.rations.add({
    horseId,
    firstDay: '2027-02-01',
    morning: '<b>Pellets',
    forage: 'Soaked hay',
  });
  await app.stores.rations.add({ horseId, firstDay: '2027-03-03', evening: 'Spring mix' });
  await app.prescribe([{ times: ['08:00'], schedule: { kind: 'days', every: 2 } }]);
  await app.stores.doses.mark(app.todays(), 'given');
  const stableSheet = app.prints.stableSheet(horseId);
  expect(stableSheet).toMatch(
    /Ration from 1 Feb 2027 Morning &lt;b&gt;Pellets Forage Soaked hay Ration from 3 Mar/,
  );
  expect(stableSheet).toContain('every other day From 1 Mar 2027 Next: 1 Mar, 3 Mar, 5 Mar, 7 Mar…');
  expect(stableSheet).not.toMatch(/Winter|Oats/);
  expect(
    app.prints.yardSheet({
      horseIds: [horseId],
      firstDay: '2027-03-01',
      lastDay: '2027-03-04',
      phone: '0639980001',
    }),
  ).toMatch(
    /06 39 98 00 01.*Soaked hay.*Morning Comète \S+Pellets ☐ ☐ – – Comète Sample powder.* ✓ – ☐ – Evening Comète Spring mix – – ☐ ☐/,
  );
});

test('the records print titles, products and a booster from the passport, and an egg count is no worming', async () => {
  const { app, horseId } = await openYard();
  const done = { horseId, status: 'done', scheduledAt: '2027-02-10T12:00:00Z', allDay: true };
  await app.stores.records.save((batch) => {
    batch.create('careEvents', { ...done, type: 'other', subtype: 'egg_count', eggsPerGram: 150 });
    batch.create('careEvents', { ...done, type: 'other', subtype: 'covering' });
    batch.create('measurements', {
      horseId,
      kind: 'other',
      name: 'ACTH',
      unit: 'pg/ml',
      value: 48,
      takenAt: done.scheduledAt,
    });
    batch.create('careEvents', { ...done, type: 'vet', title: 'Blood test' });
  });
  await app.stores.competition.save({ horseId, ruleSet: 'ffe', influenzaAttestedOn: '2026-11-30' }, {});
  const record = app.prints.healthRecord(horseId);
  for (const words of [
    'Flu vaccine 30 Nov 2026 30 Oct 2027',
    'Egg count 150 eggs/g',
    'Blood test Vet',
    'ACTH 48 pg/ml',
    'Covered · Due about 16 Jan 2028',
  ])
    expect(record).toContain(words);
  expect(record + app.prints.register('2027')).not.toContain('Worming');
  await app.stores.records.create('careEvents', { ...done, type: 'deworming', product: 'Sample paste' });
  expect(app.prints.register('2027')).toContain('Worming Sample paste');
});

test('a lone booster under FFE rules prints as unknown, never overdue, until the owner answers', async () => {
  const { app, horseId, goTo } = await openYard();
  const shot = { horseId, type: 'vaccination', diseases: ['influenza'], status: 'done' };
  await app.stores.records.create('careEvents', { ...shot, scheduledAt: '2026-10-01T10:00:00Z' });
  await app.stores.competition.save({ horseId, ruleSet: 'ffe' }, {});
  goTo('10T07:00');
  expect(app.prints.healthRecord(horseId)).toContain('Flu vaccine 1 Oct 2026 — Status unknown');
  expect(JSON.stringify(await app.reminders())).not.toContain('overdue');
  await app.stores.competition.answer(horseId, 'influenza', '2026-10-01');
  expect(app.prints.healthRecord(horseId)).toContain('Flu vaccine 1 Oct 2026 1 Sept 2027');
});

test('a dose sent as 1.0.0 sent it gains its horse, and can be unticked whatever its id', async () => {
  const { app, rider, horseId, meet } = await openYard();
  const treatment = {
    horseId,
    product: 'Sample tablet',
    dose: '1',
    times: ['08:00'],
    firstDay: '2027-03-01',
  };
  const { id: treatmentId } = await rider.create('treatments', treatment);
  const dose = await rider.create('doses', { treatmentId, day: '2027-03-01', time: '08:00', state: 'given' });
  expect(dose.horseId).toBe(horseId);
  await meet();
  await app.stores.doses.mark(app.todays(), 'open');
  expect(app.today()).toEqual(['08:00 1 later']);
  const refused = await rider.put(`/api/treatments/${treatmentId}`, { ...treatment, times: [] });
  expect(refused.body.error.fields).toEqual({ times: 'Give at least one time of day.' });
});
