import type { Core } from '../core';
import { competitionProfileSaver } from './competition';
import { isReminder } from './reminderNotice';
import { createReminders } from './reminders';
import { createTreatments } from './treatments';

// Notifications that fail must not keep the app from starting.
const tolerate = (work: Promise<unknown>) => work.catch(() => {});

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
  return {
    reminders: await createReminders(core),
    treatments: createTreatments(core),
    saveCompetitionProfile: competitionProfileSaver(core),
  };
}
