import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('the tabs render', async () => {
  const app = await renderApp();
  expect(await screen.findByRole('tab', { name: 'Rides' })).toBeOnTheScreen();
  await app.goTo('RefusedChanges');
  expect(await screen.findByText('Refused changes')).toBeOnTheScreen();
});
