import type { CareType } from '@licol/domain/care/careEvent';
import { canGive, type Trade } from '@licol/domain/care/practitioner';
import { numberToDial, spacedPhone } from '@licol/domain/common/phone';
import { useTranslation } from 'react-i18next';
import { setUsualPractitioner, usualForHorses } from '../../stores/care/practitioners';
import { byName } from '../../utils/byName';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useOpenLink } from '../useOpenLink';
import { useRecords } from '../useRecords';
import { useDevices, useStores } from '../useStores';

export function usePractitioners() {
  const { records } = useStores();
  const book = byName(useRecords('practitioners'));
  useRecords('usualPractitioners');
  return {
    book,
    usualFor: (horseIds: readonly string[], type: CareType) => usualForHorses(records, horseIds, type),
    /** Those of the trade come first. */
    ableIn: (trade: Trade) => [
      ...book.filter((each) => each.trade === trade),
      ...book.filter((each) => each.trade !== trade && canGive(each.trade, trade)),
    ],
  };
}

export function usePhoneLink() {
  const openLink = useOpenLink();
  const { sms } = useDevices();
  return (scheme: 'tel' | 'sms', phone: string) => openLink(`${scheme}:${numberToDial(phone, sms.region())}`);
}

export function useSpacedPhone() {
  const { sms } = useDevices();
  return (phone: string) => spacedPhone(phone, sms.region());
}

export function useChooseUsual(horseId: string) {
  const { t } = useTranslation('care');
  const { records } = useStores();
  const navigation = useAppNavigation();
  const { ask, failed } = useFeedback();
  const { ableIn } = usePractitioners();

  return async (trade: Trade) => {
    const known = ableIn(trade).map(({ id, name }) => ({ answer: id, label: name }));
    const choices = [
      ...known,
      { answer: 'new', label: t('book.someoneNew') },
      { answer: '', label: t('book.nobody'), destructive: true },
    ];
    const answer =
      known.length > 0 ? await ask({ title: t(`trades.${trade}`), icon: 'person', choices }) : 'new';
    if (answer === 'new') navigation.navigate('PractitionerForm', { trade, horseId });
    else if (answer !== null)
      await records
        .save((batch) => setUsualPractitioner(batch, records, horseId, trade, answer || null))
        .catch(failed);
  };
}
