import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/sharing/useMembers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Tile } from '../kit';

export function PeopleTile({ horseId }: { horseId: string }) {
  const { t } = useTranslation('sharing');
  const { navigate } = useAppNavigation();
  const count = useMembers(horseId).length + 1;
  return (
    <Tile
      icon="people-outline"
      label={t('people.title')}
      detail={count > 1 ? t('people.count', { people: count }) : t('people.offer')}
      onPress={() => navigate('People', { horseId })}
    />
  );
}
