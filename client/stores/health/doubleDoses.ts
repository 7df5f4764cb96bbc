import { addToDay, dayOf } from '@licol/domain/common/time';
import { stepOfTick } from '@licol/domain/health/doses';
import type { Dose } from '@licol/domain/health/treatment';
import { doubleDosesAmong, type DoubleDose } from '@licol/domain/sharing/doubleDose';
import { difference } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { dotted } from '../../utils/dotted';
import { loggingFailure } from '../../utils/failureLog';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import { oneAtATime } from '../../utils/oneAtATime';
import { signatureWords } from '../../utils/signatureWords';
import type { Core } from '../core';
import { treatmentsIn } from './treatments';

/** A phone may stay without signal for days before its tick is known. */
const DAYS_BACK = 7;
const NOTICE_PREFIX = 'double-dose ';

export type ToldDoubleDose = DoubleDose<Dose> & { title: string; body: string };

/** Tells everyone who gives a horse's doses when two of them gave the same one. */
export async function createDoubleDoses({
  records,
  saved,
  devices,
  i18n,
  accountId,
  onStop,
}: Pick<Core, 'records' | 'saved' | 'devices' | 'i18n' | 'accountId' | 'onStop'>) {
  const { clock, notifications } = devices;
  const memory = await saved.store('doubleDoses.memory', { notified: [] as string[], read: [] as string[] });
  const inTurn = oneAtATime();

  function recent(): ToldDoubleDose[] {
    const today = dayOf(clock.now(), clock.zone());
    const ticks = range(DAYS_BACK + 1).flatMap((days) =>
      records.where('doses', 'day', addToDay(today, { days: -days })),
    );
    return doubleDosesAmong(ticks).flatMap((double) => {
      const { horseId, treatmentId, day, time } = double;
      const treatment = treatmentsIn(records, horseId!).find(({ id }) => id === treatmentId);
      // A bandage that two people changed is no overdose.
      if (
        !treatment ||
        !stepOfTick(treatment, double.ticks[0]!).dose ||
        !records.accessTo(horseId).has('log')
      )
        return [];
      const format = createFormat(languageOf(i18n), clock.zone());
      const t = i18n.getFixedT(null, 'sharing');
      const signed = signatureWords(i18n, format, accountId);
      return {
        ...double,
        title: dotted(t('doubleDose.title'), records.get('horses', horseId)?.name),
        body: t('doubleDose.body', {
          product: treatment.product,
          day: format.day(day, 'weekday'),
          time,
          people: double.ticks.map((tick) => signed(tick, day)).join('\n'),
        }),
      };
    });
  }

  async function notify() {
    const doubles = recent();
    const keys = doubles.map(({ key }) => key);
    const { notified, read } = memory.getState();
    if (isEqual(keys, notified)) return;
    for (const key of difference(notified, keys)) await notifications.cancel(NOTICE_PREFIX + key);
    for (const { key, title, body, treatmentId } of doubles.filter((each) => !notified.includes(each.key)))
      await notifications.show({
        id: NOTICE_PREFIX + key,
        channel: 'doses',
        title,
        body,
        link: `treatments/${treatmentId}`,
      });
    await memory.save({ notified: keys, read: read.filter((key) => keys.includes(key)) });
  }

  // A pull waits for this, since a closed app may be ended as soon as the pull is over.
  onStop(records.onUpToDate(() => inTurn(notify).catch(loggingFailure('doubleDoses.notify'))));

  return {
    memory,
    recent,
    async markRead(key: string) {
      await memory.save(({ read }) => ({ read: [...read, key] }));
      await notifications.cancel(NOTICE_PREFIX + key);
    },
  };
}
