import { memoize } from 'es-toolkit/function';
import { FixedOffsetZone } from 'luxon';
import Papa from 'papaparse';
import type { Language } from '../common/language';
import { localTime, offsetsOf } from '../common/time';
import {
  DISEASE_WORDS,
  FORMULA,
  HEADINGS,
  STATUS_WORDS,
  TYPE_WORDS,
  wordIn,
  type CareCells,
  type CareColumn,
} from './careSheet';
import { namesIn, type Yard } from './yard';

/** Without it Excel takes the file for Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const MARKS = { en: { delimiter: ',', decimal: '.' }, fr: { delimiter: ';', decimal: ',' } };
const COLUMNS = Object.keys(HEADINGS) as CareColumn[];

/** The yard's care, oldest first, as a spreadsheet in that language opens it and as the import reads it. */
export function careCsv(yard: Yard, language: Language, zone: string): string {
  const { delimiter, decimal } = MARKS[language];
  const offsetName = memoize((minutes: number) => FixedOffsetZone.instance(minutes).name);
  const names = namesIn(yard);
  const rows = [...yard.careEvents]
    .sort((a, b) => (a.scheduledAt < b.scheduledAt ? -1 : 1))
    .map((event) => {
      const moment = Date.parse(event.scheduledAt);
      const { day, time } = localTime(moment, zone);
      const cells: CareCells = {
        horse: names.horse(event),
        type: wordIn(language, TYPE_WORDS[event.type]),
        date: day,
        time,
        status: wordIn(language, STATUS_WORDS[event.status]),
        practitioner: names.practitioner(event) ?? '',
        cost: event.cost?.replace('.', decimal) ?? '',
        notes: event.notes ?? '',
        diseases: event.diseases.map((disease) => wordIn(language, DISEASE_WORDS[disease])).join(' + '),
        product: event.product ?? '',
        batch: event.batch ?? '',
        zone: offsetName(offsetsOf(zone)(moment)),
      };
      return COLUMNS.map((column) => cells[column]);
    });
  const headings = COLUMNS.map((column) => wordIn(language, HEADINGS[column]));
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows], { delimiter, escapeFormulae: FORMULA })}\r\n`;
}
