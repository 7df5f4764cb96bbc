import { toPosition, type LatLng } from '@licol/domain/common/geo';
import { boxAround, type WorldBox } from '@licol/domain/common/mercator';
import { boxOf } from '@licol/domain/map/camera';
import { locatedWithin, type Feature, type NearbyQuery } from '@licol/domain/map/nearby';
import type { Path } from '@licol/domain/paths/path';
import { HORSE_ROUTES_RADIUS_M, type HorseRoute } from '@licol/domain/places/horseRoute';
import type { Place } from '@licol/domain/places/place';
import { matchesSearch, searchKey, withoutAreaCodes, type SearchResult } from '@licol/domain/places/search';
import { pauseNowAndThen } from '@licol/domain/routing/pause';
import { chunk, difference } from 'es-toolkit/array';
import type { Core } from '../core';
import { BROWSED, type Download } from './download';

export const MOST_BROWSED_FEATURES = 10_000;
/** Few enough that neither the screen nor a rider's save waits long behind one write. */
const PER_WRITE = 200;

const HORSE_ROUTE = 'horse_route';
const IN_BOX = 'category = ? AND max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ?';

type Cached = Path | Place | SearchResult | HorseRoute;

const cornersOf = ({ minX, minY, maxX, maxY }: WorldBox) => [minX, minY, maxX, maxY];

function toRow(item: Cached) {
  if ('lines' in item) {
    // A long route comes in parts, which are told apart by where they lie.
    const corners = cornersOf(boxOf(item.lines.flat()));
    return [HORSE_ROUTE, `${item.id} ${corners}`, ...corners, null, item];
  }
  const [category, id] = 'sourceId' in item ? [item.category, item.sourceId] : ['town', item.id];
  const isPath = 'geometry' in item;
  const reach = 'rangeKm' in item && item.rangeKm && boxAround(item, item.rangeKm * 1000);
  const box = reach || boxOf(isPath ? item.geometry.coordinates : [toPosition(item)]);
  const key = isPath || ('unnamed' in item && item.unnamed) ? null : ` ${searchKey(item.name)}`;
  return [category, id, ...cornersOf(box), key, item];
}

export type FeatureCache = ReturnType<typeof createFeatureCache>;

/** The paths, places and towns that this phone holds. */
export function createFeatureCache({
  devices: { database, clock },
  ownerKey,
}: Pick<Core, 'devices' | 'ownerKey'>) {
  async function put({ areaId, stamp }: Download, items: Cached[]) {
    for (const some of chunk(items, PER_WRITE)) {
      await database.write([
        [
          `INSERT OR REPLACE INTO map_features SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
             value ->> 4, value ->> 5, value ->> 6, value -> 7 FROM json_each(?)`,
          ownerKey,
          areaId,
          stamp,
          JSON.stringify(some.map(toRow)),
        ],
      ]);
    }
  }

  /** Where several downloads hold a feature, SQLite gives the row with the `max`. */
  const newest = (condition: string, values: (string | number)[]) =>
    database.read<{ feature: string; nameKey: string }>(
      `SELECT feature, search_key AS nameKey, max(stamp) FROM map_features WHERE account_id = ? AND ${condition} GROUP BY id`,
      ownerKey,
      ...values,
    );

  async function near(query: NearbyQuery) {
    const rows = await newest(IN_BOX, [query.category, ...cornersOf(boxAround(query, query.radius))]);
    const pause = pauseNowAndThen();
    const found: Feature[] = [];
    for (const some of chunk(rows, PER_WRITE)) {
      found.push(
        ...locatedWithin(
          some.map(({ feature }) => JSON.parse(feature) as Feature),
          query,
        ),
      );
      await pause();
    }
    return found.sort((a, b) => a.distanceM - b.distanceM);
  }

  return {
    put,
    async remember(items: Cached[]) {
      await put({ areaId: BROWSED, stamp: clock.now() }, items);
      await database.write([
        [
          `DELETE FROM map_features WHERE rowid IN (SELECT rowid FROM map_features
             WHERE account_id = ? AND area_id = ? ORDER BY stamp DESC LIMIT -1 OFFSET ?)`,
          ownerKey,
          BROWSED,
          MOST_BROWSED_FEATURES,
        ],
      ]);
    },
    near,
    /** Given all the places that the server lists for a query, drops those that have since closed or been merged. */
    async forgetOthers(query: NearbyQuery, listed: Feature[]) {
      // A metre short, since the phone rounds its distances.
      const inside = await near({ ...query, radius: query.radius - 1 });
      const [held, kept] = [inside, listed].map((all) => all.map(({ sourceId }) => sourceId));
      const gone = difference(held!, kept!);
      const sql =
        'DELETE FROM map_features WHERE account_id = ? AND category = ? AND id IN (SELECT value FROM json_each(?))';
      if (gone.length > 0) await database.write([[sql, ownerKey, query.category, JSON.stringify(gone)]]);
    },
    async replaceHorseRoutes(download: Download, routes: HorseRoute[]) {
      const sql = 'DELETE FROM map_features WHERE account_id = ? AND category = ? AND area_id = ?';
      await database.write([[sql, ownerKey, HORSE_ROUTE, download.areaId]]);
      await put(download, routes);
    },
    async horseRoutes(around: LatLng) {
      const rows = await newest(IN_BOX, [
        HORSE_ROUTE,
        ...cornersOf(boxAround(around, HORSE_ROUTES_RADIUS_M)),
      ]);
      return rows.map(({ feature }) => JSON.parse(feature) as HorseRoute);
    },
    async named(text: string) {
      const key = withoutAreaCodes(searchKey(text));
      const words = key.split(' ');
      const holdsLetters = words.map(() => " AND instr(replace(search_key, ' ', ''), ?)").join('');
      return (await newest(`search_key IS NOT NULL ${holdsLetters}`, words))
        .filter(({ nameKey }) => matchesSearch(nameKey.trim(), key))
        .map(({ feature }) => JSON.parse(feature) as Place | SearchResult);
    },
    async bytesOf(areaId: string) {
      const [sum] = await database.read<{ bytes: number }>(
        'SELECT total(length(feature)) AS bytes FROM map_features WHERE account_id = ? AND area_id = ?',
        ownerKey,
        areaId,
      );
      return sum!.bytes;
    },
    drop: (areaId: string, exceptStamp: number | null = null) =>
      database.write([
        [
          'DELETE FROM map_features WHERE account_id = ? AND area_id = ? AND stamp IS NOT ?',
          ownerKey,
          areaId,
          exceptStamp,
        ],
      ]),
  };
}
