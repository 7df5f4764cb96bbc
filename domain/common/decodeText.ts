import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

/** Detection makes some forty passes, so it is given a sample: the bytes around the first that is not ASCII. */
const SAMPLE_BYTES = 1024;
/** What chardet gives to Unicode that has no fault. */
const SURE = 80;

/**
 * Text as a spreadsheet saves it: Unicode, or Excel's Windows-1252. Chardet's other guesses are not taken, since they
 * rest on letter counts and turn Comète into Comčte in one short file out of 25.
 */
export function decodeText(bytes: Uint8Array): string {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) & ~3);
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const unicode = matches.find(({ name, confidence }) => name.startsWith('UTF') && confidence >= SURE);
  return iconv.decode(Buffer.from(bytes), unicode?.name ?? 'windows-1252');
}
