import { whole } from '@licol/domain/common/fields';
import { MAX_TILE_ZOOM } from '@licol/domain/common/mercator';
import { parseInput } from '@licol/domain/common/validation';
import { loopQuerySchema } from '@licol/domain/loops/loop';
import { memoize } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Services } from '../services';

const TILE_CACHING = 'public, max-age=600, stale-if-error=604800';

const zoomSchema = z.object({ z: whole(0, MAX_TILE_ZOOM) });
const tileSchemaAt = memoize((zoom: number) =>
  zoomSchema.extend({ x: whole(0, 2 ** zoom - 1), y: whole(0, 2 ** zoom - 1) }),
);

export function mapController({ mapWorkers }: Services) {
  return {
    async loops(request: Request, response: Response) {
      response.type('json').send(await mapWorkers.loopsAsJson(parseInput(loopQuerySchema, request.query)));
    },

    async tile(request: Request, response: Response) {
      const schema = tileSchemaAt(parseInput(zoomSchema, request.params).z);
      const { name, png } = await mapWorkers.findTile(parseInput(schema, request.params));
      response.set({ ETag: `"${name}"`, 'Cache-Control': TILE_CACHING });
      if (request.fresh) response.status(304).end();
      else response.type('png').end(await png());
    },
  };
}
