import { dayOf, MINUTE, SECOND } from '@licol/domain/common/time';
import { doseStatus } from '@licol/domain/health/doses';
import { planReminders, snoozedUntil, type Reminder, type Snooze } from '@licol/domain/health/reminders/plan';
import { keyOf, type OpenTasks } from '@licol/domain/health/reminders/tasks';
import { uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';
import type { Notice, NoticeResponse, Restrictions, ScheduledNotice } from '../../device/notifications';
import type { Permission } from '../../device/permission';
import { logFailure, loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { createLane } from '../sync/lane';
import { createScheduleMatcher } from './phoneSchedule';
import { isReminder, keysIn, noticeOf, SUMMARY_ID } from './reminderNotice';
import { createReminderSettings } from './reminderSettings';
import { reminderWords } from './reminderWords';
import { horsesWithOtherCarers, markTasksDone, tasksAt } from './tasks';

/** Lets the screen show a save first, and makes one plan of a burst of changes. */
const REPLAN_DELAY = 150;
/** Three for a ride's safety notices, and one for the test reminder or one that the phone is about to show. */
const SPARE_SLOTS = 4;
const TEST_DELAY = 5 * SECOND;
/** A dozing Android lets an app ring once in nine minutes, so a later check would hold the reminder back. */
const CHECK_AHEAD = 10 * MINUTE;

interface ReminderState extends Restrictions {
  permission: Permission;
  upcoming: ScheduledNotice[];
  /** Some of the plan is not on the phone. */
  failed: boolean;
  asksForExactAlarms: boolean;
}

/** Keeps the phone's schedule equal to the plan. Nothing else schedules or cancels a reminder. */
export async function createReminders(core: Core) {
  const { devices, records, i18n } = core;
  const { notifications, clock, system } = devices;
  const t = i18n.getFixedT(null, 'health');
  const settings = await createReminderSettings(core);
  const memory = await core.saved.store('reminders.memory', {
    asked: false,
    askedExact: false,
    snoozes: [] as Snooze[],
  });
  const state = createStore<ReminderState>(() => ({
    permission: 'undetermined',
    inexact: false,
    muted: [],
    upcoming: [],
    failed: false,
    asksForExactAlarms: false,
  }));
  const matchSchedule = createScheduleMatcher(devices);
  const wordsFor = memoize((_languageAndZone: string) => reminderWords(core, clock.zone()));
  const words = () => wordsFor(i18n.language + clock.zone());
  const { wake: replan, stop } = createLane(() =>
    applyPlan().catch((error: unknown) => {
      logFailure('reminders.replan', error);
      state.setState({ failed: true });
      // The lane tries a failed pass again.
      throw error;
    }),
  );
  let waiting: { since: number; timer: ReturnType<typeof setTimeout> } | undefined;

  function retell(notices: ScheduledNotice[], open: OpenTasks) {
    const now = clock.now();
    // After a flight west, a dose can have called by the old zone's clock.
    const tasks = uniqBy(notices.flatMap(keysIn), String)
      .flatMap(open.find)
      .filter((task) => task.kind !== 'dose' || doseStatus(task.dose, now, open.zone) !== 'later');
    if (tasks.length === 0) return null;
    if (notices.length === 1 && notices[0]!.data?.unsaved) return notices[0]!;
    const { id, at } = notices.length > 1 ? { id: SUMMARY_ID, at: now } : notices[0]!;
    return noticeOf({ id, at, tasks }, words(), now);
  }

  async function applyPlan() {
    // From the moment of the change, so that a reminder which fell due meanwhile is not skipped.
    const since = Math.min(waiting?.since ?? Infinity, clock.now());
    clearTimeout(waiting?.timer);
    waiting = undefined;
    const open = tasksAt(records, since, clock.zone());
    // Asked between reading and planning, so that the screen gets a turn on a large yard.
    const access = { permission: await notifications.permission(), ...(await notifications.restrictions()) };
    state.setState(access);
    const limit = notifications.pendingLimit() - SPARE_SLOTS;
    const plan = planReminders(open, { ...settings.getState(), ...memory.getState(), limit });
    const planWords = words();
    const upcoming = plan.map((reminder) => noticeOf(reminder, planWords));
    const [refusal] = await matchSchedule({
      wanted: upcoming,
      retell: (notices) => retell(notices, open),
      // An alarm's kind follows the permissions, and iOS ties it to the time zone.
      conditions: [access, open.zone],
    });
    await checkAheadOf(plan);
    // A phone may refuse to schedule for as long as notifications are off.
    const isAllowed = access.permission === 'granted';
    if (refusal && isAllowed) throw refusal;
    const asksForExactAlarms =
      isAllowed && access.inexact && plan.length > 0 && !memory.getState().askedExact;
    state.setState({ upcoming, failed: false, asksForExactAlarms });
    if (!isAllowed && plan.length > 0 && !memory.getState().asked && system.isInFront())
      await askPermission();
  }

  /** Has the phone ask the server shortly before the next dose that someone else may have given. */
  async function checkAheadOf(plan: Reminder[]) {
    const sharedIds = horsesWithOtherCarers(records, dayOf(clock.now(), clock.zone()));
    const next = plan.find(
      ({ at, tasks }) =>
        at - CHECK_AHEAD > clock.now() &&
        tasks.some((task) => task.kind === 'dose' && sharedIds.has(task.dose.treatment.horseId)),
    );
    await notifications
      .scheduleUpkeep(
        next ? { at: next.at - CHECK_AHEAD, title: i18n.t('sharing:reminders.checking') } : null,
      )
      .catch(loggingFailure('reminders.checkAhead'));
  }

  const replanFromServer = () => replan().then(core.outbox.syncRecords).then(replan);

  function followDelivery(notice: Notice) {
    if (!isReminder(notice)) return;
    // Someone may have given the dose since this phone last heard.
    return !notice.quiet && notice.channel === 'doses' ? replanFromServer() : replan();
  }

  async function askPermission() {
    await memory.save({ asked: true });
    // Not awaited, since the question may stay on screen for as long as the rider likes.
    void notifications.requestPermission().then(replan, replan);
  }

  async function answerExactAlarms(allows: boolean) {
    await memory.save({ askedExact: true });
    state.setState({ asksForExactAlarms: false });
    if (allows) await notifications.openAlarmSettings();
  }

  function replanSoon() {
    // Timers stop on a locked Android phone.
    if (system.isInFront()) waiting ??= { since: clock.now(), timer: setTimeout(replan, REPLAN_DELAY) };
    else void replan();
  }

  async function respond({ notice, actionId }: NoticeResponse) {
    if (!isReminder(notice) || !actionId) return;
    const open = tasksAt(records, clock.now(), clock.zone());
    // What was done or moved since the notice appeared is left alone.
    const tasks = keysIn(notice).flatMap(open.find);
    try {
      if (actionId === 'done') await markTasksDone(core, tasks);
      else if (tasks[0]) {
        const snooze = {
          at: snoozedUntil(tasks[0], open, settings.getState().dueTime),
          keys: tasks.map(keyOf),
        };
        await memory.save(({ snoozes }) => ({
          snoozes: [...snoozes.filter(({ at }) => at > open.now), snooze],
        }));
      }
    } catch (error) {
      logFailure('reminders.respond', error);
      await notifications.show({
        ...notice,
        body: t('notice.notSaved'),
        quiet: false,
        data: { ...notice.data, unsaved: actionId },
      });
    }
    // With the app closed, the phone may end the process as soon as this resolves.
    await Promise.all([replan(), core.outbox.syncRecords()]);
  }

  /** It goes through the schedule like any reminder, so it proves that too. */
  function sendTest() {
    const wording = { title: t('notice.testTitle'), body: t('notice.testBody') };
    return notifications.schedule({ ...wording, id: 'test', channel: 'care', at: clock.now() + TEST_DELAY });
  }

  i18n.on('languageChanged', replanSoon);
  core.onStop(() => i18n.off('languageChanged', replanSoon));
  core.onStop(records.subscribe(replanSoon));
  core.onStop(system.onFrontChange(replanSoon));
  core.onStop(notifications.onDelivered(followDelivery));
  core.onStop(notifications.onUpkeep(replanFromServer));
  core.onStop(notifications.onResponse(respond));
  // The schedule stays, since this is also how the app closes. A pass under way ends before the next account's first.
  core.onStop(() => {
    stop();
    clearTimeout(waiting?.timer);
    return replan();
  });
  replanSoon();

  return { state, settings, replan, askPermission, answerExactAlarms, sendTest };
}
