import { randomUUID } from 'node:crypto';
import { id } from '@licol/domain/common/fields';
import { bilingual } from '@licol/domain/common/language';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { memberId, viewerId } from '../middleware/auth';
import { uploadOf } from '../middleware/uploads';
import { findMedia, saveMedia, storedBytes } from '../models/media';
import { maySeeMedia } from '../models/mediaVisibility';
import { writeAsOwner } from '../models/recordChanges';
import type { Services } from '../services';
import { createFairQueue } from '../utils/fairQueue';
import { found, HttpError, notFound } from '../utils/httpError';
import { mediaContentOf } from '../utils/mediaContent';
import { isStoredWhole, mediaFolder, storeMediaFile } from '../utils/mediaFiles';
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
  const storing = createFairQueue({ atOnce: 2, atOncePerCaller: 1, maxJobs: 256 });

  return {
    async upload(request: Request, response: Response) {
      const ownerId = memberId(response);
      const upload = uploadOf(response);
      const { id: mediaId, kind } = parseInput(uploadSchema, request.body);

      await storing.run(ownerId, async () => {
        const known = await findMedia(db, mediaId);
        if (known && known.ownerId !== ownerId) throw notFound();
        if (known && (await isStoredWhole(settings.STORAGE_DIR, known))) return;
        if ((await storedBytes(db, ownerId)) - (known?.bytes ?? 0) > ACCOUNT_GIGABYTES * 1e9) {
          throw new HttpError(409, 'limit_reached', STORAGE_FULL);
        }
        const { content, contentType, size } = await mediaContentOf(upload, kind);
        const media = { id: mediaId, ownerId, contentType, bytes: size };
        // Under the account's lock, so that no file is left behind by one that is being deleted.
        await writeAsOwner(db, ownerId, async (write) => {
          found(await saveMedia(write.db, media));
          await storeMediaFile(settings.STORAGE_DIR, media, content);
        });
      });
      response.status(201).json({ mediaId });
    },

    async download(request: Request, response: Response) {
      const media = found(await findMedia(db, idParam(request)));
      if (!(await maySeeMedia(db, viewerId(response), media))) throw notFound();
      if (!(await isStoredWhole(settings.STORAGE_DIR, media))) throw notFound();
      response.sendFile(media.id, {
        root: mediaFolder(settings.STORAGE_DIR, media.ownerId),
        // Checked again at each use, because a ride can stop being public.
        headers: { 'Content-Type': media.contentType, 'Cache-Control': 'private, no-cache' },
      });
    },
  };
}
