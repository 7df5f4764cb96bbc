import type { CareEvent } from '@licol/domain/care/careEvent';
import { eventsOfVisit, sharedCostOf } from '../../stores/care/visitMembers';
import { byName } from '../../utils/byName';
import { useRecords } from '../useRecords';
import { useStores } from '../useStores';

/** The events of a visit, each with its horse's name and photo, in the order of those names. */
export function useVisitEvents(event: CareEvent | undefined) {
  const { records } = useStores();
  useRecords('careEvents');
  const events = event ? eventsOfVisit(records, event) : [];
  return byName(
    events.map((each) => {
      const { name = '', photoUrl } = records.get('horses', each.horseId) ?? {};
      return { ...each, name, photoUrl };
    }),
  );
}

export function useSharedCost(events: readonly CareEvent[]) {
  const { records } = useStores();
  useRecords('visits');
  return sharedCostOf(records, events);
}

export type VisitEvent = ReturnType<typeof useVisitEvents>[number];
