import { InvalidInput } from '@licol/domain/common/validation';
import { planCareImport, readCareSheet, type CareSheet } from '@licol/domain/history/careImport';
import { MAX_IMPORT_BYTES } from '@licol/domain/history/careSheet';
import type { DateOrder } from '@licol/domain/history/typedDate';
import { useMemo, useState } from 'react';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useFeedback } from '../useFeedback';
import { useStores } from '../useStores';
import { useWording } from './useWording';
import { useCareLog } from './useCareLog';

// Android labels a CSV file by where it came from.
const CSV_TYPES = [
  'text/*',
  'text/csv',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export function useCareImport() {
  const { t, format } = useWording();
  const navigation = useAppNavigation();
  const { records, devices, outbox } = useStores();
  const { done } = useFeedback();
  const yard = useCareLog();
  const [file, setFile] = useState<{ name: string; sheet: CareSheet; now: number; dateOrder?: DateOrder }>();

  const plan = useMemo(
    () => file && planCareImport(file.sheet, yard, { ...format, ...file }),
    [file, yard, format],
  );

  const choose = useAction(async () => {
    // Another phone may have imported the same file.
    void outbox.syncRecords();
    const picked = await devices.pickers.document(CSV_TYPES);
    if (!picked) return;
    setFile(undefined);
    if (picked.size > MAX_IMPORT_BYTES)
      throw new InvalidInput(t('import.tooLarge', { megabytes: MAX_IMPORT_BYTES / 1024 / 1024 }));
    setFile({ name: picked.name, sheet: readCareSheet(await picked.bytes()), now: devices.clock.now() });
  });

  const save = useAction(async () => {
    const events = plan?.events ?? [];
    const undo = await records.saveUndoable((batch) =>
      events.forEach((event) => batch.create('careEvents', event)),
    );
    navigation.replace('History', {});
    done(t('import.done', { count: events.length }), undo);
  });

  return {
    file,
    plan,
    choose,
    save,
    setDateOrder: (dateOrder: DateOrder) => setFile(file && { ...file, dateOrder }),
  };
}
