import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createListeners } from '../../utils/listeners';
import type { Notice, NoticeResponse, Notifications, ScheduledNotice } from '../notifications';

const listeners = createListeners<NoticeResponse>();
const noticeIn = (notification: Notification) =>
  JSON.parse(String(notification.data?.notice)) as ScheduledNotice;

async function toNotification(notice: Notice): Promise<Notification> {
  const channelId = await notifee.createChannel({ id: notice.channel, name: notice.channel });
  const { id, title, body } = notice;
  return {
    id,
    title,
    body,
    data: { notice: JSON.stringify(notice) },
    android: { channelId, pressAction: { id: 'default' } },
  };
}

export function handleNotificationEvents(storesReady: () => Promise<unknown>) {
  async function handle({ type, detail }: Event) {
    if (!detail.notification || (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)) return;
    await storesReady();
    const actionId = type === EventType.PRESS ? null : (detail.pressAction?.id ?? null);
    await listeners.emit({ notice: noticeIn(detail.notification), actionId });
  }
  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent(handle);
}

const toPermission = ({ authorizationStatus }: { authorizationStatus: AuthorizationStatus }) =>
  authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? 'undetermined'
    : authorizationStatus === AuthorizationStatus.DENIED
      ? 'denied'
      : 'granted';

export const notifications: Notifications = {
  pendingLimit: () => (Platform.OS === 'ios' ? 64 : 50),
  permission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),
  scheduled: async () =>
    (await notifee.getTriggerNotifications()).map(({ notification }) => noticeIn(notification)),
  async schedule(notice) {
    await notifee.createTriggerNotification(await toNotification(notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: notice.at,
    });
  },
  show: async (notice) => void (await notifee.displayNotification(await toNotification(notice))),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onResponse: listeners.add,
};
