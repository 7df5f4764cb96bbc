import { dayOfEvent, kindOf, leadsOf, timeOfEvent } from '@licol/domain/care/careEvent';
import { duesOf } from '@licol/domain/care/due';
import { visitFormSchema } from '@licol/domain/care/forms';
import { routineId } from '@licol/domain/care/routine';
import { dayOf } from '@licol/domain/common/time';
import { createVisit } from '../../client/stores/care/newVisit';
import { eventsOfVisit, sharedCostOf } from '../../client/stores/care/visitMembers';
import { editVisit } from '../../client/stores/care/visits';
import { startHeadlessApp } from './headlessApp';
import { signUpWithYard, YARD_NOW } from './sampleYard';

export const TODAY = '2027-03-10';

/** One phone on the sample yard, with the care forms' actions as functions. */
export async function openYard(server, account?, state = {}) {
  const rider = account ?? (await signUpWithYard(server));
  const app = await startHeadlessApp(server, { as: rider, now: YARD_NOW, ...state });
  await app.sync();
  const { records } = app.stores;
  const { clock } = app.devices;
  const horseIds = rider.yard.horses.map(({ id }) => id);
  const today = () => dayOf(clock.now(), clock.zone());
  const run = (change, ...args) => app.stores.records.save((batch) => change(batch, app.stores, ...args));
  const form = (fields = {}) =>
    visitFormSchema(today()).parse({
      horseIds,
      kind: 'farrier',
      day: today(),
      time: '15:00',
      practitionerName: null,
      leads: [60, 1440],
      isCostShared: false,
      ...fields,
    });
  const planned = () =>
    horseIds.flatMap((id) =>
      records.where('careEvents', 'horseId', id).filter(({ status }) => status === 'planned'),
    );
  const dues = () =>
    duesOf(
      {
        horses: records.list('horses'),
        routines: records.list('routines'),
        events: records.list('careEvents'),
        profiles: records.list('competitionProfiles'),
      },
      today(),
      clock.zone(),
    );

  /** Opens an event's form, changes these fields and saves. */
  function edit(changes, event = planned()[0]) {
    const visit = eventsOfVisit(app.stores.records, event);
    const events = event.status === 'done' ? [event] : visit;
    const sharedCost = sharedCostOf(app.stores.records, visit);
    const values = form({
      ...event,
      kind: kindOf(event),
      day: dayOfEvent(event, clock.zone()),
      time: timeOfEvent(event, clock.zone()) ?? '10:00',
      horseIds: events.map(({ horseId }) => horseId),
      cost: sharedCost ?? event.cost,
      isCostShared: !!sharedCost,
      practitionerName: event.practitionerName ?? '',
      leads: leadsOf(event),
      ...changes,
    });
    return run(editVisit, values, { events, changes });
  }

  return {
    rider,
    app,
    records,
    horseIds,
    run,
    form,
    planned,
    dues,
    edit,
    events: (ids: string[]) => ids.map((id) => records.get('careEvents', id)),
    book: (fields?, origin?): Promise<string[]> => run(createVisit, form(fields), origin),
    farrier: (field = 'state') =>
      horseIds.map((id) => dues().find(({ routine }) => routine.id === routineId(id, 'farrier'))[field]),
  };
}
