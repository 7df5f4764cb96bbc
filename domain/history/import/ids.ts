import { sumBy } from 'es-toolkit/math';
import { derivedId } from '../../common/derivedId';
import type { Import } from '../importRecord';
import type { Sheet } from './workbook';

// An imported record's id starts like its import's and ends with a digest of its row. So two phones that import one
// file make the same records, an import finds what it added, and a row finds its record however that was edited.
const IMPORT_PART = 24;
const ROWS_SAMPLED = 20;

export const importPartOf = (id: string) => id.slice(0, IMPORT_PART);
export const rowPartOf = (id: string) => id.slice(IMPORT_PART);

export const importedId = (importId: string, content: string) =>
  importPartOf(importId) + rowPartOf(derivedId(content));

function fingerprintOf(sheets: readonly Sheet[]) {
  const outlines = sheets.map(({ name, rows }) => [
    name,
    sumBy(rows, ({ cells }) => cells.join().length),
    [...rows.slice(0, ROWS_SAMPLED), ...rows.slice(-ROWS_SAMPLED)].map(({ cells }) => cells),
  ]);
  return derivedId(JSON.stringify(outlines));
}

/** Each import of a file has ids of its own, since those of an earlier one may have been deleted. */
export function identifyImport(sheets: readonly Sheet[], accountId: string, imports: readonly Import[]) {
  const fingerprint = fingerprintOf(sheets);
  const earlier = imports.filter((each) => each.fingerprint === fingerprint).length;
  return { fingerprint, id: derivedId('import', accountId, fingerprint, String(earlier)) };
}
