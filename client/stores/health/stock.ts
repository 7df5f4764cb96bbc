import { endOfPast } from '@licol/domain/health/doses';
import type { Treatment } from '@licol/domain/health/steps';
import { stockLevel, type StockForm } from '@licol/domain/health/stock';
import type { Clock } from '../../device/system';
import type { Records } from '../sync/records';
import { changeStep } from './treatments';

export function createStock(records: Records, clock: Clock) {
  const asOfNow = (treatment: Treatment) =>
    [treatment, records.where('doses', 'treatmentId', treatment.id), clock.now(), clock.zone()] as const;

  return {
    count: (treatment: Treatment, { uses, ...stock }: StockForm) =>
      records.save((batch) => {
        const countedAt = endOfPast(...asOfNow(treatment));
        batch.update('treatments', treatment.id, { stock: { ...stock, countedAt } });
        for (const { stepId, stockPerDose } of uses) changeStep(batch, treatment, stepId, { stockPerDose });
      }),
    /** A new count, so that a box entered on two phones counts once. */
    async addBox(treatment: Treatment) {
      const stock = treatment.stock!;
      const left = stockLevel(...asOfNow(treatment))!.left + stock.boxSize!;
      const countedAt = endOfPast(...asOfNow(treatment));
      await records.update('treatments', treatment.id, { stock: { ...stock, left, countedAt } });
      return () => records.update('treatments', treatment.id, { stock });
    },
    forget: ({ id }: Treatment) =>
      records.saveUndoable((batch) => batch.update('treatments', id, { stock: null })),
  };
}
