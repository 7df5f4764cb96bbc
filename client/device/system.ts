import type { Language } from '@licol/domain/common/language';
import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from '../utils/listeners';

export interface Clock {
  now(): number;
  /** The IANA name of the phone's time zone. */
  zone(): string;
  /** Calls back once `now()` has reached `moment`. Timers sleep on a locked Android phone. */
  at(moment: number, callback: () => void): Unsubscribe;
}

export interface System {
  os(): 'ios' | 'android';
  language(): Language;
  newId(): string;
  isInFront(): boolean;
  onFrontChange(listener: (inFront: boolean) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

export interface Network {
  /** Carries every HTTP request. */
  http: AxiosAdapter;
  /** Tells the present state too. */
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface Links {
  /** Hands a `tel:`, `sms:`, `mailto:`, maps or web address to the app that takes it. Rejects when none does. */
  open(url: string): Promise<void>;
  /** Links that open this app, the one that launched it included. */
  onIncoming(listener: (url: string) => void): Unsubscribe;
}

export interface Haptics {
  signal(kind: 'success' | 'warning' | 'error'): void;
}
