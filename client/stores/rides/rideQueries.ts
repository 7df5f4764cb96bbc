import type { Page } from '@licol/domain/common/page';
import type { RideSummary } from '@licol/domain/rides/ride';
import { editComments, editRides, type RideEdit } from '@licol/domain/rides/rideEdits';
import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object';
import { ridesApi, type FeedFilters } from '../../api/rides';
import { isRefusal } from '../../utils/api';
import type { Core } from '../core';

export type RideQueries = ReturnType<typeof createRideQueries>;

const meta = { saved: true };
const FEEDS = { queryKey: ['rides', 'feed'] };

const CHANGING_FIELDS = ['title', 'coverMediaId', 'likeCount', 'commentCount', 'liked'] as const;

const editPages = <Item, Cursor>(
  data: InfiniteData<Page<Item>, Cursor> | undefined,
  edit: (items: Item[], page: number) => Item[],
) =>
  data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })) };

/** What is read from the server, and kept for when there is no signal. */
export function createRideQueries({ api: http, queries }: Pick<Core, 'api' | 'queries'>) {
  const api = ridesApi(http);
  const paged = <Item>(key: unknown[], read: (cursor: string | null) => Promise<Page<Item>>) =>
    infiniteQueryOptions({
      meta,
      queryKey: key,
      queryFn: ({ pageParam: cursor }) => read(cursor),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
    });

  const comments = (id: string) => paged(['rides', id, 'comments'], api.comments(id));

  /** Each feed keeps its age, which decides when it is read again and which one is shown with no signal. */
  function editFeeds(edit: (rides: RideSummary[]) => RideSummary[]) {
    for (const { queryKey, state } of queries.getQueryCache().findAll(FEEDS)) {
      const updatedAt = state.dataUpdatedAt;
      queries.setQueryData<InfiniteData<Page<RideSummary>>>(queryKey, (data) => editPages(data, edit), {
        updatedAt,
      });
    }
  }

  const dropFromFeeds = (isGone: (ride: RideSummary) => boolean) =>
    editFeeds((rides) => rides.filter((each) => !isGone(each)));

  /** Null for a ride that is gone, so that its saved copies go too. */
  async function readRide(id: string) {
    const found = await api
      .ride(id)
      .catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error)));
    const news = found?.visibility === 'public' && pick(found, CHANGING_FIELDS);
    if (news) editFeeds((rides) => rides.map((each) => (each.id === id ? { ...each, ...news } : each)));
    else dropFromFeeds((each) => each.id === id);
    if (!found) queries.removeQueries({ queryKey: comments(id).queryKey });
    return found;
  }

  const ride = (id: string) =>
    queryOptions({ meta, queryKey: ['rides', id, 'detail'], queryFn: () => readRide(id) });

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
    dropFromFeeds,
    feed: (filters: FeedFilters) => paged([...FEEDS.queryKey, filters], api.feed(filters)),
    blocked: () => paged(['rides', 'blocked'], api.blocked),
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
      editFeeds((rides) => editRides(rides, edit).filter(({ visibility }) => visibility === 'public'));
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
