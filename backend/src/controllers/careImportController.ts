import { optional } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { DATE_ORDERS } from '@licol/domain/history/import/typedDate';
import { importSchema } from '@licol/domain/history/importRecord';
import { DEFAULT_ZONE, zoneName } from '@licol/domain/history/periods';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import { uploadOf } from '../middleware/uploads';
import { membersOfYard } from '../models/horseMembers';
import type { Services } from '../services';
import { idParam } from '../utils/request';
import type * as worker from './careImportWorker';

const WORKER = new URL('./careImportWorker.ts', import.meta.url);

const importQuery = z.object({
  zone: zoneName.default(DEFAULT_ZONE),
  dateOrder: optional(z.enum(DATE_ORDERS)),
  fileName: importSchema.shape.fileName.default('API'),
});

export function careImportController({ db, clock, workers, accountEvents }: Services) {
  const importCare = workers.task<typeof worker.default>(WORKER);
  const undoImport = workers.task<typeof worker.undoImport>(WORKER, 'undoImport');

  async function nudgeMembers(ownerId: string) {
    const userIds = (await membersOfYard(db, ownerId)).map(({ userId }) => userId);
    await accountEvents.emit('recordsChanged', { userIds });
  }

  return {
    async importFile(request, response) {
      const accountId = memberId(response);
      const { fileName, ...query } = parseInput(importQuery, request.query);
      const options = { ...query, accountId, now: clock.now() };
      const counts = await importCare(accountId, { upload: uploadOf(response), fileName, options });
      await nudgeMembers(accountId);
      response.json(counts);
    },

    async undo(request, response) {
      const ownerId = memberId(response);
      await undoImport(ownerId, { ownerId, importId: idParam(request) });
      await nudgeMembers(ownerId);
      response.sendStatus(204);
    },
  } satisfies Record<string, RequestHandler>;
}
