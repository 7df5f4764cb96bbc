import { without } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { archiveHorse } from '../../client/stores/care/horses';
import { finishVisit, markVisitDone } from '../../client/stores/care/markDone';
import { sharedCostOf } from '../../client/stores/care/visitMembers';
import { removeEvents, setStatus } from '../../client/stores/care/visits';
import { newsOf, unseenDeeds } from '../../domain/sharing/activity';
import { openYard, TODAY } from '../support/openYard';
import { jobsOf, lossesOf } from '../support/poorSignal';
import { YARD_NOW } from '../support/sampleYard';
import { startTestServer } from '../support/server';
import { share } from '../support/sharedHorse';

const offset = new Date(YARD_NOW).getTime() - Date.now();
const server = await startTestServer({ clock: { now: () => Date.now() + offset } });
afterAll(() => server.close());

const SHARED = { cost: '90', isCostShared: true };
const LATER = '2027-03-20';

/** The partner and the carer have the owner's three horses, and the half-boarder, also a partner, has the first. */
let owner, partner, carer, halfBoarder;
/** The events of the visit under test, in the order of the owner's horses. */
let ids: string[];

async function join(displayName: string, role: string, horseIds: string[]) {
  const account = await server.signUp({ displayName });
  await share(owner.rider, account, horseIds[0], role, { otherHorseIds: horseIds.slice(1) });
  return openYard(server, { ...account, yard: { horses: horseIds.map((id) => ({ id })) } });
}

/** In this order, and each phone is then without a signal again. */
async function sync(...phones) {
  for (const { app } of phones) {
    app.setOnline(true);
    await app.sync();
    app.setOnline(false);
  }
}

async function syncAll(...first) {
  await sync(...first);
  await Promise.all(without([owner, partner, carer, halfBoarder], first.at(-1)).map((phone) => sync(phone)));
}

beforeEach(async () => {
  const account = await server.signUp({ displayName: 'Sample owner' });
  const horses = await Promise.all(
    ['Comète', 'Quartz', 'Éclair'].map((name) => account.create('horses', { name, sex: 'gelding' })),
  );
  owner = await openYard(server, { ...account, yard: { horses } });
  [partner, carer, halfBoarder] = await Promise.all([
    join('Sample partner', 'partner', owner.horseIds),
    join('Sample carer', 'carer', owner.horseIds),
    join('Sample half-boarder', 'partner', owner.horseIds.slice(0, 1)),
  ]);
});

const eventsOn = (phone) => phone.events(ids).filter(Boolean);
const costsOn = (phone) => phone.events(ids).map((event) => Number(event?.cost ?? 0));
const change = (phone, changes) => phone.edit(changes, eventsOn(phone)[0]);
const keep = (phone, indexes: number[], changes = {}) =>
  change(phone, { horseIds: indexes.map((index) => owner.horseIds[index]), ...changes });

async function book(phone, fields = {}) {
  ids = await phone.book({ ...SHARED, ...fields });
  await syncAll(phone);
}

/** Once `first` have synced, in that order, each phone has these costs as far as it may see them. */
async function expectCosts(costs: number[], ...first) {
  await syncAll(...first);
  expect([costsOn(owner), costsOn(partner)]).toEqual([costs, costs]);
  expect(costsOn(halfBoarder)).toEqual(costs.map((cost, index) => (index === 0 ? cost : 0)));
  expect(eventsOn(carer).filter(({ cost, costGroupId }) => cost ?? costGroupId)).toEqual([]);
  expect([owner, partner, carer, halfBoarder].flatMap(({ app }) => jobsOf(app))).toEqual([]);
}

describe.each(['owner', 'partner'])('90.00 to share between three horses, booked by the %s', (booker) => {
  beforeEach(() => book({ owner, partner }[booker]));

  test('stays 90.00 whoever unticks, ticks again or moves, and each sees the total of their own horses', async () => {
    const totals = [owner, partner, halfBoarder, carer].map((phone) =>
      sharedCostOf(phone.records, eventsOn(phone)),
    );
    expect(totals).toEqual(['90.00', '90.00', '30.00', null]);
    for (const [phone, indexes, changes, costs] of [
      [partner, [0, 1], {}, [45, 45, 0]],
      [carer, [0, 1, 2], {}, [30, 30, 30]],
      [carer, [0, 1], { day: LATER }, [45, 45, 0]],
      [owner, [0], {}, [90, 0, 0]],
    ]) {
      await keep(phone, indexes, changes);
      if (phone !== carer) expect(costsOn(phone)).toEqual(costs);
      await expectCosts(costs, phone);
    }
  });

  test('stays 90.00 when two people with no signal each untick a horse, and a third moves the visit', async () => {
    await keep(owner, [0, 1]);
    await keep(carer, [0, 2]);
    await change(partner, { day: LATER });
    await expectCosts([90, 0, 0], partner, carer, owner);
  });

  test.each(['before', 'after'])(
    'takes a partner’s new total that arrives %s the owner’s later untick',
    async (when) => {
      await change(partner, { cost: '120' });
      owner.app.setClock(owner.app.devices.clock.now() + 5000);
      await keep(owner, [0, 1]);
      await expectCosts([60, 60, 0], ...(when === 'before' ? [partner, owner] : [owner, partner]));
    },
  );

  test('falls on those that were seen, when a member marked theirs done first', async () => {
    await halfBoarder.run(finishVisit, eventsOn(halfBoarder), {
      day: TODAY,
      seenIds: [ids[0]],
      sharedCost: null,
    });
    await expectCosts([30, 30, 30], halfBoarder);
    const waiting = owner.events(ids.slice(1));
    const sharedCost = sharedCostOf(owner.records, waiting);
    await owner.run(finishVisit, waiting, { day: TODAY, seenIds: [ids[1]], sharedCost });
    await expectCosts([45, 45, 0], owner);
  });

  test('goes to the others while a member’s horse is cancelled, and stays whole when all are', async () => {
    for (const [phone, status, costs] of [
      [halfBoarder, 'cancelled', [0, 45, 45]],
      [halfBoarder, 'planned', [30, 30, 30]],
      [carer, 'cancelled', [30, 30, 30]],
      [partner, 'planned', [30, 30, 30]],
    ]) {
      await phone.run(setStatus, eventsOn(phone), status);
      await expectCosts(costs, phone);
    }
  });

  test.each([
    ['moved', { day: LATER }, 30],
    ['given another cost', { cost: '35' }, 35],
  ])('leaves 60.00 to the others when a member’s horse is %s alone', async (_, changes, cost) => {
    await change(halfBoarder, changes);
    await expectCosts([cost, 30, 30], halfBoarder);
    const [, second] = owner.events(ids);
    expect(sharedCostOf(owner.records, [second])).toBe('60.00');
    await owner.edit({ horseIds: owner.horseIds.slice(changes.day ? 1 : 0, 2) }, second);
    await expectCosts([cost, 60, 0], owner);
  });

  test('is counted once when a member deletes an event and the owner restores it', async () => {
    await halfBoarder.run(removeEvents, eventsOn(halfBoarder));
    await expectCosts([0, 45, 45], halfBoarder);
    const [deletion] = owner.records.list('deletions');
    await owner.rider.post(`/api/deletions/${deletion.id}/undo`);
    await sync(owner);
    const events = owner.records.where('careEvents', 'visitId', eventsOn(owner)[0].visitId);
    expect(events.map(({ cost }) => cost)).toEqual(Array(3).fill('30.00'));
  });
});

test('a shared cost falls on those that a carer says were seen, after a partner marked all done', async () => {
  await book(owner);
  await partner.run(markVisitDone, ids[0]);
  carer.app.setClock(carer.app.devices.clock.now() + 60_000);
  await carer.run(finishVisit, eventsOn(carer), { day: TODAY, seenIds: ids.slice(0, 2), sharedCost: null });
  await expectCosts([45, 45, 0], partner, carer);
});

test('a visit that a carer marks done stays on its day, and the owner who moved it meanwhile is told', async () => {
  await book(owner);
  await carer.run(markVisitDone, ids[0]);
  await change(owner, { day: LATER });
  await expectCosts([30, 30, 30], carer, owner);
  expect(eventsOn(owner)).toMatchObject(
    Array(3).fill({ status: 'done', scheduledAt: expect.stringContaining(TODAY) }),
  );
  expect(JSON.stringify(lossesOf(owner.app))).toContain(LATER);
});

test('a booking, a move and a cancellation are each news once, under the name of whoever made it', async () => {
  function news({ app: { stores, devices } }) {
    const unseen = unseenDeeds(
      stores.activity.deeds(),
      stores.activity.lastVisit.getState(),
      devices.clock.now(),
    );
    stores.activity.noteShown();
    return stores.activity
      .endVisit()
      .then(() =>
        newsOf(unseen).map(({ record, horseIds }: any) =>
          [record.doneByName, record.status, record.scheduledAt.slice(0, 10), horseIds.length].join(),
        ),
      );
  }
  await book(owner);
  expect([await news(owner), await news(carer)]).toEqual([[], [`Sample owner,planned,${TODAY},3`]]);
  for (const [phone, act, told] of [
    [owner, () => change(owner, { day: LATER }), [`Sample owner,planned,${LATER},3`]],
    [partner, () => change(partner, { notes: 'Sample note', cost: '120' }), []],
    [partner, () => change(partner, { day: TODAY }), [`Sample partner,planned,${TODAY},3`]],
    [
      halfBoarder,
      () => halfBoarder.run(setStatus, eventsOn(halfBoarder), 'cancelled'),
      [`Sample half-boarder,cancelled,${TODAY},1`],
    ],
  ]) {
    phone.app.setClock(phone.app.devices.clock.now() + 1000);
    await act();
    await syncAll(phone);
    expect(await news(carer)).toEqual(told);
  }
  // The owner's own move, not sent yet, is not put down to the partner who made the one before.
  await owner.edit({ day: LATER }, owner.events(ids)[1]);
  expect(await news(owner)).toEqual([`Sample half-boarder,cancelled,${TODAY},1`]);
});

test('a partner’s total stays whole between their own horse and another’s', async () => {
  const ownId = await partner.records.create('horses', { name: 'Nougat', sex: 'gelding' });
  const [first, second] = owner.horseIds;
  await book(partner, { horseIds: [first, second, ownId] });
  await change(partner, { horseIds: [first, ownId] });
  await sync(partner, owner);
  expect([costsOn(partner), costsOn(owner)]).toEqual([
    [45, 0, 45],
    [45, 0, 0],
  ]);
  await change(partner, { horseIds: [first] });
  await expectCosts([90, 0, 0], partner);
});

test('a horse that is archived or handed over leaves its share of a partner’s booking to the others', async () => {
  await book(partner);
  await owner.run(archiveHorse, owner.horseIds[2], 'sold');
  await expectCosts([45, 45, 0], owner);
  const { token } = (await owner.rider.post(`/api/horses/${owner.horseIds[1]}/hand-overs`, {})).body;
  await (await server.signUp()).post(`/api/invitations/${token}/accept`);
  await expectCosts([90, 0, 0]);
});
