import { dayOf } from '@licol/domain/common/time';
import { namesIn } from '@licol/domain/history/yard';
import { createFormat } from '../../client/utils/format';
import { treatmentWords } from '../../client/utils/health/treatmentWords';
import { createWording } from '../../client/utils/history/wording';
import { healthRecord } from '../../client/utils/print/healthRecord';
import { registerPages } from '../../client/utils/print/registerPages';
import { stableSheet } from '../../client/utils/print/stableSheet';
import { yardSheet } from '../../client/utils/print/yardSheet';

const textOf = (html: string) =>
  html
    .slice(html.indexOf('<body>'))
    .replaceAll('<span class="box"></span>', '☐')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

/** The words on each of a headless app's prints. */
export function printsOf(app) {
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
    healthRecord: (horseId: string) => textOf(healthRecord(fileOf(horseId), author())),
    stableSheet: (horseId: string) => textOf(stableSheet(fileOf(horseId), author())),
    yardSheet: (sheet) => textOf(yardSheet(sheet.horseIds.map(fileOf), sheet, author())),
    register: (year: string) =>
      textOf(registerPages(app.stores.horseFiles.registerSources(), year, author())),
  };
}
