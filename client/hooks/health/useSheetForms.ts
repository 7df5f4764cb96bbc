import { plusDays } from '@licol/domain/health/schedule';
import { yardSheetSchema } from '@licol/domain/health/yardSheet';
import { stableSheetSchema } from '@licol/domain/history/stableSheet';
import { useHorses } from '../care/useHorses';
import { useAccessTo } from '../useAccess';
import { useToday } from '../useNow';
import { useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';
import { useOwnerPhone, usePrintForm } from './usePrintForm';
import { usePrints } from './usePrints';

export function useStableSheetForm(horseId: string) {
  const { horseFiles } = useStores();
  const { horseDocument } = usePrints(horseId);
  const [saved] = useRecordsWhere('stableSheets', 'horseId', horseId);

  return usePrintForm({
    schema: stableSheetSchema,
    defaultValues: { horseId, phone: useOwnerPhone(horseId), instructions: saved?.instructions ?? '' },
    async onOutput(values, output) {
      await horseFiles.saveSheet(values);
      await horseDocument('stableSheet', output);
    },
  });
}

export function useYardSheetForm(horseId?: string) {
  const { horseFiles } = useStores();
  const { yardSheet } = usePrints();
  const { horses } = useHorses();
  const today = useToday();
  const accessTo = useAccessTo();
  const isOwn = (id?: string) => accessTo(id).has('own');

  const form = usePrintForm({
    schema: yardSheetSchema,
    defaultValues: {
      horseIds: horses.map(({ id }) => id).filter((id) => !horseId || id === horseId),
      firstDay: today,
      lastDay: plusDays(today, 6),
      phone: useOwnerPhone(isOwn(horseId) ? horseId : undefined),
    },
    async onOutput(sheet, output) {
      if (sheet.phone) await horseFiles.savePhone(sheet.horseIds, sheet.phone);
      await yardSheet(sheet, output);
    },
  });
  return { form, horses, isOwn };
}
