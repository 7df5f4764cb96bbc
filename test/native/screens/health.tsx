import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';

test('the treatment, vaccination and notification screens render', async () => {
  const app = await renderApp({ now: '2027-04-12T12:00:00Z', permissions: { notifications: 'granted' } });
  const { horseId, treatmentId } = await act(() =>
    app.stores.records.save((batch) => {
      const id = batch.create('horses', { name: 'Comète', sex: 'mare' });
      batch.create('competitionProfiles', {
        horseId: id,
        ruleSet: 'ffe',
        needsEhv: true,
        influenzaAttestedOn: '2027-01-05',
      });
      const tablet = {
        product: 'Sample tablet',
        dose: '1 tablet',
        times: ['08:00'],
        firstDay: '2027-04-12',
        withdrawalDays: 0,
      };
      return { horseId: id, treatmentId: batch.create('treatments', { horseId: id, ...tablet }) };
    }),
  );

  for (const [name, params, text] of [
    ['Treatments', { horseId }, 'Add a treatment'],
    ['Treatment', { treatmentId }, 'Doses given'],
    ['TreatmentForm', { horseId, treatmentId }, 'Times of day'],
    ['StockForm', { treatmentId }, 'What is left'],
    ['DoseForm', { treatmentId }, 'Given at'],
    ['Rations', { horseId }, 'Add the ration'],
    ['RationForm', { horseId }, 'Forage'],
    ['YardSheet', {}, 'Your phone number'],
    ['Vaccinations', { horseId }, 'May compete from'],
    ['CompetitionForm', { horseId }, 'Latest EHV booster'],
    ['NotificationSettings', undefined, 'Send a test reminder'],
    ['Doses', undefined, '08:00 · Not ticked'],
  ] as const) {
    await app.goTo(name, params);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole('checkbox'));
  expect(await screen.findByText('08:00 · Given')).toBeOnTheScreen();
});
