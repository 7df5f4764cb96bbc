import { boxAround } from '@licol/domain/common/mercator';
import type { PathPage } from '@licol/domain/paths/path';
import type { PathsQuery } from '@licol/domain/places/queries';
import { hasWaysIn } from '../models/ways';
import { workerDb } from '../utils/workerDb';
import { cursorAfter } from './cursorAfter';
import { nearbyPaths } from './nearbyPaths';

/** Inside an imported region, some path or road is this close. */
const COVERED_WITHIN_M = 2000;

/** Answers in encoded JSON, which the main thread has only to pass on. */
export default async function pathsWorker(query: PathsQuery): Promise<Uint8Array> {
  const end = query.cursor + query.limit;
  const paths = await nearbyPaths(workerDb, query, end);
  const page: PathPage = {
    items: paths.slice(query.cursor, end),
    nextCursor: cursorAfter(end, paths.length > end),
    covered: paths.length > 0 || (await hasWaysIn(workerDb, boxAround(query, COVERED_WITHIN_M))),
  };
  return new TextEncoder().encode(JSON.stringify(page));
}
