import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { decodeText } from '../../common/decodeText';
import { bilingual } from '../../common/language';
import { BAD_QUOTES, MAX_EMPTY_ROWS, SEPARATORS, tooLong } from '../../common/spreadsheet';
import { InvalidInput } from '../../common/validation';
import { MAX_IMPORT_ROWS } from './columns';
import { findHeader, HEADER_SEARCH_ROWS, type Row } from './header';
import { readXlsx } from './xlsx';

const MAX_COLUMNS = 200;
/** Longer than any field may be, so that a cell cut here is still refused. */
const LONGEST_CELL = 10_000;
const HEAD_CHARACTERS = 20_000;

const UNREADABLE = bilingual(
  'This file is neither an Excel workbook (.xlsx) nor CSV. In your spreadsheet, choose Save As, then one of those.',
  'Ce fichier n’est ni un classeur Excel (.xlsx) ni du CSV. Dans votre tableur, choisissez Enregistrer sous, puis l’un de ces formats.',
);

const TOO_WIDE = bilingual(
  `This row has a cell beyond column ${MAX_COLUMNS}. Delete that column, or split the sheet.`,
  `Cette ligne a une cellule au-delà de la colonne ${MAX_COLUMNS}. Supprimez cette colonne, ou scindez la feuille.`,
);

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  rows: Row[];
}

function rowOf(cells: string[], index: number, fault?: string): Row[] {
  const trimmed = cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim().slice(0, LONGEST_CELL));
  if (!trimmed.some(Boolean)) return [];
  const isTooWide = cells.slice(MAX_COLUMNS).some((cell) => cell.trim());
  return [{ line: index + 1, cells: trimmed, fault: isTooWide ? TOO_WIDE : fault }];
}

const rowsOf = (grid: string[][]) => grid.flatMap((cells, index) => rowOf(cells, index));

/** The one that shows the most known headings. A title above them would mislead a guess. */
function separatorOf(text: string) {
  const head = text.slice(0, HEAD_CHARACTERS);
  return maxBy(SEPARATORS, (delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, preview: HEADER_SEARCH_ROWS });
    return findHeader(rowsOf(data))?.score ?? -1;
  });
}

function readCsv(bytes: Uint8Array): Row[] {
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) throw new InvalidInput(UNREADABLE);
  const rows: Row[] = [];
  let index = 0;
  Papa.parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }) {
      rows.push(...rowOf(data, index++, errors.length > 0 ? BAD_QUOTES : undefined));
      const isTooLong = rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS || index > MAX_EMPTY_ROWS + 1;
      if (isTooLong) throw tooLong(MAX_IMPORT_ROWS);
    },
  });
  return rows;
}

const isZip = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 3)) === 'PK\x03';

/** The filled rows of each sheet of an .xlsx or CSV file. A fault of the whole file is thrown as InvalidInput. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (!isZip(bytes)) return [{ name: null, rows: readCsv(bytes) }];
    return (await readXlsx(bytes)).map(({ name, grid }) => ({ name, rows: rowsOf(grid) }));
  } catch (error) {
    throw error instanceof InvalidInput
      ? error
      : Object.assign(new InvalidInput(UNREADABLE), { cause: error });
  }
}
