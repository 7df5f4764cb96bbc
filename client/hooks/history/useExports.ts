import { InvalidInput } from '@licol/domain/common/validation';
import { calendarFile, spreadsheetFile } from '../../stores/history/exports';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useNow';
import { useStores } from '../useStores';
import { useWording } from './useWording';

export type Output = 'print' | 'sharePdf';

/** The files that leave the app, for one horse or the whole yard. Each is made on the phone, with no signal. */
export function useExports(horseId?: string) {
  const { records, devices } = useStores();
  const { t, format, horse } = useWording();
  const { failed } = useFeedback();
  const name = `${horseId ? horse({ horseId }) : 'Licol'} ${useToday()}`;

  async function share(extension: 'csv' | 'ics') {
    const scope = { horseId, language: format.language, zone: format.zone, now: devices.clock.now() };
    const file = { name: `${name}.${extension}` };
    if (extension === 'csv')
      return devices.sharing.shareFile({
        ...file,
        mimeType: 'text/csv',
        content: spreadsheetFile(records, scope),
      });
    const { isEmpty, text } = calendarFile(records, scope);
    if (isEmpty) throw new InvalidInput(t('export.nothingBooked'));
    return devices.sharing.shareFile({ ...file, mimeType: 'text/calendar', content: text });
  }

  const { run } = useAction((extension: 'csv' | 'ics') => share(extension).catch(failed));
  return { spreadsheet: () => run('csv'), calendar: () => run('ics') };
}
