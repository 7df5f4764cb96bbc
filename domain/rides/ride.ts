import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { id, instant, latitude, longitude, optional, text } from '../common/fields';
import type { Position } from '../common/geo';
import { bilingual } from '../common/language';
import { ACTIVITIES, type Activity, type Figures } from './figures';
import type { Track } from './shape';

export const MAX_POINTS = 100_000;
export const MAX_TRACK_BYTES = 20 * 1024 * 1024;
export const MAX_SEGMENTS = 10_000;
export const MAX_WAYPOINTS = 2000;
export const MAX_WAYPOINT_TEXT = 500;
export const LATEST_TIME = Date.UTC(2100, 0);
export const MAX_RIDES = 10_000;
/** How many deletions a phone remembers, to tell a server that has forgotten them. */
export const MAX_DELETED_IDS = 2000;
export const SOURCE_STAMP = 'source';
export const MAX_PHOTOS = 100;
export const MAX_TITLE = 80;
export const MAX_DESCRIPTION = 10_000;
export const VISIBILITIES = ['private', 'public'] as const;
export const REPORT_REASONS = ['dangerous', 'offensive', 'spam'] as const;
export const FEED_SORTS = ['nearby', 'popular'] as const;

export const TOO_MANY_POINTS = bilingual(
  'A ride has at most 100,000 points.',
  'Une balade compte 100\u00a0000 points au plus.',
);

export const rideDetailsSchema = z.object({
  title: text(3, MAX_TITLE),
  description: optional(text(1, MAX_DESCRIPTION)),
  visibility: z.enum(VISIBILITIES).default('private'),
  horseId: optional(id),
});

/** Receivers mark an unknown height with an impossible one. */
export const possibleHeight = (ele: number | null | undefined) =>
  typeof ele === 'number' && ele > -500 && ele < 9000 ? Math.round(ele * 10) / 10 : undefined;

/** An iPhone marks an unknown speed with a negative one. */
export const possibleSpeed = (speed: number | null | undefined) =>
  typeof speed === 'number' && speed >= 0 && speed < 1000 ? Math.round(speed * 100) / 100 : undefined;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  ele: z.number().nullish(),
  speed: z.number().nullish(),
});

const pointSchema = positionSchema.extend({ at: instant.in }).transform(({ lat, lng, at, ele, speed }) => ({
  lat,
  lng,
  at: Date.parse(at),
  ele: possibleHeight(ele),
  speed: possibleSpeed(speed),
}));

/** Counted first, so that too many points are refused before each is checked. */
const segmentsOf = <Point>(point: z.ZodType<Point>) =>
  z
    .array(z.custom<unknown[]>(Array.isArray))
    .max(MAX_SEGMENTS)
    .refine((segments) => sumBy(segments, ({ length }) => length) <= MAX_POINTS, TOO_MANY_POINTS)
    .pipe(z.array(z.array(point)));

export const rideSchema = rideDetailsSchema.extend({ segments: segmentsOf(pointSchema) });

export const photoSchema = z.object({
  mediaId: id,
  takenAt: instant,
  lat: optional(latitude),
  lng: optional(longitude),
  caption: optional(text(1, 200)),
});

const storedPointSchema = positionSchema.extend({
  at: z.number().min(0).max(LATEST_TIME).nullish(),
  ele: positionSchema.shape.ele.transform(possibleHeight),
});
const waypointText = optional(text(1, MAX_WAYPOINT_TEXT));
const figure = z
  .int()
  .min(0)
  .max(2 ** 31 - 1);

/** A ride as a phone holds it, for a server that has lost it or its last changes. */
export const rideCopySchema = rideDetailsSchema.extend({
  stamps: z
    .record(
      z.union([rideDetailsSchema.keyof(), z.literal(SOURCE_STAMP), z.guid()]) as z.ZodType<string, string>,
      z.int().min(0).max(LATEST_TIME),
    )
    .default({}),
  photos: z.array(photoSchema.extend({ id })).max(MAX_PHOTOS),
  activity: z.enum(ACTIVITIES),
  distanceM: figure.min(1),
  durationS: figure,
  durationEstimated: z.boolean(),
  elevationGainM: figure.nullable(),
  startedAt: instant,
  source: z
    .object({
      segments: segmentsOf(storedPointSchema),
      waypoints: z
        .array(
          storedPointSchema.extend({ name: waypointText, description: waypointText, symbol: waypointText }),
        )
        .max(MAX_WAYPOINTS),
    })
    .optional(),
});

export const deletedRidesSchema = z.object({ ids: z.array(id).max(MAX_DELETED_IDS) });

export const commentSchema = z.object({ body: text(1, 500) });

export const reportSchema = z.object({ commentId: optional(id), reason: z.enum(REPORT_REASONS) });

export type RideDetails = z.output<typeof rideDetailsSchema>;
export type RideCopy = z.output<typeof rideCopySchema>;
/** When a ride's source, each of its details, and each photo by its id, was last changed or deleted, by the server's clock. */
export type Stamps = Record<string, number>;
export type RidePhoto = z.output<typeof photoSchema> & { id: string };
export type Report = z.output<typeof reportSchema>;
export type FeedSort = (typeof FEED_SORTS)[number];

/** A ride as the feed lists it. */
export interface RideSummary extends Figures, Omit<RideDetails, 'description'> {
  id: string;
  /** Null for a ride of the catalogue, which has a credit instead. */
  ownerId: string | null;
  ownerName: string | null;
  credit: string | null;
  licence: string | null;
  activity: Activity;
  status: 'saved';
  startLat: number;
  startLng: number;
  outline: Position[][];
  coverMediaId: string | null;
  likeCount: number;
  commentCount: number;
  liked: boolean;
  startedAt: string;
  createdAt: string;
}

export interface Ride extends RideSummary, RideDetails {
  photos: RidePhoto[];
  /** Left out of lists. Null when all of it is hidden. */
  track?: Track | null;
  /** For the owner alone. */
  stamps?: Stamps | null;
}

export interface ImportedRide extends Ride {
  /** The file's tracks, when several were added up. */
  tracks: { name: string | null; distanceM: number }[];
}

export const laterStamps = (stamps: Ride['stamps'], than: Ride['stamps']) =>
  Object.entries(stamps ?? {}).filter(([key, stamp]) => stamp > (than?.[key] ?? 0));

export interface RideComment {
  id: string;
  authorId: string;
  authorName: string;
  /** Null once deleted. */
  body: string | null;
  deleted: boolean;
  createdAt: string;
}

export interface BlockedRider {
  id: string;
  displayName: string;
}

export const mayDeleteComment = (
  userId: string | null,
  comment: Pick<RideComment, 'authorId'>,
  ride: Pick<Ride, 'ownerId'>,
) => userId !== null && (userId === comment.authorId || userId === ride.ownerId);
