import { careEventSchema, type CareEvent } from '@licol/domain/care/careEvent';
import { settleVisit, type Settlement } from '@licol/domain/care/settleVisit';
import { visitSchema, type VisitRecord } from '@licol/domain/care/visit';
import type { InputOf } from '@licol/domain/records/collections';
import { compact, uniq } from 'es-toolkit/array';
import type { Batch, EditOptions } from '../sync/batch';
import type { Sources } from './sources';

type EventInput = InputOf<'careEvents'>;
type VisitInput = InputOf<'visits'>;
export type EventChanges = Partial<Omit<CareEvent, 'id' | 'createdAt'>>;

export type VisitBatch = Omit<ReturnType<typeof createVisitBatch>, 'expectSettlement'>;

function createVisitBatch(batch: Batch, { records, devices }: Sources) {
  const events = new Map<string, CareEvent | undefined>();
  const visits = new Map<string, VisitRecord>();
  const eventOf = (id: string) => (events.has(id) ? events.get(id) : records.get('careEvents', id));
  const visitOf = (id: string | null) => visits.get(id ?? '') ?? records.get('visits', id);

  function membersOf(visitId: string) {
    const ids = [...records.where('careEvents', 'visitId', visitId).map(({ id }) => id), ...events.keys()];
    return compact(uniq(ids).map(eventOf)).filter((event) => event.visitId === visitId);
  }

  /** A visit record settles its own account's events alone. With someone else's horse, each event takes its result. */
  function writeOut(visitId: string, settlement: Settlement) {
    batch.leaveOut('visits', visitId);
    if (records.get('visits', visitId)) batch.remove('visits', visitId);
    for (const { id, changes } of settlement.events)
      batch.update('careEvents', id, withinRole(eventOf(id)!.horseId, changes));
  }

  /** One form may cover the rider's own horse and one whose costs are not theirs to give. */
  const withinRole = <Changes extends { cost?: unknown }>(horseId: string | undefined, changes: Changes) =>
    changes.cost && !records.accessTo(horseId).has('costs') ? { ...changes, cost: null } : changes;

  return {
    records,
    devices,
    eventOf,
    visitOf,
    membersOf,
    createEvent(input: EventInput, id?: string, options?: EditOptions<'careEvents'>) {
      const created = batch.create('careEvents', withinRole(input.horseId, input), id, options);
      events.set(created, { ...careEventSchema.parse(input), id: created, createdAt: '' });
      return created;
    },
    updateEvent(id: string, changes: EventChanges, options?: EditOptions<'careEvents'>) {
      batch.update('careEvents', id, withinRole(eventOf(id)?.horseId, changes), options);
      events.set(id, { ...eventOf(id)!, ...changes });
    },
    removeEvent(id: string) {
      batch.remove('careEvents', id);
      events.set(id, undefined);
    },
    createVisit(input: VisitInput, id?: string, options?: EditOptions<'visits'>) {
      const created = batch.create('visits', input, id, options);
      visits.set(created, { ...visitSchema.parse(input), id: created });
      return created;
    },
    updateVisit(id: string, changes: Partial<Omit<VisitRecord, 'id'>>, options?: EditOptions<'visits'>) {
      batch.update('visits', id, changes, options);
      visits.set(id, { ...visitOf(id)!, ...changes });
    },
    expectSettlement() {
      const written = [...events].map(([id, after]) => ({ before: records.get('careEvents', id), after }));
      const touched = written.flatMap(({ before, after }) => [before?.visitId, after?.visitId]);
      for (const visit of compact(uniq(compact([...visits.keys(), ...touched])).map(visitOf))) {
        const members = membersOf(visit.id);
        const settlement = settleVisit(visit, members, written);
        if (members.some(({ horseId }) => records.isOthersHorse(horseId))) {
          writeOut(visit.id, settlement);
          continue;
        }
        if (settlement.stopsSharing) batch.expect('visits', visit.id, { sharedCost: null });
        for (const { id, cost } of members) {
          const { changes } = settlement.events.find((each) => each.id === id) ?? {};
          // A save may reach the server in parts, so even a share that ends unchanged can be answered with another.
          if (changes || (visit.sharedCost && events.has(id)))
            batch.expect('careEvents', id, { ...(visit.sharedCost && { cost }), ...changes });
        }
      }
    },
  };
}

/**
 * Every write to a visit or its events goes through here. Only what the rider did is sent. The times and shares that
 * follow from it are shown at once, and worked out again by the server, which knows what other phones did meanwhile.
 */
export function changingVisits<Result>(
  batch: Batch,
  sources: Sources,
  describe: (care: VisitBatch) => Result,
) {
  const { expectSettlement, ...care } = createVisitBatch(batch, sources);
  const result = describe(care);
  expectSettlement();
  return result;
}
