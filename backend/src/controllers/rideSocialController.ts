import { optional, whole } from '@licol/domain/common/fields';
import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import {
  commentSchema,
  MAX_PHOTOS,
  mayDeleteComment,
  photoSchema,
  reportSchema,
} from '@licol/domain/rides/ride';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { memberId, viewerId } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { insertReport, listBlocked, setBlocked } from '../models/moderation';
import { refuseOthers } from '../models/recordChanges';
import { requireRide, writeOnRide, type RideWrite } from '../models/rideAccess';
import { deletePhoto, listPhotos, savePhoto } from '../models/ridePhotos';
import { findComment, insertComment, listComments, removeComment, setLike } from '../models/rideReactions';
import { stampNow } from '../models/rideStamps';
import type { Services } from '../services';
import { found, HttpError, notFound } from '../utils/httpError';
import { pageOf } from '../utils/pageOf';
import { idParam } from '../utils/request';

const COMMENT_PAGE = 50;
const COMMENTS_AN_HOUR = 600;

const TOO_MANY_PHOTOS = bilingual(
  `A ride has at most ${MAX_PHOTOS} photos.`,
  `Une balade compte ${MAX_PHOTOS} photos au plus.`,
);
const NOT_YOURS = bilingual(
  'Only its author or the ride’s owner can delete a comment.',
  'Seuls son auteur et celui de la balade peuvent supprimer un commentaire.',
);

const commentsQuery = z.object({ cursor: optional(whole(0, Number.MAX_SAFE_INTEGER)) });

/** Photos, likes, comments, reports and blocks. */
export function rideSocialController({ db }: Services) {
  const commentAllowance = sharedAllowance(db, 'comments', COMMENTS_AN_HOUR, 60);

  const onRide =
    (work: (write: RideWrite, request: Request) => Promise<unknown>): RequestHandler =>
    async (request, response) => {
      const answer = await writeOnRide(db, memberId(response), idParam(request), (write) =>
        work(write, request),
      );
      if (answer) response.json(answer);
      else response.sendStatus(204);
    };

  const onOwnRide: typeof onRide = (work) =>
    onRide((write, request) =>
      write.ownerId === write.userId ? work(write, request) : Promise.reject(notFound()),
    );

  const limitComments: RequestHandler = async (_request, response, next) => {
    await commentAllowance.spend(memberId(response));
    next();
  };

  return {
    putPhoto: onOwnRide(async (write, request) => {
      const photo = { ...parseInput(photoSchema, request.body), id: idParam(request, 'photoId') };
      await refuseOthers({ db: write.db, ownerId: write.userId }, 'media', [photo.mediaId]);
      const saved = found(await savePhoto(write, photo));
      const photos = await listPhotos(write.db, write.userId, [write.rideId]);
      if (photos.length > MAX_PHOTOS) throw new HttpError(409, 'limit_reached', TOO_MANY_PHOTOS);
      return { ...saved, stamp: await stampNow(write.db, write.rideId, [photo.id]) };
    }),

    deletePhoto: onOwnRide(async (write, request) => {
      const photoId = idParam(request, 'photoId');
      await deletePhoto(write, photoId);
      await stampNow(write.db, write.rideId, [photoId]);
    }),

    setLike: (liked: boolean) => onRide((write) => setLike(write, liked)),

    async comments(request: Request, response: Response) {
      const [viewer, rideId] = [viewerId(response), idParam(request)];
      const before = parseInput(commentsQuery, request.query).cursor ?? Number.MAX_SAFE_INTEGER;
      await requireRide(db, viewer, rideId);
      response.json(await pageOf(COMMENT_PAGE, (limit) => listComments(db, viewer, rideId, before, limit)));
    },

    limitComments,

    putComment: onRide(async (write, request) => {
      const commentId = idParam(request, 'commentId');
      await insertComment(write, commentId, parseInput(commentSchema, request.body).body);
      const comment = await findComment(write, commentId);
      if (comment?.authorId !== write.userId) throw notFound();
      return comment;
    }),

    deleteComment: onRide(async (write, request) => {
      const comment = found(await findComment(write, idParam(request, 'commentId')));
      if (!mayDeleteComment(write.userId, comment, write)) throw new HttpError(403, 'forbidden', NOT_YOURS);
      await removeComment(write.db, comment.id);
    }),

    report: onRide(async (write, request) => {
      const report = parseInput(reportSchema, request.body);
      if (report.commentId) found(await findComment(write, report.commentId));
      await insertReport(write, report);
    }),

    async blocked(_request: Request, response: Response) {
      response.json({ items: await listBlocked(db, memberId(response)), nextCursor: null });
    },

    setBlocked: (blocked: boolean) => async (request: Request, response: Response) => {
      await setBlocked(db, memberId(response), idParam(request), blocked);
      response.sendStatus(204);
    },
  };
}
