import { toPosition } from '@licol/domain/common/geo';
import { boxAround } from '@licol/domain/common/mercator';
import { boxOf } from '@licol/domain/map/camera';
import { locatedWithin, type Feature, type NearbyQuery } from '@licol/domain/map/nearby';
import type { Path } from '@licol/domain/paths/path';
import type { Place } from '@licol/domain/places/place';
import { matchesSearch, searchKey, withoutAreaCodes, type SearchResult } from '@licol/domain/places/search';
import { pauseNowAndThen } from '@licol/domain/routing/pause';
import { chunk } from 'es-toolkit/array';
import type { Core } from '../core';
import { BROWSED, type Download } from './download';

export const MOST_BROWSED_FEATURES = 10_000;
/** Few enough that neither the screen nor a rider's save waits long behind one write. */
const PER_WRITE = 200;

type Cached = Path | Place | SearchResult;

function toRow(item: Cached) {
  const [category, id] = 'sourceId' in item ? [item.category, item.sourceId] : ['town', item.id];
  const isPath = 'geometry' in item;
  const { minX, minY, maxX, maxY } = boxOf(isPath ? item.geometry.coordinates : [toPosition(item)]);
  const key = isPath || ('unnamed' in item && item.unnamed) ? null : ` ${searchKey(item.name)}`;
  return [category, id, minX, minY, maxX, maxY, key, item];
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
    async near(query: NearbyQuery) {
      const { minX, minY, maxX, maxY } = boxAround(query, query.radius);
      const inBox = 'category = ? AND max_x >= ? AND max_y >= ? AND min_x <= ? AND min_y <= ?';
      const rows = await newest(inBox, [query.category, minX, minY, maxX, maxY]);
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
