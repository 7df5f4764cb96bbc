import {
  DEFAULT_REMINDER_SETTINGS,
  type HorseReminders,
  type ReminderSettings,
} from '@licol/domain/health/reminderSettings';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';

/** Version 1.0.0 kept the settings on the phone, under this key. */
const PHONE_KEY = 'reminders.settings';

export async function createReminderSettings({
  records,
  saved,
  ownerKey,
}: Pick<Core, 'records' | 'saved' | 'ownerKey'>) {
  const onPhone = await saved.read<ReminderSettings>(PHONE_KEY);
  const ofAccount = () => records.list('reminderSettings')[0];
  const untilSaved = { ...DEFAULT_REMINDER_SETTINGS, ...onPhone };
  const getState = (): ReminderSettings => ofAccount() ?? untilSaved;
  const id = () => ofAccount()?.id ?? records.derivedId('reminderSettings', ownerKey);

  if (onPhone && !ofAccount()) {
    await records
      .save((batch) => batch.create('reminderSettings', onPhone, id(), { implied: true }))
      .catch(loggingFailure('reminders.moveSettings'));
  }

  const save = (changes: Partial<ReminderSettings>) =>
    records.create('reminderSettings', { ...getState(), ...changes }, id());

  return {
    getState,
    subscribe: records.subscribe,
    save,
    saveForHorse(chosen: HorseReminders) {
      const others = getState().byHorse.filter(
        ({ horseId }) => horseId !== chosen.horseId && records.get('horses', horseId),
      );
      return save({ byHorse: [...others, chosen] });
    },
  };
}
