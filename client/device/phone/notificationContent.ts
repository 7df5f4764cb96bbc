import { MINUTE } from '@licol/domain/common/time';
import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit/string';
import { colors } from '../../constants/tokens';
import type { Channel, Notice, ScheduledNotice } from '../notifications';

const ALARM_VIBRATION = [100, 800, 300, 800, 300, 800];

/** Android reads titles and bodies as HTML. */
const asHtml = (text: string) => escape(text).replaceAll('\n', '<br>');

/** Android 8 and later take these from the channel, and earlier ones from the notification. */
const loudness = (channel: Channel) => ({
  importance: AndroidImportance.HIGH,
  sound: 'default',
  ...(channel === 'safety' && { vibrationPattern: ALARM_VIBRATION, visibility: AndroidVisibility.PUBLIC }),
});

/** The whole notice travels with its notification, to be read back from the schedule or from a tap. */
const carrying = (notice: Notice) => ({ id: notice.id, data: { notice: JSON.stringify(notice) } });

/** Nothing for a notification that another library posted, such as the one of a ride being recorded. */
export function noticesIn({ notification }: { notification?: Notification }): ScheduledNotice[] {
  const carried = notification?.data?.notice;
  return typeof carried === 'string' ? [JSON.parse(carried) as ScheduledNotice] : [];
}

export const androidChannel = (id: Channel, name: string): AndroidChannel => ({
  ...loudness(id),
  id,
  name,
  bypassDnd: id === 'safety',
});

export function androidNotification(notice: Notice): Notification {
  const { channel, actions = [] } = notice;
  const body = asHtml(notice.body);
  return {
    ...carrying(notice),
    title: asHtml(notice.title),
    body,
    android: {
      ...loudness(channel),
      ...(!!body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      channelId: channel,
      category: channel === 'safety' ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      lightUpScreen: !!notice.wakesScreen,
      onlyAlertOnce: !!notice.quiet,
      smallIcon: 'notification_icon',
      color: colors.ink,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: actions.map(({ id, title }) => ({ title: asHtml(title), pressAction: { id } })),
    },
  };
}

export const UPKEEP_ID = 'upkeep';

export const upkeepChannel = (name: string): AndroidChannel => ({
  id: UPKEEP_ID,
  name,
  importance: AndroidImportance.MIN,
  vibration: false,
  badge: false,
});

/** Notifee runs no JavaScript before it shows a notification. This one, with no sound or icon, starts it earlier. */
export const upkeepNotification = (title: string): Notification => ({
  id: UPKEEP_ID,
  title,
  android: {
    channelId: UPKEEP_ID,
    importance: AndroidImportance.MIN,
    smallIcon: 'notification_icon',
    timeoutAfter: MINUTE,
  },
});

/** On iOS, buttons belong to a category that is declared beforehand. */
export const iosCategory = ({ channel, actions = [] }: Notice): IOSNotificationCategory => ({
  id: [channel, ...actions.map(({ id }) => id)].join('.'),
  actions: actions.map(({ id, title, opensApp }) => ({ id, title, foreground: !!opensApp })),
});

export const iosNotification = (notice: Notice): Notification => ({
  ...carrying(notice),
  title: notice.title,
  body: notice.body,
  ios: {
    threadId: notice.channel,
    categoryId: iosCategory(notice).id,
    ...(notice.quiet
      ? {
          interruptionLevel: 'passive',
          foregroundPresentationOptions: { banner: false, sound: false, list: true },
        }
      : { interruptionLevel: notice.channel === 'care' ? 'active' : 'timeSensitive', sound: 'default' }),
  },
});
