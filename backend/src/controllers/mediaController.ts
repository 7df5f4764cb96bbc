import { randomUUID } from 'node:crypto';
import { id } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Queryable } from '../config/db';
import { memberId, viewerId } from '../middleware/auth';
import { uploadOf } from '../middleware/uploads';
import { ownerOfUpload } from '../models/horseFiles';
import { findMedia, requireRoom, saveMedia } from '../models/media';
import { maySeeMedia } from '../models/mediaVisibility';
import { writeAsOwner } from '../models/recordChanges';
import type { Services } from '../services';
import { createFairQueue } from '../utils/fairQueue';
import { found, notFound } from '../utils/httpError';
import { mediaContentOf } from '../utils/mediaContent';
import { isStoredWhole, mediaFolder, storeMediaFile } from '../utils/mediaFiles';
import { idParam } from '../utils/request';

const uploadSchema = z.object({
  id: id.default(() => randomUUID()),
  kind: z.enum(['photo', 'document']).default('photo'),
});

export function mediaController({ db, clock, settings }: Services) {
  const storing = createFairQueue({ atOnce: 2, atOncePerCaller: 1, maxJobs: 256 });

  return {
    async upload(request: Request, response: Response) {
      const userId = memberId(response);
      const upload = uploadOf(response);
      const { id: mediaId, kind } = parseInput(uploadSchema, request.body);

      await storing.run(userId, async () => {
        const known = await findMedia(db, mediaId);
        const ownerIn = async (reader: Queryable) =>
          known?.ownerId === userId ? userId : ownerOfUpload(reader, userId, mediaId, clock.now());
        if (known && known.ownerId !== (await ownerIn(db))) throw notFound();
        if (known && (await isStoredWhole(settings.STORAGE_DIR, known))) return;
        const { content, contentType, size } = await mediaContentOf(upload, kind);
        // Under the account's lock, so that it crosses neither its record nor the account's deletion.
        await writeAsOwner(db, userId, async (write) => {
          const media = { id: mediaId, ownerId: await ownerIn(write.db), contentType, bytes: size };
          await requireRoom(write.db, media.ownerId, -(known?.bytes ?? 0));
          found(await saveMedia(write.db, media));
          await storeMediaFile(settings.STORAGE_DIR, media, content);
        });
      });
      response.status(201).json({ mediaId });
    },

    async download(request: Request, response: Response) {
      const media = found(await findMedia(db, idParam(request)));
      if (!(await maySeeMedia(db, viewerId(response), media, clock.now()))) throw notFound();
      if (!(await isStoredWhole(settings.STORAGE_DIR, media))) throw notFound();
      response.sendFile(media.id, {
        root: mediaFolder(settings.STORAGE_DIR, media.ownerId),
        // Checked again at each use, because a ride can stop being public.
        headers: { 'Content-Type': media.contentType, 'Cache-Control': 'private, no-cache' },
      });
    },
  };
}
