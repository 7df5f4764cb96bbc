import { sortBy } from 'es-toolkit';
import {
  all,
  dayOf,
  dosesFrom,
  dosesToCatchUp,
  endOfPast,
  isOpen,
  isRunning,
  keptHorses,
  plusDays,
  plusMinutes,
  stepAt,
  yardDoses,
} from './yard';

const BOX = 10;

const amountFor = (name: string) => `${name.replace(/\D/g, '')} ml`;

function mark(doses, status: string, call) {
  if (doses.length === 0) return undefined;
  const keys = doses.map(({ product, at }) => ({ product, at }));
  return {
    claims: Object.fromEntries(
      keys.flatMap(({ product, at }) => [
        [product, 'tick'],
        [`${product} ${at}`, status],
      ]),
    ),
    call: call ?? ['markDoses', keys, status],
    apply(yard) {
      for (const { product, at, amount } of doses) {
        const { ticks } = yard.treatments[product];
        if (status === 'open') delete ticks[at];
        else if (status === 'given' || ticks[at]?.status !== 'given') ticks[at] = { status, amount };
      }
    },
  };
}

const onTreatment = (action) => (known, choose, name) => {
  const begun = all(known.treatments).filter((each) => isRunning(known, each) && each.firstDay <= known.now);
  const treatment = choose(begun);
  const step = treatment && action(treatment, known, choose, name);
  return (
    step && {
      claims: { [treatment.product]: step.aspect },
      call: step.call,
      apply: (yard) => step.apply(yard.treatments[treatment.product]),
    }
  );
};

/** From the end of the past, until the next step that was planned. */
function changeStep(aspect: string, treatment, known, changes) {
  const underWay = stepAt(treatment, `${dayOf(known.now)} 23:59`);
  const from = [endOfPast(known, treatment), underWay.from].sort()[1];
  const step = { ...underWay, ...changes, from, enteredAt: known.now };
  return {
    aspect,
    call: ['changeStep', treatment.product, { dose: step.amount, times: step.times }],
    apply(changed) {
      const kept = changed.steps.filter((each) => each.from < from || dayOf(each.from) > dayOf(from));
      changed.steps = sortBy([...kept, step], ['from']);
    },
  };
}

const onReminder = (action) => (known, choose, _, phone) => {
  const notice = choose(phone.dosesInTray().filter(({ hasButtons }) => hasButtons));
  if (!notice) return undefined;
  const doses = yardDoses(known, dayOf(notice.doses[0].at)).filter((dose) =>
    notice.doses.some(({ product, at }) => product === dose.product && at === dose.at),
  );
  return action(notice.id, doses, known);
};

export const healthActions = {
  prescribe(known, choose, name) {
    const firstDay = plusDays(dayOf(known.now), choose([0, 0, 0, -2, 3]));
    const times = choose([['08:00'], ['08:00', '20:00'], ['09:00', '23:00']]);
    const first = { from: `${firstDay} 00:00`, amount: amountFor(name), times, enteredAt: known.now };
    const lower = { ...first, from: `${plusDays(firstDay, 3)} 00:00`, amount: `0.${first.amount}` };
    const treatment = {
      product: `Drug ${name}`,
      horse: choose(keptHorses(known)),
      firstDay,
      lastDay: choose([null, null, plusDays(firstDay, 3), plusDays(firstDay, 9)]),
      ...choose([{ every: 1 }, { every: 1 }, { every: 2 }, { weekdays: [1, 4] }]),
      steps: choose([[first], [first], [first, lower]]),
    };
    return {
      call: ['prescribe', treatment],
      apply: (yard) => (yard.treatments[treatment.product] = { ...treatment, ticks: {} }),
    };
  },

  changeDose: onTreatment((treatment, known, _, name) =>
    changeStep('amount', treatment, known, { amount: amountFor(name) }),
  ),

  addTimeOfDay: onTreatment((treatment, known, _, name) => {
    const { times } = stepAt(treatment, `${dayOf(known.now)} 23:59`);
    const changes = { amount: amountFor(name), times: [...times, '13:00'].sort() };
    return !times.includes('13:00') && changeStep('times', treatment, known, changes);
  }),

  stop: onTreatment(({ product }, { now }) => ({
    aspect: 'stop',
    call: ['stop', product],
    apply: (treatment) => (treatment.stoppedAt = now),
  })),

  countStock: onTreatment((treatment, known, choose) => {
    const stock = { left: choose([3, 9, 16]), countedAt: endOfPast(known, treatment) };
    return {
      aspect: 'count',
      call: ['countStock', treatment.product, stock.left, BOX],
      apply: (counted) => (counted.stock = stock),
    };
  }),

  addBox: onTreatment((treatment, known) => {
    const { stock, product } = treatment;
    if (!stock) return undefined;
    const countedAt = endOfPast(known, treatment);
    const used = dosesFrom(known, treatment, dayOf(stock.countedAt), dayOf(countedAt)).filter(
      ({ at, status }) => at >= stock.countedAt && at < countedAt && status !== 'skipped',
    );
    return {
      aspect: 'box',
      call: ['addBox', product],
      apply: (topped) => (topped.stock = { left: Math.max(0, stock.left - used.length) + BOX, countedAt }),
    };
  }),

  markDose(known, choose) {
    const dose = choose(yardDoses(known, dayOf(known.now)));
    return dose && mark([dose], isOpen(dose) ? choose(['given', 'given', 'skipped']) : 'open', null);
  },

  tickMorning(known) {
    const doses = yardDoses(known, dayOf(known.now)).filter(({ at }) => at.slice(11) < '10:00');
    return mark(doses.filter(isOpen), 'given', ['tickFirstRound']);
  },

  catchUp(known, choose) {
    const status = choose(['given', 'skipped']);
    return mark(dosesToCatchUp(known), status, ['catchUp', status]);
  },

  doneOnReminder: onReminder((id, doses) => mark(doses, 'given', ['pressReminder', id, 'done'])),

  snooze: onReminder((id, doses, { now }) => ({
    staysOnPhone: true,
    call: ['pressReminder', id, 'snooze'],
    apply: (yard) => yard.snoozes.push({ at: plusMinutes(now, 30), doses }),
  })),
};
