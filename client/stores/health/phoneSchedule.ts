import { MINUTE } from '@licol/domain/common/time';
import type { Devices } from '../../device/devices';
import type { Notice, ScheduledNotice } from '../../device/notifications';
import { isReminder } from './reminderNotice';
import { trayChanges, type Retell } from './tray';

/** A notice still pending this long after its time was put off or dropped by the phone. */
const LATE_AFTER = MINUTE;

interface Target {
  wanted: ScheduledNotice[];
  retell: Retell;
  /** When this changes, every alarm is set again. */
  conditions: unknown;
}

/** Makes the phone's reminders match those wanted. The returned function answers with the phone's refusals. */
export function createScheduleMatcher({ notifications, clock }: Pick<Devices, 'notifications' | 'clock'>) {
  // Empty at launch, so every alarm is set again: Android still lists those that a forced stop has dropped.
  let armed = new Map<string, string>();

  return async ({ wanted, retell, conditions }: Target): Promise<unknown[]> => {
    const pending = (await notifications.scheduled()).filter(isReminder);
    const shown = (await notifications.shown()).filter(isReminder);
    const wasArmed = armed;
    armed = new Map();
    const refusals: unknown[] = [];
    // One refusal must not cost the other reminders.
    const attempt = (change: Promise<unknown>) => change.catch((error: unknown) => refusals.push(error));
    const isAmong = (notices: Notice[], { id }: Notice) => notices.some((each) => each.id === id);

    const heldBack: ScheduledNotice[] = [];
    for (const notice of pending.filter((each) => !isAmong(wanted, each))) {
      const isOwed = notice.at <= clock.now() && !!retell([notice]);
      // Android lists a notice as pending for a moment after showing it.
      if (isOwed && (clock.now() - notice.at < LATE_AFTER || isAmong(shown, notice))) continue;
      await attempt(notifications.cancel(notice.id));
      if (isOwed) heldBack.push(notice);
    }

    const tray = trayChanges({ shown, heldBack, retell }, clock.now(), clock.zone());
    for (const { id } of tray.withdrawn) await attempt(notifications.cancel(id));
    for (const notice of tray.toShow) await attempt(notifications.show(notice));

    for (const notice of wanted) {
      const version = JSON.stringify([notice, conditions]);
      const note = () => armed.set(notice.id, version);
      if (notice.at <= clock.now()) {
        // Its time came while the plan was being made.
        const hasCome = wasArmed.has(notice.id) || isAmong([...pending, ...shown], notice);
        note();
        if (!hasCome) await attempt(notifications.show(notice));
      } else if (isAmong(pending, notice) && wasArmed.get(notice.id) === version) note();
      else await attempt(notifications.schedule(notice).then(note));
    }
    return refusals;
  };
}
