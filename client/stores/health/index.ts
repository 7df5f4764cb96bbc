import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import { createCompetition } from './competition';
import { createDoses } from './doses';
import { createDoubleDoses } from './doubleDoses';
import { createHorseFiles } from './horseFile';
import { createRations } from './rations';
import { isReminder } from './reminderNotice';
import { createReminders } from './reminders';
import { createStock } from './stock';
import { createTreatments } from './treatments';

// Notifications that fail must not keep the app from starting.
const tolerate = (work: Promise<unknown>) => work.catch(loggingFailure('reminders.start'));

function keepChannelsNamed({ devices, i18n, onStop }: Core) {
  const rename = () =>
    tolerate(devices.notifications.nameChannels((channel) => i18n.t(`health:channels.${channel}`)));
  i18n.on('languageChanged', rename);
  onStop(() => i18n.off('languageChanged', rename));
  return rename();
}

async function clearLastAccount({ devices: { notifications, system }, i18n }: Core) {
  const hadReminders = (await notifications.scheduled()).some(isReminder);
  await notifications.cancelAll();
  // A session that ends with the app closed would otherwise silence every reminder unnoticed.
  if (hadReminders && !system.isInFront()) {
    const wording = {
      title: i18n.t('health:notice.signedOutTitle'),
      body: i18n.t('health:notice.signedOutBody'),
    };
    await notifications.show({ ...wording, id: 'signed-out', channel: 'care' });
  }
}

export async function createHealthStores(core: Core) {
  await keepChannelsNamed(core);
  if (!core.accountId) await tolerate(clearLastAccount(core));
  const {
    records,
    devices: { clock },
  } = core;
  return {
    reminders: await createReminders(core),
    treatments: createTreatments(records, clock),
    doses: createDoses(records, clock),
    doubleDoses: await createDoubleDoses(core),
    stock: createStock(records, clock),
    rations: createRations(core),
    competition: createCompetition(records, clock),
    horseFiles: createHorseFiles(core),
  };
}
