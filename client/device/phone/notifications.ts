import { SECOND } from '@licol/domain/common/time';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { loggingFailure } from '../../utils/failureLog';
import { createListeners } from '../../utils/listeners';
import { CHANNELS, type Notice, type NoticeResponse, type Notifications } from '../notifications';
import {
  androidChannel,
  androidNotification,
  iosCategory,
  iosNotification,
  noticesIn,
  UPKEEP_ID,
  upkeepChannel,
  upkeepNotification,
} from './notificationContent';
import { runInBackground } from './notificationUpkeep';

/** The tap that launches an Android app may be told twice: as an event, and as the initial notification. */
const SAME_TAP_WITHIN = 3 * SECOND;

const isIos = Platform.OS === 'ios';
const responses = createListeners<NoticeResponse>();
const deliveries = createListeners<Notice>();
const upkeeps = createListeners<void>();
const categories = new Map<string, ReturnType<typeof iosCategory>>();

async function prepare(notice: Notice) {
  if (!isIos) return androidNotification(notice);
  const category = iosCategory(notice);
  if (JSON.stringify(category) !== JSON.stringify(categories.get(category.id))) {
    // The call replaces every category.
    await notifee.setNotificationCategories([...categories.set(category.id, category).values()]);
  }
  return iosNotification(notice);
}

/** Call it from the entry file, which is all that runs when a button is pressed with the app closed. */
export function handleNotificationEvents(storesReady: () => Promise<unknown>) {
  let lastTap = { key: '', at: 0 };

  async function respond(detail: EventDetail) {
    const [notice] = noticesIn(detail);
    const pressed = detail.pressAction?.id ?? 'default';
    const tap = { key: `${notice?.id} ${pressed}`, at: Date.now() };
    if (!notice || (tap.key === lastTap.key && tap.at - lastTap.at < SAME_TAP_WITHIN)) return;
    lastTap = tap;
    await storesReady();
    await responses.emit({ notice, actionId: pressed === 'default' ? null : pressed });
  }

  async function handle({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) return respond(detail);
    if (type !== EventType.DELIVERED) return;
    if (detail.notification?.id === UPKEEP_ID) await storesReady().then(() => upkeeps.emit());
    const [notice] = noticesIn(detail);
    if (notice) await storesReady().then(() => deliveries.emit(notice));
  }

  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(handle);
  if (isIos) return;
  // iOS keeps events until JavaScript listens. Android drops the tap that launched the app.
  void notifee.getInitialNotification().then((initial) => initial && respond(initial));
  runInBackground(() => storesReady().then(() => upkeeps.emit())).catch(loggingFailure('reminders.upkeep'));
}

function toPermission({ authorizationStatus }: NotificationSettings) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

const isInexact = async () =>
  !isIos && (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.DISABLED;

async function showAt(timestamp: number, notification: Notification) {
  // Without its permission, an exact alarm is dropped in silence.
  const type = (await isInexact())
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type },
  });
}

export const notifications: Notifications = {
  // Android keeps 50, of which one is the upkeep's.
  pendingLimit: () => (isIos ? 64 : 49),
  permission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),
  async restrictions() {
    const blocked = await Promise.all(CHANNELS.map((channel) => notifee.isChannelBlocked(channel)));
    return { inexact: await isInexact(), muted: CHANNELS.filter((_, index) => blocked[index]) };
  },
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  nameChannels: (nameOf) => notifee.createChannels(CHANNELS.map((id) => androidChannel(id, nameOf(id)))),
  scheduled: async () => (await notifee.getTriggerNotifications()).flatMap(noticesIn),
  shown: async () => (await notifee.getDisplayedNotifications()).flatMap(noticesIn),
  schedule: async (notice) => showAt(notice.at, await prepare(notice)),
  async scheduleUpkeep(upkeep) {
    if (isIos) return;
    await notifee.cancelNotification(UPKEEP_ID);
    if (!upkeep) return;
    await notifee.createChannels([upkeepChannel(upkeep.title)]);
    await showAt(upkeep.at, upkeepNotification(upkeep.title));
  },
  show: async (notice) => void (await notifee.displayNotification(await prepare(notice))),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onResponse: responses.add,
  onDelivered: deliveries.add,
  onUpkeep: upkeeps.add,
};
