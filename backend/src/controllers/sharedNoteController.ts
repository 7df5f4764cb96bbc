import { dayOf } from '@licol/domain/common/time';
import { parseInput } from '@licol/domain/common/validation';
import { sharedNotesQuery } from '@licol/domain/map/pathNote';
import type { RequestHandler } from 'express';
import { viewerId } from '../middleware/auth';
import { sharedNotesAround } from '../models/sharedNotes';
import type { Services } from '../services';

export const sharedNoteController =
  ({ db, clock }: Services): RequestHandler =>
  async ({ query }, response) => {
    const around = parseInput(sharedNotesQuery, query);
    const items = await sharedNotesAround(db, viewerId(response), around, dayOf(clock.now(), 'UTC'));
    response.json({ items, nextCursor: null });
  };
