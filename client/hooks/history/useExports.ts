import { InvalidInput } from '@licol/domain/common/validation';
import { careCalendar } from '@licol/domain/history/careCalendar';
import { careCsv } from '@licol/domain/history/careCsv';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useWording } from './useWording';
import { useCareLog } from './useCareLog';

export type Output = 'print' | 'sharePdf';

/** What leaves the app, for one horse or the whole yard. Each is made on the phone, with no signal. */
export function useExports(horseId?: string) {
  const { sharing, clock } = useStores().devices;
  const yard = useCareLog(horseId);
  const today = useToday();
  const author = useWording();
  const { t, format } = author;
  const fileName = (what: string) => `${horseId ? author.horse({ horseId }) : 'Licol'} ${what}`;

  return {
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
