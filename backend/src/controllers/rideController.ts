import { randomUUID } from 'node:crypto';
import { decimal, id, latitude, longitude, optional, whole } from '@licol/domain/common/fields';
import { InvalidInput, parseInput, REQUIRED } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { FEED_SORTS, rideDetailsSchema, rideSchema } from '@licol/domain/rides/ride';
import { GPX_TYPE, writeRideGpx } from '@licol/domain/rides/writeGpx';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { GpxJob, GpxOutcome } from '../importer/catalogue/gpxWorker';
import { memberId, viewerId } from '../middleware/auth';
import { uploadedFile } from '../middleware/bodies';
import { claimEdit, writeAsOwner, type AccountWrite } from '../models/recordChanges';
import { deleteRide, findDetails, saveDetails, saveRide } from '../models/rides';
import { listFeed, listOwnRides, viewRide } from '../models/rideViews';
import type { Services } from '../services';
import { createWorkerPool } from '../utils/workerPool';
import { found } from '../utils/httpError';
import { pageOf } from '../utils/pageOf';
import { editIdOf, idParam } from '../utils/request';

const FEED_PAGE = 20;
const OWN_PAGE = 500;
const MAX_GPX_JOBS = 16;
const UNLIMITED = 1e9;

const feedQuery = z
  .object({
    lat: optional(latitude),
    lng: optional(longitude),
    radius: optional(decimal(1, UNLIMITED)),
    sort: z.enum(FEED_SORTS).default('nearby'),
    minLength: whole(0, UNLIMITED).default(0),
    maxLength: whole(0, UNLIMITED).default(UNLIMITED),
    cursor: optional(decimal(-UNLIMITED, UNLIMITED)),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'], error: REQUIRED })
  .refine(({ lat, lng }) => lng !== null || lat === null, { path: ['lng'], error: REQUIRED });

const ownQuery = z.object({ cursor: optional(id) });
const importFields = z.object({ name: z.string().optional() });

export function rideController({ db, settings }: Services) {
  // Parsing a large file takes seconds, which a fall alert must not wait for.
  const gpxReaders = createWorkerPool<GpxJob, GpxOutcome>(
    new URL('../importer/catalogue/gpxWorker.ts', import.meta.url),
    settings.DATABASE_URL,
    MAX_GPX_JOBS,
  );

  const sendRide = async (response: Response, rideId: string) =>
    void response.json((await viewRide(db, viewerId(response), rideId)).ride);

  /** An edit sent again under the same Idempotency-Key changes nothing, so it cannot make a ride public again. */
  const saving =
    (save: (write: AccountWrite, rideId: string, body: unknown) => Promise<void>): RequestHandler =>
    async (request, response) => {
      const rideId = idParam(request);
      await writeAsOwner(db, memberId(response), async (write) => {
        if (await claimEdit(write, editIdOf(request))) await save(write, rideId, request.body);
      });
      await sendRide(response, rideId);
    };

  return {
    async feed(request: Request, response: Response) {
      const { lat, lng, radius, sort, cursor, ...lengths } = parseInput(feedQuery, request.query);
      const area =
        lat === null || lng === null
          ? { lat: 0, lng: 0, radius: UNLIMITED, sort: 'popular' as const }
          : { lat, lng, radius: radius ?? UNLIMITED, sort };
      const query = { ...area, ...lengths, after: cursor ?? -UNLIMITED };
      response.json(await pageOf(FEED_PAGE, (limit) => listFeed(db, viewerId(response), query, limit)));
    },

    async own(request: Request, response: Response) {
      const { cursor } = parseInput(ownQuery, request.query);
      response.json(await pageOf(OWN_PAGE, (limit) => listOwnRides(db, memberId(response), cursor, limit)));
    },

    read: (request: Request, response: Response) => sendRide(response, idParam(request)),

    put: saving((write, rideId, body) => {
      const { segments, ...details } = parseInput(rideSchema, body);
      return saveRide(write, rideId, { ...details, ...measureRide(segments), activity: 'horse' });
    }),

    patch: saving(async (write, rideId, body) => {
      const changed = { ...found(await findDetails(write, rideId)), ...parseInput(z.looseObject({}), body) };
      await saveDetails(write, rideId, parseInput(rideDetailsSchema, changed));
    }),

    async remove(request: Request, response: Response) {
      await writeAsOwner(db, memberId(response), (write) => deleteRide(write, idParam(request)));
      response.sendStatus(204);
    },

    async importGpx(request: Request, response: Response) {
      const { buffer: bytes, originalname } = uploadedFile(request);
      const fileName = parseInput(importFields, request.body).name ?? originalname;
      const outcome = await gpxReaders.run({ fileName, bytes });
      if ('fault' in outcome) throw new InvalidInput(outcome.fault);
      const rideId = randomUUID();
      await writeAsOwner(db, memberId(response), (write) =>
        saveRide(write, rideId, { ...outcome, visibility: 'private', horseId: null }),
      );
      await sendRide(response.status(201), rideId);
    },

    async exportGpx(request: Request, response: Response) {
      const { ride, lines } = await viewRide(db, viewerId(response), idParam(request));
      response.attachment('ride.gpx').type(GPX_TYPE).send(writeRideGpx(ride, lines));
    },
  };
}
