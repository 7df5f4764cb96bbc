import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../kit';

export function FloatingBack() {
  const { t } = useTranslation();
  return (
    <IconButton variant="floating" icon="arrow-back" label={t('back')} onPress={useNavigation().goBack} />
  );
}
