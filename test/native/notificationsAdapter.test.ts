import { DeviceEventEmitter, Platform } from 'react-native';
import { allowed, inBackground, native } from './nativeNotifee';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1 },
}));

const { registerTaskAsync } = require('expo-background-task');
const { defineTask } = require('expo-task-manager');
const { AlarmType, EventType } = require('@notifee/react-native');
const { handleNotificationEvents, notifications } = require('../../client/device/phone/notifications');

const isAndroid = Platform.OS === 'android';
const notice = {
  id: 'visit-1',
  channel: 'care',
  title: 'Farrier · <b>Tom & Jerry',
  body: 'Today\nat 10:00',
  link: 'care-events/1',
  actions: [{ id: 'done', title: 'Done', opensApp: true }],
  at: Date.parse('2100-01-01'),
};
const alarm = {
  id: 'fall',
  channel: 'safety',
  title: 'Fall',
  body: '',
  actions: [{ id: 'ok', title: 'I’m OK' }],
};

async function scheduled() {
  await notifications.schedule(notice);
  const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test('a scheduled notice reads back whole, and other libraries’ notifications are left out', async () => {
  const stored = await scheduled();
  expect(stored.trigger.timestamp).toBe(notice.at);
  native.getTriggerNotifications.mockResolvedValue([stored]);
  native.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: '481756', title: 'Recording' } },
    stored,
  ]);
  expect([await notifications.scheduled(), await notifications.shown()]).toEqual([[notice], [notice]]);
});

test('permission and restrictions', async () => {
  expect([await notifications.permission(), await notifications.requestPermission()]).toEqual([
    'granted',
    'denied',
  ]);
  native.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: -1 });
  expect(await notifications.permission()).toBe('undetermined');
  native.getNotificationSettings.mockResolvedValueOnce(allowed(0));
  expect(await notifications.restrictions()).toEqual({
    inexact: isAndroid,
    muted: isAndroid ? ['doses'] : [],
  });
});

if (isAndroid) {
  test('an alarm is exact only where that is permitted', async () => {
    expect((await scheduled()).trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    native.getNotificationSettings.mockResolvedValueOnce(allowed(0));
    expect((await scheduled()).trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('text is not read as HTML, a tap opens the app and a button does not', async () => {
    const { title, body, android } = (await scheduled()).notification;
    expect([title, body]).toEqual(['Farrier · &lt;b&gt;Tom &amp; Jerry', 'Today<br>at 10:00']);
    expect(android).toMatchObject({
      channelId: 'care',
      smallIcon: 'notification_icon',
      pressAction: { launchActivity: 'default' },
    });
    expect(android.actions).toEqual([{ title: 'Done', pressAction: { id: 'done' } }]);
  });

  test('channels are named, the safety one is urgent, and only a notice that asks lights the screen', async () => {
    await notifications.nameChannels((id) => `Nom de ${id}`);
    expect(native.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'care', name: 'Nom de care', sound: 'default' },
      { id: 'doses' },
      { id: 'safety', bypassDnd: true, importance: 4 },
    ]);
    await notifications.show(alarm);
    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      category: 'alarm',
      lightUpScreen: false,
    });
    await notifications.show({ ...alarm, wakesScreen: true });
    expect(native.displayNotification.mock.lastCall[0].android.lightUpScreen).toBe(true);
  });
} else {
  test('each set of buttons has a category, which a later one does not replace', async () => {
    const { ios } = (await scheduled()).notification;
    await notifications.show(alarm);
    const urgent = native.displayNotification.mock.lastCall[0].ios;
    expect(urgent).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'default' });
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: ios.categoryId, actions: [{ id: 'done', title: 'Done', foreground: true }] },
      { id: urgent.categoryId, actions: [{ id: 'ok', foreground: false }] },
    ]);
  });
}

test('a notice reworded in the tray does not ring again', async () => {
  await notifications.show({ ...notice, quiet: true });
  const { android, ios } = native.displayNotification.mock.lastCall[0];
  if (isAndroid) expect(android.onlyAlertOnce).toBe(true);
  else
    expect([ios.sound, ios.interruptionLevel, ios.foregroundPresentationOptions.banner]).toEqual([
      undefined,
      'passive',
      false,
    ]);
});

test('the tap that launches the app, and a button pressed with it closed, each arrive once the stores are ready', async () => {
  const { notification } = await scheduled();
  const detail = (id: string) => ({ notification, pressAction: { id } });
  const heard = [];
  let started;
  native.getInitialNotification.mockResolvedValue(detail('default'));
  handleNotificationEvents(
    () =>
      (started ??= Promise.resolve().then(() => {
        notifications.onResponse((response) => heard.push(response));
        notifications.onDelivered(({ id }) => heard.push(id));
      })),
  );
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: detail('default'),
  });
  await inBackground({ type: EventType.ACTION_PRESS, detail: detail('done') });
  await inBackground({ type: EventType.DELIVERED, detail: { notification } });
  await inBackground({ type: EventType.DISMISSED, detail: { notification } });
  expect(heard).toEqual([{ notice, actionId: null }, { notice, actionId: 'done' }, notice.id]);
});

test('Android’s background turn starts the stores, and lasts until they have replanned', async () => {
  const steps = [];
  defineTask.mockClear();
  native.getInitialNotification.mockResolvedValue(null);
  handleNotificationEvents(async () => steps.push('started'));
  if (!isAndroid) return expect(defineTask).not.toHaveBeenCalled();
  notifications.onUpkeep(() => new Promise(setImmediate).then(() => steps.push('replanned')));
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, { minimumInterval: 60 });
  await task();
  expect(steps).toEqual(['started', 'replanned']);
});

test('an upkeep at a set time is a silent notification on Android, whose delivery runs it', async () => {
  native.createTriggerNotification.mockClear();
  await notifications.scheduleUpkeep({ at: notice.at, title: 'Checking' });
  if (!isAndroid) return expect(native.createTriggerNotification).not.toHaveBeenCalled();
  const [notification, { timestamp }] = native.createTriggerNotification.mock.lastCall;
  expect(timestamp).toBe(notice.at);
  expect(native.createChannels.mock.lastCall[0]).toMatchObject([
    { id: notification.android.channelId, importance: 1 },
  ]);
  const upkeep = jest.fn();
  handleNotificationEvents(async () => {});
  notifications.onUpkeep(upkeep);
  await inBackground({ type: EventType.DELIVERED, detail: { notification } });
  expect(upkeep).toHaveBeenCalledTimes(1);
});
