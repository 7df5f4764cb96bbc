import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** Props for a field that takes an amount, and for the choice of how it falls on several horses. */
export function useCostFields({ isForOneHorse = false } = {}) {
  const { t } = useTranslation('care');
  return {
    input: { unit: useFormat().currencySign(), keyboardType: 'decimal-pad', icon: 'wallet-outline' } as const,
    sharing: {
      label: t('event.costSharing'),
      options: [
        { value: false, label: t(isForOneHorse ? 'event.costOwn' : 'event.costEach') },
        { value: true, label: t('event.costShared') },
      ],
    },
  };
}
