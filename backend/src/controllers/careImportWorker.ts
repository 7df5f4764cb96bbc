import { bilingual } from '@licol/domain/common/language';
import { runToEnd } from '@licol/domain/common/steps';
import { InvalidInput } from '@licol/domain/common/validation';
import { planRows, writesOf } from '@licol/domain/history/import/plan';
import { LEAVE_OUT } from '@licol/domain/history/import/questions';
import { readRows, type Fault, type ImportOptions } from '@licol/domain/history/import/readRows';
import { READ_BY_UNDO, undoWrites } from '@licol/domain/history/import/undo';
import { readWorkbook } from '@licol/domain/history/import/workbook';
import type { AnyRecord, CollectionName } from '@licol/domain/records/collections';
import { pickBy } from 'es-toolkit';
import { applyWrites, recordsLike } from '../models/imports';
import { writeAsOwner } from '../models/recordChanges';
import { findRecords, listRecords } from '../models/records';
import { findUser } from '../models/users';
import { found } from '../utils/httpError';
import { readUpload, type Upload } from '../utils/uploads';
import { workerDb } from '../utils/workerDb';

const FAULTS_LISTED = 200;

interface CareImportJob {
  upload: Upload;
  fileName: string;
  options: Omit<ImportOptions, 'language'>;
}

const rowsAtFault = (faults: Fault[]) =>
  new InvalidInput(
    bilingual(
      `Nothing was imported. Rows to correct: ${faults.length}.`,
      `Rien n’a été importé. Lignes à corriger\u00a0: ${faults.length}.`,
    ),
    Object.fromEntries(
      faults
        .slice(0, FAULTS_LISTED)
        .map(({ sheet, line, message }) => [`rows.${sheet ? `${sheet}.` : ''}${line}`, message]),
    ),
  );

export default async function importCare({ upload, fileName, options: given }: CareImportJob) {
  const sheets = await readWorkbook(await readUpload(upload));
  return writeAsOwner(workerDb, given.accountId, async (write) => {
    const list = <Name extends CollectionName>(name: Name) => listRecords(write.db, write.ownerId, name);
    const options = { ...given, language: found(await findUser(write.db, write.ownerId)).language };
    const yard = { horses: await list('horses'), imports: await list('imports') };
    const read = runToEnd(readRows(sheets, yard, options));
    if (read.faults.length > 0) throw rowsAtFault(read.faults);

    const logged = {
      ...yard,
      practitioners: await list('practitioners'),
      expenses: await list('expenses'),
      careEvents: await recordsLike(write, 'careEvents', read.drafts),
      measurements: await recordsLike(write, 'measurements', read.drafts),
      journalEntries: await recordsLike(write, 'journalEntries', read.drafts),
    };
    const plan = runToEnd(planRows(read, logged, options));
    await applyWrites(write, writesOf(plan, fileName));
    const unreadColumns = plan.questions
      .filter(({ about, answer }) => about === 'heading' && answer === LEAVE_OUT)
      .map(({ typed }) => typed);
    const remarks = {
      completed: plan.completed.length,
      daysAssumed: plan.added.filter(({ isDayAssumed }) => isDayAssumed).length,
      otherCosts: plan.questions.filter(({ about }) => about === 'likeness').length,
      unreadColumns: unreadColumns.length > 0 && unreadColumns,
      unreadSheets: plan.unreadSheets.length > 0 && plan.unreadSheets,
    };
    return { imported: plan.added.length, skipped: plan.known, ...pickBy(remarks, Boolean) };
  });
}

export const undoImport = ({ ownerId, importId }: { ownerId: string; importId: string }) =>
  writeAsOwner(workerDb, ownerId, async (write) => {
    found((await findRecords(write.db, ownerId, 'imports', [importId]))[0]);
    const lists = new Map<CollectionName, AnyRecord[]>();
    for (const name of READ_BY_UNDO) lists.set(name, await listRecords(write.db, ownerId, name));
    await applyWrites(
      write,
      undoWrites(importId, (name) => lists.get(name)!),
    );
  });
