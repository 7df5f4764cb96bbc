import { randomUUID } from 'node:crypto';
import { bilingual } from '@licol/domain/common/language';
import { InvalidInput } from '@licol/domain/common/validation';
import { planCareImport, readCareSheet, type ImportPlan } from '@licol/domain/history/careImport';
import { writeAsOwner } from '../models/recordChanges';
import { listRecords, saveRecords } from '../models/records';
import { findUser } from '../models/users';
import { found } from '../utils/httpError';
import { readUpload, type Upload } from '../utils/uploads';
import { workerDb } from '../utils/workerDb';

const FAULTS_LISTED = 200;

interface CareImportJob {
  ownerId: string;
  upload: Upload;
  options: Omit<Parameters<typeof planCareImport>[2], 'language'>;
}

const rowsAtFault = (faults: ImportPlan['faults']) =>
  new InvalidInput(
    bilingual(
      `Nothing was imported. Rows to correct: ${faults.length}.`,
      `Rien n’a été importé. Lignes à corriger : ${faults.length}.`,
    ),
    Object.fromEntries(faults.slice(0, FAULTS_LISTED).map(({ line, message }) => [`rows.${line}`, message])),
  );

export default async function importCare({ ownerId, upload, options }: CareImportJob) {
  const sheet = readCareSheet(await readUpload(upload));
  return writeAsOwner(workerDb, ownerId, async (write) => {
    const { language } = found(await findUser(write.db, ownerId));
    const yard = {
      horses: await listRecords(write.db, ownerId, 'horses'),
      practitioners: await listRecords(write.db, ownerId, 'practitioners'),
      careEvents: await listRecords(write.db, ownerId, 'careEvents'),
    };
    const { events, skipped, faults } = planCareImport(sheet, yard, { ...options, language });
    if (faults.length > 0) throw rowsAtFault(faults);
    await saveRecords(
      write,
      'careEvents',
      events.map((event) => ({ ...event, id: randomUUID() })),
    );
    return { imported: events.length, skipped };
  });
}
