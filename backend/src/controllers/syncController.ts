import { id, optional, whole } from '@licol/domain/common/fields';
import { parseInput } from '@licol/domain/common/validation';
import { collectionNames } from '@licol/domain/records/collections';
import { pushSchema, type PushAnswer, type RecordChanges, type SyncPage } from '@licol/domain/records/sync';
import { groupBy, partition, pick, uniq } from 'es-toolkit';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Queryable } from '../config/db';
import { memberId } from '../middleware/auth';
import { changesSince, writeAsOwner, type Change } from '../models/recordChanges';
import { applyEdits } from '../models/recordEdits';
import { SERVER_EXTRAS } from '../models/recordExtras';
import { findStampedProfile, mergeProfile } from '../models/recordProfile';
import { findStamped } from '../models/records';
import { lossesBetween, takeTurn } from '../models/syncPhones';
import type { Services } from '../services';

const SYNC_PAGE = 2500;

const counter = optional(whole(0, Number.MAX_SAFE_INTEGER));
const pullQuery = z.object({ cursor: counter, phoneId: optional(id), turn: counter });

export function syncController(services: Services) {
  const { db, clock, heavyReads } = services;

  async function contentsOf(from: Queryable, ownerId: string, changes: Change[]) {
    const contents: RecordChanges = { records: {}, stamps: {}, deleted: [] };
    const byCollection = groupBy(changes, ({ collection }) => collection);
    for (const collection of collectionNames) {
      const [deleted, living] = partition(byCollection[collection] ?? [], (change) => change.deleted);
      contents.deleted.push(...deleted.map((change) => ({ collection, id: change.id })));
      if (living.length === 0) continue;
      const ids = living.map((change) => change.id);
      const found = await findStamped(from, ownerId, collection, ids);
      contents.records[collection] = found.map(({ fields }) => fields);
      contents.stamps[collection] = found.map(({ stamps }) => stamps);
    }
    return contents;
  }

  return {
    async pull(request: Request, response: Response) {
      const ownerId = memberId(response);
      const { phoneId, ...query } = parseInput(pullQuery, request.query);
      const since = query.cursor ?? 0;
      const { changes, more } = await changesSince(db, ownerId, since, SYNC_PAGE);
      const until = changes.at(-1)?.version ?? since;
      const { stamps, ...contents } = await (more
        ? heavyReads.run(ownerId, (from) => contentsOf(from, ownerId, changes))
        : contentsOf(db, ownerId, changes));
      const profileChanged = changes.some(({ collection }) => collection === 'profile');
      const page = { ...contents, profileChanged, cursor: String(until), more };
      if (!phoneId) return void response.json(page);

      response.json({
        ...page,
        stamps,
        profile: profileChanged ? pick(await findStampedProfile(db, ownerId), ['user', 'stamps']) : undefined,
        lost: until > since ? await lossesBetween(db, ownerId, phoneId, since, until) : [],
        // Last, so that a backup which holds this turn also holds all that the page told.
        turn: await takeTurn(db, ownerId, { phoneId, turn: query.turn ?? 0, cursor: since }),
        serverTime: clock.now(),
      } satisfies SyncPage);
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
