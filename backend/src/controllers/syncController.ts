import { id, optional, whole } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { cursorText, readCursor } from '@licol/domain/records/cursor';
import { pushSchema, type PushAnswer } from '@licol/domain/records/sync';
import { uniq } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import { changesSince } from '../models/recordChanges';
import { applyEdits } from '../models/recordEdits';
import { SERVER_EXTRAS } from '../models/recordExtras';
import { mergeProfile } from '../models/recordProfile';
import { takeTurn } from '../models/syncPhones';
import { ownRecordsOnly, readerFor } from '../models/visibleRecords';
import type { Services } from '../services';
import { renameMemberships } from '../sharing/memberships';
import { sendingEdits } from '../sharing/sharedWrites';
import { pageWriters } from './recordPages';

const SYNC_PAGE = 2500;

const counter = optional(whole(0, Number.MAX_SAFE_INTEGER));
const pullQuery = z.object({ cursor: optional(cursorText), phoneId: optional(id), turn: counter });

export function syncController(services: Services) {
  const { db, clock } = services;
  const { syncPage } = pageWriters(services);

  return {
    async pull(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { phoneId, ...query } = parseInput(pullQuery, request.query);
      const since = readCursor(query.cursor);
      const listed = await changesSince(db, ownerId, since, SYNC_PAGE);
      // Roles are read after the feed, or a horse joined in between would be passed over.
      const hasShared = listed.changes.some(({ isHeld }) => isHeld);
      const reader = hasShared ? await readerFor(db, ownerId, clock.now()) : ownRecordsOnly(ownerId);
      const asked = { reader, since, phoneId, turn: query.turn ?? 0, clockOffset: clock.now() - Date.now() };
      response.type('json').send(await syncPage({ ...listed, ...asked }));
    },

    async push(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { edits, profile, ...phone } = parseInput(pushSchema, request.body);
      const answer = await sendingEdits(services, { ...phone, callerId: ownerId, edits }, async (sender) => ({
        turn: await takeTurn(sender.own.write.db, ownerId, phone),
        ...(await applyEdits(sender, edits)),
        profile: profile && (await mergeProfile(sender.own.write, profile, sender.own)),
      }));
      const touched = [
        ...edits.map(({ collection }) => collection),
        ...(profile ? ['profile' as const] : []),
      ];
      for (const afterSave of uniq(touched.map((name) => SERVER_EXTRAS[name]?.afterSave)))
        await afterSave?.(services, ownerId);
      if (profile) await renameMemberships(services, ownerId);
      response.json({ ...answer, serverTime: clock.now() } satisfies PushAnswer);
    },
  };
}
