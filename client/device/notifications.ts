import type { Unsubscribe } from '../utils/listeners';
import type { Permission } from './permission';

/** Each can be silenced by itself on Android. `safety` is urgent: it breaks through a Focus. */
export const CHANNELS = ['care', 'doses', 'safety'] as const;
export type Channel = (typeof CHANNELS)[number];

export interface Notice {
  id: string;
  channel: Channel;
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link?: string;
  /**
   * Buttons. On iOS, JavaScript starts only with the app's window, so a press is lost once the app has been swiped away,
   * unless the button `opensApp`. On Android none opens it.
   */
  actions?: { id: string; title: string; opensApp?: boolean }[];
  /** Lights an Android screen, and keeps it lit. */
  wakesScreen?: boolean;
  /** Replaces a notice in the tray without ringing again. */
  quiet?: boolean;
  data?: Record<string, string>;
}

export interface ScheduledNotice extends Notice {
  at: number;
}

export interface NoticeResponse {
  notice: Notice;
  /** Null for a tap on the notification itself. */
  actionId: string | null;
}

/** What Android may hold back even when notifications are allowed. */
export interface Restrictions {
  /** Notices may come late. */
  inexact: boolean;
  muted: Channel[];
}

export interface Notifications {
  /** How many notices the phone keeps scheduled. */
  pendingLimit(): number;
  /** Android says "denied" before it has been asked, too. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  restrictions(): Promise<Restrictions>;
  openAlarmSettings(): Promise<void>;
  /** Creates the channels, or renames them in the phone's settings. */
  nameChannels(nameOf: (channel: Channel) => string): Promise<void>;
  scheduled(): Promise<ScheduledNotice[]>;
  /** Those still in the phone's tray. */
  shown(): Promise<Notice[]>;
  /** Replaces a notice with the same id. Its time must be in the future. */
  schedule(notice: ScheduledNotice): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Removes a notice, whether scheduled or shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also called with the app closed, once the stores have started. */
  onResponse(listener: (response: NoticeResponse) => unknown): Unsubscribe;
  /** Called when a notice appears: on Android even with the app closed, on iOS only in front. */
  onDelivered(listener: (notice: Notice) => unknown): Unsubscribe;
  /** Called about hourly with the app closed, on Android alone, and only while it has a network. */
  onUpkeep(listener: () => unknown): Unsubscribe;
  /** Asks Android for one more upkeep, in place of the last one asked for. `title` shows in silence while it runs. */
  scheduleUpkeep(upkeep: { at: number; title: string } | null): Promise<void>;
}
