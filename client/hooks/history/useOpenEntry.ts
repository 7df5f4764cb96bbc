import { seriesKey } from '@licol/domain/history/measurement';
import type { Entry } from '@licol/domain/history/timeline';
import { useAppNavigation } from '../useAppNavigation';

export function useOpenEntry() {
  const { navigate } = useAppNavigation();
  return ({ kind, record }: Entry) => {
    switch (kind) {
      case 'treatment':
        return navigate('Treatment', { treatmentId: record.id });
      case 'episode':
        return navigate('Episode', { episodeId: record.id });
      case 'journal':
        return navigate('JournalEntry', { horseId: record.horseId, entryId: record.id });
      case 'measurement':
        return navigate('Measurements', { horseId: record.horseId, series: seriesKey(record) });
      case 'expense':
        return navigate('ExpenseForm', { expenseId: record.id });
      case 'paper':
        return navigate('Paper', { paperId: record.id });
      default:
        return navigate('CareEvent', { eventId: record.id });
    }
  };
}
