import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  HeroHeader,
  HeroScreen,
  List,
  LoadingCards,
  Notice,
  OfflineBanner,
} from '../../../components/kit';
import { FeedFilterBar } from '../../../components/rides/FeedFilterBar';
import { QueryState } from '../../../components/rides/QueryState';
import { RideCard } from '../../../components/rides/RideCard';
import { usePlanRide } from '../../../hooks/map/usePlanRide';
import { useFeedFilters } from '../../../hooks/rides/useFeedFilters';
import { useRecording } from '../../../hooks/rides/useRecording';
import { useFeed } from '../../../hooks/rides/useRides';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMemberAction } from '../../../hooks/useMemberAction';
import { useRefresh } from '../../../hooks/useOutbox';

function RidesHero() {
  const { t } = useTranslation(['rides', 'map']);
  const { findLoop } = usePlanRide();
  const navigation = useAppNavigation();
  const asMember = useMemberAction();
  return (
    <HeroHeader greeting={t('feed.greeting')} name={t('title')} headline={t('feed.headline')}>
      <Card className="gap-2">
        <Button
          icon="radio-button-on"
          label={t(useRecording('status') === 'idle' ? 'feed.record' : 'feed.backToRide')}
          onPress={asMember(() => navigation.navigate('RecordRide'))}
        />
        <Button small variant="quiet" icon="sync" label={t('map:loop.find')} {...findLoop} />
        <View className="flex-row gap-2">
          <Button
            small
            variant="quiet"
            className="flex-1"
            label={t('map:saved.loops')}
            onPress={() => navigation.navigate('SavedLoops')}
          />
          <Button
            small
            variant="quiet"
            className="flex-1"
            label={t('mine.title')}
            onPress={asMember(() => navigation.navigate('MyRides'))}
          />
        </View>
      </Card>
    </HeroHeader>
  );
}

export function RidesScreen() {
  const { t } = useTranslation(['rides', 'common']);
  const { filters, location, ...bar } = useFeedFilters();
  const { rides, query, isLastSeen, loadMore } = useFeed(filters);
  const isNarrowed = bar.choices.radiusKm !== null || bar.choices.length !== 'any' || bar.choices.horsesOnly;
  const widen = {
    label: t('feed.widen'),
    onPress: () => bar.choose({ radiusKm: null, length: 'any', horsesOnly: false }),
  };
  return (
    <HeroScreen>
      <List
        {...useRefresh(query.refetch)}
        items={rides}
        keyOf={({ id }) => id}
        renderItem={(ride) => <RideCard ride={ride} />}
        onEndReached={loadMore}
        hero={<RidesHero />}
        header={
          <>
            <OfflineBanner />
            <Notice
              tone="info"
              icon="location"
              message={!bar.hasCentre && !location.locating && t('feed.noPosition')}
              action={
                location.permission === 'denied'
                  ? { label: t('common:openSettings'), onPress: location.openSettings }
                  : { label: t('feed.locate'), onPress: location.locate }
              }
            />
            <FeedFilterBar {...bar} />
            <Notice tone="neutral" message={isLastSeen && t('feed.lastSeen')} />
          </>
        }
        empty={
          filters && (
            <QueryState query={query}>
              <EmptyState
                icon="trail-sign-outline"
                title={t('feed.emptyTitle')}
                body={t(isNarrowed ? 'feed.emptyHere' : 'feed.emptyBody')}
                action={isNarrowed ? widen : undefined}
              />
            </QueryState>
          )
        }
        footer={query.isFetchingNextPage && <LoadingCards count={1} />}
      />
    </HeroScreen>
  );
}
