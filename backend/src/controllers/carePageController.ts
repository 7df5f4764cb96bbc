import { derivedId } from '@licol/domain/common/derivedId';
import { bilingual } from '@licol/domain/common/language';
import { toInstant } from '@licol/domain/common/time';
import { parseInput } from '@licol/domain/common/validation';
import { markOf, tickId } from '@licol/domain/health/doses';
import type { Fields } from '@licol/domain/records/collections';
import { linkNoteSchema, linkTickSchema } from '@licol/domain/sharing/careLink';
import { carePageOf, dosesToTick, horsesOfLink } from '@licol/domain/sharing/carePage';
import type { Request, Response } from 'express';
import { callerOf } from '../middleware/auth';
import { sharedAllowance } from '../middleware/rateLimits';
import { carePageRecords, findCareLink, type OpenedCareLink } from '../models/careLinks';
import type { Services } from '../services';
import { applyGuestEdits } from '../sharing/sharedWrites';
import { found, HttpError, notFound } from '../utils/httpError';
import { idParam } from '../utils/request';

const CALLS_PER_MINUTE = 120;
const NOTES_PER_DAY = 100;
const NOT_ASKED_FOR = bilingual(
  'This has changed, or is no longer on the list. If you gave it, tell the owner.',
  'Ce soin a changé ou n’est plus sur la liste. Si vous l’avez donné, prévenez le propriétaire.',
);

/** What the holder of a care link calls. Each call answers the page as it then is. */
export function carePageController(services: Services) {
  const { db, clock, heavyReads } = services;
  const calls = sharedAllowance(db, 'care-page', CALLS_PER_MINUTE, 1);
  const notes = sharedAllowance(db, 'care-note', NOTES_PER_DAY, 24 * 60);

  const recordsOf = (link: OpenedCareLink) =>
    heavyReads.run(link.id, (reader) => carePageRecords(reader, link, clock.now()));
  const write = (link: OpenedCareLink, collection: 'doses' | 'journalEntries', id: string, fields: Fields) =>
    applyGuestEdits(services, { ...link, role: 'carer', author: { id: link.id, name: link.name } }, [
      { collection, action: 'create', id, fields },
    ]);

  const throughLink =
    (work?: (link: OpenedCareLink, request: Request) => Promise<unknown>) =>
    async (request: Request, response: Response) => {
      const token = String(request.params.token);
      if (!/^[0-9a-f]+$/.test(token)) throw notFound();
      const link = found(
        await heavyReads.run(callerOf(response), (reader) => findCareLink(reader, token, clock.now())),
      );
      await calls.spend(link.id);
      await work?.(link, request);
      const now = clock.now();
      response.set('Cache-Control', 'no-store').json(carePageOf(await recordsOf(link), link, now));
    };

  return {
    read: throughLink(),

    tick: throughLink(async (link, request) => {
      const { treatmentId, day, time, isGiven, dose: shown } = parseInput(linkTickSchema, request.body);
      const dose = dosesToTick(await recordsOf(link), link, clock.now()).find(
        (each) => each.treatment.id === treatmentId && each.day === day && each.time === time,
      );
      if (!dose || (shown !== undefined && shown !== dose.step.dose))
        throw new HttpError(409, 'not_asked_for', NOT_ASKED_FOR);
      const id = tickId(dose, link.id);
      if (isGiven === dose.ticks.some((tick) => tick.id === id && tick.state === 'given')) return;
      const mark = markOf(dose, isGiven ? 'given' : 'open', clock.now());
      await write(link, 'doses', id, { treatmentId, day, time, ...mark });
    }),

    note: throughLink(async (link, request) => {
      const note = parseInput(linkNoteSchema, request.body);
      if (!horsesOfLink(await recordsOf(link), link, clock.now()).some((horse) => horse.id === note.horseId))
        throw notFound();
      // Derived, so that the caller can name no record but their own.
      const id = derivedId('care link note', link.id, idParam(request));
      await notes.spendOnSuccess(link.id, () =>
        write(link, 'journalEntries', id, { ...note, notedAt: toInstant(clock.now()) }),
      );
    }),
  };
}
