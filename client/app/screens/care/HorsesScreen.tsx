import { useTranslation } from 'react-i18next';
import { HeroHeader, HeroScreen } from '../../../components/kit';

export function HorsesScreen() {
  const { t } = useTranslation();
  return (
    <HeroScreen>
      <HeroHeader greeting="Licol" name={t('tabs.Horses')} />
    </HeroScreen>
  );
}
