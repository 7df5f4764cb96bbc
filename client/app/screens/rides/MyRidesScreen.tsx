import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Figure, List, Notice, OfflineBanner, Screen } from '../../../components/kit';
import { QueryState } from '../../../components/rides/QueryState';
import { RideCard } from '../../../components/rides/RideCard';
import { useRideImport } from '../../../hooks/rides/useRideImport';
import { useOwnRides } from '../../../hooks/rides/useRides';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useRefresh } from '../../../hooks/useOutbox';
import { useRecord } from '../../../hooks/useRecords';

export function MyRidesScreen({ horseId }: { horseId?: string }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const format = useFormat();
  const asMember = useMemberAction();
  const horse = useRecord('horses', horseId);
  const { rides, query } = useOwnRides(horseId);

  const importFile = useAction(useRideImport());

  const footer = !horseId && (
    <>
      <Notice message={importFile.error} />
      <Button
        variant="quiet"
        icon="document-attach-outline"
        label={t('mine.import')}
        busy={importFile.busy}
        onPress={asMember(importFile.run)}
      />
    </>
  );

  return (
    <Screen
      title={horse ? t('mine.ofHorse', { name: horse.name }) : t('mine.title')}
      scroll={false}
      footer={footer}
    >
      <List
        {...useRefresh(query.refetch)}
        items={rides}
        keyOf={({ id }) => id}
        renderItem={(ride) => <RideCard ride={ride} />}
        header={
          <>
            <OfflineBanner />
            {rides.length > 0 && (
              <View className="flex-row flex-wrap justify-between gap-3 rounded-3xl bg-brand px-5 py-4">
                <Figure label={t('title')} value={format.number(rides.length)} />
                <Figure
                  label={t('figures.distance')}
                  value={format.distance(sumBy(rides, (ride) => ride.distanceM))}
                />
                <Figure
                  label={t('figures.time')}
                  value={format.duration(sumBy(rides, (ride) => ride.durationS))}
                />
              </View>
            )}
          </>
        }
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="trail-sign-outline"
              title={t('mine.emptyTitle')}
              body={t(horseId ? 'mine.emptyForHorse' : 'mine.emptyBody')}
              action={{ label: t('feed.record'), onPress: () => navigation.navigate('RecordRide') }}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
