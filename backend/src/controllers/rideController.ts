import { decimal, id, latitude, longitude, optional, whole } from '@licol/domain/common/fields';
import { parseInput, REQUIRED } from '@licol/domain/common/validation';
import { ACTIVITIES } from '@licol/domain/rides/figures';
import { deletedRidesSchema, FEED_SORTS, MAX_SEGMENTS } from '@licol/domain/rides/ride';
import { GPX_TYPE } from '@licol/domain/rides/writeGpx';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { callerOf, memberId, viewerId } from '../middleware/auth';
import { uploadOf } from '../middleware/uploads';
import { writeAsOwner } from '../models/recordChanges';
import { deleteRidesAgain } from '../models/rideCopies';
import { deleteRide } from '../models/rides';
import { FEED_START, listFeed, listOwnRides } from '../models/rideViews';
import { rideJobRunner } from '../rides/runRideJob';
import type { Services } from '../services';
import { pageOf } from '../utils/pageOf';
import { editIdOf, idParam } from '../utils/request';

const FEED_PAGE = 20;
const UNLIMITED = 1e9;
/** In a feed with no radius. A horse route across the country must not come before the walk next door. */
const HORSE_FIRST_WITHIN_M = 100_000;

const feedCursor = z
  .string()
  .regex(/^-?\d{1,9}(\.\d+)?(e-\d\d?)?(_1)?$/)
  .transform((cursor) => ({ rank: parseFloat(cursor), group: Number(cursor.split('_')[1] ?? 0) }));

const feedQuery = z
  .object({
    lat: optional(latitude),
    lng: optional(longitude),
    radius: optional(decimal(1, UNLIMITED)),
    sort: optional(z.enum(FEED_SORTS)),
    activity: optional(z.enum(ACTIVITIES)),
    horseFirst: optional(z.stringbool()),
    minLength: whole(0, UNLIMITED).default(0),
    maxLength: whole(0, UNLIMITED).default(UNLIMITED),
    cursor: optional(feedCursor),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'], error: REQUIRED })
  .refine(({ lat, lng }) => lng !== null || lat === null, { path: ['lng'], error: REQUIRED });

const ownQuery = z.object({ cursor: optional(id) });
const importFields = z.object({ name: z.string().optional(), track: optional(whole(0, MAX_SEGMENTS)) });

/** `send` would hash megabytes on the main thread, for an ETag. */
const sendBytes = (response: Response, bytes: Uint8Array, type = 'json') =>
  void response.type(type).set('Content-Length', String(bytes.length)).end(bytes);

const readOf = (request: Request, response: Response) => ({
  viewerId: viewerId(response),
  rideId: idParam(request),
});

const editOf = (request: Request, response: Response) => ({
  ownerId: memberId(response),
  rideId: idParam(request),
  editId: editIdOf(request),
});

export function rideController(services: Services) {
  const { db } = services;
  const run = rideJobRunner(services);

  return {
    async feed(request: Request, response: Response) {
      const { lat, lng, radius, sort, cursor, horseFirst, ...filters } = parseInput(feedQuery, request.query);
      const area =
        lat === null || lng === null
          ? { lat: 0, lng: 0, radius: UNLIMITED, sort: 'popular' as const }
          : { lat, lng, radius: radius ?? UNLIMITED, sort: sort ?? 'nearby' };
      const withinM = lat !== null && radius === null ? HORSE_FIRST_WITHIN_M : area.radius;
      const horseFirstWithinM = (horseFirst ?? !sort) ? withinM : 0;
      const query = { ...area, ...filters, horseFirstWithinM, after: cursor ?? FEED_START };
      response.json(await pageOf(FEED_PAGE, (limit) => listFeed(db, viewerId(response), query, limit)));
    },

    async own(request: Request, response: Response) {
      response.json(await listOwnRides(db, memberId(response), parseInput(ownQuery, request.query).cursor));
    },

    async read(request: Request, response: Response) {
      sendBytes(response, await run(callerOf(response), 'read', readOf(request, response)));
    },

    async source(request: Request, response: Response) {
      sendBytes(response, await run(callerOf(response), 'source', readOf(request, response)));
    },

    async exportGpx(request: Request, response: Response) {
      const file = await run(callerOf(response), 'exportGpx', readOf(request, response));
      sendBytes(response.attachment('ride.gpx'), file, `${GPX_TYPE}; charset=utf-8`);
    },

    async put(request: Request, response: Response) {
      const job = { ...editOf(request, response), upload: uploadOf(response) };
      sendBytes(response, await run(job.ownerId, 'put', job));
    },

    async putCopy(request: Request, response: Response) {
      const job = { ...editOf(request, response), upload: uploadOf(response) };
      sendBytes(response, await run(job.ownerId, 'putCopy', job));
    },

    async patch(request: Request, response: Response) {
      const job = { ...editOf(request, response), changes: parseInput(z.looseObject({}), request.body) };
      sendBytes(response, await run(job.ownerId, 'patch', job));
    },

    async importFile(request: Request, response: Response) {
      const upload = uploadOf(response);
      const { name = upload.fileName, track } = parseInput(importFields, request.body);
      const job = { ownerId: memberId(response), upload: { ...upload, fileName: name }, track };
      const ride = await run(job.ownerId, 'importFile', job);
      sendBytes(response.status(201), ride);
    },

    async remove(request: Request, response: Response) {
      await writeAsOwner(db, memberId(response), (write) => deleteRide(write, idParam(request)));
      response.sendStatus(204);
    },

    async deleteAgain(request: Request, response: Response) {
      const { ids } = parseInput(deletedRidesSchema, request.body);
      await writeAsOwner(db, memberId(response), (write) => deleteRidesAgain(write, ids));
      response.sendStatus(204);
    },
  };
}
