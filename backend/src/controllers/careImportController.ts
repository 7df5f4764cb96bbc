import { randomUUID } from 'node:crypto';
import { optional } from '@licol/domain/common/fields';
import { bilingual } from '@licol/domain/common/language';
import { InvalidInput, parseInput } from '@licol/domain/common/validation';
import { planCareImport, readCareSheet, type ImportPlan } from '@licol/domain/history/careImport';
import { DATE_ORDERS } from '@licol/domain/history/typedDate';
import type { RequestHandler } from 'express';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { memberId } from '../middleware/auth';
import { writeAsOwner } from '../models/recordChanges';
import { listRecords, saveRecords } from '../models/records';
import { findUser } from '../models/users';
import type { Services } from '../services';
import { found } from '../utils/httpError';

const FAULTS_LISTED = 200;

const importQuery = z.object({
  zone: z.string().refine(IANAZone.isValidZone).default('Europe/Paris'),
  dateOrder: optional(z.enum(DATE_ORDERS)),
});

const rowsAtFault = (faults: ImportPlan['faults']) =>
  new InvalidInput(
    bilingual(
      `Nothing was imported. Rows to correct: ${faults.length}.`,
      `Rien n’a été importé. Lignes à corriger : ${faults.length}.`,
    ),
    Object.fromEntries(faults.slice(0, FAULTS_LISTED).map(({ line, message }) => [`rows.${line}`, message])),
  );

export const careImportController =
  ({ db, clock }: Services): RequestHandler =>
  async (request, response) => {
    const ownerId = memberId(response);
    const options = parseInput(importQuery, request.query);
    const sheet = readCareSheet((request.body as Buffer | undefined) ?? Buffer.alloc(0));

    const answer = await writeAsOwner(db, ownerId, async (write) => {
      const { language } = found(await findUser(write.db, ownerId));
      const yard = {
        horses: await listRecords(write.db, ownerId, 'horses'),
        practitioners: await listRecords(write.db, ownerId, 'practitioners'),
        careEvents: await listRecords(write.db, ownerId, 'careEvents'),
      };
      const { events, skipped, faults } = planCareImport(sheet, yard, {
        ...options,
        language,
        now: clock.now(),
      });
      if (faults.length > 0) throw rowsAtFault(faults);
      await saveRecords(
        write,
        'careEvents',
        events.map((event) => ({ ...event, id: randomUUID() })),
      );
      return { imported: events.length, skipped };
    });
    response.json(answer);
  };
