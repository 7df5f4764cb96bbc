import { delay } from 'es-toolkit/promise';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { bilingual } from '../../common/language';
import { MINUTE, toInstant } from '../../common/time';
import { InvalidInput } from '../../common/validation';

/** 50,000 rows of a dozen columns are about 30 MB. */
const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;

const TOO_LARGE = bilingual(
  'This workbook is too large, or has a cell far from the others. Save the sheets that you need as CSV.',
  'Ce classeur est trop grand, ou contient une cellule très éloignée des autres. Enregistrez en CSV les feuilles utiles.',
);

const filledCellAt = (address: string) =>
  new RegExp(`\\sr\\s*=\\s*["']${address}["'](?:[^<>]{0,200}[^</>])?>`);
const FAR_DOWN = filledCellAt('[A-Z]+\\d{6,}');
const DOWN = filledCellAt('[A-Z]+\\d{4,}');
const FAR_RIGHT = filledCellAt('(?:[E-Z][A-Z]|[A-Z]{3,})\\d+');

/** The reader fills in every cell up to the farthest one. */
const isSprawling = (xml: string) => FAR_DOWN.test(xml) || (FAR_RIGHT.test(xml) && DOWN.test(xml));

/** The reader would make a blank of a cell such as #REF!. As text, it can be named to the owner. */
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt\s*=\s*["'])e(?=["'])/g;

/** The same workbook, not compressed. The reader would inflate a large one in a Worker, which a phone lacks. */
async function inflated(bytes: Uint8Array) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked > MAX_UNPACKED_BYTES) throw new InvalidInput(TOO_LARGE);
      return true;
    },
  });
  await delay(0);
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part, true);
    if (isSprawling(xml)) throw new InvalidInput(TOO_LARGE);
    if (xml.includes('>#')) parts[name] = strToU8(xml.replace(ERROR_TYPE, '$1str'), true);
  }
  return zipSync(parts, { level: 0 });
}

function textOf(cell: unknown): string {
  // A formula's result has all its decimals, of which the sheet shows two.
  if (typeof cell === 'number') return String(Number(cell.toFixed(2)));
  if (!(cell instanceof Date)) return cell === true ? 'x' : String(cell || '');
  if (Number.isNaN(cell.getTime())) return '?';
  const [day, time] = toInstant(Math.round(cell.getTime() / MINUTE) * MINUTE)
    .slice(0, -8)
    .split('T') as [string, string];
  // A time alone is stored on the spreadsheet's day zero.
  if (day < '1905') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** The screen gets a turn between the stages, none of which its library can pause. */
export async function readXlsx(bytes: Uint8Array) {
  const { buffer } = await inflated(bytes);
  await delay(0);
  const sheets = await readXlsxFile(buffer as ArrayBuffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data.map((row) => row.map(textOf)) }));
}
