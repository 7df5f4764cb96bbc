import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../utils/format';
import { languageOf } from '../utils/i18n';
import { useDevices, useUser } from './useStores';

export function useFormat() {
  const language = languageOf(useTranslation().i18n);
  const zone = useDevices().clock.zone();
  const currency = useUser()?.currency;
  return useMemo(() => createFormat(language, zone, currency), [language, zone, currency]);
}
