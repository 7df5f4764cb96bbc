import { id, optional, whole } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import {
  collectionNames,
  parseChanges,
  parseRecord,
  refuseFuture,
  type CollectionName,
  type Fields,
  type SyncPage,
} from '@licol/domain/records/collections';
import { uniqBy } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import type { Queryable } from '../config/db';
import { memberId } from '../middleware/auth';
import {
  changesSince,
  claimEdit,
  claimEdits,
  wasDeleted,
  writeAsOwner,
  type AccountWrite,
} from '../models/recordChanges';
import { deleteRecords, findRecords, listRecords, saveRecords } from '../models/records';
import { cutWithdrawnRides } from '../models/rideShapes';
import type { Services } from '../services';
import { found, notFound } from '../utils/httpError';
import { editIdOf, idParam } from '../utils/request';

const LIST_PAGE = 500;
const MOST_PUT_AT_ONCE = 500;
const SYNC_PAGE = 2500;

const listQuery = z.object({ cursor: optional(id) });
const syncQuery = z.object({ cursor: optional(whole(0, Number.MAX_SAFE_INTEGER)) });
const putManyBody = z.object({
  items: z
    .array(z.object({ editId: id, id, fields: z.unknown() }))
    .max(MOST_PUT_AT_ONCE)
    .refine((items) => uniqBy(items, (item) => item.id).length === items.length),
});

export function recordController({ db, clock }: Services, name: CollectionName) {
  const findOne = async (from: Queryable, ownerId: string, recordId: string, collection = name) =>
    found((await findRecords(from, ownerId, collection, [recordId]))[0]);

  async function sendPage(request: Request, response: Response, under?: { field: string; id: string }) {
    const from = parseInput(listQuery, request.query).cursor ?? undefined;
    const items = await listRecords(db, memberId(response), name, { from, limit: LIST_PAGE + 1, under });
    response.json({ items: items.slice(0, LIST_PAGE), nextCursor: items[LIST_PAGE]?.id ?? null });
  }

  async function change<Result>(response: Response, work: (write: AccountWrite) => Promise<Result>) {
    const result = await writeAsOwner(db, memberId(response), work);
    if (name === 'savedPlaces') await cutWithdrawnRides(db, { ownerId: memberId(response) });
    return result;
  }

  function save(write: AccountWrite, records: (Fields & { id: string })[]) {
    for (const record of records) refuseFuture(name, record, clock.now());
    return saveRecords(write, name, records);
  }

  /** An edit sent again under the same Idempotency-Key changes nothing and answers the record as it now is. */
  const saving =
    (fieldsFor: (body: unknown, write: AccountWrite, recordId: string) => Promise<object>): RequestHandler =>
    async (request, response) => {
      const recordId = idParam(request);
      const record = await change(response, async (write) => {
        const isRepeat = !(await claimEdit(write, editIdOf(request)));
        if (isRepeat) return findOne(write.db, write.ownerId, recordId);
        const fields = await fieldsFor(request.body, write, recordId);
        return (await save(write, [{ ...fields, id: recordId }]))[0];
      });
      response.json(record);
    };

  return {
    list: (request: Request, response: Response) => sendPage(request, response),

    listUnder: (parent: CollectionName, field: string) => async (request: Request, response: Response) => {
      const parentRecord = await findOne(db, memberId(response), idParam(request), parent);
      await sendPage(request, response, { field, id: parentRecord.id });
    },

    async read(request: Request, response: Response) {
      response.json(await findOne(db, memberId(response), idParam(request)));
    },

    put: saving(async (body) => parseRecord(name, body)),

    async putMany(request: Request, response: Response) {
      const { items } = parseInput(putManyBody, request.body);
      const saved = await change(response, async (write) => {
        const fresh = await claimEdits(
          write,
          items.map(({ editId }) => editId),
        );
        const records = items
          .filter(({ editId }) => fresh.has(editId))
          .map((item) => ({ ...parseRecord(name, item.fields), id: item.id }));
        await save(write, records);
        return findRecords(
          write.db,
          write.ownerId,
          name,
          items.map((item) => item.id),
        );
      });
      response.json({ items: saved });
    },

    patch: saving(async (body, write, recordId) => {
      const current = await findOne(write.db, write.ownerId, recordId);
      return { ...current, ...parseChanges(name, current, body) };
    }),

    async remove(request: Request, response: Response) {
      const recordId = idParam(request);
      await writeAsOwner(db, memberId(response), async (write) => {
        const isGone =
          (await deleteRecords(write, name, [recordId])) > 0 || (await wasDeleted(write, name, recordId));
        if (!isGone) throw notFound();
      });
      response.sendStatus(204);
    },
  };
}

export const syncController =
  ({ db }: Services): RequestHandler =>
  async (request, response) => {
    const ownerId = memberId(response);
    const since = parseInput(syncQuery, request.query).cursor ?? 0;
    const changes = await changesSince(db, ownerId, since, SYNC_PAGE);
    const page: SyncPage = {
      records: {},
      deleted: [],
      profileChanged: changes.some(({ collection }) => collection === 'profile'),
      cursor: String(changes.at(-1)?.version ?? since),
      more: changes.length === SYNC_PAGE,
    };
    for (const collection of collectionNames) {
      const living: string[] = [];
      for (const change of changes.filter((each) => each.collection === collection)) {
        if (change.deleted) page.deleted.push({ collection, id: change.id });
        else living.push(change.id);
      }
      if (living.length > 0) page.records[collection] = await findRecords(db, ownerId, collection, living);
    }
    response.json(page);
  };
