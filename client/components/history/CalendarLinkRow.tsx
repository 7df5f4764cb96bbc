import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../kit';

export function CalendarLinkRow({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('history');
  const { navigate } = useAppNavigation();
  return (
    <SettingsRow
      icon="calendar-outline"
      label={t('calendar.title')}
      detail={t('calendar.detail')}
      onPress={() => navigate('CalendarLink', { horseId })}
    />
  );
}
