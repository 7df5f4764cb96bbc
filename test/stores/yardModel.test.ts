import { randomUUID } from 'node:crypto';
import { routineId } from '@licol/domain/care/routine';
import { collectionNames } from '@licol/domain/records/collections';
import { isEqual, mapValues, omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ROUNDS } from '../support/rounds';
import { signUpWithYard } from '../support/sampleYard';
import { startTestServer } from '../support/server';
import { careActions, shareCosts } from '../support/yardModel/careActions';
import { expectedOf } from '../support/yardModel/expected';
import { healthActions } from '../support/yardModel/healthActions';
import { historyActions } from '../support/yardModel/historyActions';
import { openOwnersPhone } from '../support/yardModel/ownersPhone';
import { calendarLines, shownOn } from '../support/yardModel/shown';
import {
  dayOf,
  HORSES,
  momentOf,
  newYard,
  routineKey,
  timeAt,
  USUAL_ROUTINES,
} from '../support/yardModel/yard';

const STEPS = 60;
/** Summer time begins six days later. */
const START = '2027-03-22 06:10';

let serverTime = momentOf(START);
const server = await startTestServer({ clock: { now: () => serverTime } });
afterAll(() => server.close());

const ACTIONS = { ...careActions, ...healthActions, ...historyActions };
const theme = (actions: object, more: string) => [
  ...Object.keys(actions),
  ...more.split(' '),
  'signal',
  'restart',
];
/** Each round keeps to a theme, so that its actions meet on the same few things. A name given twice comes more often. */
const THEMES = [
  theme(careActions, 'book addHorse dropHorse finishVisit importKnownRow undoImport signal'),
  theme(healthActions, 'prescribe changeDose markDose markDose addBox snooze archive bringBack signal'),
  theme({}, 'book changeDay changeTime addHorse addHorse dropHorse shareCost retitle finishVisit signal'),
  theme(ACTIONS, `${Object.keys(historyActions).join(' ')} signal signal signal`),
];
const anyStory = (actions: string[]) =>
  fc.array(
    fc.record({
      /** The first that applies is played, those not yet tried before the others. */
      wishes: fc.array(fc.constantFrom(...actions), { minLength: 8, maxLength: 8 }),
      phone: fc.nat(1),
      minutes: fc.constantFrom(1, 1, 1, 7, 20, 95, 95, 200, 700, 1600),
      dice: fc.array(fc.nat(5039), { minLength: 12, maxLength: 12 }),
    }),
    { minLength: STEPS, maxLength: STEPS },
  );

/**
 * What two phones that are apart may both do to one thing: any two aspects on a line, or one of them twice. The model
 * plays them in the order in which they were made. For other pairs, see careConflicts.test.ts.
 */
const MAY_MEET = [
  ['day', 'time', 'horse', 'cost'],
  ['day', 'time', 'title', 'status'],
  ['tick', 'amount', 'box'],
  ['given', 'skipped'],
  ['routine'],
  ['pause'],
  ['import'],
].flatMap((aspects) => aspects.flatMap((a) => aspects.map((b) => `${a} ${b}`)));
MAY_MEET.push('day done', 'done time', 'done title', 'stop tick', 'amount stop', 'box stop', 'count tick');

const clash = (a = {}, b = {}) =>
  Object.keys(a).some((thing) => thing in b && !MAY_MEET.includes([a[thing], b[thing]].sort().join(' ')));

async function openPhones() {
  const horses = HORSES.map((name) => ({ id: randomUUID(), name, sex: 'gelding' }));
  const routines = horses.flatMap(({ id: horseId }) =>
    Object.entries(USUAL_ROUTINES).map(([kind, every]: any) => ({
      id: routineId(horseId, kind),
      horseId,
      kind,
      every,
      unit: 'days',
      startedOn: dayOf(START),
    })),
  );
  const rider = await signUpWithYard(server, { horses, routines } as any);
  const state = { now: serverTime, permissions: { notifications: 'granted' } };
  const open = async (os: string) => ({
    ...(await openOwnersPhone(server, rider, { ...state, os })),
    os,
    isOnline: true,
    heardOf: new Set(),
  });
  return { rider, phones: [await open('android'), await open('ios')] };
}

/** A phone's records, each with the thing that an action must claim in order to change it. */
function recordsOn({ app, horseName }, known) {
  const { records } = app.stores;
  const thingOf = (name: string, record) =>
    ({
      horses: () => 'horses',
      careEvents: () => known.events[record.id]?.visit,
      routines: () => routineKey({ ...record, horse: horseName(record.horseId) }),
      expenses: () => record.title,
      imports: () => 'sheet',
      importChanges: () => known.events[record.careEventId]?.visit,
    })[name]?.() ?? records.get('treatments', record.treatmentId ?? record.id)?.product;
  return collectionNames
    .filter((name) => name !== 'visits')
    .flatMap((name) => records.list(name).map((record) => ({ name, record, thing: thingOf(name, record) })));
}

async function play(steps, story: string[], played: Set<string>) {
  serverTime = momentOf(START) + 1000;
  const { rider, phones } = await openPhones();
  const deeds = [];

  function yardOn({ heardOf }) {
    const yard = { ...newYard(dayOf(START)), now: timeAt(serverTime) };
    for (const { apply, result } of deeds.filter((deed) => heardOf.has(deed))) {
      apply(yard, result);
      shareCosts(yard);
    }
    return yard;
  }

  async function act(phone, action: string, dice: number[], name: string) {
    const known = yardOn(phone);
    let throws = 0;
    const choose = (choices) => choices[dice[throws++ % dice.length] % choices.length];
    const deed = ACTIONS[action](known, choose, name, phone);
    if (!deed || deeds.some((other) => !phone.heardOf.has(other) && clash(deed.claims, other.claims)))
      return false;
    story.push(`${known.now} ${phone.os} ${name} ${action} ${JSON.stringify(deed.call.slice(1))}`);
    const unnamed = recordsOn(phone, known).filter(({ thing }) => !deed.claims?.[thing]);
    const [call, ...values] = deed.call;
    deed.result = await phone.calls[call](...values);
    deeds.push(deed);
    phone.heardOf.add(deed);
    const hasChanged = ({ name: collection, record }) =>
      !isEqual(
        omit(record, ['createdAt']),
        omit(phone.app.stores.records.get(collection, record.id) ?? {}, ['createdAt']),
      );
    expect(unnamed.filter(hasChanged), 'care that the action did not name').toEqual([]);
    return true;
  }

  async function sync(first) {
    const online = [first, ...phones.filter((phone) => phone !== first)].filter(({ isOnline }) => isOnline);
    for (const { app, heardOf } of online) {
      await app.sync();
      expect(app.stores.outbox.state.getState().jobs).toEqual([]);
      for (const deed of deeds) deed.isSent ||= heardOf.has(deed) && !deed.staysOnPhone;
      for (const deed of deeds) if (deed.isSent) heardOf.add(deed);
    }
  }

  async function check(phone) {
    await phone.app.stores.reminders.replan();
    const tray = phone
      .dosesInTray()
      .flatMap(({ doses, hasButtons }) => doses.map((dose) => ({ ...dose, hasButtons })));
    const sorted = (outputs) => mapValues(outputs, (lines: string[]) => lines.toSorted());
    expect(sorted(shownOn(phone)), `on the ${phone.os} phone`).toEqual(
      sorted(expectedOf(yardOn(phone), tray)),
    );
  }

  async function setSignal(phone, isOnline: boolean) {
    story.push(`${timeAt(serverTime)} ${phone.os} ${isOnline ? 'finds' : 'loses'} the signal`);
    phone.app.setOnline((phone.isOnline = isOnline));
  }

  function restart(phone) {
    story.push(`${timeAt(serverTime)} ${phone.os} restarts`);
    return phone.app.reopen();
  }

  try {
    for (const [index, { wishes, minutes, dice, ...step }] of steps.entries()) {
      const phone = phones[step.phone];
      serverTime += minutes * 60_000;
      for (const { app } of phones) app.setClock(serverTime);
      await phone.app.stores.reminders.replan();
      for (const action of sortBy(wishes, [(wish: string) => played.has(wish)])) {
        if (action === 'signal') await setSignal(phone, !phone.isOnline);
        else if (action === 'restart') await restart(phone);
        else if (!(await act(phone, action, dice, `#${index + 1}`))) continue;
        played.add(action);
        break;
      }
      await sync(phone);
      for (const each of phones) if (each === phone || (each.isOnline && phone.isOnline)) await check(each);
    }
    for (const phone of phones) {
      await setSignal(phone, true);
      await sync(phone);
    }
    for (const phone of phones) await check(phone);
    const { url } = (await rider.post('/api/me/calendar-link', { zone: 'Europe/Paris' })).body;
    const feed = await server.guest.get(new URL(url).pathname);
    expect(calendarLines(String(feed.body)).sort()).toEqual(
      expectedOf(yardOn(phones[0]), []).calendar.sort(),
    );
  } finally {
    for (const { app } of phones) await app.runtime.stop();
  }
}

test(
  'whatever an owner does on two phones, every output agrees with a model of the yard',
  async () => {
    const played = new Set<string>();
    const seed = fc.readConfigureGlobal().seed;
    for (let round = 0; round < ROUNDS; round++) {
      const drawing = { seed: seed + round * 1009, numRuns: 1, unbiased: true };
      const [steps] = fc.sample(anyStory(THEMES[round % THEMES.length]), drawing);
      const story = [`Seed ${seed}, round ${round + 1}:`];
      await play(steps, story, played).catch((error) => {
        error.message = [...story, error.message].join('\n');
        throw error;
      });
    }
    // An action that never applies would test nothing.
    if (ROUNDS >= THEMES.length && !process.env.TEST_SEED)
      expect(Object.keys(ACTIONS).filter((name) => !played.has(name))).toEqual([]);
  },
  120_000 * ROUNDS,
);
