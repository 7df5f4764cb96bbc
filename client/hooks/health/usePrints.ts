import { dayOf } from '@licol/domain/common/time';
import type { YardSheet } from '@licol/domain/health/yardSheet';
import { byName } from '../../utils/byName';
import { healthRecord } from '../../print/healthRecord';
import { registerPages } from '../../print/registerPages';
import { stableSheet } from '../../print/stableSheet';
import { yardSheet } from '../../print/yardSheet';
import { useOwnerName } from '../care/useHorses';
import { useWording } from '../history/useWording';
import { useStores } from '../useStores';
import { useTreatmentWords } from './useTreatments';

export type Output = 'print' | 'sharePdf';

/** Each is made on the phone, with no signal, from the records as they are at that moment. */
export function usePrints(horseId?: string) {
  const { records, horseFiles, devices } = useStores();
  const words = { ...useWording(), treatment: useTreatmentWords(), owner: useOwnerName(horseId) };
  const { t } = words;

  function author() {
    const now = devices.clock.now();
    return { ...words, now, today: dayOf(now, words.format.zone) };
  }
  const send = (output: Output, what: string, html: string) =>
    devices.sharing[output]({ name: `${horseId ? words.horse({ horseId }) : 'Licol'} ${what}.pdf`, html });

  return {
    async horseDocument(kind: 'healthRecord' | 'stableSheet', output: Output) {
      const horse = records.get('horses', horseId)!;
      const photo = await horseFiles.photoOf(horse);
      const by = author();
      const html = { healthRecord, stableSheet }[kind]({ ...horseFiles.of(horse, by.today), photo }, by);
      await send(output, t(`${kind}.title`), html);
    },
    register(year: string, output: Output) {
      const sources = horseFiles.registerSources(horseId);
      return send(output, `${t('register.short')} ${year}`, registerPages(sources, year, author()));
    },
    yardSheet(sheet: YardSheet, output: Output) {
      const by = author();
      const horses = records.list('horses').filter(({ id }) => sheet.horseIds.includes(id));
      const files = byName(horses).map((horse) => horseFiles.of(horse, by.today));
      return send(output, `${t('health:yardSheet.title')} ${sheet.firstDay}`, yardSheet(files, sheet, by));
    },
  };
}
