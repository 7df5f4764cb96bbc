import { useTranslation } from 'react-i18next';
import { Screen, TextField } from '../../../components/kit';

export function HistoryScreen(_props: { horseId?: string }) {
  const { t } = useTranslation('history');
  return (
    <Screen title={t('timeline.title')}>
      <TextField hideLabel icon="search" label={t('timeline.search')} />
    </Screen>
  );
}
