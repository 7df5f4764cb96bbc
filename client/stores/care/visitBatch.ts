import { careEventSchema, type CareEvent } from '@licol/domain/care/careEvent';
import { idAfterLeaving } from '@licol/domain/care/costGroups';
import { settleCare, settleVisit, visitIdsOf } from '@licol/domain/care/settleVisit';
import { visitSchema, type VisitRecord } from '@licol/domain/care/visit';
import type { AnyRecord, InputOf } from '@licol/domain/records/collections';
import { compact, partition, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import type { Batch, EditOptions } from '../sync/batch';
import type { Sources } from './sources';

type EventInput = InputOf<'careEvents'>;
type VisitInput = InputOf<'visits'>;
export type EventChanges = Partial<Omit<CareEvent, 'id' | 'createdAt'>>;

export type VisitBatch = Omit<ReturnType<typeof createVisitBatch>, 'settle'>;

function createVisitBatch(batch: Batch, { records, devices }: Sources) {
  const events = new Map<string, CareEvent | undefined>();
  const visits = new Map<string, VisitRecord>();
  const assumed = new Set<string>();
  const eventOf = (id: string) => (events.has(id) ? events.get(id) : records.get('careEvents', id));
  const visitOf = (id: string | null) => visits.get(id ?? '') ?? records.get('visits', id);

  function membersOf(visitId: string) {
    const ids = [...records.where('careEvents', 'visitId', visitId).map(({ id }) => id), ...events.keys()];
    return compact(uniq(ids).map(eventOf)).filter((event) => event.visitId === visitId);
  }

  const seesCosts = (horseId?: string) => records.accessTo(horseId).has('costs');
  const ownerOf = ({ horseId }: CareEvent) =>
    records.isOthersHorse(horseId) ? (records.get('horses', horseId) as AnyRecord).ownerId : null;
  const written = () => [...events].map(([id, after]) => ({ before: records.get('careEvents', id), after }));

  /** One form may cover the rider's own horse and one whose costs are not theirs to give. */
  const withinRole = <Changes extends object>(horseId: string | undefined, changes: Changes) =>
    seesCosts(horseId) ? changes : { ...changes, cost: null, costGroupId: null };

  function updateEvent(id: string, changes: EventChanges, options?: EditOptions<'careEvents'>) {
    const allowed = withinRole(eventOf(id)?.horseId, changes);
    batch.update('careEvents', id, allowed, options);
    events.set(id, { ...eventOf(id)!, ...allowed });
  }

  /** A new group, so that the shares which this phone worked out touch no horse that it does not see. */
  function writeShares(shares: readonly Pick<CareEvent, 'id' | 'cost' | 'costGroupId'>[]) {
    const newIds = new Map(
      shares.map(({ costGroupId }) => [costGroupId, costGroupId && devices.system.newId()]),
    );
    for (const { id, cost, costGroupId } of shares)
      updateEvent(id, { cost, costGroupId: newIds.get(costGroupId) }, { implied: ['costGroupId'] });
  }

  /** A visit record settles its own account's events alone. Without one, each event takes the result. */
  function writeOut(visit: VisitRecord) {
    batch.leaveOut('visits', visit.id);
    if (records.get('visits', visit.id)) batch.remove('visits', visit.id);
    const members = membersOf(visit.id);
    const settled = settleVisit(visit, members, written());
    const changesOf = (id: string) => settled.events.find((each) => each.id === id)?.changes ?? {};
    if (!assumed.has(visit.id))
      for (const { id, changes } of settled.events)
        updateEvent(id, pick(changes, ['visitId', 'scheduledAt', 'allDay']));
    if (!settled.hasShared) return;
    const gone = compact([...events.values()]).filter(
      ({ id, visitId }) => visitId === idAfterLeaving(visit.id, id),
    );
    writeShares([
      ...members.map((member) => ({ ...member, ...changesOf(member.id) })),
      ...gone.map((event) => ({ ...event, costGroupId: null })),
    ]);
  }

  function settle() {
    const visitIds = uniq([...visits.keys(), ...written().flatMap(visitIdsOf)]);
    const [unrecorded, recorded] = partition(
      compact(visitIds.map(visitOf)),
      ({ id }) => assumed.has(id) || membersOf(id).some(({ horseId }) => records.isOthersHorse(horseId)),
    );
    unrecorded.forEach(writeOut);

    const members = visitIds.flatMap(membersOf).filter(({ horseId }) => seesCosts(horseId));
    const settled = settleCare(recorded, members, written());
    for (const { id } of settled.stopped) batch.expect('visits', id, { sharedCost: null });
    const changesOf = new Map(settled.events.map(({ id, changes }) => [id, changes]));
    const grouped = members.filter(({ id, costGroupId }) => costGroupId ?? changesOf.get(id)?.costGroupId);
    const isReshared = grouped.some(({ id }) => 'cost' in (changesOf.get(id) ?? {}));
    // The server shares a cost within one owner's horses.
    if (isReshared && uniq(grouped.map(ownerOf)).length > 1)
      return writeShares(grouped.map((member) => ({ ...member, ...changesOf.get(member.id) })));
    for (const member of members) {
      const changes = changesOf.get(member.id);
      const share = grouped.includes(member) && pick(member, ['cost', 'costGroupId']);
      // A save may reach the server in parts, so even a share that ends unchanged can be answered with another.
      if (changes || (share && events.has(member.id)))
        batch.expect('careEvents', member.id, { ...share, ...changes });
    }
  }

  return {
    records,
    devices,
    eventOf,
    visitOf,
    membersOf,
    createEvent(input: EventInput, id?: string, options?: EditOptions<'careEvents'>) {
      const allowed = withinRole(input.horseId, input);
      const created = batch.create('careEvents', allowed, id, options);
      events.set(created, { ...careEventSchema.parse(allowed), id: created, createdAt: '' });
      return created;
    },
    updateEvent,
    removeEvent(id: string) {
      batch.remove('careEvents', id);
      events.set(id, undefined);
    },
    createVisit(input: VisitInput, id?: string, options?: EditOptions<'visits'>) {
      const created = batch.create('visits', input, id, options);
      visits.set(created, { ...visitSchema.parse(input), id: created });
      return created;
    },
    /** Stands in, for this save, for a visit whose record is in another account or nowhere. */
    assumeVisit(input: VisitInput, id: string) {
      assumed.add(id);
      visits.set(id, { ...visitSchema.parse(input), id });
      return id;
    },
    updateVisit(id: string, changes: Partial<Omit<VisitRecord, 'id'>>, options?: EditOptions<'visits'>) {
      if (!assumed.has(id)) batch.update('visits', id, changes, options);
      visits.set(id, { ...visitOf(id)!, ...changes });
    },
    settle,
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
  const { settle, ...care } = createVisitBatch(batch, sources);
  const result = describe(care);
  settle();
  return result;
}
