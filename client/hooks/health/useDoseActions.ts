import type { DoseSlot } from '@licol/domain/health/doses';
import type { Treatment } from '@licol/domain/health/steps';
import { compact, uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/dotted';
import { useSignature } from '../sharing/useSignature';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useStores } from '../useStores';

const TREATMENTS_NAMED = 6;
const STATES = ['given', 'skipped', 'open'] as const;

/** Each says what it did in a toast that can undo it, or why it failed. */
export function useDoseActions() {
  const { t } = useTranslation(['health', 'sharing']);
  const { navigate } = useAppNavigation();
  const { doses: store, stock, records } = useStores();
  const { ask, done, failed } = useFeedback();
  const format = useFormat();
  const signed = useSignature();

  const markAll = (doses: readonly DoseSlot[], state: 'given' | 'skipped') =>
    store
      .mark(doses, state)
      .then((undo) => done(t(`doses.marked.${state}`, { count: doses.length }), undo), failed);

  /** `choose` is offered as the way to go through them one by one. */
  async function catchUp(doses: readonly DoseSlot[], choose?: () => unknown) {
    const names = uniq(doses.map(({ treatment }) => treatment)).map((treatment) =>
      dotted(
        records.get('horses', treatment.horseId)?.name,
        `${treatment.product} ×\u00a0${doses.filter((dose) => dose.treatment === treatment).length}`,
      ),
    );
    const days = uniq([doses[0]!.day, doses.at(-1)!.day]).map((day) => format.day(day, 'weekday'));
    const answers = choose ? (['given', 'skipped', 'choose'] as const) : (['given', 'skipped'] as const);
    const answer = await ask({
      icon: 'checkmark-done',
      title: t('doses.catchUp.count', { count: doses.length }),
      body: [
        days.join(' – '),
        ...names.slice(0, TREATMENTS_NAMED),
        ...(names.length > TREATMENTS_NAMED ? ['…'] : []),
      ].join('\n'),
      choices: answers.map((each) => ({ answer: each, label: t(`doses.catchUp.${each}`) })),
    });
    if (answer === 'choose') choose?.();
    else if (answer) await markAll(doses, answer);
  }

  /** Another's tick may arrive just as the rider taps, so taking it back asks first. */
  async function toggle(dose: DoseSlot) {
    const others = store.givenByOthers(dose);
    if (others.length === 0) return store.mark([dose], dose.state === 'given' ? 'open' : 'given');
    const answer = await ask({
      icon: 'people',
      title: t('sharing:ticked.title'),
      body: compact([dose.treatment.product, ...others.map((tick) => signed(tick, dose.day))]).join('\n'),
      choices: [
        { answer: 'too', label: t('sharing:ticked.too') },
        { answer: 'untick', label: t('sharing:ticked.untick'), destructive: true },
      ],
      cancelLabel: t('sharing:ticked.leave'),
    });
    return answer && (answer === 'too' ? store.giveToo(dose) : store.mark([dose], 'open'));
  }

  async function askState(dose: DoseSlot, today: string) {
    const { day, step } = dose;
    const impossible = [dose.state, day > today && 'given', step.schedule.kind === 'needed' && 'skipped'];
    const state = await ask({
      title: `${format.day(day, 'weekday')}, ${dose.time}`,
      body: dotted(dose.treatment.product, step.dose),
      icon: 'pill',
      choices: STATES.filter((each) => !impossible.includes(each)).map((answer) => ({
        answer,
        label: t(`doses.mark.${answer === 'given' && !step.dose ? 'done' : answer}`),
      })),
    });
    if (state) await store.mark([dose], state).catch(failed);
  }

  return {
    markAll,
    askState,
    toggle,
    catchUp,
    giveNow: (treatment: Treatment) =>
      store.give(treatment).then((undo) => done(t('doses.marked.given', { count: 1 }), undo), failed),
    addBox: (treatment: Treatment) =>
      treatment.stock?.boxSize
        ? stock.addBox(treatment).then((undo) => done(t('stock.boxAdded'), undo), failed)
        : navigate('StockForm', { treatmentId: treatment.id }),
  };
}
