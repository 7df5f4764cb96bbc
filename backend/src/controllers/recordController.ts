import { id, optional } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import type { CollectionName, Fields } from '@licol/domain/records/collections';
import { MOST_EDITS_AT_ONCE } from '@licol/domain/records/sync';
import { uniqBy } from 'es-toolkit';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import type { SentEdit } from '../models/editOrigin';
import { applyEdits } from '../models/recordEdits';
import { SERVER_EXTRAS } from '../models/recordExtras';
import { findRecords } from '../models/records';
import { findVisible, pageOfIds, readerFor } from '../models/visibleRecords';
import type { Services } from '../services';
import { sendingEdits } from '../sharing/sharedWrites';
import { found } from '../utils/httpError';
import { editIdOf, idParam } from '../utils/request';
import { pageWriters } from './recordPages';

const LIST_PAGE = 500;

const listQuery = z.object({ cursor: optional(id) });
const putManyBody = z.object({
  items: z
    .array(z.object({ editId: id, id, fields: z.custom<Fields>() }))
    .max(MOST_EDITS_AT_ONCE)
    .refine((items) => uniqBy(items, (item) => item.id).length === items.length),
});

export function recordController(services: Services, collection: CollectionName) {
  const { db, clock } = services;
  const { listPage } = pageWriters(services);
  const readerOf = (response: Response) => readerFor(db, memberId(response), clock.now());

  async function findOne(request: Request, response: Response, name = collection) {
    const ids = [idParam(request)];
    const [own] = await findRecords(db, memberId(response), name, ids);
    return own ?? found((await findVisible(db, await readerOf(response), name, ids))[0]).fields;
  }

  async function sendPage(request: Request, response: Response, under?: { field: string; id: string }) {
    const from = parseInput(listQuery, request.query).cursor ?? undefined;
    const reader = await readerOf(response);
    const listed = await pageOfIds(db, reader, collection, { from, limit: LIST_PAGE, under });
    response.type('json').send(await listPage({ ...listed, reader, collection }));
  }

  const apply = (response: Response, edits: SentEdit[]) =>
    sendingEdits(services, { callerId: memberId(response), edits }, (sender) => applyEdits(sender, edits));

  async function save(response: Response, edits: SentEdit[]) {
    const { records } = await apply(response, edits);
    await SERVER_EXTRAS[collection]?.afterSave?.(services, memberId(response));
    return records[collection] ?? [];
  }

  const saving =
    (action: 'create' | 'update'): RequestHandler =>
    async (request, response) => {
      const edit = { collection, action, id: idParam(request), editId: editIdOf(request) };
      const [record] = await save(response, [{ ...edit, fields: request.body as Fields }]);
      response.json(found(record));
    };

  return {
    list: (request: Request, response: Response) => sendPage(request, response),

    listUnder: (parent: CollectionName, field: string) => async (request: Request, response: Response) =>
      sendPage(request, response, { field, id: (await findOne(request, response, parent)).id }),

    async read(request: Request, response: Response) {
      response.json(await findOne(request, response));
    },

    put: saving('create'),
    patch: saving('update'),

    async putMany(request: Request, response: Response) {
      const { items } = parseInput(putManyBody, request.body);
      const edits = items.map((item): SentEdit => ({ ...item, collection, action: 'create' }));
      response.json({ items: await save(response, edits) });
    },

    async remove(request: Request, response: Response) {
      await apply(response, [{ collection, action: 'delete', id: idParam(request), mustExist: true }]);
      response.sendStatus(204);
    },
  };
}
