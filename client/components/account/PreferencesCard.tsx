import { CURRENCIES } from '@licol/domain/account/account';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/useFeedback';
import { useStores, useUser } from '../../hooks/useStores';
import { languageOf } from '../../utils/i18n';
import { Card, ChoiceChips, Field } from '../kit';

// Each in its own words, for the rider who cannot read the other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
] as const;
const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

export function PreferencesCard() {
  const { t, i18n } = useTranslation('account');
  const user = useUser();
  const { profile } = useStores();
  const { chooseLanguage } = useAccount();
  const { failed } = useFeedback();
  return (
    <Card className="gap-4">
      <Field label={t('profile.language')}>
        <ChoiceChips
          label={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={languageOf(i18n)}
          onChange={(language) => chooseLanguage(language).catch(failed)}
        />
      </Field>
      {user && (
        <Field label={t('profile.currency')} hint={t('profile.currencyHint')}>
          <ChoiceChips
            label={t('profile.currency')}
            options={CURRENCY_OPTIONS}
            value={user.currency}
            onChange={(currency) => profile.change({ currency }).catch(failed)}
          />
        </Field>
      )}
    </Card>
  );
}
