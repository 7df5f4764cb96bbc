import { useTranslation } from 'react-i18next';
import { HorseCard } from '../../../components/care/HorseCard';
import { EmptyState, List, Screen } from '../../../components/kit';
import { useHorses } from '../../../hooks/care/useHorses';

export function ArchivedHorsesScreen() {
  const { t } = useTranslation('care');
  return (
    <Screen title={t('archive.title')} scroll={false}>
      <List
        items={useHorses().archived}
        keyOf={({ id }) => id}
        renderItem={(horse) => <HorseCard horse={horse} />}
        empty={
          <EmptyState icon="archive-outline" title={t('archive.emptyTitle')} body={t('archive.emptyBody')} />
        }
      />
    </Screen>
  );
}
