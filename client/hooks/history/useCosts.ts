import { costsByYear } from '@licol/domain/history/costs';
import { useAccessTo } from '../useAccess';
import { useFormat } from '../useFormat';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** One horse's, or the whole yard's. */
export function useCostsByYear(horseId?: string) {
  const horses = useRecords('horses');
  useRecords('careEvents');
  const expenses = useRecords('expenses');
  const accessTo = useAccessTo();
  const { records } = useStores();
  // A hidden cost is not a missing one.
  const careOf = (id: string) =>
    accessTo(id).has('costs') ? records.where('careEvents', 'horseId', id) : [];
  return costsByYear({ horses, careOf, expenses }, useToday(), useFormat().zone, horseId);
}
