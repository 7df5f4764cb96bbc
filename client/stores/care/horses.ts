import type { Horse } from '@licol/domain/care/horse';
import { dayOf } from '@licol/domain/common/time';
import type { Batch } from '../sync/records';
import type { Sources } from './sources';
import { changingVisits } from './visitBatch';
import { eventsOfVisit, leaveVisit, sharedCostOf } from './visitMembers';

/** Its share of the visits to come goes to the other horses. */
export function archiveHorse(
  batch: Batch,
  sources: Sources,
  horseId: string,
  archiveReason: NonNullable<Horse['archiveReason']>,
) {
  const { records, devices } = sources;
  const archivedOn = dayOf(devices.clock.now(), devices.clock.zone());
  batch.update('horses', horseId, { archiveReason, archivedOn });
  changingVisits(batch, sources, (care) => {
    for (const event of records.where('careEvents', 'horseId', horseId)) {
      const visit = event.status === 'planned' ? eventsOfVisit(records, event) : [];
      if (visit.length > 1 && sharedCostOf(records, visit)) leaveVisit(care, event.id);
    }
  });
}

export const bringHorseBack = (batch: Batch, horseId: string) =>
  batch.update('horses', horseId, { archiveReason: null, archivedOn: null });
