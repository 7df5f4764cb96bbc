import type { Unsubscribe } from '../utils/listeners';
import type { Permission } from './permission';

export interface Notice {
  id: string;
  /** `safety` is urgent: it sounds and breaks through a Focus. */
  channel: 'care' | 'safety';
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link?: string;
  /** Buttons, which work without opening the app. */
  actions?: { id: string; title: string }[];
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

export interface Notifications {
  /** How many notices the phone keeps scheduled. */
  pendingLimit(): number;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  scheduled(): Promise<ScheduledNotice[]>;
  /** Replaces a notice with the same id. Its time must be in the future. */
  schedule(notice: ScheduledNotice): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Removes a notice, whether scheduled or shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also called with the app closed, once the stores have started. */
  onResponse(listener: (response: NoticeResponse) => unknown): Unsubscribe;
}
