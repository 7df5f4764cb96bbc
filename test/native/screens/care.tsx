import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('the care screens render, and a visit is marked done', async () => {
  const app = await renderApp({ now: '2027-03-10T08:00:00Z' });
  expect(await screen.findByText('Add your first horse')).toBeOnTheScreen();
  const { horseId, practitionerId, eventId } = await act(() =>
    app.stores.records.save((batch) => {
      const horseId = batch.create('horses', {
        name: 'Comète',
        sex: 'mare',
        birthYear: 2015,
        heightCm: 168,
        allergies: 'Penicillin',
      });
      const practitionerId = batch.create('practitioners', {
        name: 'Dr Le Gall',
        trade: 'vet',
        phone: '02 61 91 00 01',
      });
      batch.create('horses', { name: 'Nougat', sex: 'gelding', archiveReason: 'sold' });
      batch.create('routines', {
        horseId,
        kind: 'farrier',
        every: 6,
        unit: 'weeks',
        startedOn: '2027-03-07',
      });
      const eventId = batch.create('careEvents', {
        horseId,
        practitionerId,
        type: 'vaccination',
        diseases: ['tetanus'],
        scheduledAt: '2027-03-09T08:00:00Z',
        cost: '0',
      });
      return { horseId, practitionerId, eventId };
    }),
  );
  const see = async (text: string | RegExp) =>
    expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
  const press = (role: string, name: string) =>
    act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await see('3 days overdue');

  await app.goTo('HorseDetail', { horseId });
  await see('Good to know: Penicillin');
  await press('tab', 'Identity');
  await see('168 cm');
  await app.goTo('Agenda');
  await press('tab', 'Month');
  await see('31');

  for (const [name, params, text] of [
    ['ArchivedHorses', undefined, 'Sold'],
    ['HorseForm', { horseId }, 'Microchip number'],
    ['Routines', { horseId }, 'When was it last done?'],
    ['RoutineForm', { horseId }, 'By the calendar'],
    ['CoveringForm', { horseId }, 'Pregnancy scan'],
    ['Practitioners', undefined, 'Dr Le Gall'],
    ['Practitioner', { practitionerId }, '02 61 91 00 01'],
    ['PractitionerForm', { practitionerId }, 'Usually sees'],
    ['CareEventForm', { eventId }, 'Batch'],
    ['CareEvent', { eventId }, 'Mark done?'],
    ['VisitDone', { eventId }, 'Cost for Comète'],
  ] as const) {
    await app.goTo(name, params);
    await see(text);
  }
  await press('button', 'Mark done');
  await see('Plan the next visit');
});
