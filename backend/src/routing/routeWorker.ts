import { constants, gzipSync } from 'node:zlib';
import { bilingual } from '@licol/domain/common/language';
import type { Tile } from '@licol/domain/common/mercator';
import { SECOND } from '@licol/domain/common/time';
import type { LoopQuery } from '@licol/domain/loops/loop';
import type { Unreachable } from '@licol/domain/routing/findRoute';
import type { RideRules, RouteQuery } from '@licol/domain/routing/query';
import { createRouter, type Router } from '@licol/domain/routing/router';
import { mapDataVersion } from '../models/mapVersions';
import { HttpError, serverBusy } from '../utils/httpError';
import { workerDb } from '../utils/workerDb';
import { readSquare } from './readSquare';

/** Some 30 MB of well-mapped country. */
const SQUARES_KEPT = 128;
/** The app has stopped waiting by then. */
const LONGEST_SEARCH_MS = 15 * SECOND;

/** A thread has nothing else to do, so it only looks at the time. */
function giveUpInTheEnd() {
  const deadline = performance.now() + LONGEST_SEARCH_MS;
  return () => {
    if (performance.now() > deadline) throw serverBusy();
  };
}

let current: { version: string; router: Router } | undefined;

async function currentRouter(): Promise<Router> {
  const version = await mapDataVersion(workerDb);
  if (current?.version !== version) {
    const options = { squaresKept: SQUARES_KEPT, legsKept: 0, createPause: giveUpInTheEnd };
    current = { version, router: createRouter((tile) => readSquare(workerDb, tile), options) };
  }
  return current.router;
}

function refusalOf({ index, why }: Unreachable) {
  const [en, fr] =
    why === 'cut_off'
      ? ['no open way joins it to the other points', 'aucune voie ouverte ne le relie aux autres points']
      : ['there is no open way near it', 'aucune voie ouverte ne passe à proximité'];
  const message = bilingual(
    `Point ${index + 1} cannot be reached: ${en}.`,
    `Le point ${index + 1} est inaccessible : ${fr}.`,
  );
  return new HttpError(422, why, message, { fields: { [`points.${index}`]: message } });
}

/** The main thread only passes these bytes on. Copied, since a small Buffer would take Node's whole pool with it. */
const gzipped = (content: string | Uint8Array, level?: number) =>
  new Uint8Array(gzipSync(content, { level }));
const gzippedJson = (answer: object) => gzipped(JSON.stringify(answer), constants.Z_BEST_SPEED);

export async function gzippedLoops(query: LoopQuery & RideRules) {
  const router = await currentRouter();
  return gzippedJson({ ...(await router.loops(query)), missing: undefined });
}

export async function gzippedRoute(query: RouteQuery) {
  const router = await currentRouter();
  const { route, unreachable } = await router.route(query);
  if (unreachable) throw refusalOf(unreachable);
  return gzippedJson(route);
}

export const gzippedSquare = async (tile: Tile) => gzipped(await readSquare(workerDb, tile));
