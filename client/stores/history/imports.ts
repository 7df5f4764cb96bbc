import type { Language } from '@licol/domain/common/language';
import { IMPORTED } from '@licol/domain/history/import/drafts';
import { planImport, writesOf, type ImportPlan, type Write } from '@licol/domain/history/import/plan';
import type { Answers } from '@licol/domain/history/import/questions';
import { undoWrites } from '@licol/domain/history/import/undo';
import type { Sheet } from '@licol/domain/history/import/workbook';
import { chunk } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';
import { inSlices } from '../../utils/inSlices';
import type { Sources } from '../care/sources';
import { changingVisits, type VisitBatch } from '../care/visitBatch';
import type { Core } from '../core';
import type { Batch } from '../sync/records';
import { listsOf } from './exports';

const SAVED_AT_ONCE = 100;

type OnProgress = (share: number) => void;

interface Preview {
  language: Language;
  answers?: Answers;
  onProgress?: OnProgress;
  signal?: AbortSignal;
}

export function previewImport(
  { records, devices: { clock }, ownerKey }: Pick<Core, 'records' | 'devices' | 'ownerKey'>,
  sheets: readonly Sheet[],
  { language, answers, onProgress = noop, signal }: Preview,
) {
  const logged = listsOf(records, ['horses', 'practitioners', 'imports', ...IMPORTED]);
  const options = { accountId: ownerKey, language, answers, zone: clock.zone(), now: clock.now() };
  return inSlices(planImport(sheets, logged, options), onProgress, signal);
}

/** What a file says is `implied`, so it never beats what the owner typed on another phone. */
function applyWrite(batch: Batch, care: VisitBatch, { action, collection, id, fields }: Write) {
  const isCare = collection === 'careEvents';
  if (action === 'create') return batch.create(collection, fields as never, id, { implied: true });
  if (action === 'delete') return isCare ? care.removeEvent(id) : batch.remove(collection, id);
  if (isCare) return care.updateEvent(id, fields, { implied: true });
  return batch.update(collection, id, fields, { implied: collection !== 'imports' });
}

/** In several saves, so that the screen stays alive. If the app dies between two, the same file or Undo finishes the job. */
async function saveWrites(sources: Sources, writes: Write[], onProgress: OnProgress) {
  for (const [index, run] of chunk(writes, SAVED_AT_ONCE).entries()) {
    onProgress((index * SAVED_AT_ONCE) / writes.length);
    await delay(0);
    await sources.records.save((batch) =>
      changingVisits(batch, sources, (care) => run.forEach((write) => applyWrite(batch, care, write))),
    );
  }
}

export const saveImport = (
  sources: Sources,
  plan: ImportPlan,
  fileName: string,
  onProgress: OnProgress = noop,
) => saveWrites(sources, writesOf(plan, fileName), onProgress);

export const undoImport = (sources: Sources, importId: string, onProgress: OnProgress = noop) =>
  saveWrites(sources, undoWrites(importId, sources.records.list), onProgress);
