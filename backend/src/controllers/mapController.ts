import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { whole } from '@licol/domain/common/fields';
import { MAX_TILE_ZOOM } from '@licol/domain/common/mercator';
import { dayOf, type Day } from '@licol/domain/common/time';
import { parseInput } from '@licol/domain/common/validation';
import { loopQuerySchema } from '@licol/domain/loops/loop';
import { routeQuerySchema } from '@licol/domain/routing/query';
import { SQUARE_TYPE } from '@licol/domain/routing/square';
import { SQUARE_ZOOM } from '@licol/domain/terrain/heights';
import { memoize } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { callerOf } from '../middleware/auth';
import type { Services } from '../services';

const TILE_CACHING = 'public, max-age=600, stale-if-error=604800';
/** An import may have closed a way, so a square is checked at each use. */
const SQUARE_CACHING = 'public, no-cache';
/** For a caller who does not say which day it is. */
const USUAL_ZONE = 'Europe/Paris';

const zoomSchema = z.object({ z: whole(0, MAX_TILE_ZOOM) });
const tileSchemaAt = memoize((zoom: number) =>
  zoomSchema.extend({ x: whole(0, 2 ** zoom - 1), y: whole(0, 2 ** zoom - 1) }),
);

async function sendGzipped(request: Request, response: Response, type: string, bytes: Uint8Array) {
  response.type(type).vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(bytes);
  else response.end(await promisify(gunzip)(bytes));
}

export function mapController({ mapWorkers, clock }: Services) {
  const withDay = <Query extends { day?: Day }>(query: Query) => ({
    ...query,
    day: query.day ?? dayOf(clock.now(), USUAL_ZONE),
  });

  return {
    async loops(request: Request, response: Response) {
      const query = withDay(parseInput(loopQuerySchema, request.query));
      await sendGzipped(request, response, 'json', await mapWorkers.gzippedLoops(callerOf(response), query));
    },

    async route(request: Request, response: Response) {
      const query = withDay(parseInput(routeQuerySchema, request.query));
      await sendGzipped(request, response, 'json', await mapWorkers.gzippedRoute(callerOf(response), query));
    },

    async square(request: Request, response: Response) {
      const tile = parseInput(tileSchemaAt(SQUARE_ZOOM), { ...request.params, z: SQUARE_ZOOM });
      const { name, read } = await mapWorkers.findSquare(callerOf(response), tile);
      response.set({ ETag: `W/"${name}"`, 'Cache-Control': SQUARE_CACHING });
      if (request.fresh) response.status(304).end();
      else await sendGzipped(request, response, SQUARE_TYPE, await read());
    },

    async tile(request: Request, response: Response) {
      const schema = tileSchemaAt(parseInput(zoomSchema, request.params).z);
      const { name, read } = await mapWorkers.findTile(
        callerOf(response),
        parseInput(schema, request.params),
      );
      response.set({ ETag: `"${name}"`, 'Cache-Control': TILE_CACHING });
      if (request.fresh) response.status(304).end();
      else response.type('png').end(await read());
    },
  };
}
