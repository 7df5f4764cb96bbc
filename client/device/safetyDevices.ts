import type { MotionSample } from '@licol/domain/safety/fallRule';
import type { Unsubscribe } from '../utils/listeners';

export interface Motion {
  request(): Promise<'granted' | 'denied' | 'missing'>;
  /** Android stops the samples, without a word, when the app leaves the front, and for good if it is swiped away. */
  watch(listener: (sample: MotionSample) => void): Unsubscribe;
}

export interface Sms {
  /** The country of numbers typed without a country code, if the phone knows it. */
  region(): string | undefined;
  /**
   * Opens the composer, which needs the app in front and then a tap. Settles only once the rider has left it, and
   * rejects if the text is known not to have gone.
   */
  compose(numbers: string[], text: string): Promise<void>;
}

export interface SafetyDevices {
  motion: Motion;
  sms: Sms;
  /** The media volume, at which the alarm plays, from 0 to 1. */
  alarmVolume(): Promise<number>;
  /** Turns that volume up, sounds and vibrates, in silent mode too, until the returned function is called. */
  soundAlarm(): Unsubscribe;
  keepScreenOn(): Unsubscribe;
}
