import { optional } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { DATE_ORDERS } from '@licol/domain/history/typedDate';
import type { RequestHandler } from 'express';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import { uploadOf } from '../middleware/uploads';
import type { Services } from '../services';
import type careImportWorker from './careImportWorker';

const importQuery = z.object({
  zone: z.string().refine(IANAZone.isValidZone).default('Europe/Paris'),
  dateOrder: optional(z.enum(DATE_ORDERS)),
});

export function careImportController({ clock, workers }: Services): RequestHandler {
  const importCare = workers.task<typeof careImportWorker>(new URL('./careImportWorker.ts', import.meta.url));
  return async (request, response) => {
    const ownerId = memberId(response);
    const options = { ...parseInput(importQuery, request.query), now: clock.now() };
    response.json(await importCare(ownerId, { ownerId, upload: uploadOf(response), options }));
  };
}
