import type { CareEvent } from '@licol/domain/care/careEvent';
import type { VisitForm } from '@licol/domain/care/forms';
import { useTranslation } from 'react-i18next';
import { similarBooking } from '../../stores/care/newVisit';
import { dotted } from '../../utils/dotted';
import { useFeedback } from '../useFeedback';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useCareWords } from './useCareWords';

/** What the care form cannot tell by itself. Each resolves to null when the rider goes back to the form. */
export function useVisitQuestions() {
  const { t } = useTranslation('care');
  const stores = useStores();
  const format = useFormat();
  const words = useCareWords();
  const today = useToday();
  const { ask } = useFeedback();

  return {
    async statusOf({ status, day }: VisitForm, answers: ('done' | 'planned')[]) {
      if (status !== 'planned' || day >= today) return status;
      return ask({
        icon: 'calendar',
        title: t('pastDay.title'),
        body: t('pastDay.body', { day: format.day(day, 'full') }),
        choices: answers.map((answer) => ({ answer, label: t(`pastDay.${answer}`) })),
        cancelLabel: t('pastDay.change'),
      });
    },
    async bookingOf(form: VisitForm): Promise<{ booking?: CareEvent } | null> {
      const booking = similarBooking(stores, form);
      if (!booking) return {};
      const answer = await ask({
        icon: 'calendar',
        title: t('sameVisit.title'),
        body: dotted(words.name(booking), words.moment(booking), booking.practitionerName),
        choices: (['same', 'other'] as const).map((each) => ({
          answer: each,
          label: t(`sameVisit.${each}`),
        })),
      });
      return answer && (answer === 'same' ? { booking } : {});
    },
  };
}
