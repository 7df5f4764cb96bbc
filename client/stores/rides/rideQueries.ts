import type { LatLng } from '@licol/domain/common/geo';
import type { Page } from '@licol/domain/common/page';
import type { BlockedRider, FeedSort, Ride, RideComment, RideSummary } from '@licol/domain/rides/ride';
import { editComments, editRides, type RideEdit } from '@licol/domain/rides/rideEdits';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { isRefusal } from '../../utils/api';
import type { Core } from '../core';

export interface FeedFilters extends Partial<LatLng> {
  sort: FeedSort;
  radius?: number;
  minLength?: number;
  maxLength?: number;
}

export type RideQueries = ReturnType<typeof createRideQueries>;

const meta = { saved: true };
const FEEDS = { queryKey: ['rides', 'feed'] };

const editPages = <Item, Cursor>(
  data: InfiniteData<Page<Item>, Cursor> | undefined,
  edit: (items: Item[], page: number) => Item[],
) =>
  data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })) };

/** What is read from the server, and kept for when there is no signal. */
export function createRideQueries({ api, queries }: Core) {
  const paged = <Item>(key: unknown[], url: string, params?: object) =>
    infiniteQueryOptions({
      meta,
      queryKey: key,
      queryFn: async ({ pageParam: cursor }) =>
        (await api.get<Page<Item>>(url, { params: { ...params, cursor } })).data,
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    });

  const comments = (id: string) => paged<RideComment>(['rides', id, 'comments'], `/api/rides/${id}/comments`);

  /** Null for a ride that is gone, so that its saved copy goes too. */
  const ride = (id: string) =>
    queryOptions({
      meta,
      queryKey: ['rides', id, 'detail'],
      queryFn: () =>
        api.get<Ride>(`/api/rides/${id}`).then(
          ({ data }) => data,
          (error: unknown) => (isRefusal(error) ? null : Promise.reject(error)),
        ),
    });

  /** The feeds that this phone holds, the latest first. */
  const savedFeeds = () =>
    queries
      .getQueryCache()
      .findAll(FEEDS)
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .map(({ state }) => (state.data as InfiniteData<Page<RideSummary>> | undefined)?.pages ?? [])
      .map((pages) => pages.flatMap(({ items }) => items));

  return {
    ride,
    comments,
    savedFeeds,
    feed: (filters: FeedFilters) => paged<RideSummary>([...FEEDS.queryKey, filters], '/api/rides', filters),
    blocked: () => paged<BlockedRider>(['rides', 'blocked'], '/api/blocks'),
    /** Brings the saved copies in line with an edit that the server has taken. */
    remember(edit: RideEdit) {
      const id = edit.rideId;
      queries.setQueryData(ride(id).queryKey, (known) =>
        edit.action === 'create' ? edit.ride : known && (editRides([known], edit)[0] ?? null),
      );
      queries.setQueryData(comments(id).queryKey, (data) =>
        editPages(data, (items, page) =>
          page > 0 && edit.action === 'comment' ? items : editComments(items, edit),
        ),
      );
      queries.setQueriesData<InfiniteData<Page<RideSummary>>>(FEEDS, (data) =>
        editPages(data, (items) => editRides(items, edit)),
      );
      // A first read still under way may predate the edit, and invalidating alone would not restart it.
      const ofRide = { queryKey: ['rides', id] };
      void queries
        .cancelQueries({ ...ofRide, predicate: ({ state }) => state.data === undefined })
        .then(() => queries.invalidateQueries(ofRide));
      const changesListing = ['create', 'update', 'putPhoto', 'deletePhoto'].includes(edit.action);
      void queries.invalidateQueries({ ...FEEDS, refetchType: changesListing ? 'active' : 'none' });
    },
  };
}
