import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const answering = (value?: unknown) => jest.fn(async (..._: any[]): Promise<any> => value);
export const allowed = (alarm: number) => ({ authorizationStatus: 1, android: { alarm } });

/** Notifee's own JavaScript runs, validators included. Only its native half is replaced, so import this first. */
export const native = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: answering(allowed(1)),
  requestPermission: answering({ authorizationStatus: 0 }),
  isChannelBlocked: jest.fn(async (id) => id === 'doses'),
  createChannels: answering(),
  setNotificationCategories: answering(),
  createTriggerNotification: answering(),
  displayNotification: answering(),
  cancelAllNotifications: answering(),
  cancelAllNotificationsWithIds: answering(),
  getTriggerNotifications: answering([]),
  getDisplayedNotifications: answering([]),
  getInitialNotification: answering(null),
};
NativeModules.NotifeeApiModule = native;

const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');

/** Delivers an event as each system does when the app is not in front. */
export async function inBackground(event) {
  await new Promise(setImmediate);
  if (Platform.OS === 'ios')
    return DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  const [, task] = headlessTasks.mock.calls.find(([name]) => name === 'app.notifee.notification-event');
  await task()(event);
}
