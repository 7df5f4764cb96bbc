import { randomUUID } from 'node:crypto';
import { id } from '@licol/domain/common/fields';
import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { memberId, viewerId } from '../middleware/auth';
import { uploadedFile } from '../middleware/bodies';
import { findMedia, insertMedia, storedBytes } from '../models/media';
import { maySeeMedia } from '../models/mediaVisibility';
import { writeAsOwner } from '../models/recordChanges';
import type { Services } from '../services';
import { found, HttpError, notFound } from '../utils/httpError';
import { cleanPhoto, isPdf, mediaFolder, storeMediaFile } from '../utils/mediaFiles';
import { idParam } from '../utils/request';

/** An export must fit in a zip file, which holds 4 GB. */
const ACCOUNT_GIGABYTES = 3;
const STORAGE_FULL = bilingual(
  `Your photos and papers have reached the limit of ${ACCOUNT_GIGABYTES} GB.`,
  `Vos photos et documents ont atteint la limite de ${ACCOUNT_GIGABYTES} Go.`,
);

const uploadSchema = z.object({
  id: id.default(() => randomUUID()),
  kind: z.enum(['photo', 'document']).default('photo'),
});

export function mediaController({ db, settings }: Services) {
  return {
    async upload(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { buffer } = uploadedFile(request);
      const { id: mediaId, kind } = parseInput(uploadSchema, request.body);

      if (!(await findMedia(db, mediaId))) {
        if ((await storedBytes(db, ownerId)) > ACCOUNT_GIGABYTES * 1e9) {
          throw new HttpError(409, 'limit_reached', STORAGE_FULL);
        }
        const keepAsPdf = kind === 'document' && isPdf(buffer);
        const content = keepAsPdf ? buffer : await cleanPhoto(buffer);
        const contentType = keepAsPdf ? 'application/pdf' : 'image/jpeg';
        // Under the account's lock, so that no file is left behind by one that is being deleted.
        await writeAsOwner(db, ownerId, async (write) => {
          await storeMediaFile(mediaFolder(settings.STORAGE_DIR, ownerId), mediaId, content);
          await insertMedia(write.db, { id: mediaId, ownerId, contentType, bytes: content.length });
        });
      }
      if ((await findMedia(db, mediaId))?.ownerId !== ownerId) throw notFound();
      response.status(201).json({ mediaId });
    },

    async download(request: Request, response: Response) {
      const media = found(await findMedia(db, idParam(request)));
      if (!(await maySeeMedia(db, viewerId(response), media))) throw notFound();
      response.sendFile(media.id, {
        root: mediaFolder(settings.STORAGE_DIR, media.ownerId),
        // Checked again at each use, because a ride can stop being public.
        headers: { 'Content-Type': media.contentType, 'Cache-Control': 'private, no-cache' },
      });
    },
  };
}
