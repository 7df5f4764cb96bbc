import { agendaOf, needsOf } from '@licol/domain/care/agenda';
import { hasPassed } from '@licol/domain/care/careEvent';
import { routineName } from '@licol/domain/care/names';
import { fold } from '@licol/domain/common/text';
import { sortBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorseCard } from '../../../components/care/HorseCard';
import { NeedsCard } from '../../../components/care/NeedsCard';
import { NoHorses } from '../../../components/care/NoHorses';
import { YardTiles } from '../../../components/care/YardTiles';
import { DosesToday } from '../../../components/health/DosesToday';
import {
  Button,
  HeroHeader,
  HeroScreen,
  IconButton,
  List,
  Notice,
  OfflineBanner,
  Section,
  TextField,
} from '../../../components/kit';
import { SinceLastVisit } from '../../../components/sharing/SinceLastVisit';
import { useHorses } from '../../../hooks/care/useHorses';
import { useYard } from '../../../hooks/care/useYard';
import { useDoses } from '../../../hooks/health/useDoses';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useRefresh } from '../../../hooks/useOutbox';
import { useUser } from '../../../hooks/useStores';

const NEEDS_SHOWN = 4;
/** Past this, a search field appears and the rest wait behind a button, so that the yard's tiles stay within reach. */
const HORSES_SHOWN = 6;

export function HorsesScreen() {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const format = useFormat();
  const user = useUser();
  const now = useNow();
  const { horses, archived } = useHorses();
  const { today, zone, planned, dues, watchedIds } = useYard();
  const doses = useDoses();
  const [search, setSearch] = useState('');
  const [room, setRoom] = useState(HORSES_SHOWN);

  const matching = horses.filter(({ name }) => fold(name).includes(fold(search)));
  const hasHorses = horses.length > 0;
  const { pressing, ...needs } = useMemo(
    () => needsOf(agendaOf(planned, dues, zone, { watchedIds }), today, NEEDS_SHOWN),
    [planned, dues, zone, watchedIds, today],
  );
  const upcoming = sortBy(
    planned.filter((event) => !hasPassed(event, now, zone)),
    ['scheduledAt'],
  );
  const overdueFor = (horseId: string) =>
    dues
      .filter(({ state, routine }) => state === 'overdue' && routine.horseId === horseId)
      .map(({ routine }) => routineName(routine, format.language))
      .join(', ');
  const count = pressing + doses.missedCount;
  // Today's doses come before next week's visits.
  const hasDoses = doses.todays.length > 0;
  const needsCard = hasHorses && <NeedsCard {...needs} />;
  const headline = count > 0 ? t('home.pressing', { count }) : t('home.calm');

  const hero = (
    <HeroHeader
      greeting={format.day(today, 'weekday')}
      name={user?.displayName ?? t('home.guest')}
      headline={hasHorses ? headline : t('home.promise')}
      action={
        hasHorses && (
          <IconButton
            variant="floating"
            icon="calendar"
            label={t('agenda.title')}
            onPress={() => navigation.navigate('Agenda')}
          />
        )
      }
    >
      {hasHorses && <View className="gap-3">{hasDoses ? <DosesToday /> : needsCard}</View>}
    </HeroHeader>
  );
  const header = (
    <>
      <OfflineBanner />
      {hasDoses ? needsCard : <DosesToday />}
      <SinceLastVisit />
      {hasHorses && (
        <Section
          title={t('home.horses')}
          action={
            <Button
              small
              variant="quiet"
              icon="add"
              label={t('home.add')}
              spokenLabel={t('horse.add')}
              onPress={() => navigation.navigate('HorseForm')}
            />
          }
        />
      )}
      {(horses.length > HORSES_SHOWN || !!search) && (
        <TextField
          hideLabel
          icon="search"
          label={t('home.search')}
          placeholder={t('home.search')}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );
  const footer = (
    <>
      {matching.length > room && (
        <Button
          small
          variant="quiet"
          icon="chevron-down"
          label={t('home.more', { count: matching.length - room })}
          onPress={() => setRoom(Infinity)}
        />
      )}
      {(hasHorses || archived.length > 0) && <YardTiles />}
    </>
  );

  return (
    <HeroScreen>
      <List
        {...useRefresh()}
        hero={hero}
        header={header}
        items={matching.slice(0, room)}
        keyOf={({ id }) => id}
        renderItem={(horse) => (
          <HorseCard
            horse={horse}
            next={upcoming.find(({ horseId }) => horseId === horse.id)}
            overdue={overdueFor(horse.id)}
          />
        )}
        empty={hasHorses ? <Notice tone="neutral" message={t('home.noMatch')} /> : <NoHorses />}
        footer={footer}
      />
    </HeroScreen>
  );
}
