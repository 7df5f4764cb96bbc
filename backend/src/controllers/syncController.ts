import { id, optional, whole } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { pushSchema, type PushAnswer } from '@licol/domain/records/sync';
import { uniq } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import { changesSince, writeAsOwner } from '../models/recordChanges';
import { applyEdits } from '../models/recordEdits';
import { SERVER_EXTRAS } from '../models/recordExtras';
import { mergeProfile } from '../models/recordProfile';
import { takeTurn } from '../models/syncPhones';
import type { Services } from '../services';
import { pageWriters } from './recordPages';

const SYNC_PAGE = 2500;

const counter = optional(whole(0, Number.MAX_SAFE_INTEGER));
const pullQuery = z.object({ cursor: counter, phoneId: optional(id), turn: counter });

export function syncController(services: Services) {
  const { db, clock } = services;
  const { syncPage } = pageWriters(services);

  return {
    async pull(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { phoneId, ...query } = parseInput(pullQuery, request.query);
      const since = query.cursor ?? 0;
      const listed = await changesSince(db, ownerId, since, SYNC_PAGE);
      const asked = { ownerId, since, phoneId, turn: query.turn ?? 0, clockOffset: clock.now() - Date.now() };
      response.type('json').send(await syncPage({ ...listed, ...asked }));
    },

    async push(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { edits, profile, ...phone } = parseInput(pushSchema, request.body);
      const arrival = { ...phone, now: clock.now() };
      const answer = await writeAsOwner(db, ownerId, async (write) => ({
        turn: await takeTurn(write.db, ownerId, phone),
        ...(await applyEdits(write, edits, arrival)),
        profile: profile && (await mergeProfile(write, profile, arrival)),
      }));
      const touched = [
        ...edits.map(({ collection }) => collection),
        ...(profile ? ['profile' as const] : []),
      ];
      for (const afterSave of uniq(touched.map((name) => SERVER_EXTRAS[name]?.afterSave)))
        await afterSave?.(services, ownerId);
      response.json({ ...answer, serverTime: clock.now() } satisfies PushAnswer);
    },
  };
}
