import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHorses } from '../../hooks/care/useHorses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { HistoryTiles } from '../history/HistoryTiles';
import { Section, Tile, Tiles } from '../kit';

export const YardTiles = memo(function YardTiles() {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const { archived } = useHorses();
  const contacts = useRecords('practitioners').length;
  return (
    <Section title={t('home.yard')}>
      <Tiles>
        <Tile
          icon="people-outline"
          label={t('book.title')}
          detail={t('book.contacts', { count: contacts })}
          onPress={() => navigation.navigate('Practitioners')}
        />
        <HistoryTiles />
        {archived.length > 0 && (
          <Tile
            icon="archive-outline"
            label={t('archive.title')}
            detail={t('horseCount', { count: archived.length })}
            onPress={() => navigation.navigate('ArchivedHorses')}
          />
        )}
      </Tiles>
    </Section>
  );
});
