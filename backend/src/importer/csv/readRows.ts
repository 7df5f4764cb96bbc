import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { inLanguage } from '@licol/domain/common/language';
import { BAD_QUOTES, MAX_EMPTY_ROWS, TOO_MANY_CELLS, tooLong } from '@licol/domain/common/spreadsheet';
import Papa from 'papaparse';
import { SetupError } from '../../config/settings';
import { requireHeader, type Layout } from './header';

/** With more rows in a batch, V8 takes them for long-lived, and collecting them is a quarter of the time. */
const CHUNK_BYTES = 16 * 1024;
/** A route of 3,000 km as text. Without a limit, an open quotation mark would take in the rest of the file. */
const MAX_ROW_CHARACTERS = 10_000_000;

export interface Row<Column extends string> {
  /** As a spreadsheet numbers its rows. */
  line: number;
  /** Trimmed, and empty where the file has no such column. */
  cells: Record<Column, string>;
}

export const faultAt = (line: number, fault: string) =>
  new SetupError(`line ${line}: ${inLanguage(fault, 'en')}`);

const isFilled = (cell: string) => cell.trim() !== '';

async function* textOf(file: string) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(bytes?: Buffer) {
    try {
      return decoder.decode(bytes, { stream: !!bytes });
    } catch {
      throw new SetupError(
        'This file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.',
      );
    }
  }
  let endedWithReturn = false;
  for await (const bytes of createReadStream(file, { highWaterMark: CHUNK_BYTES })) {
    const text = decode(bytes);
    yield (endedWithReturn ? text.replace(/^\r*\n/, '') : text).replace(/\r+\n?/g, '\n');
    endedWithReturn = text.endsWith('\r');
  }
  decode();
}

export async function headOf(file: string): Promise<string> {
  for await (const text of textOf(file)) return text;
  return '';
}

/** Streams a CSV file as a spreadsheet saves it, in batches. A row that cannot be trusted refuses the file. */
export async function* readRows<Column extends string>(file: string, layout: Layout<Column>) {
  const header = requireHeader(await headOf(file), layout);
  const emptyCells = Object.fromEntries(header.columns.map(({ name }) => [name, ''])) as Record<
    Column,
    string
  >;
  const parsed: Papa.ParseStepResult<string[]>[] = [];
  const input = new PassThrough({ objectMode: true });
  Papa.parse<string[]>(input, {
    delimiter: header.delimiter,
    newline: '\n',
    step: (row) => parsed.push(row),
  });
  const read = { line: 0, rows: 0, lastWidth: 0, sinceLastRow: 0, endsWithNewline: true };

  function takeRows() {
    const rows: Row<Column>[] = [];
    for (const { data, errors } of parsed.splice(0)) {
      read.lastWidth = data.length;
      if (read.line++ <= header.row || !data.some(isFilled)) continue;
      if (header.found.every(({ at }) => data[at] === header.cells[at])) continue;
      if (errors.length > 0) throw faultAt(read.line, BAD_QUOTES);
      if (data.length > header.cells.length && data.slice(header.cells.length).some(isFilled))
        throw faultAt(read.line, TOO_MANY_CELLS);
      const cells = { ...emptyCells };
      for (const { name, at } of header.found) if (data[at]) cells[name] = data[at].trim();
      rows.push({ line: read.line, cells });
    }
    read.rows += rows.length;
    if (read.rows > layout.maxRows || read.line - read.rows > MAX_EMPTY_ROWS) throw tooLong(layout.maxRows);
    return rows;
  }

  for await (const text of textOf(file)) {
    input.write(text);
    await setImmediate();
    read.sinceLastRow = parsed.length > 0 ? 0 : read.sinceLastRow + text.length;
    if (read.sinceLastRow > MAX_ROW_CHARACTERS)
      throw faultAt(read.line + 1, 'This row is over 10 MB, or a quotation mark is not closed.');
    read.endsWithNewline = !text || text.endsWith('\n');
    yield takeRows();
  }
  await finished(input.end());
  const last = takeRows();
  if (!read.endsWithNewline && last.length > 0 && read.lastWidth < header.cells.length)
    throw faultAt(read.line, 'The file seems cut in the middle of this row.');
  yield last;
}
