import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useHasSynced } from '../../hooks/useRecords';
import { useOnline } from '../../hooks/useStores';
import { EmptyState, LoadingCards } from '../kit';

export function NoHorses({ thenGoBack }: { thenGoBack?: boolean }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const addHorse = useMemberAction()(() => navigation.navigate('HorseForm', { thenGoBack }));
  const online = useOnline();
  if (!useHasSynced() && online) return <LoadingCards />;
  return (
    <EmptyState
      icon="horse-variant"
      title={t('home.emptyTitle')}
      body={t('home.emptyBody')}
      action={{ icon: 'add', label: t('horse.add'), onPress: addHorse }}
    />
  );
}
