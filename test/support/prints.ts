import { dayOf } from '@licol/domain/common/time';
import { namesIn } from '@licol/domain/history/yard';
import { createFormat } from '../../client/utils/format';
import { treatmentWords } from '../../client/utils/health/treatmentWords';
import { createWording } from '../../client/utils/history/wording';
import { healthRecord } from '../../client/print/healthRecord';
import { registerPages } from '../../client/print/registerPages';
import { stableSheet } from '../../client/print/stableSheet';
import { yardSheet } from '../../client/print/yardSheet';

const textOf = (html: string) =>
  html
    .slice(html.indexOf('<body>'))
    .replaceAll('<span class="box"></span>', '☐')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

/** Each heading's rows. A cell is its text, then its detail. */
export function tablesOf(html: string) {
  const inside = (tag: string, text: string) =>
    [...text.matchAll(new RegExp(`<${tag}\\b[^>]*>(.*?)</${tag}>`, 'gs'))].map(([, content]) => content);
  const cellOf = (cell: string) => cell.split('<small>').map((part) => part.replace(/<[^>]+>/g, ''));
  const sections = html.split('<h2>').slice(1);
  return Object.fromEntries(
    sections.map((section) => [
      section.split('</h2>')[0],
      inside('tr', inside('tbody', section).join('')).map((row) => inside('td', row).map(cellOf)),
    ]),
  );
}

/** The words on each of a headless app's prints, or what `read` makes of their HTML. */
export function printsOf(app, read: (html: string) => any = textOf) {
  function author() {
    const { records, i18n } = app.stores;
    const format = createFormat(i18n.language, app.devices.clock.zone());
    const names = namesIn({ horses: records.list('horses'), practitioners: records.list('practitioners') });
    return {
      ...createWording(i18n, format, names),
      treatment: treatmentWords(i18n, format),
      owner: 'Sample owner',
      now: app.now(),
      today: dayOf(app.now(), format.zone),
    };
  }
  const fileOf = (horseId: string) =>
    app.stores.horseFiles.of(app.stores.records.get('horses', horseId), author().today);
  return {
    healthRecord: (horseId: string) => read(healthRecord(fileOf(horseId), author())),
    stableSheet: (horseId: string) => read(stableSheet(fileOf(horseId), author())),
    yardSheet: (sheet) => read(yardSheet(sheet.horseIds.map(fileOf), sheet, author())),
    register: (year: string) => read(registerPages(app.stores.horseFiles.registerSources(), year, author())),
  };
}
