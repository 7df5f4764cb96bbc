import { keptIds } from '@licol/domain/care/horse';
import { withSteps, type Treatment } from '@licol/domain/health/steps';
import { stockLevel } from '@licol/domain/health/stock';
import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { byName } from '../../utils/byName';
import { treatmentWords } from '../../utils/health/treatmentWords';
import { useFormat } from '../useFormat';
import { useNow } from '../useNow';
import { useRecord, useRecords, useRecordsWhere } from '../useRecords';

/** One horse's, or every horse's. */
export function useTreatments(horseId?: string): Treatment[] {
  const all = useRecords('treatments');
  const steps = useRecords('treatmentSteps');
  return useMemo(
    () => withSteps(horseId ? all.filter((each) => each.horseId === horseId) : all, steps),
    [all, steps, horseId],
  );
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
  const record = useRecord('treatments', treatmentId);
  const steps = useRecords('treatmentSteps');
  return useMemo(() => record && withSteps([record], steps)[0], [record, steps]);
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
