import { DeviceEventEmitter, Platform } from 'react-native';
import { allowed, inBackground, native } from './nativeNotifee';

const { AlarmType, EventType } = require('@notifee/react-native');
const { handleNotificationEvents, notifications } = require('../../client/device/phone/notifications');

const isAndroid = Platform.OS === 'android';
const notice = {
  id: 'visit-1',
  channel: 'care',
  title: 'Farrier · <b>Tom & Jerry',
  body: 'Today\nat 10:00',
  link: 'care-events/1',
  actions: [{ id: 'done', title: 'Done' }],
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

  test('channels are named, and the safety one is urgent', async () => {
    await notifications.nameChannels((id) => `Nom de ${id}`);
    expect(native.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'care', name: 'Nom de care', sound: 'default' },
      { id: 'doses' },
      { id: 'safety', bypassDnd: true, importance: 4 },
    ]);
    await notifications.show(alarm);
    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      category: 'alarm',
      lightUpScreen: true,
    });
  });
} else {
  test('each set of buttons has a category, which a later one does not replace', async () => {
    const { ios } = (await scheduled()).notification;
    await notifications.show(alarm);
    const urgent = native.displayNotification.mock.lastCall[0].ios;
    expect(urgent).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'default' });
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: ios.categoryId, actions: [{ id: 'done', title: 'Done' }] },
      { id: urgent.categoryId, actions: [{ id: 'ok' }] },
    ]);
  });
}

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
