import type { Ride } from '@licol/domain/rides/ride';
import { editComments, editOwnRides, editRides, makesPrivate } from '@licol/domain/rides/rideEdits';
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import type { FeedFilters } from '../../api/rides';
import { useAction } from '../useAction';
import { useStores } from '../useStores';

const useRideSync = () => useStore(useStores().rideSync.state);

/** A ride whose likes change between two pages can be on both. */
const itemsOf = <Item extends { id: string }>(data?: InfiniteData<{ items: Item[] }>) =>
  uniqBy(data?.pages.flatMap(({ items }) => items) ?? [], ({ id }) => id);

const loadMoreOf = (query: { hasNextPage: boolean; isFetching: boolean; fetchNextPage(): unknown }) => () =>
  void (query.hasNextPage && !query.isFetching && query.fetchNextPage());

/** A tab stays mounted, so coming back to it would not read anything again. */
function useFreshFeedOnReturn() {
  const { queries } = useStores();
  useFocusEffect(
    useCallback(() => {
      void queries.refetchQueries({ queryKey: ['rides', 'feed'], type: 'active' }, { cancelRefetch: false });
    }, [queries]),
  );
}

export function useOwnRides(horseId?: string) {
  const { rideSync, accountId } = useStores();
  const { confirmed, unsent } = useRideSync();
  const query = useQuery({
    queryKey: ['rides', 'own'],
    queryFn: () => rideSync.pull().then(() => null),
    enabled: !!accountId,
  });
  const rides = useMemo(() => {
    const own = unsent.reduce(editOwnRides, confirmed).filter((ride) => !horseId || ride.horseId === horseId);
    return orderBy(own, ['startedAt'], ['desc']);
  }, [confirmed, unsent, horseId]);
  return { rides, query };
}

export const useIsUnsent = (rideId: string) =>
  useRideSync().unsent.some((edit) => edit.action === 'create' && edit.rideId === rideId);

/** True while a change to private has not reached the server. */
export const useIsNotYetPrivate = (rideId: string) =>
  useRideSync().unsent.some((edit) => edit.rideId === rideId && makesPrivate(edit));

/** Null filters wait. With no signal and nothing saved for these filters, it gives the last rides seen. */
export function useFeed(filters: FeedFilters | null) {
  const { rideQueries } = useStores();
  const { unsent } = useRideSync();
  const query = useInfiniteQuery({ ...rideQueries.feed(filters ?? { sort: 'nearby' }), enabled: !!filters });
  useFreshFeedOnReturn();
  const lastSeen = query.isLoadingError
    ? rideQueries.savedFeeds().find(({ length }) => length > 0)
    : undefined;
  const rides = unsent.reduce(editRides, lastSeen ?? itemsOf(query.data));
  return { rides, query, isLastSeen: !!lastSeen, loadMore: loadMoreOf(query) };
}

/** Until its detail has come, a ride is what a list knew of it. */
export function useRide(rideId: string) {
  const { rideQueries } = useStores();
  const { confirmed, unsent } = useRideSync();
  const query = useQuery({ ...rideQueries.ride(rideId), staleTime: 0, enabled: !useIsUnsent(rideId) });
  const { data } = query;

  const ride = useMemo(() => {
    const listed = [...confirmed, ...rideQueries.savedFeeds().flat()].find(({ id }) => id === rideId);
    const known: Ride | null | undefined =
      data === undefined ? listed && { description: null, photos: [], ...listed } : data;
    return unsent.reduce(editOwnRides, known ? [known] : []).find(({ id }) => id === rideId);
  }, [confirmed, data, rideId, rideQueries, unsent]);

  return { ride, query };
}

export const useWasRefused = (rideId: string) => useRideSync().refusedRideId === rideId;

export function useComments(rideId: string) {
  const options = useStores().rideQueries.comments(rideId);
  const query = useInfiniteQuery({ ...options, staleTime: 0, enabled: !useIsUnsent(rideId) });
  const edits = useRideSync().unsent.filter((edit) => edit.rideId === rideId);
  return { comments: edits.reduce(editComments, itemsOf(query.data)), query, loadMore: loadMoreOf(query) };
}

export function useBlockedRiders() {
  const { rides, rideQueries, accountId } = useStores();
  const query = useInfiniteQuery({ ...rideQueries.blocked(), enabled: !!accountId });
  const unblock = useAction((riderId: string) => rides.setBlocked(riderId, false));
  return { riders: itemsOf(query.data), query, unblock };
}
