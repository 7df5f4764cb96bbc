import { useTranslation } from 'react-i18next';
import { HeroHeader, HeroScreen } from '../../../components/kit';

export function RidesScreen() {
  const { t } = useTranslation();
  return (
    <HeroScreen>
      <HeroHeader greeting="Licol" name={t('tabs.Rides')} />
    </HeroScreen>
  );
}
