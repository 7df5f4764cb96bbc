import type { Tile } from '@licol/domain/common/mercator';
import { SECOND } from '@licol/domain/common/time';
import { createRouter, type Router } from '@licol/domain/routing/router';
import { decodeSquare } from '@licol/domain/routing/square';
import { delay } from 'es-toolkit/promise';
import { hasStatus } from '../../utils/api';
import { logIfFault } from '../../utils/errors';
import { loggingFailure } from '../../utils/failureLog';
import { BROWSED } from './download';
import type { MapFiles } from './mapFiles';
import type { MapLookup } from './mapLookup';
import type { OfflineAreas } from './offlineAreas';

/** With one bar of signal, an older square now beats a newer one later. */
const WAIT_FOR_NEWER = 2 * SECOND;

/** Routes are always worked out on the phone, from the squares that it holds or else fetches. */
export function createPhoneRouter(squares: MapFiles, lookup: MapLookup, areas: OfflineAreas): Router {
  let current: { data: string; router: Router } | undefined;

  async function read(tile: Tile) {
    const bytes = await squares.read(tile).catch(loggingFailure('square.read'));
    return bytes && decodeSquare(bytes) ? bytes : null;
  }

  async function fetch(tile: Tile) {
    const contents = await squares.fetch([tile]);
    await squares.putBrowsed([tile], contents).catch(loggingFailure('square.keep'));
    return contents[0]!;
  }

  async function load(tile: Tile) {
    const holders = await squares.holdersOf(tile);
    const held = holders.length > 0 ? await read(tile) : null;
    if (!held) return fetch(tile).catch((error) => (hasStatus(error, null) ? null : Promise.reject(error)));
    if (holders.some((areaId) => areaId === BROWSED || areas.hasLatestWays(areaId))) return held;
    const newer = fetch(tile).catch((error: unknown) => logIfFault('square.renew', error));
    return (await Promise.race([newer, delay(WAIT_FOR_NEWER)])) ?? held;
  }

  function router() {
    const upToDate = Object.keys(areas.state.getState().areas).filter(areas.hasLatestWays);
    const data = [lookup.state.getState().revision, ...upToDate].join();
    if (data !== current?.data) current = { data, router: createRouter(load) };
    return current.router;
  }

  return {
    loops: (...asked) => router().loops(...asked),
    route: (...asked) => router().route(...asked),
    check: (...asked) => router().check(...asked),
  };
}
