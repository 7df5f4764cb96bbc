import { keptIds } from '@licol/domain/care/horse';
import type { Treatment } from '@licol/domain/health/steps';
import { stockLevel } from '@licol/domain/health/stock';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { asTreatments } from '../../stores/health/treatments';
import { byName } from '../../utils/byName';
import { treatmentWords } from '../../utils/health/treatmentWords';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useRecord, useRecords, useRecordsWhere } from '../useRecords';
import { useStores } from '../useStores';

/** One horse's, or every horse's. */
export function useTreatments(horseId?: string): Treatment[] {
  const { records } = useStores();
  const all = useRecords('treatments');
  const own = useRecordsWhere('treatments', 'horseId', horseId ?? '');
  const saved = horseId === undefined ? all : own;
  const horses = useRecords('horses');
  const steps = useRecords('treatmentSteps');
  return useMemo(() => asTreatments(records, saved, horses, steps), [records, saved, horses, steps]);
}

/** Those of horses that are not archived, by horse and then by product. */
export function useYardTreatments(horseId?: string): Treatment[] {
  const treatments = useTreatments(horseId);
  const horses = useRecords('horses');
  return useMemo(() => {
    const places = new Map([...keptIds(byName(horses))].map((id, place) => [id, place]));
    return sortBy(
      treatments.filter((each) => places.has(each.horseId)),
      [(each) => places.get(each.horseId), 'product'],
    );
  }, [treatments, horses]);
}

export function useTreatment(treatmentId: string | undefined): Treatment | undefined {
  const horseId = useRecord('treatments', treatmentId)?.horseId ?? '';
  return useTreatments(horseId).find(({ id }) => id === treatmentId);
}

export const useTicks = (treatment: Treatment | undefined) =>
  useRecordsWhere('doses', 'treatmentId', treatment?.id ?? '');

export function useStockLevel(treatment: Treatment) {
  const ticks = useTicks(treatment);
  const now = useNow();
  const { zone } = useFormat();
  return useMemo(() => stockLevel(treatment, ticks, now, zone), [treatment, ticks, now, zone]);
}

export function useTreatmentWords() {
  const { i18n } = useTranslation();
  const format = useFormat();
  return useMemo(() => treatmentWords(i18n, format), [i18n, format]);
}
