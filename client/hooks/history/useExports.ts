import { InvalidInput } from '@licol/domain/common/validation';
import { careCalendar } from '@licol/domain/history/careCalendar';
import { careCsv } from '@licol/domain/history/careCsv';
import { healthRecord } from '../../utils/history/healthRecord';
import { horseFile } from '../../stores/history/horseFile';
import { registerPages } from '../../utils/history/registerPages';
import { stableSheet } from '../../utils/history/stableSheet';
import { useToday } from '../useNow';
import { useStores, useUser } from '../useStores';
import { useWording } from './useWording';
import { useCareLog } from './useCareLog';

export type Output = 'print' | 'sharePdf';

/** What leaves the app, for one horse or the whole yard. Each is made on the phone, with no signal. */
export function useExports(horseId?: string) {
  const stores = useStores();
  const { sharing, clock } = stores.devices;
  const yard = useCareLog(horseId);
  const today = useToday();
  const author = { ...useWording(), today, owner: useUser()?.displayName ?? '' };
  const { t, format } = author;
  const fileName = (what: string) => `${horseId ? author.horse({ horseId }) : 'Licol'} ${what}`;

  return {
    async horseDocument(kind: 'healthRecord' | 'stableSheet', output: Output) {
      const file = await horseFile(stores, yard.horses[0]!, today);
      const html = { healthRecord, stableSheet }[kind](file, author);
      await sharing[output]({ name: `${fileName(t(`${kind}.title`))}.pdf`, html });
    },
    register(year: string, output: Output) {
      const html = registerPages({ ...yard, treatments: stores.records.list('treatments') }, year, author);
      return sharing[output]({ name: `${fileName(t('register.short'))} ${year}.pdf`, html });
    },
    spreadsheet: () =>
      sharing.shareFile({
        name: `${fileName(today)}.csv`,
        mimeType: 'text/csv',
        content: careCsv(yard, format.language, format.zone),
      }),
    async calendar() {
      if (!yard.careEvents.some(({ status }) => status === 'planned'))
        throw new InvalidInput(t('export.nothingBooked'));
      await sharing.shareFile({
        name: `${fileName(today)}.ics`,
        mimeType: 'text/calendar',
        content: careCalendar(yard, author.kind, clock.now()),
      });
    },
  };
}
