import { kindOf } from '@licol/domain/care/careEvent';
import { pregnancyOf, PREGNANCY_STEPS } from '@licol/domain/care/pregnancy';
import { addToDay } from '@licol/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { finishVisit, markVisitDone } from '../../client/stores/care/markDone';
import { saveCovering, stepEventsOf } from '../../client/stores/care/pregnancy';
import { removeEvents } from '../../client/stores/care/visits';
import { openYard } from '../support/openYard';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const proposed = (day: string) => ({
  day,
  steps: PREGNANCY_STEPS.map(({ after }) => ({ isWanted: true, day: addToDay(day, after) })),
});
const lines = (events) =>
  events.map((event) => `${event.scheduledAt.slice(0, 10)} ${event.diseases.join() || kindOf(event)}`).sort();

async function coverMare(account?) {
  const yard = await openYard(server, account, { now: '2027-04-20T15:00:00Z' });
  const [mareId] = yard.horseIds;
  const log = () => yard.records.where('careEvents', 'horseId', mareId);
  const cover = (day: string) => yard.run(saveCovering, mareId, proposed(day));
  yard.app.setOnline(false);
  await cover('2027-04-20');
  return {
    ...yard,
    mareId,
    log,
    cover,
    pregnancy: () => pregnancyOf(log(), 'Europe/Paris'),
    turnTo: (day: string) => yard.app.setClock(Date.parse(`${day}T15:00Z`)),
  };
}

test('a covering on 20 April proposes scans, vaccines and a term of 25 March', async () => {
  const { planned, pregnancy } = await coverMare();
  expect(lines(planned())).toEqual([
    '2027-05-04 scan',
    '2027-05-20 scan',
    '2027-06-04 scan',
    '2027-09-20 ehv',
    '2027-11-20 ehv',
    '2028-01-20 ehv',
    '2028-02-19 influenza,tetanus',
    '2028-03-25 foaling',
  ]);
  expect(pregnancy()).toMatchObject({ termOn: '2028-03-25', isConfirmed: false });
});

test('the boosters proposed for February do not hide one that is due in November', async () => {
  const { mareId, dues, turnTo } = await coverMare();
  turnTo('2027-12-05');
  const flu = dues().find(({ routine }) => routine.horseId === mareId && routine.kind === 'influenza');
  expect(flu).toMatchObject({ state: 'overdue', bookedUntil: undefined });
});

test('found empty at the first scan and covered again: what was to come is withdrawn, and both coverings stay', async () => {
  const { run, log, planned, pregnancy, cover, turnTo } = await coverMare();
  turnTo('2027-05-04');
  const [scan] = planned();
  await run(finishVisit, [scan], { day: '2027-05-04', seenIds: [scan.id], isEmpty: true });
  expect([planned(), pregnancy()]).toEqual([[], undefined]);
  await cover('2027-05-04');
  expect(pregnancy()).toMatchObject({ termOn: '2028-04-08', isConfirmed: false });
  expect(lines(log().filter(({ subtype, status }) => subtype && status === 'done'))).toEqual([
    '2027-04-20 covering',
    '2027-05-04 covering',
    '2027-05-04 found_empty',
    '2027-05-04 scan',
  ]);
});

test('a second covering replaces the first one’s steps, and deleting it takes its own', async () => {
  const { run, planned, pregnancy, cover, turnTo } = await coverMare();
  turnTo('2027-04-22');
  await cover('2027-04-22');
  expect(planned()).toHaveLength(PREGNANCY_STEPS.length);
  await run(removeEvents, [pregnancy().covering]);
  expect(planned()).toEqual([]);
});

test('steps are moved, dropped and brought back, and the term follows its event', async () => {
  const { app, run, mareId, planned, pregnancy } = await coverMare();
  const [usual, own] = [proposed('2027-04-20'), proposed('2027-04-20')];
  own.steps[2].isWanted = false;
  own.steps[7].day = '2028-04-01';
  const save = (form, shown) =>
    run(saveCovering, mareId, form, { covering: pregnancy().covering, shown, changes: {} });
  await save(own, usual);
  expect([planned().length, pregnancy().termOn]).toEqual([7, '2028-04-01']);
  await save(usual, own);
  app.setOnline(true);
  await app.sync();
  expect([planned().length, pregnancy().termOn]).toEqual([8, '2028-03-25']);
});

test('a scan confirms her, and an early foaling ends it', async () => {
  const { run, planned, pregnancy, turnTo } = await coverMare();
  turnTo('2028-02-15');
  for (const { id } of planned().slice(0, 6)) await run(markVisitDone, id);
  expect(pregnancy().isConfirmed).toBe(true);
  await run(markVisitDone, pregnancy().foaling.id);
  expect([planned(), pregnancy()]).toEqual([[], undefined]);
});

test('the same covering noted on two phones is one', async () => {
  const first = await coverMare();
  const second = await coverMare(first.rider);
  for (const { app } of [first, second]) {
    app.setOnline(true);
    await app.sync();
  }
  expect(second.planned()).toHaveLength(PREGNANCY_STEPS.length);
});

test('her buyer finds every step, even one that was turned off and on again', async () => {
  const { rider, app, run, mareId, pregnancy } = await coverMare();
  const { covering } = pregnancy();
  const [all, fewer] = [proposed('2027-04-20'), proposed('2027-04-20')];
  fewer.steps[1].isWanted = fewer.steps[6].isWanted = false;
  await run(saveCovering, mareId, fewer, { covering, shown: all, changes: {} });
  await run(saveCovering, mareId, all, { covering, shown: fewer, changes: {} });
  app.setOnline(true);
  await app.sync();
  const buyer = await server.signUp();
  const { token } = (await rider.post(`/api/horses/${mareId}/hand-overs`, {})).body;
  await buyer.post(`/api/invitations/${token}/accept`);
  const { records } = await openYard(server, { ...buyer, yard: { horses: [] } });
  const steps = stepEventsOf(records, pregnancyOf(records.list('careEvents'), 'Europe/Paris').covering.id);
  expect(steps.map((step) => step?.scheduledAt.slice(0, 10))).toEqual(all.steps.map(({ day }) => day));
});
